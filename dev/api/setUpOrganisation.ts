import { randomUUID } from "node:crypto";
import { defaultGrantsByRole, type Role } from "@crewpost/core/api/access";
import type { RouteInput } from "@crewpost/core/api/route";
import { type CustomerAccount, customerRoutes } from "@crewpost/core/customers/routes";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import type { Job } from "@crewpost/core/jobs/schemas";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { issueAuthToken } from "@crewpost/server/features/accounts/authTokens";
import { hashNewPassword } from "@crewpost/server/features/accounts/passwords";
import { createOrganisation } from "@crewpost/server/features/organisations/licensing";
import type { ServerDependencies } from "@crewpost/server/shared/dependencies";
import { testPassword } from "../testLogins";
import { type ApiCaller, createApiCaller } from "./createApiCaller";

interface ServerHandle {
  url: string;
  dependencies: ServerDependencies;
}

/** A signed-in member. `id` is the membership's id. */
export interface Actor extends ApiCaller {
  id: string;
  orgId: string;
  userId: string;
  name: string;
  email: string;
  token: string;
}

export interface OrganisationBuilder {
  orgId: string;
  admin: Actor;
  createCustomerAccount(name?: string): Promise<CustomerAccount>;
  /** Defaults to a new customer account, at (41.88, -87.63) with a 150 m geofence. */
  createJob(fields?: Partial<RouteInput<typeof jobRoutes.createJob>["body"]>): Promise<Job>;
  /** Defaults to the role's default grants and no jobs. */
  createMember(
    role: Role,
    fields?: Partial<RouteInput<typeof membershipRoutes.createMembership>["body"]>
  ): Promise<Actor>;
}

let testPasswordHash: Promise<string> | undefined;

/** Gives the membership's user the test password and a token. */
export async function createActor({ url, dependencies }: ServerHandle, membershipId: string): Promise<Actor> {
  const { db } = dependencies.database;
  const membership = await db
    .selectFrom("memberships")
    .select(["id", "orgId", "userId", "name", "invitedEmail as email"])
    .where("id", "=", membershipId)
    .executeTakeFirstOrThrow();
  testPasswordHash ??= hashNewPassword(testPassword);
  await db
    .updateTable("users")
    .set({ passwordHash: await testPasswordHash })
    .where("id", "=", membership.userId)
    .execute();
  const { token } = await issueAuthToken(db, membership.userId, dependencies.clock.getInstant(), "password");
  return { ...membership, token, ...createApiCaller(url, { token, orgId: membership.orgId }) };
}

function generateEmail(): string {
  return `person-${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates an empty organisation as the operator does, with functions that fill it through the API. */
export async function setUpOrganisation(
  server: ServerHandle,
  fields: Partial<Parameters<typeof createOrganisation>[1]> = {}
): Promise<OrganisationBuilder> {
  const defaults = {
    name: "Test Contractor",
    timezone: "America/Chicago",
    adminEmail: generateEmail(),
    adminName: "Test Admin"
  };
  const { orgId, adminId } = await createOrganisation(server.dependencies, { ...defaults, ...fields });
  const admin = await createActor(server, adminId);

  function createCustomerAccount(name = "Test Customer"): Promise<CustomerAccount> {
    return admin.call(customerRoutes.createCustomerAccount, { body: { id: randomUUID(), name } });
  }

  return {
    orgId,
    admin,
    createCustomerAccount,
    async createJob(jobFields = {}) {
      const customerAccountId = jobFields.customerAccountId ?? (await createCustomerAccount()).id;
      const site = { name: "Test Tower", address: "100 W Adams St, Chicago, IL", lat: 41.88, lng: -87.63 };
      return admin.call(jobRoutes.createJob, {
        body: { id: randomUUID(), ...site, ...jobFields, customerAccountId }
      });
    },
    async createMember(role, memberFields = {}) {
      const person = { id: randomUUID(), email: generateEmail(), name: `Test ${role}`, role };
      const body = { ...person, grants: [...defaultGrantsByRole[role]], jobIds: [], ...memberFields };
      return createActor(server, (await admin.call(membershipRoutes.createMembership, { body })).id);
    }
  };
}
