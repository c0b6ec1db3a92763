import { isStaffInspection } from "@crewpost/core/inspections/inspectionRules";
import type { InspectionSummary } from "@crewpost/core/inspections/schemas";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import QueuedBadge from "../../../shared/offline/QueuedBadge";
import { useMembership } from "../../../shared/session/useMembership";
import Badge from "../../../shared/ui/Badge";

const appearances = {
  unsigned: { tone: "warning", icon: "draw" },
  awaitingSignOff: { tone: "accent", icon: "hourglass-empty" },
  signed: { tone: "success", icon: "check" },
  signedOff: { tone: "success", icon: "verified" }
} as const;

function getStage(inspection: InspectionSummary): keyof typeof appearances {
  if (inspection.status === "submitted") return "unsigned";
  if (!isStaffInspection(inspection)) return "signed";
  return inspection.isSignedOff ? "signedOff" : "awaitingSignOff";
}

interface InspectionBadgesProps {
  inspection: InspectionSummary;
}

export default function InspectionBadges({ inspection }: InspectionBadgesProps): ReactNode {
  const t = useTranslate();
  const { role } = useMembership();
  const stage = getStage(inspection);
  return (
    <>
      <Badge {...appearances[stage]} label={t(`inspections.stages.${stage}`, { context: role })} />
      <QueuedBadge recordId={inspection.id} />
    </>
  );
}
