// Stores what is derived from each employee's records, so that a count over thousands derives only what has changed.
// Approvals and exports never use it.
import { findNextRowChange } from "@crewpost/core/hours/findNextRowChange";
import { calculateJobTotals, type EmployeeTotals } from "@crewpost/core/hours/jobTotals";
import type { TimeException, TimesheetRow } from "@crewpost/core/hours/schemas";
import { buildTimesheets } from "@crewpost/core/hours/timesheets";
import type { PayPeriod } from "@crewpost/core/hours/workweeks";
import { type RawBuilder, sql } from "kysely";
import pLimit from "p-limit";
import { insertRows } from "../../shared/database/bulkWrites";
import type { Db } from "../../shared/database/database";
import { loadTimeRecords } from "./loadTimeRecords";
import { type Employee, selectEmployees } from "./timekeepingScope";
import { employeeBatchSize, limitScreenBatches, type TimesheetSelection } from "./timesheetBatches";

interface SummaryContext {
  db: Db;
  orgId: string;
  now: string;
}

type VersionedEmployee = Employee & { version: number };

/** Of the row `memberships`. It grows with every committed change to the employee's records. */
const employeeVersion = sql<number>`(
  coalesce((select version from punch_versions where employee_id = memberships.id), 0) +
  coalesce((select sum(change_count) from timesheet_versions where employee_id = memberships.id), 0))`;

function buildPeriodKey({ from, to, timezone }: PayPeriod): string {
  return `${from} ${to} ${timezone}`;
}

/** The stored totals of the row `memberships`, or null if they are missing or outdated. */
function selectStoredTotals({ orgId, now }: SummaryContext, period: PayPeriod): RawBuilder<unknown> {
  return sql`(
    select job_totals from timesheet_summaries
    where org_id = ${orgId} and period_key = ${buildPeriodKey(period)} and employee_id = memberships.id
      and version = ${employeeVersion} and computed_at <= ${now} and coalesce(valid_until > ${now}, true))`;
}

/** False for a row of `memberships` whose current stored totals have no row with this status and exception. */
export function mayHaveRows(
  context: SummaryContext,
  period: PayPeriod,
  { status, exception }: { status?: TimesheetRow["status"]; exception?: TimeException }
): RawBuilder<boolean> {
  const pattern = [{ statuses: status && [status], exceptions: exception && [exception] }];
  return sql`coalesce(${selectStoredTotals(context, period)} @> ${JSON.stringify(pattern)}::jsonb, true)`;
}

async function refreshTotals(
  { db, orgId, now }: SummaryContext,
  employees: readonly VersionedEmployee[],
  period: PayPeriod
): Promise<EmployeeTotals[]> {
  const summaries = (await loadTimeRecords(db, employees, period))
    .map((records, index) => ({
      orgId,
      periodKey: buildPeriodKey(period),
      employeeId: records.employee.id,
      version: (employees[index] as VersionedEmployee).version,
      computedAt: now,
      validUntil: findNextRowChange(records, period, now),
      jobTotals: calculateJobTotals(buildTimesheets(records, period, now))
    }))
    // The fixed order prevents deadlocks between concurrent refreshes.
    .sort((left, right) => left.employeeId.localeCompare(right.employeeId));
  await insertRows(
    db,
    "timesheetSummaries",
    summaries,
    sql`(org_id, period_key, employee_id) do update set (version, computed_at, valid_until, job_totals) =
      (excluded.version, excluded.computed_at, excluded.valid_until, excluded.job_totals)`
  );
  return summaries;
}

/** The current totals, at every job, of everyone at the selected jobs. Stores those that were outdated. */
export async function loadEmployeeTotals(
  context: SummaryContext,
  { period, jobIds }: TimesheetSelection
): Promise<EmployeeTotals[]> {
  const employees = await selectEmployees(context.db, context.orgId, period, jobIds)
    .select(employeeVersion.as("version"))
    // As text, which the query builder does not walk in search of keys to rename.
    .select(sql<string | null>`${selectStoredTotals(context, period)}::text`.as("storedJson"))
    .execute();
  const outdatedEmployees = employees.filter(({ storedJson }) => storedJson === null);
  const batches: VersionedEmployee[][] = [];
  while (outdatedEmployees.length > 0) batches.push(outdatedEmployees.splice(0, employeeBatchSize));
  const refreshedTotals = await pLimit(2).map(batches, (batch) =>
    limitScreenBatches(refreshTotals, context, batch, period)
  );
  return employees
    .flatMap(({ id, storedJson }) =>
      storedJson ? { employeeId: id, jobTotals: JSON.parse(storedJson) } : []
    )
    .concat(...refreshedTotals);
}
