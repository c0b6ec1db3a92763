import { randomUUID } from "node:crypto";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { messageRoutes } from "@crewpost/core/messages/routes";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { beforeAll, expect, onTestFinished, test } from "vitest";
import { openSocket } from "../support/openSocket";
import { registerTestServer } from "../support/registerTestServer";
import { waitUntil } from "../support/waitUntil";

const server = registerTestServer({ now: "2027-01-12T18:00:00Z" });
const people = {};
let tower;

beforeAll(async () => {
  const organisation = await setUpOrganisation(server, { adminName: "admin" });
  tower = await organisation.createJob();
  const { customerAccountId } = tower;
  const [plaza, clinic] = [
    await organisation.createJob(),
    await organisation.createJob({ customerAccountId })
  ];
  people.admin = organisation.admin;
  for (const [name, role, jobs] of [
    ["sender", "supervisor", [tower, plaza]],
    ["towerSupervisor", "supervisor", [tower]],
    ["towerEmployee", "employee", [tower, plaza]],
    ["plazaEmployee", "employee", [plaza]],
    ["clinicEmployee", "employee", [clinic]],
    ["formerEmployee", "employee", [tower]],
    ["accountCustomer", "customer", []],
    ["clinicCustomer", "customer", [clinic]]
  ]) {
    people[name] = await organisation.createMember(role, {
      name,
      customerAccountId,
      jobIds: jobs.map(({ id }) => id)
    });
  }
  await people.admin.call(membershipRoutes.setMembershipActive, {
    params: { id: people.formerEmployee.id },
    body: { active: false }
  });
});

const sendMessage = (target, id = randomUUID()) =>
  people.sender.send(messageRoutes.sendMessage, { body: { id, body: "Use the dock door.", target } });
const listInboxCopies = async (actor, id) =>
  ((await actor.send(messageRoutes.listInbox)).body.items ?? []).filter((message) => message.id === id);

test.each([
  ["a job", () => ({ jobIds: [tower.id] }), ["towerSupervisor", "towerEmployee"]],
  ["a role", () => ({ roles: ["employee"] }), ["towerEmployee", "plazaEmployee"]],
  ["customers and admins", () => ({ roles: ["customer", "admin"] }), ["admin", "accountCustomer"]],
  ["a role at a job", () => ({ jobIds: [tower.id], roles: ["employee"] }), ["towerEmployee"]],
  [
    "a job and people",
    () => ({ jobIds: [tower.id], membershipIds: [people.towerEmployee.id, people.accountCustomer.id] }),
    ["towerSupervisor", "towerEmployee", "accountCustomer"]
  ]
])(
  "a message to %s reaches those in the sender's scope, as counted beforehand",
  async (_name, getTarget, expectedNames) => {
    const { recipientCount } = await people.sender.call(messageRoutes.countMessageRecipients, {
      body: { target: getTarget() }
    });
    const { body: message } = await sendMessage(getTarget());
    const names = [];
    for (const actor of Object.values(people))
      names.push(...(await listInboxCopies(actor, message.id)).map(() => actor.name));
    expect(names).toEqual(expectedNames);
    expect([recipientCount, message.recipientCount]).toEqual([expectedNames.length, expectedNames.length]);
  }
);

test("the contacts are the active people who share a job with the sender", async () => {
  const { items } = await people.sender.call(messageRoutes.listMessageContacts);
  expect(items.map(({ name }) => name)).toEqual([
    "accountCustomer",
    "admin",
    "plazaEmployee",
    "towerEmployee",
    "towerSupervisor"
  ]);
});

test("a message without recipients is refused, and a replayed one is delivered once", async () => {
  expect((await sendMessage({})).body.code).toBe("no_recipients");
  const {
    body: { id }
  } = await sendMessage({ jobIds: [tower.id] });
  expect((await sendMessage({ jobIds: [tower.id] }, id)).status).toBe(200);
  expect(await listInboxCopies(people.towerEmployee, id)).toHaveLength(1);
});

test("a recipient gets a push that opens the message", async () => {
  const {
    body: { id }
  } = await sendMessage({ membershipIds: [people.plazaEmployee.id] });
  expect(
    await waitUntil(
      () => server.pushGateway.sends.find(({ data }) => data.params?.messageId === id),
      "the push"
    )
  ).toMatchObject({
    userIds: [people.plazaEmployee.userId],
    title: "Message from sender",
    body: "Use the dock door.",
    data: { screen: "InboxMessage" }
  });
});

test("the inbox has the message and is told of it although push delivery fails", async () => {
  server.pushGateway.isFailing = true;
  onTestFinished(() => void (server.pushGateway.isFailing = false));
  const socket = await openSocket(server.url, people.towerEmployee);
  const {
    body: { id }
  } = await sendMessage({ jobIds: [tower.id] });
  await waitUntil(() => socket.listTopics().includes("inbox"), "the change event");
  expect(await listInboxCopies(people.towerEmployee, id)).toEqual([
    { id, body: "Use the dock door.", senderName: "sender", sentAt: "2027-01-12T18:00:00.000Z", readAt: null }
  ]);
});

test("the sender sees who has read a message, at the time of the first reading", async () => {
  const params = { id: (await sendMessage({ jobIds: [tower.id] })).body.id };
  server.clock.setInstant("2027-01-12T20:00:00Z");
  for (const deviceTime of ["2027-01-12T18:30:00Z", "2027-01-12T19:00:00Z"])
    await people.towerEmployee.call(messageRoutes.markMessageRead, { params, body: { deviceTime } });
  const listRecipients = async (hasRead) =>
    (await people.sender.call(messageRoutes.listMessageRecipients, { params, query: { hasRead } })).items;
  expect(await people.sender.call(messageRoutes.getSentMessage, { params })).toMatchObject({
    readCount: 1,
    recipientCount: 2
  });
  expect(await listRecipients(true)).toMatchObject([
    { name: "towerEmployee", readAt: "2027-01-12T18:30:00.000Z" }
  ]);
  expect(await listRecipients(false)).toMatchObject([{ name: "towerSupervisor", readAt: null }]);
  expect((await people.towerSupervisor.send(messageRoutes.listMessageRecipients, { params })).status).toBe(
    404
  );
});
