import { allowAdmins, allowMembers } from "../api/access";
import { createPageSchema, pageQuerySchema } from "../api/list";
import { defineRoute, type Topic } from "../api/route";
import { jobFieldsSchema, jobInputSchema, jobOptionSchema, jobSchema } from "./schemas";

export const jobTopic: Topic = { name: "jobs", access: allowMembers() };

const jobReaderAccess = [...allowAdmins(), ...allowMembers("jobs.view")];

export const jobRoutes = {
  listJobs: defineRoute({
    method: "GET",
    path: "/jobs",
    summary: "Lists the jobs in the caller's scope by name",
    access: jobReaderAccess,
    query: pageQuerySchema,
    response: createPageSchema(jobSchema),
    topics: [jobTopic],
    offlineCache: "evictable"
  }),
  listJobOptions: defineRoute({
    method: "GET",
    path: "/job-options",
    summary: "Lists the names of the caller's assigned jobs, for pickers",
    access: allowMembers(),
    query: pageQuerySchema,
    response: createPageSchema(jobOptionSchema),
    topics: [jobTopic],
    offlineCache: "pinned"
  }),
  getJob: defineRoute({
    method: "GET",
    path: "/jobs/:id",
    summary: "Returns one job",
    access: jobReaderAccess,
    response: jobSchema,
    topics: [jobTopic],
    offlineCache: "evictable"
  }),
  createJob: defineRoute({
    method: "POST",
    path: "/jobs",
    summary: "Creates a job",
    access: allowAdmins(),
    body: jobInputSchema,
    status: 201,
    idempotent: true,
    response: jobSchema,
    topics: [jobTopic]
  }),
  updateJob: defineRoute({
    method: "PUT",
    path: "/jobs/:id",
    summary: "Replaces a job's details",
    access: allowAdmins(),
    body: jobFieldsSchema,
    response: jobSchema,
    topics: [jobTopic]
  })
};
