import { z } from "zod";
import { createTextSchema, dateSchema, idSchema } from "../values/fields";
import { moneySchema } from "../values/numbers";

export const invoiceStatuses = ["open", "overdue", "paid"] as const;
export type InvoiceStatus = (typeof invoiceStatuses)[number];
export const invoiceStatusSchema = z.enum(invoiceStatuses);

export const invoiceFieldsSchema = z.object({
  jobId: idSchema,
  number: createTextSchema(50),
  date: dateSchema,
  amount: moneySchema,
  status: invoiceStatusSchema.default("open")
});

/** `fileId` is a PDF that the caller has uploaded. */
export const invoiceInputSchema = invoiceFieldsSchema.extend({ id: idSchema, fileId: idSchema });

export const invoiceSchema = z.object({
  id: idSchema,
  /** The job's customer at the time of the upload. */
  customerAccountId: idSchema,
  customerName: z.string(),
  jobId: idSchema,
  jobName: z.string(),
  number: z.string(),
  date: dateSchema,
  amount: z.string(),
  status: invoiceStatusSchema,
  /** An API path that needs a bearer token. */
  pdfUrl: z.string()
});
export type Invoice = z.output<typeof invoiceSchema>;
