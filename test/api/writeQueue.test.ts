import { randomUUID } from "node:crypto";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { customerRoutes } from "@crewpost/core/customers/routes";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { createSimulatedPhone } from "@crewpost/dev/simulation/createSimulatedPhone";
import { punchWrite } from "@crewpost/mobile/src/features/clock/api/punchWrite";
import { StorageError } from "@crewpost/mobile/src/shared/api/errors";
import { afterEach, beforeEach, expect, test } from "vitest";
import { registerTestServer } from "../support/registerTestServer";

const server = registerTestServer();
const [inAt, outAt] = ["2027-01-04T23:00:00.000Z", "2027-01-05T05:00:00.000Z"];
const recordWrite = {
  route: customerRoutes.createCustomerAccount,
  lane: "records",
  getOrderKey: ({ body }) => body.orderKey ?? body.id
};
let admin, job, phone;

beforeEach(async () => {
  const organisation = await setUpOrganisation(server);
  admin = organisation.admin;
  job = await organisation.createJob();
  phone = createSimulatedPhone(server.url, admin, [punchWrite, recordWrite]);
  await phone.startApp();
});
afterEach(() => phone.stopApp());

const enqueuePunch = (type, at, jobId = job.id) =>
  phone.enqueueWrite(punchWrite, { body: { id: randomUUID(), jobId, type, at } });
const enqueueRecord = (fields, options) =>
  phone.enqueueWrite(recordWrite, { body: { id: randomUUID(), ...fields } }, options);
const listPunchTimes = async () => (await admin.call(clockRoutes.getClockStatus)).punches.map(({ at }) => at);
const listRecordNames = async () =>
  (await admin.call(customerRoutes.listCustomerAccounts)).items
    .filter(({ jobCount }) => jobCount === 0)
    .map(({ name }) => name);
const waitForEmptyQueue = () => expect.poll(phone.listWrites).toEqual([]);

test("after a lost reply, a 401 and a new sign-in, each write is stored once with its original time", async () => {
  const statuses = [];
  phone.interceptRequest = async (_config, sendRequest) => {
    const response = await sendRequest();
    if (statuses.push(response.status) > 1) return response;
    phone.token = "expired";
    throw new Error("connection reset");
  };
  await Promise.all([
    enqueuePunch("in", inAt),
    enqueueRecord({ name: "Record" }),
    enqueuePunch("out", outAt)
  ]);
  await expect.poll(() => statuses).toContain(401);
  expect(phone.listWrites()).toHaveLength(3);

  phone.token = admin.token;
  await phone.startApp();
  await waitForEmptyQueue();
  expect([await listPunchTimes(), await listRecordNames()]).toEqual([[inAt, outAt], ["Record"]]);
});

test.each([
  ["500", { status: 500, data: '{"code":"internal_error","message":""}' }],
  ["503", { status: 503, data: '{"code":"unavailable","message":""}' }],
  ["429", { status: 429, data: '{"code":"rate_limited","message":""}' }],
  ["a Wi-Fi login page", { status: 200, data: "<html>Sign in to Wi-Fi</html>" }],
  ["a proxy's 403", { status: 403, data: "<html>Blocked</html>" }],
  ["other JSON", { status: 200, data: "{}" }]
])(
  "a write answered with %s stays queued and is sent afterwards without a restart",
  async (_name, response) => {
    let attemptCount = 0;
    phone.interceptRequest = async (_config, sendRequest) =>
      ++attemptCount <= 15 ? { ...response, headers: {} } : sendRequest();
    await enqueuePunch("in", inAt);
    await waitForEmptyQueue();
    expect([attemptCount, await listPunchTimes()]).toEqual([16, [inAt]]);
  }
);

test("a refused write stays with its reason and blocks only its own record and its dependants", async () => {
  const refusedId = randomUUID();
  await enqueueRecord({ id: refusedId, name: "", orderKey: "first" });
  await enqueueRecord({ name: "Same record", orderKey: "first" });
  await enqueueRecord({ name: "Dependant" }, { dependsOn: [refusedId] });
  await enqueueRecord({ name: "Unrelated" });
  await expect.poll(phone.listWrites).toHaveLength(3);
  expect(await listRecordNames()).toEqual(["Unrelated"]);

  await phone.startApp();
  expect(phone.listWrites()[0].refusal).toEqual({ status: 400, code: "invalid_input" });
  await phone.queue.discardWrite(refusedId);
  await waitForEmptyQueue();
  expect(await listRecordNames()).toEqual(["Dependant", "Same record", "Unrelated"]);
});

test("a refused punch does not hold back the next", async () => {
  await enqueuePunch("in", inAt, randomUUID());
  await enqueuePunch("in", outAt);
  await expect.poll(phone.listWrites).toMatchObject([{ refusal: { status: 404 } }]);
  expect(await listPunchTimes()).toEqual([outAt]);
});

test("a write that cannot be stored is rejected and never sent", async () => {
  phone.isStorageFull = true;
  await expect(enqueuePunch("in", inAt)).rejects.toThrow(StorageError);
  expect([phone.listWrites(), await listPunchTimes()]).toEqual([[], []]);
});
