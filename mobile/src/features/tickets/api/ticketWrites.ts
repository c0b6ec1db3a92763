import { buildSignature } from "@crewpost/core/signatures/signing";
import { ticketRoutes } from "@crewpost/core/tickets/routes";
import { ticketContentSchema, ticketStatuses, type WorkTicket } from "@crewpost/core/tickets/schemas";
import { applyTicketChanges } from "@crewpost/core/tickets/ticketChanges";
import { calculateTicketTotal } from "@crewpost/core/tickets/totals";
import { joinDetails } from "../../../shared/i18n/format";
import type { WriteDefinition } from "../../../shared/offline/queuedWrite";
import {
  defineCreateReducer,
  defineUpdateReducers,
  type RecordCollection
} from "../../../shared/records/recordCollection";
import { describeChanges, describeContent, type EditedItems } from "../i18n/describeChanges";

interface Author {
  id: string;
  name: string;
}

type TicketReference = Pick<WorkTicket, "title" | "jobName">;

export const ticketCollection: RecordCollection<WorkTicket> = {
  listRoute: ticketRoutes.listTickets,
  detailRoute: ticketRoutes.getTicket,
  statuses: ticketStatuses
};

export const ticketCreateWrite: WriteDefinition<
  typeof ticketRoutes.createTicket,
  Pick<WorkTicket, "jobName" | "timezone" | "createdBy" | "createdByName">
> = {
  route: ticketRoutes.createTicket,
  lane: "records",
  getOrderKey: ({ body }) => body.id,
  describeWrite: ({ body, metadata }, t) => ({
    title: t("tickets.new"),
    lines: [metadata.jobName, ...describeContent(ticketContentSchema.parse(body), t)]
  })
};

export const ticketEditWrite: WriteDefinition<typeof ticketRoutes.editTicket, TicketReference & EditedItems> =
  {
    route: ticketRoutes.editTicket,
    lane: "records",
    getOrderKey: ({ params }) => params.id,
    continuesAfterRefusal: true,
    describeWrite: ({ body, metadata }, t) => ({
      title: t("tickets.unsent.edit"),
      lines: [joinDetails(metadata.title, metadata.jobName), ...describeChanges(body, metadata, t)]
    })
  };

export const ticketSignWrite: WriteDefinition<
  typeof ticketRoutes.signTicket,
  TicketReference & { member: Author }
> = {
  route: ticketRoutes.signTicket,
  lane: "records",
  getOrderKey: ({ params }) => params.id,
  continuesAfterRefusal: true,
  describeWrite: ({ body, metadata: { title, jobName, member } }, t) => ({
    title: t("tickets.unsent.signature"),
    lines: [joinDetails(title, jobName), body.signerName ?? member.name]
  })
};

export const ticketReducers = [
  defineCreateReducer(ticketCollection, ticketCreateWrite, ({ body, metadata }) => ({
    ...body,
    ...metadata,
    ...ticketContentSchema.parse(body),
    number: null,
    status: body.status ?? "draft",
    total: calculateTicketTotal(body.lines),
    signature: null,
    completedAt: null
  })),
  ...defineUpdateReducers(ticketCollection, ticketEditWrite, (ticket, { body }) =>
    applyTicketChanges(ticket, body, body.deviceTime)
  ),
  ...defineUpdateReducers(ticketCollection, ticketSignWrite, (ticket, { body, metadata }): WorkTicket =>
    ticket.status === "completed"
      ? { ...ticket, status: "signed", signature: buildSignature(body, metadata.member) }
      : ticket
  )
];
