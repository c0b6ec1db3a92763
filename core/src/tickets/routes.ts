import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../api/list";
import { defineRoute, type Topic } from "../api/route";
import { signatureInputSchema } from "../signatures/schemas";
import { idSchema } from "../values/fields";
import { ticketCustomerAccess, ticketStaffAccess, ticketWorkAccess } from "./permissions";
import { ticketEditSchema, ticketInputSchema, ticketSchema, ticketStatuses } from "./schemas";

export const ticketTopic: Topic = {
  name: "tickets",
  access: [...ticketStaffAccess, ...ticketCustomerAccess]
};

export const ticketRoutes = {
  listTickets: defineRoute({
    method: "GET",
    path: "/tickets",
    summary: "Lists tickets by status, then newest first; a customer gets only completed and signed ones",
    access: ticketTopic.access,
    query: pageQuerySchema.extend({ jobId: idSchema.optional(), status: z.enum(ticketStatuses).optional() }),
    response: createPageSchema(ticketSchema),
    topics: [ticketTopic],
    offlineCache: "evictable"
  }),
  getTicket: defineRoute({
    method: "GET",
    path: "/tickets/:id",
    summary: "Returns one ticket",
    access: ticketTopic.access,
    response: ticketSchema,
    topics: [ticketTopic]
  }),
  createTicket: defineRoute({
    method: "POST",
    path: "/tickets",
    summary: "Creates a ticket and gives it the organisation's next number",
    access: ticketStaffAccess,
    body: ticketInputSchema,
    status: 201,
    idempotent: true,
    response: ticketSchema,
    topics: [ticketTopic]
  }),
  editTicket: defineRoute({
    method: "PATCH",
    path: "/tickets/:id",
    summary: "Merges changed fields, tasks, lines and photos into a ticket that is not signed or cancelled",
    access: ticketStaffAccess,
    body: ticketEditSchema,
    idempotent: true,
    response: ticketSchema,
    topics: [ticketTopic]
  }),
  signTicket: defineRoute({
    method: "POST",
    path: "/tickets/:id/signature",
    summary: "Signs a completed ticket, which makes it read-only",
    access: [...ticketWorkAccess, ...ticketCustomerAccess],
    body: signatureInputSchema,
    idempotent: true,
    response: ticketSchema,
    topics: [ticketTopic]
  })
};
