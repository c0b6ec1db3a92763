import { HttpError } from "@crewpost/core/api/errors";
import { getPayPeriod } from "@crewpost/core/hours/workweeks";
import { buildPayrollFileName, payrollRoutes } from "@crewpost/core/payroll/routes";
import { createCsvFile, type CsvRow } from "../../shared/csv/createCsvFile";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute } from "../../shared/http/bindRoute";
import { hasWholeOrganisation } from "../hours/timekeepingScope";
import { type EmployeeTimesheets, iterateTimesheets } from "../hours/timesheetBatches";
import { buildDetailRows, buildTotalsRow, detailHeader, totalsHeader } from "./payrollRows";

async function* generateRows(
  batches: AsyncIterable<EmployeeTimesheets[]>,
  buildRows: (employeeTimesheets: EmployeeTimesheets) => CsvRow[]
): AsyncGenerator<CsvRow[]> {
  for await (const batch of batches) yield batch.flatMap(buildRows);
}

export const payrollFeature: ServerFeature = {
  routes: [
    bindRoute(payrollRoutes.exportTotals, async (context) => {
      const { db, member, query } = context;
      const period = getPayPeriod(query, member.organisation);
      if (!(await hasWholeOrganisation(db, member, period))) {
        throw new HttpError(
          409,
          "whole_organisation_required",
          `membership ${member.id} lacks some jobs, and overtime is counted across all of them`
        );
      }
      const batches = iterateTimesheets(context, { period, jobIds: null });
      return createCsvFile(
        buildPayrollFileName("totals", period),
        totalsHeader,
        generateRows(batches, (employeeTimesheets) => [buildTotalsRow(employeeTimesheets, period)])
      );
    }),

    bindRoute(payrollRoutes.exportDetail, async (context) => {
      const { member, query } = context;
      const period = getPayPeriod(query, member.organisation);
      const batches = iterateTimesheets(context, { period, jobIds: member.jobIds });
      return createCsvFile(
        buildPayrollFileName("detail", period),
        detailHeader,
        generateRows(batches, buildDetailRows)
      );
    })
  ]
};
