import { defineRoute, fileResponseSchema } from "../api/route";
import { workweekRangeSchema } from "../hours/inputSchemas";
import { timeManagerAccess } from "../hours/routes";
import type { DateRange } from "../hours/timeRecords";

export type PayrollFileKind = "totals" | "detail";

export function buildPayrollFileName(kind: PayrollFileKind, { from, to }: DateRange): string {
  return `payroll-${kind}-${from}-to-${to}.csv`;
}

export const payrollRoutes = {
  exportTotals: defineRoute({
    method: "GET",
    path: "/payroll/totals",
    summary: "Exports regular and overtime hours by employee as CSV; needs every job in scope",
    access: timeManagerAccess,
    query: workweekRangeSchema,
    response: fileResponseSchema
  }),
  exportDetail: defineRoute({
    method: "GET",
    path: "/payroll/detail",
    summary: "Exports the entries and exceptions at the caller's jobs as CSV",
    access: timeManagerAccess,
    query: workweekRangeSchema,
    response: fileResponseSchema
  })
};
