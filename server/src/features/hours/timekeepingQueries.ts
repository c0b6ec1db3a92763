import type { Page } from "@crewpost/core/api/list";
import { sumJobTotals } from "@crewpost/core/hours/jobTotals";
import type { hoursRoutes } from "@crewpost/core/hours/routes";
import type { TimekeepingSummary, TimesheetListItem, TimesheetRow } from "@crewpost/core/hours/schemas";
import { canManageTimeOf } from "@crewpost/core/hours/timeRecords";
import { getPayPeriod } from "@crewpost/core/hours/workweeks";
import { matchesPersonSearch } from "../../shared/database/expressions";
import { fetchPage } from "../../shared/database/fetchPage";
import type { HandlerContext } from "../../shared/http/bindRoute";
import { hasWholeOrganisation, selectEmployees } from "./timekeepingScope";
import { employeeBatchSize, limitScreenBatches, loadTimesheets, resolveJobIds } from "./timesheetBatches";
import { loadEmployeeTotals, mayHaveRows } from "./timesheetSummaries";

const employeeSortKeys = ["sortName", "id"] as const;

/** Exceptions are derived on reading, so this scans the possible matches by name until the page is full. */
export async function listTimesheets(
  context: HandlerContext<typeof hoursRoutes.listTimesheets>
): Promise<Page<TimesheetListItem>> {
  const { db, member, query, now } = context;
  const { date, status, exception, search = "", limit } = query;
  const period = getPayPeriod(query, member.organisation);
  const jobIds = await resolveJobIds(context, query.jobId);
  const employees = selectEmployees(db, member.orgId, period, jobIds)
    .where(matchesPersonSearch(search))
    .where(mayHaveRows({ db, orgId: member.orgId, now }, period, query));
  const matchesFilters = (row: TimesheetRow): boolean =>
    (!date || row.date === date) &&
    (!status || row.status === status) &&
    (!exception || row.exceptions.includes(exception));

  const items: TimesheetListItem[] = [];
  let { cursor } = query;
  do {
    const batch = await fetchPage(employees, { cursor, limit: employeeBatchSize }, employeeSortKeys);
    const loadedBatch = await limitScreenBatches(loadTimesheets, context, batch.items, { period, jobIds });
    for (const { timesheets } of loadedBatch) {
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
  const { db, member, query, now } = context;
  const period = getPayPeriod(query, member.organisation);
  const jobIds = await resolveJobIds(context, query.jobId);
  const employees = await loadEmployeeTotals({ db, orgId: member.orgId, now }, { period, jobIds });
  return {
    ...sumJobTotals(employees, jobIds, (employeeId) => canManageTimeOf(member, employeeId)),
    isWholeOrganisation: await hasWholeOrganisation(db, member, period)
  };
}
