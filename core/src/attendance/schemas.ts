import { z } from "zod";
import { shiftSchema } from "../schedule/schemas";
import { idSchema, instantSchema } from "../values/fields";

/** Problems first. "late" has not arrived yet; "uncovered" is an open shift that has started. */
export const attendanceStatuses = [
  "absent",
  "uncovered",
  "late",
  "missing_out",
  "open",
  "clocked_in",
  "on_break",
  "scheduled",
  "clocked_out"
] as const;
export type AttendanceStatus = (typeof attendanceStatuses)[number];

const statusChangeSchema = z.object({ at: instantSchema, status: z.enum(attendanceStatuses) });
export type StatusChange = z.output<typeof statusChangeSchema>;

/** One person's touching shifts at a job, an open shift, or work without a shift. */
const attendanceRecordSchema = z.object({
  /** The id of the first shift, or else of the first punch. */
  id: idSchema,
  /** Null for an open shift. */
  name: z.string().nullable(),
  status: z.enum(attendanceStatuses),
  /** What the status becomes, in order, unless a punch arrives first. */
  upcomingChanges: z.array(statusChangeSchema),
  scheduled: z.object({ start: instantSchema, end: instantSchema }).nullable(),
  clockedInAt: instantSchema.nullable(),
  clockedOutAt: instantSchema.nullable(),
  /** Who covers the rest of the shift. */
  reliefName: z.string().nullable(),
  /** Absent for customers. */
  staffDetails: z
    .object({
      phone: z.string().nullable(),
      arrivedLate: z.boolean(),
      /** The shift in progress, or else the nearest one. */
      shift: shiftSchema.nullable()
    })
    .optional()
});
export type AttendanceRecord = z.output<typeof attendanceRecordSchema>;

export const jobAttendanceSchema = z.object({
  id: idSchema,
  name: z.string(),
  timezone: z.string(),
  records: z.array(attendanceRecordSchema)
});
export type JobAttendance = z.output<typeof jobAttendanceSchema>;
