import { allowAdmins } from "../api/access";
import { defineRoute, emptyResponseSchema } from "../api/route";
import { jobTopic } from "../jobs/routes";
import { scheduledWorkFieldsSchema, scheduledWorkInputSchema, scheduledWorkSchema } from "./schemas";

/** Scheduled work is read as part of its job. */
export const scheduledWorkRoutes = {
  createScheduledWork: defineRoute({
    method: "POST",
    path: "/scheduled-work",
    summary: "Adds dated or recurring work to a job",
    access: allowAdmins(),
    body: scheduledWorkInputSchema,
    status: 201,
    idempotent: true,
    response: scheduledWorkSchema,
    topics: [jobTopic]
  }),
  updateScheduledWork: defineRoute({
    method: "PUT",
    path: "/scheduled-work/:id",
    summary: "Replaces an item of scheduled work",
    access: allowAdmins(),
    body: scheduledWorkFieldsSchema,
    response: scheduledWorkSchema,
    topics: [jobTopic]
  }),
  deleteScheduledWork: defineRoute({
    method: "DELETE",
    path: "/scheduled-work/:id",
    summary: "Removes an item of scheduled work",
    access: allowAdmins(),
    response: emptyResponseSchema,
    topics: [jobTopic]
  })
};
