import { z } from "zod";
import { allowAdmins, allowMembers, allowStaff } from "../api/access";
import { createPageSchema, pageQuerySchema } from "../api/list";
import { defineRoute, type Topic } from "../api/route";
import { queryFlagSchema } from "../values/fields";
import {
  archivePreviewSchema,
  jobFieldsSchema,
  jobInputSchema,
  jobOptionSchema,
  jobSchema,
  jobSummarySchema,
  pinSuggestionSchema
} from "./schemas";

export const jobTopic: Topic = { name: "jobs", access: allowMembers() };

export const budgetAccess = allowStaff("budget.view");

const jobReaderAccess = [...allowAdmins(), ...allowMembers("jobs.view")];

export const jobRoutes = {
  listJobs: defineRoute({
    method: "GET",
    path: "/jobs",
    summary: "Lists the active or the archived jobs in the caller's scope by name",
    access: jobReaderAccess,
    query: pageQuerySchema.extend({ archived: queryFlagSchema.default(false) }),
    response: createPageSchema(jobSchema),
    topics: [jobTopic]
  }),
  listJobSummaries: defineRoute({
    method: "GET",
    path: "/job-summaries",
    summary: "Lists the names and locations of the active jobs in the caller's scope, for offline search",
    access: jobReaderAccess,
    query: pageQuerySchema,
    response: createPageSchema(jobSummarySchema),
    topics: [jobTopic],
    offlineCache: "pinned"
  }),
  listOfflineJobs: defineRoute({
    method: "GET",
    path: "/offline-jobs",
    summary: "Lists the jobs whose details the caller's phone keeps for offline use, in one bounded page",
    access: jobReaderAccess,
    response: createPageSchema(jobSchema),
    topics: [jobTopic],
    offlineCache: "pinned"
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
  }),
  getArchivePreview: defineRoute({
    method: "GET",
    path: "/jobs/:id/archive-preview",
    summary: "Counts the shifts that archiving a job would cancel, and lists the first of them",
    access: allowAdmins(),
    response: archivePreviewSchema
  }),
  archiveJob: defineRoute({
    method: "POST",
    path: "/jobs/:id/archive",
    summary: "Archives a job and cancels its future shifts; its history is kept",
    access: allowAdmins(),
    response: jobSchema,
    topics: [jobTopic]
  }),
  restoreJob: defineRoute({
    method: "POST",
    path: "/jobs/:id/restore",
    summary: "Makes an archived job active again; its cancelled shifts stay cancelled",
    access: allowAdmins(),
    response: jobSchema,
    topics: [jobTopic]
  }),
  getPinSuggestion: defineRoute({
    method: "GET",
    path: "/jobs/:id/pin-suggestion",
    summary: "Proposes a new pin when recent accurate punches cluster outside the job's geofence",
    access: [...allowAdmins(), ...allowStaff("time.manage")],
    response: z.object({ suggestion: pinSuggestionSchema.nullable() }),
    topics: [jobTopic]
  }),
  lookUpTimeZone: defineRoute({
    // A POST keeps the coordinates, which may be the caller's position, out of the URL.
    method: "POST",
    path: "/time-zone-lookups",
    summary: "Returns the time zone at a coordinate pair",
    access: allowAdmins(),
    body: jobFieldsSchema.pick({ lat: true, lng: true }),
    response: z.object({ timezone: z.string() })
  }),
  getMapSettings: defineRoute({
    method: "GET",
    path: "/map-settings",
    summary: "Returns the URL template of the 512-pixel map tiles, or null when there is no tile source",
    access: allowMembers(),
    response: z.object({ tileUrlTemplate: z.string().nullable() }),
    offlineCache: "pinned"
  })
};
