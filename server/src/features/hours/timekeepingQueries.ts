import type { Page } from "@crewpost/core/api/list";
import { addSeconds } from "@crewpost/core/hours/paidTime";
import type { hoursRoutes } from "@crewpost/core/hours/routes";
import type { TimekeepingSummary, TimesheetListItem, TimesheetRow } from "@crewpost/core/hours/schemas";
import { summarizeTimesheets } from "@crewpost/core/hours/summarizeTimesheets";
import { canManageTimeOf } from "@crewpost/core/hours/timeRecords";
import { getPayPeriod } from "@crewpost/core/hours/workweeks";
import { matchesPersonSearch } from "../../shared/database/expressions";
import { fetchPage } from "../../shared/database/fetchPage";
import type { HandlerContext } from "../../shared/http/bindRoute";
import { hasWholeOrganisation, selectEmployees } from "./timekeepingScope";
import {
  employeeBatchSize,
  iterateTimesheets,
  loadScreenTimesheets,
  resolveJobIds
} from "./timesheetBatches";

const employeeSortKeys = ["sortName", "id"] as const;

/** Exceptions are derived on reading, so this scans employees by name until the page is full. */
export async function listTimesheets(
  context: HandlerContext<typeof hoursRoutes.listTimesheets>
): Promise<Page<TimesheetListItem>> {
  const { db, member, query } = context;
  const { date, status, exception, search = "", limit } = query;
  const period = getPayPeriod(query, member.organisation);
  const jobIds = await resolveJobIds(context, query.jobId);
  const employees = selectEmployees(db, member, period, jobIds).where(matchesPersonSearch(search));
  const matchesFilters = (row: TimesheetRow): boolean =>
    (!date || row.date === date) &&
    (!status || row.status === status) &&
    (!exception || row.exceptions.includes(exception));

  const items: TimesheetListItem[] = [];
  let { cursor } = query;
  do {
    const batch = await fetchPage(employees, { cursor, limit: employeeBatchSize }, employeeSortKeys);
    for (const { timesheets } of await loadScreenTimesheets(context, batch.items, { period, jobIds })) {
      const timesheet = timesheets[0] as TimesheetListItem;
      const rows = timesheet.rows.filter(matchesFilters);
      if (rows.length > 0) items.push({ ...timesheet, rows });
      if (items.length < limit) continue;
      const scannedCount = batch.items.findIndex(({ id }) => id === timesheet.employeeId) + 1;
      const { nextCursor } = await fetchPage(employees, { cursor, limit: scannedCount }, employeeSortKeys);
      return { items, nextCursor };
    }
    cursor = batch.nextCursor ?? undefined;
  } while (cursor);
  return { items, nextCursor: null };
}

export async function getTimekeepingSummary(
  context: HandlerContext<typeof hoursRoutes.getTimekeepingSummary>
): Promise<TimekeepingSummary> {
  const { db, member, query } = context;
  const period = getPayPeriod(query, member.organisation);
  const jobIds = await resolveJobIds(context, query.jobId);
  const summary: TimekeepingSummary = {
    employeeCount: 0,
    paidSeconds: 0,
    unapprovedSeconds: 0,
    openCount: 0,
    exceptionCount: 0,
    approvableCount: 0,
    countsByException: {},
    isWholeOrganisation: await hasWholeOrganisation(db, member, period)
  };
  for await (const batch of iterateTimesheets(context, { period, jobIds }, loadScreenTimesheets)) {
    for (const { records, timesheets } of batch) {
      const { rows, ...totals } = summarizeTimesheets(timesheets);
      summary.employeeCount += 1;
      summary.paidSeconds = addSeconds(summary.paidSeconds, totals.paidSeconds);
      summary.unapprovedSeconds = addSeconds(summary.unapprovedSeconds, totals.unapprovedSeconds);
      summary.openCount += totals.openCount;
      summary.exceptionCount += totals.exceptionCount;
      if (canManageTimeOf(member, records.employee.id))
        summary.approvableCount += rows.filter(({ status }) => status === "ready").length;
      for (const exception of rows.flatMap(({ exceptions }) => exceptions))
        summary.countsByException[exception] = (summary.countsByException[exception] ?? 0) + 1;
    }
  }
  return summary;
}
