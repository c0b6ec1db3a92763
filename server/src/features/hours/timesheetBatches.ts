import type { TimesheetListItem } from "@crewpost/core/hours/schemas";
import type { TimeRecords } from "@crewpost/core/hours/timeRecords";
import { buildTimesheets } from "@crewpost/core/hours/timesheets";
import type { PayPeriod } from "@crewpost/core/hours/workweeks";
import pLimit from "p-limit";
import { getJobInScope } from "../../shared/authorization/scope";
import type { MemberContext } from "../../shared/http/bindRoute";
import { loadTimeRecords } from "./loadTimeRecords";
import { type Employee, selectEmployees } from "./timekeepingScope";

/** Bounds the memory that a request holds, and how long it occupies the event loop at a time. */
export const employeeBatchSize = 40;

/** Lets PostgreSQL read the next batches while this process works on one. */
const concurrentBatchCount = 3;

/**
 * Shared by every Timekeeping screen that this process serves, so that punches always find a free connection. Requests
 * take turns by batch, so a long scan does not block a short one.
 */
export const limitScreenBatches = pLimit(2);

export interface TimesheetSelection {
  period: PayPeriod;
  /** Null stands for every job. */
  jobIds: string[] | null;
}

export interface EmployeeTimesheets {
  records: TimeRecords;
  /** One for each workweek. The totals cover every job, and the rows only the selected ones. */
  timesheets: TimesheetListItem[];
}

/** The member's jobs, narrowed to `jobId` if it is given. */
export async function resolveJobIds(
  { db, member }: MemberContext,
  jobId: string | undefined
): Promise<string[] | null> {
  return jobId ? [(await getJobInScope(db, member, jobId)).id] : member.jobIds;
}

/** Leaves out the employees who have no row at the selected jobs. */
export async function loadTimesheets(
  { db, now }: MemberContext,
  employees: readonly Employee[],
  { period, jobIds }: TimesheetSelection
): Promise<EmployeeTimesheets[]> {
  const selectedJobIds = jobIds && new Set<string | null>(jobIds);
  return (await loadTimeRecords(db, employees, period)).flatMap((records) => {
    const timesheets = buildTimesheets(records, period, now).map((timesheet) => ({
      ...timesheet,
      rows: timesheet.rows.filter(({ jobId }) => selectedJobIds?.has(jobId) ?? true)
    }));
    return timesheets.some((timesheet) => timesheet.rows.length > 0) ? { records, timesheets } : [];
  });
}

/** Yields the timesheets of everyone at the selected jobs, by name, one batch at a time. */
export async function* iterateTimesheets(
  context: MemberContext,
  selection: TimesheetSelection
): AsyncGenerator<EmployeeTimesheets[]> {
  const employees = await selectEmployees(
    context.db,
    context.member.orgId,
    selection.period,
    selection.jobIds
  )
    .orderBy("sortName")
    .orderBy("id")
    .execute();
  const pendingBatches: Promise<EmployeeTimesheets[]>[] = [];
  try {
    for (let index = 0; index < employees.length; index += employeeBatchSize) {
      const batch = loadTimesheets(context, employees.slice(index, index + employeeBatchSize), selection);
      // A failure is thrown when the batch's turn comes; until then it must not count as unhandled.
      batch.catch(() => undefined);
      if (pendingBatches.push(batch) === concurrentBatchCount) yield* pendingBatches.splice(0, 1);
    }
    yield* pendingBatches;
  } finally {
    // No query may outlive the request's transaction.
    await Promise.allSettled(pendingBatches);
  }
}
