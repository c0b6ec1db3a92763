import { z } from "zod";
import { allowAdmins, allowMembers, allowStaff } from "../api/access";
import { createPageSchema, pageQuerySchema } from "../api/list";
import { defineRoute, emptyResponseSchema, type Topic } from "../api/route";
import { jobTopic } from "../jobs/routes";
import { queryFlagSchema } from "../values/fields";
import {
  inspectionScheduleInputSchema,
  inspectionScheduleSchema,
  inspectionTemplateSchema,
  templateFieldsSchema,
  templateInputSchema
} from "./schemas";

const templateReaderAccess = [...allowAdmins(), ...allowMembers("inspections.perform")];
const scheduleReaderAccess = [...allowAdmins(), ...allowStaff("inspections.perform")];

export const inspectionTemplateTopic: Topic = { name: "inspectionTemplates", access: templateReaderAccess };
export const inspectionScheduleTopic: Topic = { name: "inspectionSchedules", access: scheduleReaderAccess };

export const inspectionTemplateRoutes = {
  listTemplates: defineRoute({
    method: "GET",
    path: "/inspection-templates",
    summary: "Lists the latest version of each template that applies to a job in the caller's scope",
    access: templateReaderAccess,
    query: pageQuerySchema.extend({ archived: queryFlagSchema.default(false) }),
    response: createPageSchema(inspectionTemplateSchema),
    topics: [inspectionTemplateTopic, jobTopic],
    offlineCache: "pinned"
  }),
  getTemplate: defineRoute({
    method: "GET",
    path: "/inspection-templates/:id",
    summary: "Returns a template's latest version",
    access: allowAdmins(),
    response: inspectionTemplateSchema,
    topics: [inspectionTemplateTopic]
  }),
  createTemplate: defineRoute({
    method: "POST",
    path: "/inspection-templates",
    summary: "Creates an inspection template at version 1",
    access: allowAdmins(),
    body: templateInputSchema,
    status: 201,
    idempotent: true,
    response: inspectionTemplateSchema,
    topics: [inspectionTemplateTopic]
  }),
  updateTemplate: defineRoute({
    method: "PUT",
    path: "/inspection-templates/:id",
    summary: "Adds a version to a template, unless nothing changed; earlier versions stay valid",
    access: allowAdmins(),
    body: templateFieldsSchema,
    response: inspectionTemplateSchema,
    topics: [inspectionTemplateTopic]
  }),
  setTemplateArchived: defineRoute({
    method: "PUT",
    path: "/inspection-templates/:id/archived",
    summary: "Archives or restores a template; an inspection already begun on it can still be submitted",
    access: allowAdmins(),
    body: z.object({ archived: z.boolean() }),
    response: inspectionTemplateSchema,
    topics: [inspectionTemplateTopic]
  }),
  listSchedules: defineRoute({
    method: "GET",
    path: "/inspection-schedules",
    summary: "Lists when each job in the caller's scope is due for inspection, earliest first",
    access: scheduleReaderAccess,
    query: pageQuerySchema,
    response: createPageSchema(inspectionScheduleSchema),
    topics: [inspectionScheduleTopic, inspectionTemplateTopic, jobTopic],
    offlineCache: "evictable"
  }),
  setSchedules: defineRoute({
    method: "PUT",
    path: "/inspection-schedules",
    summary: "Sets the recurring inspection of each of the given jobs",
    access: allowAdmins(),
    body: inspectionScheduleInputSchema,
    response: emptyResponseSchema,
    topics: [inspectionScheduleTopic]
  }),
  deleteSchedule: defineRoute({
    method: "DELETE",
    path: "/inspection-schedules/:jobId",
    summary: "Ends a job's recurring inspection",
    access: allowAdmins(),
    response: emptyResponseSchema,
    topics: [inspectionScheduleTopic]
  })
};
