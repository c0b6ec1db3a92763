import { requestRoutes } from "@crewpost/core/requests/routes";
import { ticketRoutes } from "@crewpost/core/tickets/routes";
import { type ReactNode, useState } from "react";
import { useHasAccess } from "../../../shared/session/useMembership";
import RequestListScreen from "../../requests/screens/RequestListScreen";
import WorkViewSwitch, { type WorkView } from "../components/WorkViewSwitch";
import TicketListScreen from "./TicketListScreen";

/** Tickets, requests or a switch between the two, according to the member's grants. */
export default function TicketsTabScreen(): ReactNode {
  const hasTickets = useHasAccess(ticketRoutes.listTickets.access);
  const hasRequests = useHasAccess(requestRoutes.listRequests.access);
  const [view, setView] = useState<WorkView>("Tickets");
  const List = hasRequests && (view === "Requests" || !hasTickets) ? RequestListScreen : TicketListScreen;
  return <List>{hasTickets && hasRequests && <WorkViewSwitch value={view} onChange={setView} />}</List>;
}
