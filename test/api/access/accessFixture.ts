import { grants } from "@crewpost/core/api/access";
import { type OrganisationBuilder, setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import type { TestServer } from "../../support/startTestServer";
import type { AccessFixture } from "./accessCase";

export const accessCases = Object.values(
  import.meta.glob("./*.cases.ts", { eager: true, import: "default" })
).flat();

/** Adds a job with its own customer account and people to `organisation`, or to a new one. */
export async function createAccessFixture(
  server: TestServer,
  existingOrganisation?: OrganisationBuilder
): Promise<AccessFixture> {
  const organisation = existingOrganisation ?? (await setUpOrganisation(server));
  const job = await organisation.createJob();
  const fields = { grants: [...grants], jobIds: [job.id], customerAccountId: job.customerAccountId };
  const [employee, supervisor, customer] = await Promise.all(
    ["employee", "supervisor", "customer"].map((role) => organisation.createMember(role, fields))
  );
  return { ...organisation, server, job, employee, supervisor, customer };
}
