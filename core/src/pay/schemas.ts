import { z } from "zod";
import { createTextSchema, dateSchema, idSchema, instantSchema } from "../values/fields";
import { createDecimalSchema } from "../values/numbers";

export const payDocumentKinds = ["paystub", "w2"] as const;
export type PayDocumentKind = (typeof payDocumentKinds)[number];

/** `period` is the last day of a pay stub's pay period, or a W-2's tax year. Either sorts as text. */
export const payPeriodSchema = z
  .object({ kind: z.enum(payDocumentKinds), period: createTextSchema(10) })
  .superRefine(({ kind, period }, context) => {
    const isValid = dateSchema.safeParse(kind === "w2" ? `${period}-01-01` : period).success;
    const message = kind === "w2" ? "invalid_tax_year" : "invalid_date";
    if (!isValid) context.addIssue({ code: "custom", path: ["period"], message });
  });
export type PayPeriod = z.output<typeof payPeriodSchema>;

export const payDocumentInputSchema = payPeriodSchema.safeExtend({
  id: idSchema,
  employeeId: idSchema,
  /** A PDF that the caller has uploaded. */
  fileId: idSchema,
  /** Identifies a wrong upload for the admin, who cannot open it. */
  fileName: createTextSchema(255)
});

export const payDocumentSchema = z.object({
  id: idSchema,
  employeeId: idSchema,
  kind: z.enum(payDocumentKinds),
  period: z.string(),
  /** An API path that needs the employee's own bearer token. */
  pdfUrl: z.string()
});
export type PayDocument = z.output<typeof payDocumentSchema>;

export const payUploadSchema = payDocumentSchema.omit({ pdfUrl: true }).extend({
  employeeName: z.string(),
  employeeNumber: z.string().nullable(),
  fileName: z.string(),
  uploadedAt: instantSchema
});
export type PayUpload = z.output<typeof payUploadSchema>;

/** Payroll systems accrue to four decimal places, and leave taken in advance makes a balance negative. */
export const benefitHoursSchema = createDecimalSchema({ min: -9999, max: 9999, maxDecimalPlaces: 4 });

export const balanceFieldsSchema = z.object({
  ptoHours: benefitHoursSchema,
  sickHours: benefitHoursSchema,
  asOf: dateSchema
});

const benefitBalanceSchema = z.object({
  employeeId: idSchema,
  ptoHours: z.string(),
  sickHours: z.string(),
  asOf: dateSchema
});
export type BenefitBalance = z.output<typeof benefitBalanceSchema>;

export const employeeBalanceSchema = z.object({
  id: idSchema,
  name: z.string(),
  employeeNumber: z.string().nullable(),
  active: z.boolean(),
  balance: benefitBalanceSchema.nullable()
});
export type EmployeeBalance = z.output<typeof employeeBalanceSchema>;
