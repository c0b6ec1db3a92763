import { addSeconds } from "./paidTime";
import type { TimeException, TimekeepingSummary, TimesheetListItem, TimesheetRow } from "./schemas";
import { summarizeTimesheets } from "./summarizeTimesheets";

/** One employee's rows at one job in one pay period. */
export interface JobTotals {
  jobId: string | null;
  paidSeconds: number;
  unapprovedSeconds: number;
  openCount: number;
  /** One for each row. */
  statuses: TimesheetRow["status"][];
  /** One for each occurrence. */
  exceptions: TimeException[];
}

export interface EmployeeTotals {
  employeeId: string;
  jobTotals: JobTotals[];
}

export function calculateJobTotals(timesheets: readonly TimesheetListItem[]): JobTotals[] {
  const jobIds = new Set(timesheets.flatMap(({ rows }) => rows.map(({ jobId }) => jobId)));
  return [...jobIds].map((jobId) => {
    const { rows, paidSeconds, unapprovedSeconds, openCount } = summarizeTimesheets(
      timesheets.map((timesheet) => ({
        ...timesheet,
        rows: timesheet.rows.filter((row) => row.jobId === jobId)
      }))
    );
    return {
      jobId,
      paidSeconds,
      unapprovedSeconds,
      openCount,
      statuses: rows.map(({ status }) => status),
      exceptions: rows.flatMap(({ exceptions }) => exceptions)
    };
  });
}

/** `jobIds` selects the jobs to add up; null stands for every job. */
export function sumJobTotals(
  employees: readonly EmployeeTotals[],
  jobIds: readonly string[] | null,
  canApprove: (employeeId: string) => boolean
): Omit<TimekeepingSummary, "isWholeOrganisation"> {
  const selectedJobIds = jobIds && new Set<string | null>(jobIds);
  const summary: ReturnType<typeof sumJobTotals> = {
    employeeCount: 0,
    paidSeconds: 0,
    unapprovedSeconds: 0,
    openCount: 0,
    exceptionCount: 0,
    approvableCount: 0,
    countsByException: {}
  };
  for (const { employeeId, jobTotals } of employees) {
    const selectedTotals = jobTotals.filter(({ jobId }) => selectedJobIds?.has(jobId) ?? true);
    if (selectedTotals.length > 0) summary.employeeCount += 1;
    for (const { paidSeconds, unapprovedSeconds, openCount, statuses, exceptions } of selectedTotals) {
      summary.paidSeconds = addSeconds(summary.paidSeconds, paidSeconds);
      summary.unapprovedSeconds = addSeconds(summary.unapprovedSeconds, unapprovedSeconds);
      summary.openCount += openCount;
      summary.exceptionCount += statuses.filter((status) => status === "exception").length;
      if (canApprove(employeeId))
        summary.approvableCount += statuses.filter((status) => status === "ready").length;
      for (const exception of exceptions)
        summary.countsByException[exception] = (summary.countsByException[exception] ?? 0) + 1;
    }
  }
  return summary;
}
