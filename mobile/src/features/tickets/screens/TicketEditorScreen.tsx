import { getEditErrorCode } from "@crewpost/core/tickets/ticketChanges";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import TicketEditForm from "../components/TicketEditForm";
import TicketSnapshot from "../components/TicketSnapshot";

export default function TicketEditorScreen(): ReactNode {
  const t = useTranslate();
  return (
    <TicketSnapshot title={t("tickets.edit")} getErrorCode={getEditErrorCode}>
      {(ticket) => <TicketEditForm ticket={ticket} />}
    </TicketSnapshot>
  );
}
