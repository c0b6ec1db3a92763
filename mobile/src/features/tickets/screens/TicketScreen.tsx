import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useRecord } from "../../../shared/records/useRecords";
import { useScreenParams } from "../../../shared/registry/navigation";
import { ticketCollection } from "../api/ticketWrites";
import TicketDetails from "../components/TicketDetails";

export default function TicketScreen(): ReactNode {
  const t = useTranslate();
  const query = useRecord(ticketCollection, useScreenParams<"Ticket">().ticketId);
  return (
    <QueryScreen title={t("tickets.ticket")} query={query}>
      {(ticket) => <TicketDetails ticket={ticket} />}
    </QueryScreen>
  );
}
