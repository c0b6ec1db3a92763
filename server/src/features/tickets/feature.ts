import { hasAccess } from "@crewpost/core/api/access";
import { ticketRoutes } from "@crewpost/core/tickets/routes";
import { includePastJobs } from "../../shared/authorization/pastJobAssignments";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute } from "../../shared/http/bindRoute";
import { findTicket, getTicket, listTickets } from "./ticketQueries";
import { createTicket, editTicket, signTicket } from "./ticketWrites";

export const ticketsFeature: ServerFeature = {
  routes: [
    bindRoute(ticketRoutes.listTickets, listTickets),
    bindRoute(ticketRoutes.getTicket, (context) => getTicket(context, context.params.id)),
    bindRoute(ticketRoutes.createTicket, async (context) => createTicket(await includePastJobs(context))),
    bindRoute(ticketRoutes.editTicket, editTicket),
    bindRoute(ticketRoutes.signTicket, async (context) => signTicket(await includePastJobs(context)))
  ],
  fileReadRules: {
    // A removed photo keeps its owner, and is no longer served.
    async ticket(context, id, fileId) {
      if (!hasAccess(context.member, ticketRoutes.getTicket.access)) return false;
      const ticket = await findTicket(context, id);
      return ticket?.photos.includes(fileId) || ticket?.signature?.fileId === fileId;
    }
  }
};
