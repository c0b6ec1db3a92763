import { z } from "zod";
import { dayMs, getElapsedMs, hourMs } from "../time/durations";
import { createOptionalSchema, dateSchema, idSchema, instantSchema, localTimeSchema } from "../values/fields";

/** A 24-hour post lasts 25 hours on the night that clocks go back. */
export const maxShiftDurationMs = dayMs + hourMs;

export const shiftFieldsSchema = z
  .object({ employeeId: createOptionalSchema(idSchema), start: instantSchema, end: instantSchema })
  .refine((shift) => shift.end > shift.start, { path: ["end"], error: "end_before_start" })
  .refine((shift) => getElapsedMs(shift.start, shift.end) <= maxShiftDurationMs, {
    path: ["end"],
    error: "shift_too_long"
  });
export type ShiftFields = z.output<typeof shiftFieldsSchema>;

export const shiftInputSchema = shiftFieldsSchema.safeExtend({ id: idSchema, jobId: idSchema });
export type ShiftInput = z.output<typeof shiftInputSchema>;

export const shiftSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  employeeId: idSchema.nullable(),
  start: instantSchema,
  end: instantSchema,
  /** "covered" is assigned through a replacement offer or as a relief. */
  status: z.enum(["scheduled", "open", "covered", "cancelled"])
});
export type Shift = z.output<typeof shiftSchema>;

/** A shift with what a screen needs to describe it. */
export const shiftSummarySchema = shiftSchema.extend({
  employeeName: z.string().nullable(),
  jobName: z.string(),
  jobAddress: z.string(),
  timezone: z.string(),
  seriesId: idSchema.nullable()
});
export type ShiftSummary = z.output<typeof shiftSummarySchema>;

/** Times are on the job's wall clock. An `endTime` at or before `startTime` is on the next day. */
export const seriesPatternSchema = z.object({
  employeeId: createOptionalSchema(idSchema),
  /** The days on which a shift starts; 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).min(1, "weekday_required").max(7),
  startTime: localTimeSchema,
  endTime: localTimeSchema,
  /** The last date on which a shift may start; null repeats without end. */
  endDate: createOptionalSchema(dateSchema)
});
export type SeriesPattern = z.output<typeof seriesPatternSchema>;

export const shiftSeriesInputSchema = seriesPatternSchema.extend({
  id: idSchema,
  jobId: idSchema,
  startDate: dateSchema
});
export type ShiftSeriesInput = z.output<typeof shiftSeriesInputSchema>;

export const shiftDetailSchema = shiftSummarySchema.extend({
  series: seriesPatternSchema.pick({ weekdays: true, endDate: true }).nullable(),
  /** Who covers the rest of this shift, if it started without its employee. */
  reliefName: z.string().nullable()
});
export type ShiftDetail = z.output<typeof shiftDetailSchema>;

/** Whether a change applies to one shift, or also to the later shifts of its series. */
export const changeScopeSchema = z.enum(["single", "following"]);
export type ChangeScope = z.output<typeof changeScopeSchema>;
