import { listAssignableGrants } from "@crewpost/core/api/access";
import { createFieldError, HttpError } from "@crewpost/core/api/errors";
import type { MembershipFields, MembershipInput } from "@crewpost/core/memberships/schemas";
import { sql } from "kysely";
import { recordPastJobAssignments } from "../../shared/authorization/pastJobAssignments";
import { insertRows, updateRows } from "../../shared/database/bulkWrites";
import type { Db } from "../../shared/database/database";
import { isAnyOf } from "../../shared/database/expressions";
import type { MemberContext } from "../../shared/http/bindRoute";

type MembershipUpdate = MembershipFields & { id: string };

function buildMembershipColumns({
  id,
  name,
  role,
  grants,
  customerAccountId,
  employeeNumber,
  phone
}: MembershipUpdate): Omit<MembershipUpdate, "jobIds"> {
  return {
    id,
    name,
    role,
    employeeNumber,
    phone,
    grants: [...new Set(grants)].filter((grant) => listAssignableGrants(role).includes(grant)),
    customerAccountId: role === "customer" ? customerAccountId : null
  };
}

async function requireCustomersOwnJobs(db: Db, memberships: readonly MembershipUpdate[]): Promise<void> {
  const customers = memberships.filter(({ role, jobIds }) => role === "customer" && jobIds.length > 0);
  if (customers.length === 0) return;
  const jobs = await db
    .selectFrom("jobs")
    .select(["id", "customerAccountId"])
    .where(isAnyOf("id", [...new Set(customers.flatMap(({ jobIds }) => jobIds))]))
    .execute();
  const accountIdsByJobId = new Map(jobs.map((job) => [job.id, job.customerAccountId]));
  for (const { jobIds, customerAccountId } of customers) {
    const foreignJobId = jobIds.find((jobId) => accountIdsByJobId.get(jobId) !== customerAccountId);
    if (!foreignJobId) continue;
    throw createFieldError(
      "jobIds",
      "job_of_other_customer",
      `job ${foreignJobId} does not belong to customerAccountId ${customerAccountId}`
    );
  }
}

async function insertJobAssignments(
  db: Db,
  orgId: string,
  memberships: readonly MembershipUpdate[]
): Promise<void> {
  const assignments = memberships.flatMap(({ id: membershipId, jobIds }) =>
    [...new Set(jobIds)].map((jobId) => ({ orgId, membershipId, jobId }))
  );
  await insertRows(db, "membershipJobs", assignments);
  await requireCustomersOwnJobs(db, memberships);
}

/** Also creates a user for each `email` that has no account. An existing user's details are left unchanged. */
export async function insertMemberships(
  db: Db,
  orgId: string,
  inputs: readonly MembershipInput[]
): Promise<void> {
  const newUsers = inputs.map(({ email, name }) => ({ email, name }));
  await insertRows(db, "users", newUsers, sql`do nothing`);
  const users = await db
    .selectFrom("users")
    .select(["id", "email"])
    .where(sql<boolean>`email = any(${inputs.map(({ email }) => email)})`)
    .execute();
  const userIdsByEmail = new Map(users.map(({ id, email }) => [email, id]));
  const memberships = inputs.map((input) => ({
    ...buildMembershipColumns(input),
    orgId,
    userId: userIdsByEmail.get(input.email) as string,
    invitedEmail: input.email
  }));
  await insertRows(db, "memberships", memberships);
  await insertJobAssignments(db, orgId, inputs);
}

/** Replaces the details, grants and jobs of memberships that the caller has found in its organisation. */
export async function updateMemberships(
  context: MemberContext,
  updates: readonly MembershipUpdate[]
): Promise<void> {
  const { db, member } = context;
  const ids = updates.map(({ id }) => id);
  // Uniqueness is checked row by row, so a number that passes from one person to another is released first.
  if (ids.length > 1)
    await db.updateTable("memberships").set({ employeeNumber: null }).where(isAnyOf("id", ids)).execute();
  await updateRows(db, "memberships", updates.map(buildMembershipColumns));
  await recordPastJobAssignments(context, ids);
  await db.deleteFrom("membershipJobs").where(isAnyOf("membershipId", ids)).execute();
  await insertJobAssignments(db, member.orgId, updates);
}

/** Serialises the transactions that call it, without blocking inserts that refer to the organisation. */
export async function lockOrganisation(db: Db, orgId: string): Promise<void> {
  await db.selectFrom("organisations").select("id").where("id", "=", orgId).forNoKeyUpdate().execute();
}

/** Call it after changing memberships. The lock stops two admins from removing each other at once. */
export async function requireRemainingAdmin(db: Db, orgId: string): Promise<void> {
  await lockOrganisation(db, orgId);
  await db
    .selectFrom("memberships")
    .select("id")
    .where("orgId", "=", orgId)
    .where("role", "=", "admin")
    .where("active", "=", true)
    .limit(1)
    .executeTakeFirstOrThrow(
      () => new HttpError(409, "last_admin", `organisation ${orgId} must keep one active admin`)
    );
}
