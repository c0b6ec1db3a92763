import type { SignatureInput } from "@crewpost/core/signatures/schemas";
import type { WorkTicket } from "@crewpost/core/tickets/schemas";
import { getSignErrorCode, getTicketSignedContent } from "@crewpost/core/tickets/ticketChanges";
import type { ReactNode } from "react";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { formatMoney, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useEnqueueWrite } from "../../../shared/offline/useQueue";
import { useMembership } from "../../../shared/session/useMembership";
import SignatureScreen from "../../../shared/signatures/SignatureScreen";
import { ticketSignWrite } from "../api/ticketWrites";
import TicketSnapshot from "../components/TicketSnapshot";
import { formatTicketName } from "../i18n/formatTicket";

export default function TicketSignatureScreen(): ReactNode {
  const t = useTranslate();
  const membership = useMembership();
  const enqueueWrite = useEnqueueWrite();
  const finishEditing = useFinishEditing();

  async function signTicket({ id, title, jobName }: WorkTicket, body: SignatureInput): Promise<void> {
    const member = { id: membership.id, name: membership.name };
    await enqueueWrite(ticketSignWrite, { params: { id }, body }, { metadata: { title, jobName, member } });
    finishEditing(t("tickets.signature.saved"));
  }

  return (
    <TicketSnapshot title={t("tickets.signature.sign")} getErrorCode={getSignErrorCode}>
      {(ticket) => (
        <SignatureScreen
          title={t("tickets.signature.sign")}
          subtitle={joinDetails(formatTicketName(ticket, t), ticket.jobName)}
          statement={t(
            ticket.billable ? "tickets.signature.billableStatement" : "tickets.signature.statement",
            {
              title: ticket.title,
              total: formatMoney(ticket.total)
            }
          )}
          asksForName={membership.role !== "customer"}
          signedContent={getTicketSignedContent(ticket)}
          onSign={(signature) => signTicket(ticket, signature)}
        />
      )}
    </TicketSnapshot>
  );
}
