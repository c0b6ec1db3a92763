import type { WorkTicket } from "@crewpost/core/tickets/schemas";
import type { TicketErrorCode } from "@crewpost/core/tickets/ticketChanges";
import { type ReactNode, useState } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import Screen from "../../../shared/layout/Screen";
import { useRecord } from "../../../shared/records/useRecords";
import { useScreenParams } from "../../../shared/registry/navigation";
import EmptyState from "../../../shared/ui/EmptyState";
import { ticketCollection } from "../api/ticketWrites";

interface TicketSnapshotProps {
  title: string;
  /** Why the screen does not apply to the ticket, or null. */
  getErrorCode(ticket: WorkTicket): TicketErrorCode | null;
  children(ticket: WorkTicket): ReactNode;
}

/**
 * Gives a screen its ticket as it was on opening. A later change from another phone then neither closes a form
 * with typed text in it, nor comes under a signature unseen.
 */
export default function TicketSnapshot({ title, getErrorCode, children }: TicketSnapshotProps): ReactNode {
  const t = useTranslate();
  const query = useRecord(ticketCollection, useScreenParams<"Ticket">().ticketId);
  const [snapshot, setSnapshot] = useState(query.data);
  if (!snapshot && query.data) setSnapshot(query.data);
  const errorCode = snapshot && getErrorCode(snapshot);
  return errorCode ? (
    <Screen title={title}>
      <EmptyState icon="lock-outline" title={t(`tickets.errors.${errorCode}`)} />
    </Screen>
  ) : (
    <QueryScreen title={title} query={{ ...query, data: snapshot }}>
      {children}
    </QueryScreen>
  );
}
