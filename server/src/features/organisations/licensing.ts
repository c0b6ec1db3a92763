import { randomUUID } from "node:crypto";
import { grants } from "@crewpost/core/api/access";
import { membershipInputSchema } from "@crewpost/core/memberships/schemas";
import type { ServerDependencies } from "../../shared/dependencies";
import { inviteMembers } from "../memberships/invitations";
import { insertMemberships } from "../memberships/membershipWrites";

interface OrganisationInput {
  name: string;
  timezone: string;
  adminEmail: string;
  adminName: string;
}

export async function createOrganisation(
  { database, clock }: ServerDependencies,
  { name, timezone, adminEmail, adminName }: OrganisationInput
): Promise<{ orgId: string; adminId: string }> {
  const orgId = randomUUID();
  const admin = membershipInputSchema.parse({
    id: randomUUID(),
    email: adminEmail,
    name: adminName,
    role: "admin",
    grants,
    jobIds: []
  });
  await database.db.transaction().execute(async (db) => {
    await db.insertInto("organisations").values({ id: orgId, name, timezone }).execute();
    await insertMemberships(db, orgId, [admin]);
    await inviteMembers(db, [admin.id], clock.getInstant());
  });
  return { orgId, adminId: admin.id };
}

export async function setLicenceActive(
  { database, eventBus }: ServerDependencies,
  orgId: string,
  licenceActive: boolean
): Promise<void> {
  await database.db
    .updateTable("organisations")
    .set({ licenceActive })
    .where("id", "=", orgId)
    .returning("id")
    .executeTakeFirstOrThrow(() => new Error(`organisation ${orgId} does not exist`));
  eventBus.publish({ kind: "revalidate", orgId });
}
