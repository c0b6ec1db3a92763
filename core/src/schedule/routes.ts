import { z } from "zod";
import { allowCustomers, allowMembers, allowStaff } from "../api/access";
import { createPageSchema, pageQuerySchema } from "../api/list";
import { defineRoute, type Topic } from "../api/route";
import { jobTopic } from "../jobs/routes";
import { dateSchema, idSchema } from "../values/fields";
import {
  changeScopeSchema,
  seriesPatternSchema,
  shiftDetailSchema,
  shiftFieldsSchema,
  shiftInputSchema,
  shiftSchema,
  shiftSeriesInputSchema,
  shiftSummarySchema
} from "./schemas";

export const shiftTopic: Topic = {
  name: "shifts",
  access: [
    ...allowStaff("schedule.manage", "time.manage", "replacements"),
    ...allowMembers("attendance.view"),
    ...allowCustomers("jobs.view")
  ]
};

/** Reaches only the employees whose shifts changed. */
export const ownShiftTopic: Topic = { name: "ownShifts", access: [] };

const editorAccess = allowStaff("schedule.manage");
const readerAccess = allowStaff("schedule.manage", "replacements");

/** A shift is listed under the date on which it starts in its job's zone. */
const weekQuerySchema = pageQuerySchema.extend({ weekStart: dateSchema });
export type WeekQuery = z.output<typeof weekQuerySchema>;

const shiftPageSchema = createPageSchema(shiftSummarySchema);

export const scheduleRoutes = {
  listOwnShifts: defineRoute({
    method: "GET",
    path: "/own-shifts",
    summary: "Lists the caller's shifts of one week",
    access: allowStaff(),
    query: weekQuerySchema,
    response: shiftPageSchema,
    topics: [ownShiftTopic, jobTopic],
    offlineCache: "evictable"
  }),
  listShifts: defineRoute({
    method: "GET",
    path: "/shifts",
    summary: "Lists a job's shifts of one week",
    access: [...readerAccess, ...allowCustomers("jobs.view")],
    query: weekQuerySchema.extend({ jobId: idSchema }),
    response: shiftPageSchema,
    topics: [shiftTopic, jobTopic]
  }),
  listOpenShifts: defineRoute({
    method: "GET",
    path: "/open-shifts",
    summary: "Lists the unassigned shifts in the caller's scope that have not ended, soonest first",
    access: readerAccess,
    query: pageQuerySchema,
    response: shiftPageSchema,
    topics: [shiftTopic, jobTopic]
  }),
  getShift: defineRoute({
    method: "GET",
    path: "/shifts/:id",
    summary: "Returns one shift with its series",
    access: readerAccess,
    response: shiftDetailSchema,
    topics: [shiftTopic, jobTopic]
  }),
  createShift: defineRoute({
    method: "POST",
    path: "/shifts",
    summary: "Creates a shift, which is open if it has no employee",
    access: editorAccess,
    body: shiftInputSchema,
    status: 201,
    idempotent: true,
    response: shiftSchema,
    topics: [shiftTopic, ownShiftTopic]
  }),
  updateShift: defineRoute({
    method: "PUT",
    path: "/shifts/:id",
    summary: "Replaces one shift's employee and times",
    access: editorAccess,
    body: shiftFieldsSchema,
    response: shiftSchema,
    topics: [shiftTopic, ownShiftTopic]
  }),
  cancelShift: defineRoute({
    method: "POST",
    path: "/shifts/:id/cancel",
    summary: "Cancels a shift, alone or with the following shifts of its series",
    access: editorAccess,
    body: z.object({ scope: changeScopeSchema }),
    response: shiftSchema,
    topics: [shiftTopic, ownShiftTopic]
  }),
  createShiftSeries: defineRoute({
    method: "POST",
    path: "/shift-series",
    summary: "Creates a weekly series, whose shifts are generated 8 weeks ahead",
    access: editorAccess,
    body: shiftSeriesInputSchema,
    status: 201,
    idempotent: true,
    response: shiftSeriesInputSchema,
    topics: [shiftTopic, ownShiftTopic]
  }),
  updateFollowingShifts: defineRoute({
    method: "PUT",
    path: "/shifts/:id/following",
    summary: "Replaces the pattern of a series from this shift on",
    access: editorAccess,
    body: seriesPatternSchema,
    response: shiftSchema,
    topics: [shiftTopic, ownShiftTopic]
  })
};
