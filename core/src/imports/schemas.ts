import { z } from "zod";

export const importKinds = ["jobs", "people", "schedules", "balances"] as const;
export type ImportKind = (typeof importKinds)[number];

export const maxImportBytes = 10 * 1024 * 1024;
export const maxImportRowCount = 20_000;

/** A code that this release does not know reads as "invalid_value". */
export const importErrorCodeSchema = z
  .enum([
    "missing_column",
    "repeated_column",
    "unclosed_quote",
    "extra_values",
    "incomplete_row",
    "required",
    "invalid_value",
    "formula_error",
    "unexpected_date",
    "invalid_character",
    "too_long",
    "too_small",
    "too_big",
    "invalid_number",
    "ambiguous_number",
    "whole_number_required",
    "too_many_decimals",
    "reformatted_code",
    "invalid_email",
    "invalid_phone",
    "phone_extension",
    "invalid_time_zone",
    "invalid_role",
    "invalid_days",
    "invalid_time",
    "ambiguous_time",
    "invalid_date",
    "ambiguous_date",
    "repeated_key",
    "similar_code",
    "unknown_job",
    "archived_job",
    "unknown_employee",
    "inactive_employee",
    "employee_number_taken",
    "ambiguous_customer",
    "customer_required",
    "customer_for_staff",
    "job_of_other_customer",
    "last_admin",
    "shift_overlap"
  ])
  .catch("invalid_value");
export type ImportErrorCode = z.output<typeof importErrorCodeSchema>;

const importErrorSchema = z.object({
  /** As a spreadsheet program numbers it: titles, the header and empty rows count. */
  rowNumber: z.int(),
  /** The column's name in the template, or null for an error of the whole row. */
  column: z.string().nullable(),
  code: importErrorCodeSchema,
  /** The refused text. */
  value: z.string().optional(),
  /** What `value` was compared with: a limit, another row's number, a stored code or a person's name. */
  detail: z.string().optional()
});
export type ImportError = z.output<typeof importErrorSchema>;

const importRowSchema = z.object({
  rowNumber: z.int(),
  importAction: z.enum(["create", "update"]),
  /** The row's non-empty cells, by column name in camel case. */
  parsedValues: z.record(
    z.string(),
    z.union([z.string(), z.number(), z.array(z.string()), z.array(z.number())]).optional()
  ),
  /** The columns in which an update differs from the stored record. */
  changedColumns: z.array(z.string()),
  /** The stored job is archived or the stored person deactivated, and stays so. */
  isInactive: z.boolean()
});
export type ImportRow = z.output<typeof importRowSchema>;

export type RowOutcome = "created" | "changed" | "unchanged";

export function getRowOutcome({ importAction, changedColumns }: ImportRow): RowOutcome {
  if (importAction === "create") return "created";
  return changedColumns.length > 0 ? "changed" : "unchanged";
}

export const importResultSchema = z.object({
  /** The rows without errors. */
  rows: z.array(importRowSchema),
  /** The first of `errorCount` errors, by row. */
  errors: z.array(importErrorSchema),
  errorCount: z.int(),
  newCustomerNames: z.array(z.string()),
  ignoredHeadings: z.array(z.string()),
  /** Totals and repeated headers. */
  skippedRowNumbers: z.array(z.int()),
  /** With status 400, these two make the result an error body as well. */
  code: z.string().optional(),
  message: z.string().optional()
});
export type ImportResult = z.output<typeof importResultSchema>;
