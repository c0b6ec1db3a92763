import { z } from "zod";
import { dayMs, getElapsedMs, hourMs } from "../time/durations";
import { createOptionalSchema, idSchema, instantSchema } from "../values/fields";

/** A 24-hour post lasts 25 hours on the night that clocks go back. */
const maxShiftDurationMs = dayMs + hourMs;

export const shiftInputSchema = z
  .object({
    id: idSchema,
    jobId: idSchema,
    employeeId: createOptionalSchema(idSchema),
    start: instantSchema,
    end: instantSchema
  })
  .refine((shift) => shift.end > shift.start, { path: ["end"], error: "end_before_start" })
  .refine((shift) => getElapsedMs(shift.start, shift.end) <= maxShiftDurationMs, {
    path: ["end"],
    error: "shift_too_long"
  });

export const shiftSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  employeeId: idSchema.nullable(),
  start: instantSchema,
  end: instantSchema,
  status: z.enum(["scheduled", "open", "covered", "cancelled"])
});
export type Shift = z.output<typeof shiftSchema>;
