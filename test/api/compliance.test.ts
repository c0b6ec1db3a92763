import { randomUUID } from "node:crypto";
import { complianceRoutes } from "@crewpost/core/compliance/routes";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { beforeEach, expect, test } from "vitest";
import { registerTestServer } from "../support/registerTestServer";

// 19:30 on 12 January in Chicago.
const server = registerTestServer({ now: "2027-01-13T01:30:00Z" });
let organisation, job, supervisor;

beforeEach(async () => {
  organisation = await setUpOrganisation(server);
  job = await organisation.createJob();
  supervisor = await organisation.createMember("supervisor", { name: "Abe", jobIds: [job.id] });
});

async function createEmployee(name, expiryDates, jobIds = [job.id]) {
  const { id: employeeId } = await organisation.createMember("employee", { name, jobIds });
  return Promise.all(
    expiryDates.map((expiresOn) =>
      organisation.admin.call(complianceRoutes.createCredential, {
        body: { id: randomUUID(), employeeId, name: "CPR", expiresOn }
      })
    )
  );
}

test("the staff in scope are listed worst first across pages, by the organisation's date", async () => {
  await createEmployee("Valid", ["2027-02-12"]);
  await createEmployee("Last day", ["2027-01-12"]);
  await createEmployee("Lapsed", ["2029-01-01", "2027-01-11"]);
  await createEmployee("In 30 days", ["2027-02-11"]);
  await createEmployee("None", []);
  await createEmployee("Elsewhere", ["2020-01-01"], []);

  const rows = [];
  let cursor;
  do {
    const page = await supervisor.call(complianceRoutes.listCompliance, { query: { cursor, limit: 1 } });
    rows.push(
      ...page.items.map(({ name, credentials }) => [name, ...credentials.map(({ status }) => status)])
    );
    cursor = page.nextCursor;
  } while (cursor);
  expect(rows).toEqual([
    ["Lapsed", "expired", "valid"],
    ["Last day", "expiring"],
    ["In 30 days", "expiring"],
    ["Valid", "valid"],
    ["Abe"],
    ["None"]
  ]);
  expect(
    (await supervisor.call(complianceRoutes.listCompliance, { query: { search: "LAPS" } })).items
  ).toMatchObject([{ name: "Lapsed" }]);
});

test("a renewed credential becomes valid, and a removed one is gone", async () => {
  const [renewed, removed] = await createEmployee("Ana", ["2027-01-01", "2027-01-02"]);
  const body = { name: "CPR and AED", expiresOn: "2029-01-01" };
  await organisation.admin.call(complianceRoutes.updateCredential, { params: { id: renewed.id }, body });
  await organisation.admin.call(complianceRoutes.deleteCredential, { params: { id: removed.id } });
  const { credentials } = await supervisor.call(complianceRoutes.getEmployeeCompliance, {
    params: { employeeId: renewed.employeeId }
  });
  expect(credentials).toMatchObject([{ ...body, status: "valid" }]);
});
