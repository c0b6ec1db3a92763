import { isTemplateForJob } from "@crewpost/core/inspectionTemplates/templateRules";
import { type ReactNode, useState } from "react";
import SelectField from "../../../shared/forms/SelectField";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useDrafts } from "../../../shared/offline/useDraft";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useMembership } from "../../../shared/session/useMembership";
import Badge from "../../../shared/ui/Badge";
import Card from "../../../shared/ui/Card";
import EmptyState from "../../../shared/ui/EmptyState";
import ListRow from "../../../shared/ui/ListRow";
import { useInspectionSchedules } from "../../inspectionTemplates/api/useInspectionSchedules";
import { useTemplates } from "../../inspectionTemplates/api/useTemplates";
import DueBadge from "../../inspectionTemplates/components/DueBadge";
import type { JobChoice } from "../../jobs/components/JobOptionsGate";
import { getDraftId, inspectionDraftDefinition } from "../api/inspectionDrafts";
import NoTemplatesState from "./NoTemplatesState";

export default function TemplatePicker({ jobs, defaultJobId }: JobChoice): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { role } = useMembership();
  const [jobId, setJobId] = useState(defaultJobId);
  const query = useTemplates();
  const schedule = useInspectionSchedules().data?.items.find((candidate) => candidate.jobId === jobId);
  const draftIds = useDrafts(inspectionDraftDefinition).map(({ id }) => id);
  return (
    <ListScreen
      title={t("inspections.start.title")}
      subtitle={t("inspections.start.subtitle")}
      query={query}
      items={jobId ? query.data?.items.filter((template) => isTemplateForJob(template, jobId)) : []}
      renderItem={({ id: templateId, name, items }) => {
        const hasDraft = draftIds.includes(getDraftId(jobId, templateId));
        return (
          <ListRow
            icon="fact-check"
            title={name}
            subtitle={t("inspectionTemplates.itemCount", { count: items.length })}
            onPress={() => navigation.replace("InspectionRunner", { jobId, templateId })}
          >
            {hasDraft ? (
              <Badge tone="accent" icon="edit" label={t("inspections.start.resume")} />
            ) : (
              schedule?.templateId === templateId && (
                <DueBadge dueDate={schedule.dueDate} timeZone={schedule.timezone} />
              )
            )}
          </ListRow>
        );
      }}
      emptyState={
        jobId ? (
          <NoTemplatesState />
        ) : (
          <EmptyState icon="apartment" title={t("inspections.start.chooseJob")} />
        )
      }
    >
      <Card>
        <SelectField
          label={t("site.jobLabel", { context: role })}
          options={jobs}
          value={jobId}
          onChange={setJobId}
        />
      </Card>
    </ListScreen>
  );
}
