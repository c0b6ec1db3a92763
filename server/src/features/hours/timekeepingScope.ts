import { createNotFoundError, HttpError } from "@crewpost/core/api/errors";
import { canManageTimeOf, type DateRange, type TimeRecords } from "@crewpost/core/hours/timeRecords";
import { getWidestInterval } from "@crewpost/core/time/zones";
import { type SelectQueryBuilder, sql } from "kysely";
import type { Member } from "../../shared/authorization/authenticateToken";
import type { Db } from "../../shared/database/database";
import { isAnyOf } from "../../shared/database/expressions";
import type { DB } from "../../shared/database/schema.generated";

export type Employee = TimeRecords["employee"];

/**
 * The people who work at one of `jobIds`: by assignment, or by a punch, shift or pending correction there in
 * `range`. Null stands for every job. Former staff are included, because their hours must still be paid.
 */
export function selectEmployees(
  db: Db,
  orgId: string,
  range: DateRange,
  jobIds: readonly string[] | null
): SelectQueryBuilder<DB, "memberships", Employee> {
  const employees = db
    .selectFrom("memberships")
    .select(["id", "name", "employeeNumber"])
    .where("orgId", "=", orgId)
    .where(
      sql<boolean>`(role <> 'customer' or (select true from punch_versions where employee_id = memberships.id))`
    );
  if (!jobIds) return employees;
  const { start, end } = getWidestInterval(range);
  const isAtJobs = isAnyOf("jobId", jobIds);
  return employees.where(sql<boolean>`memberships.id = any(array(
    select membership_id from membership_jobs where ${isAtJobs}
    union select employee_id from punches where ${isAtJobs} and at between ${start} and ${end}
    union select employee_id from shifts
      where ${isAtJobs} and start_at between ${start} and ${end} and status in ('scheduled', 'covered')
    union select employee_id from time_corrections
      where ${isAtJobs} and date between ${range.from} and ${range.to} and status = 'pending'))`);
}

export function getEmployee(db: Db, member: Member, employeeId: string, range: DateRange): Promise<Employee> {
  return selectEmployees(db, member.orgId, range, employeeId === member.id ? null : member.jobIds)
    .where("id", "=", employeeId)
    .executeTakeFirstOrThrow(() => createNotFoundError("employee", employeeId));
}

export function requireManageableTime(member: Member, employeeId: string): void {
  if (!canManageTimeOf(member, employeeId))
    throw new HttpError(
      409,
      "own_time",
      `membership ${member.id} is not an admin and cannot manage its own time`
    );
}

/** Whether the member has every job in scope that is active, or that has a punch in `range`. */
export async function hasWholeOrganisation(
  db: Db,
  { orgId, jobIds }: Member,
  range: DateRange
): Promise<boolean> {
  if (!jobIds) return true;
  const { start, end } = getWidestInterval(range);
  const hasPunch = sql<boolean>`(select min(at) from punches where job_id = jobs.id and at >= ${start}) <= ${end}`;
  const otherJob = await db
    .selectFrom("jobs")
    .select("id")
    .where("orgId", "=", orgId)
    .where((eb) => eb("archivedAt", "is", null).or(hasPunch))
    .where((eb) => eb.not(isAnyOf("id", jobIds)))
    .limit(1)
    .executeTakeFirst();
  return jobIds.length > 0 && !otherJob;
}
