import { z } from "zod";
import { allowMembers, allowStaff } from "../api/access";
import { createPageSchema, pageQuerySchema } from "../api/list";
import { defineRoute, type Topic } from "../api/route";
import { idSchema } from "../values/fields";
import { requestInputSchema, requestSchema, requestStatusChangeSchema, requestStatuses } from "./schemas";

export const requestTopic: Topic = { name: "requests", access: allowMembers("requests.submit") };

export const requestRoutes = {
  listRequests: defineRoute({
    method: "GET",
    path: "/requests",
    summary: "Lists requests by status: open ones soonest needed first, closed ones latest needed first",
    access: requestTopic.access,
    query: pageQuerySchema.extend({ jobId: idSchema.optional(), status: z.enum(requestStatuses).optional() }),
    response: createPageSchema(requestSchema),
    topics: [requestTopic],
    offlineCache: "evictable"
  }),
  getRequest: defineRoute({
    method: "GET",
    path: "/requests/:id",
    summary: "Returns one request with its history",
    access: requestTopic.access,
    response: requestSchema,
    topics: [requestTopic]
  }),
  createRequest: defineRoute({
    method: "POST",
    path: "/requests",
    summary: "Submits a request and notifies the job's supervisors",
    access: requestTopic.access,
    body: requestInputSchema,
    status: 201,
    idempotent: true,
    response: requestSchema,
    topics: [requestTopic]
  }),
  changeRequestStatus: defineRoute({
    method: "POST",
    path: "/requests/:id/status",
    summary: "Moves a request's status forward and notifies the side that asked",
    access: allowStaff("requests.submit"),
    body: requestStatusChangeSchema,
    idempotent: true,
    response: requestSchema,
    topics: [requestTopic]
  })
};
