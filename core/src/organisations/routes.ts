import { allowAdmins, allowMembers } from "../api/access";
import { defineRoute, type Topic } from "../api/route";
import { organisationSchema, organisationSettingsSchema } from "./schemas";

export const organisationTopic: Topic = { name: "organisation", access: allowMembers() };

export const organisationRoutes = {
  getSettings: defineRoute({
    method: "GET",
    path: "/settings",
    summary: "Returns the organisation's name and time rules",
    access: allowMembers(),
    response: organisationSchema,
    topics: [organisationTopic]
  }),
  updateSettings: defineRoute({
    method: "PUT",
    path: "/settings",
    summary: "Replaces the organisation's name and time rules",
    access: allowAdmins(),
    body: organisationSettingsSchema,
    response: organisationSchema,
    topics: [organisationTopic]
  })
};
