import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { prepareDevDatabase } from "@crewpost/dev/database/prepareDevDatabase";
import { expect, test } from "vitest";
import { registerTestServer } from "../support/registerTestServer";

const server = registerTestServer();
const listOrganisations = () => server.db.selectFrom("organisations").select("id").execute();

test("the development server neither uses nor resets a database without the test logins", async () => {
  const { createMember } = await setUpOrganisation(server);
  for (const shouldReset of [false, true])
    await expect(prepareDevDatabase(server.databaseUrl, shouldReset)).rejects.toThrow("was not changed");
  expect(await listOrganisations()).toHaveLength(1);

  await createMember("employee", { email: "employee@crewpost.test" });
  await prepareDevDatabase(server.databaseUrl);
  expect(await listOrganisations()).toHaveLength(1);
});
