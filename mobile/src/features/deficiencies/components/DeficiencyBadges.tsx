import type { Deficiency, DeficiencyStatus } from "@crewpost/core/deficiencies/schemas";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import QueuedBadge from "../../../shared/offline/QueuedBadge";
import type { Tone } from "../../../shared/theme/theme";
import Badge from "../../../shared/ui/Badge";
import DueBadge from "../../inspectionTemplates/components/DueBadge";

const statusTones: Record<DeficiencyStatus, Tone> = {
  open: "warning",
  in_progress: "accent",
  resolved: "success"
};

interface DeficiencyBadgesProps {
  deficiency: Deficiency;
}

export default function DeficiencyBadges({
  deficiency: { id, status, dueDate, timezone, isRepeat }
}: DeficiencyBadgesProps): ReactNode {
  const t = useTranslate();
  return (
    <>
      <Badge tone={statusTones[status]} label={t(`deficiencies.statuses.${status}`)} />
      {status !== "resolved" && <DueBadge dueDate={dueDate} timeZone={timezone} />}
      {isRepeat && <Badge tone="danger" icon="repeat" label={t("deficiencies.repeat")} />}
      <QueuedBadge recordId={id} />
    </>
  );
}
