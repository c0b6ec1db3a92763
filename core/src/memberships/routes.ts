import { z } from "zod";
import { allowAdmins, allowStaff, roles } from "../api/access";
import { createPageSchema, pageQuerySchema } from "../api/list";
import { defineRoute, type Topic } from "../api/route";
import { organisationTopic } from "../organisations/routes";
import { createTextSchema, idSchema, queryFlagSchema } from "../values/fields";
import {
  membershipFieldsSchema,
  membershipInputSchema,
  membershipSchema,
  ownMembershipSchema,
  staffOptionSchema
} from "./schemas";

const peopleManagerAccess = [
  ...allowAdmins(),
  ...allowStaff(
    "schedule.manage",
    "time.manage",
    "replacements",
    "compliance.view",
    "messages.send",
    "inspections.perform"
  )
];

export const membershipTopic: Topic = { name: "memberships", access: peopleManagerAccess };

export const membershipRoutes = {
  listOwnMemberships: defineRoute({
    method: "GET",
    path: "/me/memberships",
    summary: "Lists the caller's active memberships in licensed organisations",
    access: "user",
    response: createPageSchema(ownMembershipSchema),
    topics: [membershipTopic, organisationTopic],
    offlineCache: "pinned"
  }),
  listMemberships: defineRoute({
    method: "GET",
    path: "/memberships",
    summary: "Lists the organisation's people by name",
    access: allowAdmins(),
    query: pageQuerySchema.extend({
      search: createTextSchema(200, 0).optional(),
      role: z.enum(roles).optional(),
      active: queryFlagSchema.optional()
    }),
    response: createPageSchema(membershipSchema),
    topics: [membershipTopic]
  }),
  listStaffOptions: defineRoute({
    method: "GET",
    path: "/staff-options",
    summary: "Lists the names of the active staff in the caller's scope, or of those assigned to one job",
    access: peopleManagerAccess,
    query: pageQuerySchema.extend({ jobId: idSchema.optional() }),
    response: createPageSchema(staffOptionSchema),
    topics: [membershipTopic]
  }),
  getMembership: defineRoute({
    method: "GET",
    path: "/memberships/:id",
    summary: "Returns one person",
    access: allowAdmins(),
    response: membershipSchema,
    topics: [membershipTopic]
  }),
  createMembership: defineRoute({
    method: "POST",
    path: "/memberships",
    summary: "Adds a person and mails their invitation",
    access: allowAdmins(),
    body: membershipInputSchema,
    status: 201,
    idempotent: true,
    response: membershipSchema,
    topics: [membershipTopic]
  }),
  updateMembership: defineRoute({
    method: "PUT",
    path: "/memberships/:id",
    summary: "Replaces a person's details, role, grants and jobs",
    access: allowAdmins(),
    body: membershipFieldsSchema,
    response: membershipSchema,
    topics: [membershipTopic]
  }),
  setMembershipActive: defineRoute({
    method: "PUT",
    path: "/memberships/:id/active",
    summary: "Deactivates or reactivates a person, keeping their records",
    access: allowAdmins(),
    body: z.object({ active: z.boolean() }),
    response: membershipSchema,
    topics: [membershipTopic]
  }),
  sendInvitation: defineRoute({
    method: "POST",
    path: "/memberships/:id/invitation",
    summary: "Mails a new invitation",
    access: allowAdmins(),
    status: 202,
    response: membershipSchema,
    topics: [membershipTopic]
  })
};
