import { z } from "zod";
import { allowStaff } from "../api/access";
import { createPageSchema, pageQuerySchema } from "../api/list";
import { defineRoute, emptyResponseSchema, type Topic } from "../api/route";
import { ownPunchTopic, punchTopic } from "../clock/routes";
import { organisationTopic } from "../organisations/routes";
import { ownShiftTopic, shiftTopic } from "../schedule/routes";
import { dayMs, getElapsedMs } from "../time/durations";
import { createTextSchema, dateSchema, idSchema } from "../values/fields";
import {
  approvalSchema,
  punchChangeInputSchema,
  reasonSchema,
  timeCorrectionInputSchema,
  workweekRangeSchema
} from "./inputSchemas";
import {
  listedEntrySchema,
  rowStatusSchema,
  timeCorrectionSchema,
  timeExceptions,
  timekeepingSummarySchema,
  timesheetDaySchema,
  timesheetListItemSchema,
  timesheetSchema
} from "./schemas";

export const timeManagerAccess = allowStaff("time.manage");

/** Approvals, reviews and corrections. It also reaches the employee concerned. */
export const timeReviewTopic: Topic = { name: "timeReviews", access: timeManagerAccess };

const timekeepingTopics = [timeReviewTopic, punchTopic, shiftTopic, organisationTopic];
const punchChangeTopics = [timeReviewTopic, punchTopic, ownPunchTopic];

const maxDateRangeMs = 366 * dayMs;

export const hoursRoutes = {
  listTimeEntries: defineRoute({
    method: "GET",
    path: "/time-entries",
    summary: "Lists an employee's entries that start in a range of up to 367 local dates, oldest first",
    access: allowStaff("clock", "time.manage"),
    query: pageQuerySchema
      .extend({ employeeId: idSchema, from: dateSchema, to: dateSchema })
      .refine(({ from, to }) => from <= to && getElapsedMs(from, to) <= maxDateRangeMs, {
        path: ["to"],
        error: "must be 0 to 366 days after from"
      }),
    response: createPageSchema(listedEntrySchema),
    topics: [punchTopic, ownPunchTopic]
  }),
  getTimesheet: defineRoute({
    method: "GET",
    path: "/timesheets/:employeeId",
    summary: "Returns an employee's workweek: paid time, overtime, entries, corrections and edits",
    access: allowStaff("clock", "time.manage"),
    query: workweekRangeSchema.pick({ weekStart: true }),
    response: timesheetSchema,
    topics: [timeReviewTopic, ownPunchTopic, ownShiftTopic, organisationTopic],
    offlineCache: "evictable"
  }),
  getTimesheetDay: defineRoute({
    method: "GET",
    path: "/timesheets/:employeeId/day",
    summary: "Returns one date of an employee's timesheet, with each punch's evidence and the history",
    access: timeManagerAccess,
    query: z.object({ date: dateSchema }),
    response: timesheetDaySchema,
    topics: timekeepingTopics
  }),
  listTimesheets: defineRoute({
    method: "GET",
    path: "/timesheets",
    summary: "Lists by name the timesheets of a workweek that have rows matching the filters",
    access: timeManagerAccess,
    query: pageQuerySchema.extend({
      weekStart: dateSchema,
      jobId: idSchema.optional(),
      date: dateSchema.optional(),
      status: rowStatusSchema.optional(),
      exception: z.enum(timeExceptions).optional(),
      search: createTextSchema(200, 0).optional()
    }),
    response: createPageSchema(timesheetListItemSchema),
    topics: timekeepingTopics,
    isExpensive: true
  }),
  getTimekeepingSummary: defineRoute({
    method: "GET",
    path: "/timekeeping-summary",
    summary: "Counts the hours and exceptions of a range of workweeks at the caller's jobs",
    access: timeManagerAccess,
    query: workweekRangeSchema.extend({ jobId: idSchema.optional() }),
    response: timekeepingSummarySchema,
    topics: timekeepingTopics,
    isExpensive: true
  }),
  changePunches: defineRoute({
    method: "POST",
    path: "/punch-changes",
    summary: "Adds, edits or voids punches and uses or dismisses conflicts, with one reason",
    access: timeManagerAccess,
    body: punchChangeInputSchema,
    status: 201,
    idempotent: true,
    response: punchChangeInputSchema,
    topics: punchChangeTopics
  }),
  approveEntry: defineRoute({
    method: "POST",
    path: "/time-entries/:entryId/approve",
    summary: "Approves and locks an entry, which marks its exceptions as reviewed",
    access: timeManagerAccess,
    body: approvalSchema,
    response: emptyResponseSchema,
    topics: [timeReviewTopic]
  }),
  reopenEntry: defineRoute({
    method: "POST",
    path: "/time-entries/:entryId/reopen",
    summary: "Withdraws an entry's approval",
    access: timeManagerAccess,
    body: z.object({ reason: reasonSchema }),
    response: emptyResponseSchema,
    topics: [timeReviewTopic]
  }),
  approveWeek: defineRoute({
    method: "POST",
    path: "/week-approvals",
    summary: "Approves every entry of a workweek that has no exception, at the caller's jobs",
    access: timeManagerAccess,
    body: z.object({ weekStart: dateSchema, jobId: idSchema.optional() }),
    response: z.object({ approvedCount: z.number() }),
    topics: [timeReviewTopic]
  }),
  reviewShift: defineRoute({
    method: "POST",
    path: "/shift-reviews",
    summary: "Records that a started shift with no punch was not worked",
    access: timeManagerAccess,
    body: z.object({ shiftId: idSchema, reason: reasonSchema }),
    response: emptyResponseSchema,
    topics: [timeReviewTopic]
  }),
  createCorrection: defineRoute({
    method: "POST",
    path: "/time-corrections",
    summary: "Asks to correct one of the caller's entries, or to add a missed one",
    access: allowStaff("clock"),
    body: timeCorrectionInputSchema,
    status: 201,
    idempotent: true,
    response: timeCorrectionSchema,
    topics: [timeReviewTopic]
  }),
  listPendingCorrections: defineRoute({
    method: "GET",
    path: "/time-corrections",
    summary: "Lists the corrections that await the caller's answer, oldest first",
    access: timeManagerAccess,
    query: pageQuerySchema,
    response: createPageSchema(timeCorrectionSchema),
    topics: [timeReviewTopic]
  }),
  answerCorrection: defineRoute({
    method: "POST",
    path: "/time-corrections/:correctionId/answer",
    summary: "Declines a correction, or accepts it and changes the punches",
    access: timeManagerAccess,
    body: z.object({ status: z.enum(["accepted", "declined"]), reason: reasonSchema }),
    response: timeCorrectionSchema,
    topics: punchChangeTopics
  })
};
