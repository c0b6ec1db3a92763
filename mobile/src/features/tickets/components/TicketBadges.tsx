import type { TicketStatus, WorkTicket } from "@crewpost/core/tickets/schemas";
import type { ReactNode } from "react";
import { formatMoney } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import QueuedBadge from "../../../shared/offline/QueuedBadge";
import type { Tone } from "../../../shared/theme/theme";
import Badge from "../../../shared/ui/Badge";
import type { IconName } from "../../../shared/ui/Icon";

export const ticketAppearances: Record<TicketStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: "neutral", icon: "edit-note" },
  open: { tone: "accent", icon: "assignment" },
  completed: { tone: "warning", icon: "draw" },
  signed: { tone: "success", icon: "verified" },
  cancelled: { tone: "neutral", icon: "block" }
};

interface TicketBadgesProps {
  ticket: WorkTicket;
}

export default function TicketBadges({
  ticket: { id, status, billable, total }
}: TicketBadgesProps): ReactNode {
  const t = useTranslate();
  return (
    <>
      <Badge tone={ticketAppearances[status].tone} label={t(`tickets.statuses.${status}`)} />
      {billable && <Badge label={formatMoney(total)} />}
      <QueuedBadge recordId={id} />
    </>
  );
}
