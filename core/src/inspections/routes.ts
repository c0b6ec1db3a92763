import { z } from "zod";
import { allowMembers } from "../api/access";
import { createPageSchema, pageQuerySchema } from "../api/list";
import { defineRoute, fileResponseSchema, type Topic } from "../api/route";
import { deficiencyTopic } from "../deficiencies/routes";
import { inspectionScheduleTopic } from "../inspectionTemplates/routes";
import { jobTopic } from "../jobs/routes";
import { signatureInputSchema } from "../signatures/schemas";
import { idSchema, languages } from "../values/fields";
import {
  inspectionInputSchema,
  inspectionSchema,
  inspectionSummarySchema,
  jobQualitySchema,
  jobResultsSchema,
  rankingQuerySchema,
  resultsQuerySchema
} from "./schemas";

const access = allowMembers("inspections.perform");

export const inspectionTopic: Topic = { name: "inspections", access };

export const inspectionRoutes = {
  createInspection: defineRoute({
    method: "POST",
    path: "/inspections",
    summary: "Submits an inspection, and creates a deficiency for each score of 2 or lower",
    access,
    body: inspectionInputSchema,
    maxBodyBytes: 2 * 1024 * 1024,
    status: 201,
    idempotent: true,
    // The response is stored for replays, where a deletion request could not erase the distance.
    response: inspectionSchema.omit({ location: true }),
    topics: [inspectionTopic, deficiencyTopic, inspectionScheduleTopic]
  }),
  listInspections: defineRoute({
    method: "GET",
    path: "/inspections",
    summary: "Lists the inspections in the caller's scope, newest first",
    access,
    query: pageQuerySchema.extend({ jobId: idSchema.optional() }),
    response: createPageSchema(inspectionSummarySchema),
    topics: [inspectionTopic],
    offlineCache: "evictable"
  }),
  listAwaitingSignature: defineRoute({
    method: "GET",
    path: "/inspections-awaiting-signature",
    summary:
      "Lists the caller's own unsigned inspections and, for a customer, those to sign off; newest first",
    access,
    query: pageQuerySchema,
    response: createPageSchema(inspectionSummarySchema),
    topics: [inspectionTopic],
    offlineCache: "pinned"
  }),
  getInspection: defineRoute({
    method: "GET",
    path: "/inspections/:id",
    summary: "Returns an inspection with its scores and signatures",
    access,
    response: inspectionSchema,
    topics: [inspectionTopic],
    offlineCache: "evictable"
  }),
  signInspection: defineRoute({
    method: "POST",
    path: "/inspections/:id/signature",
    summary: "Adds the inspector's signature, which makes the inspection signed",
    access,
    body: signatureInputSchema,
    status: 201,
    idempotent: true,
    response: inspectionSummarySchema,
    topics: [inspectionTopic]
  }),
  signOffInspection: defineRoute({
    method: "POST",
    path: "/inspections/:id/sign-off",
    summary: "Adds the customer's signature to a signed staff inspection; staff collect it with signerName",
    access,
    body: signatureInputSchema,
    status: 201,
    idempotent: true,
    response: inspectionSummarySchema,
    topics: [inspectionTopic]
  }),
  getReport: defineRoute({
    method: "GET",
    path: "/inspections/:id/report",
    summary: "Returns an inspection's report as a PDF",
    access,
    query: z.object({ language: z.enum(languages).default("en") }),
    response: fileResponseSchema
  }),
  getJobResults: defineRoute({
    method: "GET",
    path: "/jobs/:jobId/inspection-results",
    summary: "Returns a job's score over time, its areas and its unresolved deficiency counts",
    access,
    query: resultsQuerySchema,
    response: jobResultsSchema,
    topics: [inspectionTopic, deficiencyTopic],
    offlineCache: "evictable"
  }),
  listJobRanking: defineRoute({
    method: "GET",
    path: "/inspection-ranking",
    summary: "Lists the jobs in the caller's scope by mean score, with uninspected ones last",
    access,
    query: rankingQuerySchema,
    response: createPageSchema(jobQualitySchema),
    topics: [inspectionTopic, deficiencyTopic, jobTopic],
    offlineCache: "evictable"
  })
};
