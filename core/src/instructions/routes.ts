import { type AccessRule, allowAdmins, allowStaff } from "../api/access";
import { createPageSchema, pageQuerySchema } from "../api/list";
import { defineRoute, type Topic } from "../api/route";
import { jobTopic } from "../jobs/routes";
import { ownShiftTopic } from "../schedule/routes";
import {
  acknowledgementInputSchema,
  instructionInputSchema,
  instructionReaderSchema,
  instructionStatusSchema,
  instructionVersionSchema,
  siteInstructionsSchema
} from "./schemas";

const readerAccess = [...allowAdmins(), ...allowStaff("jobs.view")];
const supervisorAccess: AccessRule = [...allowAdmins(), { roles: ["supervisor"], grants: ["jobs.view"] }];

export const instructionTopic: Topic = { name: "instructions", access: readerAccess };
export const acknowledgementTopic: Topic = { name: "instructionAcknowledgements", access: supervisorAccess };

export const instructionRoutes = {
  listInstructionStatuses: defineRoute({
    method: "GET",
    path: "/instruction-statuses",
    summary: "Lists the instruction versions at the jobs where the caller is assigned or has a nearby shift",
    access: readerAccess,
    query: pageQuerySchema,
    response: createPageSchema(instructionStatusSchema),
    topics: [instructionTopic, acknowledgementTopic, jobTopic, ownShiftTopic],
    offlineCache: "pinned"
  }),
  getInstructions: defineRoute({
    method: "GET",
    path: "/jobs/:jobId/instructions",
    summary: "Returns a job's latest instructions, and the version that the caller has acknowledged",
    access: readerAccess,
    response: siteInstructionsSchema,
    topics: [instructionTopic, acknowledgementTopic, jobTopic],
    offlineCache: "evictable"
  }),
  publishInstructions: defineRoute({
    method: "POST",
    path: "/jobs/:jobId/instructions/versions",
    summary: "Publishes a new version unless the sections are unchanged; an outdated baseVersion is 409",
    access: allowAdmins(),
    body: instructionInputSchema,
    status: 201,
    idempotent: true,
    response: instructionStatusSchema,
    topics: [instructionTopic]
  }),
  listInstructionVersions: defineRoute({
    method: "GET",
    path: "/jobs/:jobId/instructions/versions",
    summary: "Lists the versions of a job's instructions, newest first",
    access: supervisorAccess,
    query: pageQuerySchema,
    response: createPageSchema(instructionVersionSchema.omit({ sections: true })),
    topics: [instructionTopic]
  }),
  getInstructionVersion: defineRoute({
    method: "GET",
    path: "/instruction-versions/:id",
    summary: "Returns one version of a job's instructions",
    access: supervisorAccess,
    response: instructionVersionSchema
  }),
  acknowledgeInstructions: defineRoute({
    method: "POST",
    path: "/jobs/:jobId/instructions/acknowledgements",
    summary: "Records that the caller has read a version",
    access: readerAccess,
    body: acknowledgementInputSchema,
    status: 201,
    idempotent: true,
    response: acknowledgementInputSchema,
    topics: [acknowledgementTopic]
  }),
  listInstructionReaders: defineRoute({
    method: "GET",
    path: "/jobs/:jobId/instructions/readers",
    summary: "Lists the staff who work at a job by name, with the version that each has acknowledged",
    access: supervisorAccess,
    query: pageQuerySchema,
    response: createPageSchema(instructionReaderSchema),
    topics: [instructionTopic, acknowledgementTopic]
  })
};
