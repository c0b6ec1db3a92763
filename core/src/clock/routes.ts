import { allowMembers, allowStaff } from "../api/access";
import { createPageSchema, pageQuerySchema } from "../api/list";
import { defineRoute, type Topic } from "../api/route";
import { jobTopic } from "../jobs/routes";
import { organisationTopic } from "../organisations/routes";
import { ownShiftTopic } from "../schedule/routes";
import { clockJobSchema, clockStatusSchema, punchInputSchema, punchSchema } from "./schemas";

export const punchTopic: Topic = {
  name: "punches",
  access: [...allowStaff("time.manage"), ...allowMembers("attendance.view")]
};

/** Reaches only the employee whose punches changed. */
export const ownPunchTopic: Topic = { name: "ownPunches", access: [] };

export const clockRoutes = {
  createPunch: defineRoute({
    method: "POST",
    path: "/punches",
    summary: "Records a clock-in or clock-out; a punch that breaks the order is stored and answered with 409",
    access: allowStaff("clock"),
    body: punchInputSchema,
    status: 201,
    idempotent: true,
    response: punchSchema.extend({ locationMocked: punchInputSchema.shape.locationMocked }),
    topics: [punchTopic, ownPunchTopic]
  }),
  getClockStatus: defineRoute({
    method: "GET",
    path: "/clock/status",
    summary: "Returns the caller's recent punches and their shifts for the next 14 days",
    access: allowStaff("clock"),
    response: clockStatusSchema,
    topics: [ownPunchTopic, ownShiftTopic, jobTopic, organisationTopic],
    offlineCache: "pinned"
  }),
  listClockJobs: defineRoute({
    method: "GET",
    path: "/clock/jobs",
    summary: "Lists the caller's assigned jobs with their geofences",
    access: allowStaff("clock"),
    query: pageQuerySchema,
    response: createPageSchema(clockJobSchema),
    topics: [jobTopic],
    offlineCache: "pinned"
  })
};
