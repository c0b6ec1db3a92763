import { z } from "zod";
import { scheduledWorkSchema } from "../scheduledWork/schemas";
import {
  createOptionalSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
  phoneSchema,
  timeZoneSchema
} from "../values/fields";
import { createNumberSchema, moneySchema } from "../values/numbers";

export const defaultGeofenceMeters = 150;
export const maxContactsPerJob = 20;
export const pinSuggestionWindowDays = 30;

const contactFieldsSchema = z
  .object({
    name: nameSchema,
    /** Such as "Building engineer". */
    title: createOptionalSchema(createTextSchema(100)),
    phone: createOptionalSchema(phoneSchema),
    extension: createOptionalSchema(
      z
        .string()
        .trim()
        .regex(/^\d{1,8}$/, "invalid_extension")
    ),
    email: createOptionalSchema(emailSchema),
    /** Hides the contact from customers. */
    staffOnly: z.boolean().default(false)
  })
  .refine(({ phone, email }) => phone !== null || email !== null, {
    path: ["phone"],
    error: "phone_or_email_required"
  });

const optionalMoneySchema = moneySchema
  .nullable()
  .transform((amount) => amount ?? undefined)
  .optional();

export const jobFieldsSchema = z.object({
  customerAccountId: idSchema,
  name: nameSchema,
  jobNumber: createOptionalSchema(createTextSchema(50)),
  address: createTextSchema(500),
  lat: createNumberSchema(-90, 90),
  lng: createNumberSchema(-180, 180),
  geofenceMeters: createNumberSchema(1, 50_000, 0)
    .nullable()
    .transform((meters) => meters ?? defaultGeofenceMeters)
    .default(defaultGeofenceMeters),
  /** Null selects the zone at the job's coordinates. */
  timezone: createOptionalSchema(timeZoneSchema),
  accessNotes: createOptionalSchema(createTextSchema(5000)),
  /** Omitted contacts are empty on a new job and unchanged on an existing one. */
  contacts: z.array(contactFieldsSchema).max(maxContactsPerJob).optional(),
  /** An omitted amount is 0 on a new job and unchanged on an existing one. */
  budgetAmount: optionalMoneySchema,
  actualCost: optionalMoneySchema,
  billedAmount: optionalMoneySchema
});
export type JobFields = z.output<typeof jobFieldsSchema>;

export const jobInputSchema = jobFieldsSchema.extend({ id: idSchema });

const contactSchema = z.object({
  name: z.string(),
  title: z.string().nullable(),
  phone: z.string().nullable(),
  extension: z.string().nullable(),
  email: z.string().nullable(),
  staffOnly: z.boolean()
});
export type JobContact = z.output<typeof contactSchema>;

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
  contacts: z.array(contactSchema),
  scheduledWork: z.array(scheduledWorkSchema),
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

export const jobSummarySchema = jobSchema.pick({
  id: true,
  name: true,
  jobNumber: true,
  customerName: true,
  address: true,
  lat: true,
  lng: true,
  geofenceMeters: true,
  timezone: true
});
export type JobSummary = z.output<typeof jobSummarySchema>;

export const archivePreviewSchema = z.object({
  shiftCount: z.number(),
  employeeCount: z.number(),
  nextShifts: z.array(
    z.object({ id: idSchema, start: instantSchema, end: instantSchema, employeeName: z.string().nullable() })
  )
});
export type ArchivePreview = z.output<typeof archivePreviewSchema>;

export const pinSuggestionSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  /** From the current pin. */
  distanceMeters: z.number(),
  punchCount: z.number(),
  employeeCount: z.number()
});
export type PinSuggestion = z.output<typeof pinSuggestionSchema>;
