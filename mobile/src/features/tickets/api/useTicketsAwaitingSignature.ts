import { ticketRoutes } from "@crewpost/core/tickets/routes";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { formatMoney, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useHasAccess } from "../../../shared/session/useMembership";
import { formatTicketName } from "../i18n/formatTicket";

const route = ticketRoutes.listTickets;

/** The completed tickets, newest first. Empty for a member without the grant. */
export function useTicketsAwaitingSignature(): {
  id: string;
  title: string;
  subtitle: string;
  open(): void;
}[] {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const query = useApiQuery(route, useHasAccess(route.access) ? { query: { status: "completed" } } : null);
  // A queued signature changes the status before the server knows of it.
  const tickets = query.data?.items.filter(({ status }) => status === "completed") ?? [];
  return tickets.map((ticket) => ({
    id: ticket.id,
    title: ticket.title,
    subtitle: joinDetails(
      formatTicketName(ticket, t),
      ticket.billable && formatMoney(ticket.total),
      ticket.jobName
    ),
    open: () => navigation.navigate("Ticket", { ticketId: ticket.id })
  }));
}
