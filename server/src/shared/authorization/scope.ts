// A record outside the caller's scope is 404, because the app hides a whole feature on 403.
import { type AccessRule, describeAccessRule, hasAccess } from "@crewpost/core/api/access";
import { createNotFoundError, HttpError } from "@crewpost/core/api/errors";
import { type Expression, type RawBuilder, type Selectable, sql } from "kysely";
import type { Db } from "../database/database";
import { isAnyOf } from "../database/expressions";
import type { Jobs, Memberships } from "../database/schema.generated";
import type { Member } from "./authenticateToken";

export function requireAccess(member: Member, rule: AccessRule): void {
  if (hasAccess(member, rule)) return;
  throw new HttpError(403, "forbidden", `membership ${member.id} needs ${describeAccessRule(rule)}`);
}

/** The scope of `jobs.view` and `clock`, which also covers jobs where the member has a nearby shift. */
export function includeShiftJobs(member: Member): Member {
  return { ...member, jobIds: member.jobIds && [...member.jobIds, ...member.shiftJobIds] };
}

/** `jobId` must already be known to belong to the member's organisation. */
export function isJobInScope(member: Member, jobId: string): boolean {
  return member.jobIds?.includes(jobId) ?? true;
}

/** A `where` condition: rows of `table` in the member's organisation whose job is in their scope. */
export function matchesJobScope(member: Member, table: string, jobIdColumn = "jobId"): RawBuilder<boolean> {
  const isInOrganisation = sql<boolean>`${sql.ref(`${table}.orgId`)} = ${member.orgId}`;
  return member.jobIds
    ? sql`(${isInOrganisation} and ${isAnyOf(`${table}.${jobIdColumn}`, member.jobIds)})`
    : isInOrganisation;
}

/** A `where` condition. A job can pass to another customer, so a customer reads only the records of their account. */
export function matchesCustomerScope(
  member: Member,
  recordAccountId: Expression<unknown>
): RawBuilder<boolean> {
  return member.customerAccountId ? sql`${recordAccountId} = ${member.customerAccountId}` : sql`true`;
}

/** A `where` condition: rows of `table` that belong to the member or to someone assigned to a job in their scope. */
export function matchesPeopleScope(
  member: Member,
  table: string,
  membershipIdColumn = "employeeId"
): RawBuilder<boolean> {
  const isInOrganisation = sql<boolean>`${sql.ref(`${table}.orgId`)} = ${member.orgId}`;
  if (!member.jobIds) return isInOrganisation;
  return sql`(${isInOrganisation} and ${sql.ref(`${table}.${membershipIdColumn}`)} = any(
    array(select membership_id from membership_jobs where ${isAnyOf("membershipJobs.jobId", member.jobIds)}) || ${member.id}::uuid))`;
}

export async function getJobInScope(db: Db, member: Member, jobId: string): Promise<Selectable<Jobs>> {
  return db
    .selectFrom("jobs")
    .selectAll()
    .where("id", "=", jobId)
    .where(matchesJobScope(member, "jobs", "id"))
    .executeTakeFirstOrThrow(() => createNotFoundError("job", jobId));
}

/** Includes deactivated staff, whose records remain readable. */
export async function getEmployeeInScope(
  db: Db,
  member: Member,
  employeeId: string
): Promise<Selectable<Memberships>> {
  return db
    .selectFrom("memberships")
    .selectAll()
    .where("id", "=", employeeId)
    .where("role", "<>", "customer")
    .where(matchesPeopleScope(member, "memberships", "id"))
    .executeTakeFirstOrThrow(() => createNotFoundError("employee", employeeId));
}
