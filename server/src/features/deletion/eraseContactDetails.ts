import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import type { Db } from "../../shared/database/database";
import { isAnyOf } from "../../shared/database/expressions";
import { removeJobContacts } from "./removeJobContacts";

/** Moves the membership to an empty user of its own, so that the same address can be invited again. */
async function detachMembership(db: Db, membershipId: string, now: string): Promise<void> {
  const userId = randomUUID();
  await db
    .insertInto("users")
    .values({ id: userId, email: `${userId}@erased.invalid`, name: "" })
    .execute();
  await db
    .updateTable("memberships")
    .set({ userId, active: false, invitedEmail: "", phone: null, erasedAt: now })
    .where("id", "=", membershipId)
    .execute();
}

/** A write's stored response repeats the e-mail addresses and phone numbers that the write returned. */
async function redactWriteReceipts(db: Db, orgIds: string[], values: (string | null)[]): Promise<void> {
  for (const value of new Set(values.filter(Boolean))) {
    const jsonString = JSON.stringify(value);
    await db
      .updateTable("writeReceipts")
      .set({ response: sql`replace(response::text, ${jsonString}, '""')::jsonb` })
      .where(isAnyOf("orgId", orgIds))
      .where(sql<boolean>`strpos(response::text, ${jsonString}) > 0`)
      .execute();
  }
}

/** An undeliverable mail keeps its address in a task's payload, which graphile-worker's public view omits. */
async function discardUnsentMail(db: Db, userId: string, emails: string[]): Promise<void> {
  await sql`select graphile_worker.complete_jobs(array(
    select id from graphile_worker._private_jobs
    where coalesce(payload->>'to', payload->>'email') = any(${emails}) or payload->>'userId' = ${userId}))`.execute(
    db
  );
}

/**
 * Ends a membership and erases the organisation's copies of the person's contact details.
 * If it was the user's last active membership, the user and the copies in their ended memberships are erased too.
 */
export async function eraseContactDetails(
  db: Db,
  { membershipId, userId }: { membershipId: string; userId: string },
  now: string
): Promise<void> {
  // The locks keep the set of active memberships fixed until the commit.
  const user = await db
    .selectFrom("users")
    .select(["name", "email", "phone"])
    .where("id", "=", userId)
    .forUpdate()
    .executeTakeFirst();
  // A concurrent deletion in another organisation has erased the user, and this ended membership with them.
  if (!user) return;
  const memberships = await db
    .selectFrom("memberships")
    .select(["id", "orgId", "active", "name", "invitedEmail", "phone"])
    .where("userId", "=", userId)
    .forUpdate()
    .execute();
  const keepsUser = memberships.some(({ id, active }) => active && id !== membershipId);
  const erasedMemberships = memberships.filter(({ id }) => !keepsUser || id === membershipId);
  const emails = [user.email, ...erasedMemberships.map(({ invitedEmail }) => invitedEmail)];
  const orgIds = erasedMemberships.map(({ orgId }) => orgId);
  const identities = [user, ...erasedMemberships];

  for (const { id } of erasedMemberships) await detachMembership(db, id, now);
  const jobContacts = await removeJobContacts(db, orgIds, emails, identities);
  await redactWriteReceipts(db, orgIds, [
    ...emails,
    ...identities.map(({ phone }) => phone),
    ...jobContacts.flatMap(({ email, phone }) => [email, phone])
  ]);
  if (keepsUser) return;
  await discardUnsentMail(db, userId, emails);
  // Cascades to tokens, mailed challenges and push installations.
  await db.deleteFrom("users").where("id", "=", userId).execute();
}
