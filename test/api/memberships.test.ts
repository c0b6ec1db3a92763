import { randomUUID } from "node:crypto";
import { accountRoutes } from "@crewpost/core/accounts/routes";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { customerRoutes } from "@crewpost/core/customers/routes";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { setLicenceActive } from "@crewpost/server/features/organisations/licensing";
import { beforeEach, expect, test } from "vitest";
import { openSocket } from "../support/openSocket";
import { registerTestServer } from "../support/registerTestServer";

const server = registerTestServer();
let organisation, admin;

beforeEach(async () => {
  organisation = await setUpOrganisation(server);
  admin = organisation.admin;
});

const deactivateMember = (actor, { id }) =>
  actor.send(membershipRoutes.setMembershipActive, { params: { id }, body: { active: false } });

test("a create answers 201, its replay 200, and the same id with other content 409", async () => {
  const body = { id: randomUUID(), name: "Meridian" };
  const results = await Promise.all(
    [1, 2, 3].map(() => admin.send(customerRoutes.createCustomerAccount, { body }))
  );
  expect(results.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect(
    (await admin.send(customerRoutes.createCustomerAccount, { body: { ...body, name: "Other" } })).status
  ).toBe(409);
  expect((await admin.call(customerRoutes.listCustomerAccounts)).items).toEqual([{ ...body, jobCount: 0 }]);
});

test("people are listed by name across pages, and searched without case or accents", async () => {
  for (const name of ["Zoe", "Ángel Peña", "bruno"]) await organisation.createMember("employee", { name });
  const listNames = async (query) =>
    (await admin.call(membershipRoutes.listMemberships, { query })).items.map(({ name }) => name);
  const { nextCursor } = await admin.call(membershipRoutes.listMemberships, { query: { limit: 2 } });
  expect(await listNames({ limit: 2 })).toEqual(["Ángel Peña", "bruno"]);
  expect(await listNames({ cursor: nextCursor })).toEqual(["Test Admin", "Zoe"]);
  expect(await listNames({ search: "PENA angel" })).toEqual(["Ángel Peña"]);
  expect((await admin.send(membershipRoutes.listMemberships, { query: { cursor: "garbage" } })).status).toBe(
    400
  );
});

test("a repeated e-mail address or employee number is refused at its field", async () => {
  const { email } = await organisation.createMember("employee", { employeeNumber: "0412" });
  const createPerson = (fields) =>
    admin.send(membershipRoutes.createMembership, {
      body: { id: randomUUID(), name: "Ana", role: "employee", grants: [], jobIds: [], ...fields }
    });
  expect((await createPerson({ email: email.toUpperCase() })).body.fields).toEqual({
    email: "already_member"
  });
  expect((await createPerson({ email: "ana@example.com", employeeNumber: "0412" })).body.fields).toEqual({
    employeeNumber: "employee_number_taken"
  });
  expect((await createPerson({ email: "ana@example.com", employeeNumber: "412" })).status).toBe(201);
});

test("a customer cannot hold a staff grant", async () => {
  const { id: customerAccountId } = await organisation.createCustomerAccount();
  const customer = await organisation.createMember("customer", {
    customerAccountId,
    grants: ["jobs.view", "budget.view", "clock"]
  });
  expect((await customer.call(membershipRoutes.listOwnMemberships)).items[0].grants).toEqual(["jobs.view"]);
});

test("an organisation sees a user's own details only after they open its membership", async () => {
  const elsewhere = await (await setUpOrganisation(server)).createMember("employee");
  await elsewhere.call(accountRoutes.updateContactDetails, {
    body: { name: "Private", phone: "(312) 555-0142", address: "1 Home St" }
  });
  const invitee = await organisation.createMember("employee", { email: elsewhere.email, name: "Typed name" });
  const getInvitee = () => admin.call(membershipRoutes.getMembership, { params: { id: invitee.id } });
  expect(await getInvitee()).toMatchObject({
    name: "Typed name",
    userPhone: null,
    userAddress: null,
    openedAt: null
  });
  await invitee.call(clockRoutes.getClockStatus);
  expect(await getInvitee()).toMatchObject({
    name: "Typed name",
    userPhone: "+13125550142",
    userAddress: "1 Home St"
  });
});

test("two admins who deactivate each other at once leave one admin", async () => {
  expect((await deactivateMember(admin, admin)).body.code).toBe("last_admin");
  const secondAdmin = await organisation.createMember("admin");
  const results = await Promise.all([
    deactivateMember(admin, secondAdmin),
    deactivateMember(secondAdmin, admin)
  ]);
  expect(results.filter(({ status }) => status === 200)).toHaveLength(1);
});

test("deactivation ends access at once and closes the socket", async () => {
  const employee = await organisation.createMember("employee");
  const socket = await openSocket(server.url, employee);
  await deactivateMember(admin, employee);
  expect((await employee.send(clockRoutes.getClockStatus)).status).toBe(404);
  expect((await employee.call(membershipRoutes.listOwnMemberships)).items).toEqual([]);
  await expect.poll(() => socket.closeCode).toBe(4401);
});

test("an inactive licence answers 401 licence_inactive and hides the organisation", async () => {
  await setLicenceActive(server.dependencies, organisation.orgId, false);
  expect(await admin.send(clockRoutes.getClockStatus)).toMatchObject({
    status: 401,
    body: { code: "licence_inactive" }
  });
  expect((await admin.call(membershipRoutes.listOwnMemberships)).items).toEqual([]);
});
