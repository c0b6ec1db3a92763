import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useDrafts } from "../../../shared/offline/useDraft";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Badge from "../../../shared/ui/Badge";
import ListRow from "../../../shared/ui/ListRow";
import { inspectionDraftDefinition } from "../../inspections/api/inspectionDrafts";
import { describeProgress } from "../../inspections/i18n/describeProgress";

interface DraftRowsProps {
  /** Limits the rows to one job. */
  jobId?: string;
}

export default function DraftRows({ jobId }: DraftRowsProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return useDrafts(inspectionDraftDefinition)
    .filter(({ value }) => !jobId || value.job.id === jobId)
    .map(({ id, value: draft }) => (
      <ListRow
        key={id}
        isPlain
        icon="edit-note"
        title={jobId ? t("inspections.start.resume") : draft.job.name}
        subtitle={draft.template.name}
        onPress={() =>
          navigation.navigate("InspectionRunner", { jobId: draft.job.id, templateId: draft.template.id })
        }
      >
        <Badge
          tone="accent"
          label={t("quality.draft", { progress: describeProgress(draft, draft.template.items, t) })}
        />
      </ListRow>
    ));
}
