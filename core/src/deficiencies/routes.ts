import { z } from "zod";
import { allowCustomers, allowMembers, allowStaff } from "../api/access";
import { createPageSchema, pageQuerySchema } from "../api/list";
import { defineRoute, emptyResponseSchema, type Topic } from "../api/route";
import { idSchema } from "../values/fields";
import { assignmentSchema, deficiencyFilters, deficiencySchema, statusChangeSchema } from "./schemas";

export const deficiencyTopic: Topic = { name: "deficiencies", access: allowMembers("inspections.perform") };

/** Staff without the grant reach only the deficiencies that are assigned to them. */
const participantAccess = [...allowStaff(), ...allowCustomers("inspections.perform")];

export const deficiencyRoutes = {
  listDeficiencies: defineRoute({
    method: "GET",
    path: "/deficiencies",
    summary:
      "Lists deficiencies: unresolved ones by due date, an inspection's in item order, and others newest first",
    access: allowMembers("inspections.perform"),
    query: pageQuerySchema.extend({
      jobId: idSchema.optional(),
      inspectionId: idSchema.optional(),
      filter: z.enum(deficiencyFilters).optional()
    }),
    response: createPageSchema(deficiencySchema),
    topics: [deficiencyTopic],
    offlineCache: "evictable"
  }),
  listAssignedDeficiencies: defineRoute({
    method: "GET",
    path: "/assigned-deficiencies",
    summary: "Lists the caller's unresolved deficiencies by due date",
    access: allowStaff(),
    query: pageQuerySchema,
    response: createPageSchema(deficiencySchema),
    topics: [deficiencyTopic],
    offlineCache: "pinned"
  }),
  getDeficiency: defineRoute({
    method: "GET",
    path: "/deficiencies/:id",
    summary: "Returns a deficiency with its history",
    access: participantAccess,
    response: deficiencySchema,
    topics: [deficiencyTopic],
    offlineCache: "evictable"
  }),
  changeStatus: defineRoute({
    method: "POST",
    path: "/deficiencies/:id/status-changes",
    summary:
      "Starts, resolves or reopens a deficiency; a change that no longer applies is only added to its history",
    access: participantAccess,
    body: statusChangeSchema,
    status: 201,
    idempotent: true,
    response: deficiencySchema.pick({ id: true, status: true }),
    topics: [deficiencyTopic]
  }),
  assignDeficiencies: defineRoute({
    method: "POST",
    path: "/deficiency-assignments",
    summary: "Gives deficiencies to one assignee, skipping those that are resolved",
    access: allowStaff("inspections.perform"),
    body: assignmentSchema,
    response: emptyResponseSchema,
    topics: [deficiencyTopic]
  })
};
