import { listAssignableGrants } from "@crewpost/core/api/access";
import { createFieldError, HttpError } from "@crewpost/core/api/errors";
import type { MembershipFields, MembershipInput } from "@crewpost/core/memberships/schemas";
import type { Db } from "../../shared/database/database";
import { isAnyOf } from "../../shared/database/expressions";

function buildMembershipColumns({
  name,
  role,
  grants,
  customerAccountId,
  employeeNumber,
  phone
}: MembershipFields): Omit<MembershipFields, "jobIds"> {
  return {
    name,
    role,
    employeeNumber,
    phone,
    grants: [...new Set(grants)].filter((grant) => listAssignableGrants(role).includes(grant)),
    customerAccountId: role === "customer" ? customerAccountId : null
  };
}

async function replaceJobAssignments(
  db: Db,
  orgId: string,
  membershipId: string,
  fields: MembershipFields
): Promise<void> {
  await db.deleteFrom("membershipJobs").where("membershipId", "=", membershipId).execute();
  if (fields.jobIds.length === 0) return;
  await db
    .insertInto("membershipJobs")
    .values([...new Set(fields.jobIds)].map((jobId) => ({ orgId, membershipId, jobId })))
    .execute();
  if (fields.role !== "customer") return;
  const foreignJob = await db
    .selectFrom("jobs")
    .select("id")
    .where(isAnyOf("id", fields.jobIds))
    .where("customerAccountId", "<>", fields.customerAccountId)
    .executeTakeFirst();
  if (foreignJob) {
    throw createFieldError(
      "jobIds",
      "job_of_other_customer",
      `job ${foreignJob.id} does not belong to customerAccountId ${fields.customerAccountId}`
    );
  }
}

/** Creates the user too if `input.email` has no account. An existing user's details are left unchanged. */
export async function insertMembership(
  db: Db,
  orgId: string,
  input: MembershipInput
): Promise<{ userId: string }> {
  const { id, email, name } = input;
  await db
    .insertInto("users")
    .values({ email, name })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { userId } = await db
    .selectFrom("users")
    .select("id as userId")
    .where("email", "=", email)
    .executeTakeFirstOrThrow();
  await db
    .insertInto("memberships")
    .values({ ...buildMembershipColumns(input), id, orgId, userId, invitedEmail: email })
    .execute();
  await replaceJobAssignments(db, orgId, id, input);
  return { userId };
}

export async function updateMembershipFields(
  db: Db,
  orgId: string,
  id: string,
  fields: MembershipFields
): Promise<void> {
  await db
    .updateTable("memberships")
    .set(buildMembershipColumns(fields))
    .where("orgId", "=", orgId)
    .where("id", "=", id)
    .execute();
  await replaceJobAssignments(db, orgId, id, fields);
}

/** Call it after changing memberships. The organisation's row lock stops two admins from removing each other at once. */
export async function requireRemainingAdmin(db: Db, orgId: string): Promise<void> {
  await db.selectFrom("organisations").select("id").where("id", "=", orgId).forNoKeyUpdate().execute();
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
