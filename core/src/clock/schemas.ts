import { z } from "zod";
import { jobSchema } from "../jobs/schemas";
import { locationErrors, locationFlags, locationReadingSchema } from "../location/geofence";
import { shiftSchema } from "../schedule/schemas";
import { idSchema, instantSchema } from "../values/fields";

const punchTypeSchema = z.enum(["in", "out"]);

const outReasonSchema = z.enum(["end_of_shift", "break", "travel"]);
export type OutReason = z.output<typeof outReasonSchema>;

const punchFlagSchema = z.enum([...locationFlags, "clock_skew", "late", "self_reported"]);
export type PunchFlag = z.output<typeof punchFlagSchema>;

export const punchInputSchema = locationReadingSchema.safeExtend({
  id: idSchema,
  jobId: idSchema,
  type: punchTypeSchema,
  /** The time of the tap, with `clockOffsetSeconds` already applied. */
  at: instantSchema,
  outReason: outReasonSchema.nullish(),
  inPunchId: idSchema.nullish(),
  /** The employee typed `at` for a forgotten clock-out. */
  selfReported: z.boolean().nullish(),
  /** The phone's uncorrected clock at sending. */
  sentAt: instantSchema.nullish(),
  clockOffsetSeconds: z.number().min(-1e10).max(1e10).nullish()
});
export type PunchInput = z.output<typeof punchInputSchema>;

export const punchSchema = z.object({
  id: idSchema,
  employeeId: idSchema,
  jobId: idSchema,
  shiftId: idSchema.nullable(),
  /** The id of the `in` punch of this punch's time entry; null unless the punch is accepted. */
  entryId: idSchema.nullable(),
  type: punchTypeSchema,
  outReason: outReasonSchema.nullable(),
  /** Only accepted punches count. A duplicate is a conflict that repeats an accepted punch. */
  status: z.enum(["accepted", "conflict", "duplicate", "dismissed", "voided"]),
  /** The job was outside the employee's scope, so only a supervisor can accept the punch. */
  outOfScope: z.boolean(),
  at: instantSchema,
  /** `at` as the phone sent it. */
  deviceTime: instantSchema,
  sentAt: instantSchema.nullable(),
  receivedAt: instantSchema,
  clockOffsetSeconds: z.number().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  locationError: z.enum(locationErrors).nullable(),
  inGeofence: z.boolean(),
  distanceMeters: z.number().nullable(),
  flags: z.array(punchFlagSchema)
});
export type Punch = z.output<typeof punchSchema>;

export const clockJobSchema = jobSchema.pick({
  id: true,
  name: true,
  address: true,
  lat: true,
  lng: true,
  geofenceMeters: true,
  timezone: true
});
export type ClockJob = z.output<typeof clockJobSchema>;

export const clockStatusSchema = z.object({
  employeeId: idSchema,
  lateThresholdMinutes: z.number(),
  punches: z.array(punchSchema),
  shifts: z.array(shiftSchema),
  /** The jobs that `punches` and `shifts` refer to, except that of a punch refused as out of scope. */
  jobs: z.array(clockJobSchema)
});
export type ClockStatus = z.output<typeof clockStatusSchema>;

/** The error codes of a punch that the server has stored without accepting. */
export const storedPunchErrorCodes = ["already_clocked_in", "not_clocked_in", "job_out_of_scope"] as const;
export type StoredPunchErrorCode = (typeof storedPunchErrorCodes)[number];
