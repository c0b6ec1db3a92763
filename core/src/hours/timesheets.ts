import { calculateOvertimeSeconds, sumPaidSeconds } from "./paidTime";
import type { TimesheetListItem, TimesheetRow } from "./schemas";
import { isInDateRange, type TimeRecords } from "./timeRecords";
import { buildTimesheetRows } from "./timesheetRows";
import type { PayPeriod, Workweek } from "./workweeks";

/** Tells whether the reader may see more than the times of work at a job. */
export type JobFilter = (jobId: string) => boolean;

/** Of other jobs, keeps only the times of entries. */
export function redactRows(rows: readonly TimesheetRow[], isJobVisible: JobFilter): TimesheetRow[] {
  return rows.flatMap((row) => {
    if (row.jobId && isJobVisible(row.jobId)) return row;
    if (row.kind !== "entry") return [];
    return {
      ...row,
      jobId: null,
      jobName: null,
      scheduled: null,
      status: null,
      exceptions: [],
      isLocked: false,
      skewReceivedAt: null,
      lastReview: null
    };
  });
}

export function isOpenEntry({ kind, end }: TimesheetRow): boolean {
  return kind === "entry" && end === null;
}

/**
 * Besides the rows of its dates, a workweek lists every entry that has paid time in it or is open during it, and the
 * punches that arrived in it from a wrong clock, whose own dates nobody may ever look at.
 */
function isRowInWorkweek(row: TimesheetRow, workweek: Workweek, now: string): boolean {
  const { date, skewReceivedAt } = row;
  if (isInDateRange(date, workweek)) return true;
  if (skewReceivedAt && skewReceivedAt >= workweek.start && skewReceivedAt < workweek.end) return true;
  return row.kind === "entry" && row.start < workweek.end && (row.paidUntil ?? now) > workweek.start;
}

/** `rows` are all of one employee's rows around the workweek, at every job. */
export function buildTimesheet(
  employee: TimeRecords["employee"],
  rows: readonly TimesheetRow[],
  workweek: Workweek,
  now: string
): TimesheetListItem {
  const paidSeconds = sumPaidSeconds(rows, workweek);
  return {
    employeeId: employee.id,
    employeeName: employee.name,
    employeeNumber: employee.employeeNumber,
    weekStart: workweek.from,
    start: workweek.start,
    end: workweek.end,
    paidSeconds,
    overtimeSeconds: calculateOvertimeSeconds(paidSeconds),
    rows: rows.filter((row) => isRowInWorkweek(row, workweek, now))
  };
}

/** One timesheet for each workweek of `period`. */
export function buildTimesheets(records: TimeRecords, period: PayPeriod, now: string): TimesheetListItem[] {
  const rows = buildTimesheetRows(records, now);
  return period.workweeks.map((workweek) => buildTimesheet(records.employee, rows, workweek, now));
}
