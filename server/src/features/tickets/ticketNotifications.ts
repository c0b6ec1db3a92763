import type { WorkTicket } from "@crewpost/core/tickets/schemas";
import type { Language } from "@crewpost/core/values/fields";
import type { MemberContext } from "../../shared/http/bindRoute";
import { notifyMembers } from "../../shared/push/notifyMembers";
import { listJobCustomerIds } from "../../shared/push/recipients";

function notifyAboutTicket(
  context: MemberContext,
  ticket: WorkTicket,
  membershipIds: readonly string[],
  titles: Record<Language, string>
): Promise<void> {
  const body = `${ticket.title} · ${ticket.jobName}`;
  return notifyMembers(context, {
    orgId: context.member.orgId,
    membershipIds: membershipIds.filter((id) => id !== context.member.id),
    text: { en: { title: titles.en, body }, es: { title: titles.es, body } },
    screen: "Ticket",
    params: { ticketId: ticket.id }
  });
}

export async function notifyTicketCompleted(context: MemberContext, ticket: WorkTicket): Promise<void> {
  const customerIds = await listJobCustomerIds(context.db, ticket.jobId, "tickets.edit");
  await notifyAboutTicket(context, ticket, customerIds, {
    en: `Ticket #${ticket.number} needs your signature`,
    es: `La orden #${ticket.number} necesita tu firma`
  });
}

export function notifyTicketSigned(
  context: MemberContext,
  ticket: WorkTicket,
  signerName: string
): Promise<void> {
  return notifyAboutTicket(context, ticket, [ticket.createdBy], {
    en: `${signerName} signed ticket #${ticket.number}`,
    es: `${signerName} firmó la orden #${ticket.number}`
  });
}
