import { z } from "zod";
import { clockJobSchema, punchSchema } from "../clock/schemas";
import { idSchema, instantSchema } from "../values/fields";

export const timeExceptions = [
  "missing_out",
  "no_punch",
  "correction",
  "conflict",
  "accepted_after_edit",
  ...punchSchema.shape.flags.element.options,
  "no_return",
  "travel_to_same_job",
  "travel_over_voided_entry",
  "unpaid_gap",
  "immediate_return",
  "approval_lapsed"
] as const;
export type TimeException = (typeof timeExceptions)[number];

/** "open" is still being worked, and "ready" has no exception and awaits approval. */
export const rowStatusSchema = z.enum(["open", "exception", "ready", "approved", "reviewed"]);
export type RowStatus = z.output<typeof rowStatusSchema>;

/** A time entry, or something that may stand for missing time. Only the times show outside the reader's scope. */
const timesheetRowSchema = z.object({
  /** The id of the entry's `in`, the conflicting punch, the shift or the correction. */
  id: idSchema,
  kind: z.enum(["entry", "conflict", "no_punch", "correction"]),
  date: z.iso.date(),
  jobId: idSchema.nullable(),
  jobName: z.string().nullable(),
  timezone: z.string(),
  start: instantSchema,
  end: instantSchema.nullable(),
  /** The end of a closed entry, or of the paid gap after it. Null for a row that has no paid time. */
  paidUntil: instantSchema.nullable(),
  /** The break or travel from `end` until the next `in`. */
  gap: z.object({ reason: z.enum(["break", "travel"]), end: instantSchema }).nullable(),
  /** The shift that an entry belongs to. */
  scheduled: z.object({ start: instantSchema, end: instantSchema }).nullable(),
  status: rowStatusSchema.nullable(),
  /** Those that no supervisor has reviewed. */
  exceptions: z.array(z.enum(timeExceptions)),
  isLocked: z.boolean(),
  /** When an unreviewed punch with `clock_skew` arrived. Its `date` may be years out. */
  skewReceivedAt: instantSchema.nullable(),
  lastReview: z.object({ actorName: z.string(), reason: z.string().nullable() }).nullable()
});
export type TimesheetRow = z.output<typeof timesheetRowSchema>;

export const timeCorrectionSchema = z.object({
  id: idSchema,
  employeeId: idSchema,
  employeeName: z.string(),
  jobId: idSchema,
  jobName: z.string(),
  timezone: z.string(),
  /** Null asks for a missed entry. */
  entryId: idSchema.nullable(),
  date: z.iso.date(),
  /** Null leaves that time as it is. */
  inAt: instantSchema.nullable(),
  outAt: instantSchema.nullable(),
  reason: z.string(),
  status: z.enum(["pending", "accepted", "declined"]),
  answeredByName: z.string().nullable(),
  answer: z.string().nullable()
});
export type TimeCorrection = z.output<typeof timeCorrectionSchema>;

const punchStateSchema = punchSchema
  .pick({ at: true, outReason: true })
  .extend({ jobName: z.string().nullable(), timezone: z.string() });
export type PunchState = z.output<typeof punchStateSchema>;

const timeActionSchema = z.enum([
  "added",
  "edited",
  "voided",
  "used",
  "dismissed",
  "accepted_after_edit",
  "approved",
  "reopened"
]);
export type TimeAction = z.output<typeof timeActionSchema>;

const timeChangeSchema = z.object({
  id: idSchema,
  actorName: z.string(),
  createdAt: instantSchema,
  reason: z.string().nullable(),
  items: z.array(
    z.object({ action: timeActionSchema, punch: punchStateSchema, original: punchStateSchema.nullable() })
  )
});
export type TimeChange = z.output<typeof timeChangeSchema>;

const timeReportSchema = z.object({
  employeeId: idSchema,
  employeeName: z.string(),
  employeeNumber: z.string().nullable(),
  rows: z.array(timesheetRowSchema),
  corrections: z.array(timeCorrectionSchema),
  /** Oldest first. */
  history: z.array(timeChangeSchema)
});

export const timesheetSchema = timeReportSchema.extend({
  weekStart: z.iso.date(),
  start: z.iso.datetime(),
  end: z.iso.datetime(),
  paidSeconds: z.number(),
  overtimeSeconds: z.number()
});
export type Timesheet = z.output<typeof timesheetSchema>;

export const timesheetListItemSchema = timesheetSchema.omit({ corrections: true, history: true });
export type TimesheetListItem = z.output<typeof timesheetListItemSchema>;

const reviewedPunchSchema = punchSchema.extend({
  editedBy: idSchema.nullable(),
  editReason: z.string().nullable(),
  /** A supervisor entered it, so it has no evidence from a phone. */
  isManual: z.boolean(),
  /** The likely true time of a punch with `clock_skew`. */
  correctedAt: instantSchema.nullable()
});
export type ReviewedPunch = z.output<typeof reviewedPunchSchema>;

const listedPunchSchema = z.union([reviewedPunchSchema, punchSchema.pick({ type: true, at: true })]);

export const listedEntrySchema = z.object({
  id: idSchema,
  jobId: idSchema.nullable(),
  shiftId: idSchema.nullable(),
  date: z.iso.date(),
  inPunch: listedPunchSchema,
  outPunch: listedPunchSchema.nullable(),
  /** Null while the entry is open. It excludes a paid gap after the entry. */
  durationSeconds: z.number().nullable()
});
export type ListedEntry = z.output<typeof listedEntrySchema>;

export const timesheetDaySchema = timeReportSchema.extend({
  date: z.iso.date(),
  /** The punches of `rows` that are in the reader's scope, and their jobs. */
  punches: z.array(reviewedPunchSchema),
  jobs: z.array(clockJobSchema),
  /** The conflicts that can be used, each with the punches that this would void. */
  conflictUses: z.array(z.object({ punchId: idSchema, replacedPunches: z.array(punchStateSchema) }))
});
export type TimesheetDay = z.output<typeof timesheetDaySchema>;

export const timekeepingSummarySchema = z.object({
  employeeCount: z.number(),
  paidSeconds: z.number(),
  unapprovedSeconds: z.number(),
  openCount: z.number(),
  exceptionCount: z.number(),
  /** The entries without an exception that the reader may approve. */
  approvableCount: z.number(),
  countsByException: z.partialRecord(z.enum(timeExceptions), z.number()),
  /** Every job is in the reader's scope. */
  isWholeOrganisation: z.boolean()
});
export type TimekeepingSummary = z.output<typeof timekeepingSummarySchema>;
