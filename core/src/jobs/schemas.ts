import { z } from "zod";
import {
  createOptionalSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  timeZoneSchema
} from "../values/fields";
import { createNumberSchema, moneySchema } from "../values/numbers";

export const defaultGeofenceMeters = 150;

export const jobFieldsSchema = z.object({
  customerAccountId: idSchema,
  name: nameSchema,
  jobNumber: createOptionalSchema(createTextSchema(50)),
  address: createTextSchema(500),
  lat: createNumberSchema(-90, 90),
  lng: createNumberSchema(-180, 180),
  geofenceMeters: createNumberSchema(1, 50_000, 0).default(defaultGeofenceMeters),
  /** Null selects the zone at the job's coordinates. */
  timezone: createOptionalSchema(timeZoneSchema),
  accessNotes: createOptionalSchema(createTextSchema(5000)),
  /** An omitted amount is 0 on a new job and unchanged on an existing one. */
  budgetAmount: moneySchema.optional(),
  actualCost: moneySchema.optional(),
  billedAmount: moneySchema.optional()
});
export type JobFields = z.output<typeof jobFieldsSchema>;

export const jobInputSchema = jobFieldsSchema.extend({ id: idSchema });

/** The optional fields are absent for a reader who may not see them. */
export const jobSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  customerAccountId: idSchema,
  customerName: z.string(),
  name: z.string(),
  jobNumber: z.string().nullable(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  geofenceMeters: z.number(),
  timezone: z.string(),
  archivedAt: instantSchema.nullable(),
  accessNotes: z.string().nullable().optional(),
  budgetAmount: z.string().optional(),
  actualCost: z.string().optional(),
  billedAmount: z.string().optional()
});
export type Job = z.output<typeof jobSchema>;

export const jobOptionSchema = jobSchema.pick({
  id: true,
  name: true,
  jobNumber: true,
  customerAccountId: true,
  customerName: true,
  timezone: true
});
export type JobOption = z.output<typeof jobOptionSchema>;
