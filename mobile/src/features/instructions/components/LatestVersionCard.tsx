import { instructionRoutes } from "@crewpost/core/instructions/routes";
import type { SiteInstructions } from "@crewpost/core/instructions/schemas";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import QueuedBadge from "../../../shared/offline/QueuedBadge";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useHasAccess } from "../../../shared/session/useMembership";
import Badge from "../../../shared/ui/Badge";
import IconButton from "../../../shared/ui/IconButton";
import WrapRow from "../../../shared/ui/WrapRow";
import { getAcknowledgementKey } from "../api/acknowledgementWrite";
import ReadersLink from "./ReadersLink";
import VersionCard from "./VersionCard";

interface LatestVersionCardProps {
  instructions: SiteInstructions;
}

export default function LatestVersionCard({ instructions }: LatestVersionCardProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canSupervise = useHasAccess(instructionRoutes.listInstructionVersions.access);
  const { jobId, latest, timezone, version, acknowledgedVersion } = instructions;
  if (!latest) return null;
  return (
    <VersionCard
      isLead
      summary={latest}
      timeZone={timezone}
      accessory={
        canSupervise && (
          <IconButton
            icon="history"
            label={t("instructions.history.title")}
            onPress={() => navigation.navigate("InstructionHistory", { jobId })}
          />
        )
      }
    >
      {acknowledgedVersion >= version && (
        <WrapRow>
          <Badge tone="success" icon="check" label={t("instructions.acknowledged")} />
          <QueuedBadge recordId={getAcknowledgementKey(jobId)} />
        </WrapRow>
      )}
      {canSupervise && latest.sections.length > 0 && <ReadersLink instructions={instructions} />}
    </VersionCard>
  );
}
