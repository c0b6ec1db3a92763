import { z } from "zod";
import { areDistinct } from "../values/areDistinct";
import { createTextSchema, dateSchema, idSchema, instantSchema, nameSchema } from "../values/fields";

export const maxTemplateItemCount = 500;

export const templateItemSchema = z.object({
  /** Stays the same across versions, which is how a repeated deficiency is recognised. */
  id: idSchema,
  area: createTextSchema(100),
  text: createTextSchema(500)
});
export type TemplateItem = z.output<typeof templateItemSchema>;

export const templateFieldsSchema = z.object({
  name: nameSchema,
  items: z
    .array(templateItemSchema)
    .min(1)
    .max(maxTemplateItemCount)
    .refine((items) => areDistinct(items.map(({ id }) => id)), "duplicate_item"),
  /** Empty means all jobs. If omitted, a new template is for all jobs and an existing one keeps its jobs. */
  jobIds: z.array(idSchema).max(5000).optional()
});
export type TemplateFields = z.output<typeof templateFieldsSchema>;

export const templateInputSchema = templateFieldsSchema.extend({ id: idSchema });

export const inspectionTemplateSchema = z.object({
  id: idSchema,
  version: z.int(),
  name: z.string(),
  items: z.array(z.object({ id: idSchema, area: z.string(), text: z.string() })),
  /** Only the jobs in the reader's scope. Empty means all jobs. */
  jobIds: z.array(idSchema),
  archivedAt: instantSchema.nullable()
});
export type InspectionTemplate = z.output<typeof inspectionTemplateSchema>;

export const inspectionFrequencies = ["weekly", "monthly", "quarterly"] as const;
export type InspectionFrequency = (typeof inspectionFrequencies)[number];

export const inspectionScheduleInputSchema = z.object({
  jobIds: z.array(idSchema).min(1).max(5000),
  templateId: idSchema,
  frequency: z.enum(inspectionFrequencies),
  dueDate: dateSchema
});
export type InspectionScheduleInput = z.output<typeof inspectionScheduleInputSchema>;

export const inspectionScheduleSchema = inspectionScheduleInputSchema.omit({ jobIds: true }).extend({
  jobId: idSchema,
  jobName: z.string(),
  timezone: z.string(),
  templateName: z.string()
});
export type InspectionSchedule = z.output<typeof inspectionScheduleSchema>;
