import { z } from "zod";
import { createOptionalSchema, createTextSchema, dateSchema, idSchema, nameSchema } from "../values/fields";

export const maxScheduledWorkPerJob = 50;

export const workFrequencies = [
  "once",
  "daily",
  "weekly",
  "biweekly",
  "monthly",
  "quarterly",
  "semiannual",
  "yearly"
] as const;
export type WorkFrequency = (typeof workFrequencies)[number];

export const scheduledWorkFieldsSchema = z
  .object({
    title: nameSchema,
    notes: createOptionalSchema(createTextSchema(500)),
    frequency: z.enum(workFrequencies),
    /** The first occurrence, in the job's time zone. */
    startDate: dateSchema,
    /** The last date on which recurring work may occur. */
    endDate: createOptionalSchema(dateSchema)
  })
  .overwrite((work) => (work.frequency === "once" ? { ...work, endDate: null } : work))
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
    path: ["endDate"],
    error: "work_ends_before_start"
  });

export const scheduledWorkInputSchema = scheduledWorkFieldsSchema.safeExtend({
  id: idSchema,
  jobId: idSchema
});

export const scheduledWorkSchema = z.object({
  id: idSchema,
  title: z.string(),
  notes: z.string().nullable(),
  frequency: z.enum(workFrequencies),
  startDate: z.string(),
  endDate: z.string().nullable()
});
export type ScheduledWork = z.output<typeof scheduledWorkSchema>;
