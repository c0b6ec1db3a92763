import { randomUUID } from "node:crypto";
import { getRouteId } from "@crewpost/core/api/route";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { sql } from "kysely";
import type { Db } from "../../shared/database/database";
import { isAnyOf } from "../../shared/database/expressions";
import { discardTasks } from "../../shared/tasks/defineTask";
import { type Identity, removeJobContacts } from "./removeJobContacts";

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

/** Redacts the stored responses to the memberships' creation, and returns the details that they held. */
async function redactMembershipReceipts(db: Db, membershipIds: readonly string[]): Promise<Identity[]> {
  const isCreation = sql<boolean>`${isAnyOf("id", membershipIds)}
    and route_id = ${getRouteId(membershipRoutes.createMembership)}`;
  const receipts = await db
    .selectFrom("writeReceipts")
    .select(sql<Identity>`response`.as("identity"))
    .where(isCreation)
    .execute();
  await db
    .updateTable("writeReceipts")
    .set({ response: sql`response || '{"email": "", "phone": null}'` })
    .where(isCreation)
    .execute();
  return receipts.map(({ identity }) => identity);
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
    .select(["id", "orgId", "active", "name", "invitedEmail as email", "phone"])
    .where("userId", "=", userId)
    .forUpdate()
    .execute();
  const keepsUser = memberships.some(({ id, active }) => active && id !== membershipId);
  const erasedMemberships = memberships.filter(({ id }) => !keepsUser || id === membershipId);
  const erasedIds = erasedMemberships.map(({ id }) => id);
  const orgIds = erasedMemberships.map(({ orgId }) => orgId);

  for (const id of erasedIds) await detachMembership(db, id, now);
  const initialIdentities = await redactMembershipReceipts(db, erasedIds);
  await removeJobContacts(db, orgIds, [user, ...erasedMemberships, ...initialIdentities]);
  if (keepsUser) return;
  await discardTasks(db, [userId, user.email]);
  // Cascades to tokens, mailed challenges and push installations.
  await db.deleteFrom("users").where("id", "=", userId).execute();
}
