import { z } from "zod";
import { allowAdmins, allowMembers, roles } from "../api/access";
import { createPageSchema, pageQuerySchema } from "../api/list";
import { defineRoute, emptyResponseSchema, type Topic } from "../api/route";
import { membershipTopic } from "../memberships/routes";
import { idSchema, instantSchema } from "../values/fields";

export const deletionStatuses = ["pending", "done"] as const;

const deletionRequestSchema = z.object({
  id: idSchema,
  membershipId: idSchema,
  name: z.string(),
  role: z.enum(roles),
  employeeNumber: z.string().nullable(),
  status: z.enum(deletionStatuses),
  requestedAt: instantSchema,
  completedAt: instantSchema.nullable()
});
export type DeletionRequest = z.output<typeof deletionRequestSchema>;

export const deletionTopic: Topic = { name: "deletionRequests", access: allowAdmins() };

export const deletionRoutes = {
  getOwnDeletionRequest: defineRoute({
    method: "GET",
    path: "/deletion-requests/own",
    summary: "Returns the caller's pending deletion request, if there is one",
    access: allowMembers(),
    response: z.object({ request: deletionRequestSchema.nullable() }),
    topics: [deletionTopic]
  }),
  requestDeletion: defineRoute({
    method: "POST",
    path: "/deletion-requests",
    summary: "Asks the organisation's admins to erase the caller's data",
    access: allowMembers(),
    body: z.object({ id: idSchema }),
    status: 201,
    idempotent: true,
    response: deletionRequestSchema,
    topics: [deletionTopic]
  }),
  withdrawDeletionRequest: defineRoute({
    method: "DELETE",
    path: "/deletion-requests/own",
    summary: "Withdraws the caller's pending deletion request",
    access: allowMembers(),
    response: emptyResponseSchema,
    topics: [deletionTopic]
  }),
  listDeletionRequests: defineRoute({
    method: "GET",
    path: "/deletion-requests",
    summary: "Lists deletion requests: pending ones oldest first, completed ones newest first",
    access: allowAdmins(),
    query: pageQuerySchema.extend({ status: z.enum(deletionStatuses).default("pending") }),
    response: createPageSchema(deletionRequestSchema),
    topics: [deletionTopic]
  }),
  completeDeletionRequest: defineRoute({
    method: "POST",
    path: "/deletion-requests/:id/complete",
    summary: "Ends the requester's membership and erases their personal data",
    access: allowAdmins(),
    response: deletionRequestSchema,
    topics: [deletionTopic, membershipTopic]
  })
};
