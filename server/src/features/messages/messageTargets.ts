import type { Role } from "@crewpost/core/api/access";
import { createNotFoundError } from "@crewpost/core/api/errors";
import type { MessageTarget } from "@crewpost/core/messages/schemas";
import { type RawBuilder, type SelectQueryBuilder, sql } from "kysely";
import type { Member } from "../../shared/authorization/authenticateToken";
import { selectJobMemberIds } from "../../shared/authorization/selectJobMemberIds";
import { requireJobsInScope } from "../../shared/authorization/requireJobsInScope";
import type { Db } from "../../shared/database/database";
import { isAnyOf } from "../../shared/database/expressions";
import type { DB } from "../../shared/database/schema.generated";

const crewRoles: Role[] = ["employee", "supervisor"];

interface Recipient {
  id: string;
  role: Role;
}

/** An admin has every job. */
function matchesJobs(orgId: string, jobIds: readonly string[]): RawBuilder<boolean> {
  return sql`memberships.id in (
    ${selectJobMemberIds(jobIds)} union all select id from memberships where org_id = ${orgId} and role = 'admin')`;
}

/** The active people, other than `sender`, who share a job with them. */
export function selectContacts(db: Db, sender: Member): SelectQueryBuilder<DB, "memberships", Recipient> {
  const contacts = db
    .selectFrom("memberships")
    .select(["memberships.id", "memberships.role"])
    .where("memberships.orgId", "=", sender.orgId)
    .where("memberships.active", "=", true)
    .where("memberships.id", "<>", sender.id);
  return sender.jobIds ? contacts.where(matchesJobs(sender.orgId, sender.jobIds)) : contacts;
}

export async function resolveRecipients(
  db: Db,
  sender: Member,
  { jobIds, roles, membershipIds }: MessageTarget
): Promise<Recipient[]> {
  await requireJobsInScope(db, sender, jobIds);
  const isInGroup =
    jobIds.length > 0
      ? sql<boolean>`(role = any(${roles.length > 0 ? roles : crewRoles}) and ${matchesJobs(sender.orgId, jobIds)})`
      : sql<boolean>`role = any(${roles})`;
  const recipients = await selectContacts(db, sender)
    .where((eb) => eb.or([isInGroup, isAnyOf("memberships.id", membershipIds)]))
    .execute();
  const recipientIds = new Set(recipients.map(({ id }) => id));
  const missingId = membershipIds.find((id) => !recipientIds.has(id));
  if (missingId) throw createNotFoundError("membership", missingId);
  return recipients;
}
