import { addSeconds, sumPaidSeconds } from "./paidTime";
import type { TimesheetListItem, TimesheetRow } from "./schemas";
import { isOpenEntry } from "./timesheets";

export interface TimesheetTotals {
  /** An entry that crosses into another workweek is listed once. */
  rows: TimesheetRow[];
  paidSeconds: number;
  unapprovedSeconds: number;
  openCount: number;
  exceptionCount: number;
}

/** Totals the listed rows of several timesheets, each row within its timesheet's workweek. */
export function summarizeTimesheets(timesheets: readonly TimesheetListItem[]): TimesheetTotals {
  const rows = [
    ...new Map(timesheets.flatMap((timesheet) => timesheet.rows).map((row) => [row.id, row])).values()
  ];
  const sumSeconds = (isIncluded: (row: TimesheetRow) => boolean): number =>
    addSeconds(
      ...timesheets.map((timesheet) => sumPaidSeconds(timesheet.rows.filter(isIncluded), timesheet))
    );
  return {
    rows,
    paidSeconds: sumSeconds(() => true),
    unapprovedSeconds: sumSeconds(({ isLocked }) => !isLocked),
    openCount: rows.filter(isOpenEntry).length,
    exceptionCount: rows.filter(({ status }) => status === "exception").length
  };
}
