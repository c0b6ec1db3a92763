import { instructionRoutes } from "@crewpost/core/instructions/routes";
import { needsAcknowledgement } from "@crewpost/core/instructions/versioning";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import type { SlotProps } from "../../../shared/registry/sections";
import { useHasAccess } from "../../../shared/session/useMembership";
import Badge from "../../../shared/ui/Badge";
import Card from "../../../shared/ui/Card";
import ListRow from "../../../shared/ui/ListRow";
import { useInstructions } from "../api/useInstructions";
import ReadersLink from "./ReadersLink";

const previewTitleCount = 3;

export default function JobInstructionsCard({ job: { id: jobId } }: SlotProps["jobDetail"]): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canEdit = useHasAccess(instructionRoutes.publishInstructions.access);
  const canSupervise = useHasAccess(instructionRoutes.listInstructionReaders.access);
  const { data: instructions } = useInstructions(jobId);
  if (!instructions) return null;
  const titles = instructions.latest?.sections.map(({ title }) => title) ?? [];

  if (titles.length === 0) {
    return (
      canEdit && (
        <ListRow
          icon="menu-book"
          title={t("instructions.write")}
          subtitle={t("instructions.writeHint")}
          onPress={() => navigation.navigate("InstructionsEditor", { jobId })}
        />
      )
    );
  }
  return (
    <Card>
      <ListRow
        isPlain
        icon="menu-book"
        title={t("instructions.title")}
        subtitle={
          titles.slice(0, previewTitleCount).join(" · ") + (titles.length > previewTitleCount ? "…" : "")
        }
        onPress={() => navigation.navigate("Instructions", { jobId })}
      >
        {needsAcknowledgement(instructions) && <Badge tone="warning" label={t("instructions.readPrompt")} />}
      </ListRow>
      {canSupervise && <ReadersLink instructions={instructions} />}
    </Card>
  );
}
