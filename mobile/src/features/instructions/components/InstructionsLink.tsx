import { needsAcknowledgement } from "@crewpost/core/instructions/versioning";
import type { ReactNode } from "react";
import { joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Badge from "../../../shared/ui/Badge";
import ListRow from "../../../shared/ui/ListRow";
import { useInstructions } from "../api/useInstructions";

interface InstructionsLinkProps {
  jobId: string;
  /** Reading is work, so nobody is asked to do it off the clock. */
  isClockedOut?: boolean;
}

export default function InstructionsLink({ jobId, isClockedOut }: InstructionsLinkProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { data: instructions } = useInstructions(jobId);
  if (!instructions?.latest?.sections.length) return null;
  const { jobName, latest } = instructions;
  const openInstructions = (): void => navigation.navigate("Instructions", { jobId });

  if (isClockedOut || !needsAcknowledgement(instructions))
    return (
      <ListRow
        icon="menu-book"
        title={t("instructions.title")}
        subtitle={jobName}
        onPress={openInstructions}
      />
    );
  return (
    <ListRow
      icon="new-releases"
      tone="warning"
      title={t("instructions.changed")}
      subtitle={joinDetails(jobName, latest.changeNote)}
      onPress={openInstructions}
    >
      <Badge tone="warning" label={t("instructions.readPrompt")} />
    </ListRow>
  );
}
