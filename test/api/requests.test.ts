import { randomUUID } from "node:crypto";
import { fileRoutes } from "@crewpost/core/files/routes";
import { requestRoutes } from "@crewpost/core/requests/routes";
import { createWorkInputBuilder } from "@crewpost/dev/api/createWorkInputBuilder";
import { uploadPhoto } from "@crewpost/dev/files/uploadFiles";
import { beforeEach, expect, test } from "vitest";
import { registerTestServer } from "../support/registerTestServer";
import { createAccessFixture } from "./access/accessFixture";

// January 12, 19:30 in Chicago.
const now = "2027-01-13T01:30:00.000Z";
const server = registerTestServer({ now });
const { buildRequest, buildStatusChange } = createWorkInputBuilder(server);
let job, employee, supervisor, customer;

beforeEach(async () => {
  ({ job, employee, supervisor, customer } = await createAccessFixture(server));
});

const submitRequest = (actor, fields) =>
  actor.call(requestRoutes.createRequest, buildRequest(job.id, fields));
const sendStatus = (actor, { id }, status, reason) =>
  actor.send(requestRoutes.changeRequestStatus, buildStatusChange(id, status, reason));

test.each([
  ["today in the job's zone, though yesterday in UTC", "2027-01-12", now, 201],
  ["yesterday", "2027-01-11", now, 400],
  ["a day that passed while the request was queued", "2027-01-10", "2027-01-10T18:00:00Z", 201],
  ["today, from a phone whose clock is a day fast", "2027-01-12", "2027-01-14T01:30:00Z", 201]
])("a request needed by %s answers as expected", async (_name, neededBy, deviceTime, status) => {
  const body = {
    id: randomUUID(),
    jobId: job.id,
    kind: "coverage",
    description: "Extra guard",
    neededBy,
    deviceTime
  };
  expect(await customer.send(requestRoutes.createRequest, { body })).toMatchObject({
    status,
    body: status === 201 ? { status: "submitted", neededBy } : { fields: { neededBy: "needed_by_in_past" } }
  });
});

test.each([
  [4, 400],
  [5, 201],
  [1000, 201],
  [1001, 400]
])("a description of %i characters answers %i", async (length, expectedStatus) => {
  const input = buildRequest(job.id, { description: ` ${"x".repeat(length)} ` });
  expect((await customer.send(requestRoutes.createRequest, input)).status).toBe(expectedStatus);
});

test("only staff move the status, only forward, and the history has each step once", async () => {
  const request = await submitRequest(customer);
  const statuses = [];
  for (const [actor, status, reason] of [
    [customer, "acknowledged"],
    [supervisor, "scheduled"],
    [employee, "scheduled"],
    [employee, "acknowledged"],
    [employee, "submitted"],
    [employee, "declined", " "],
    [employee, "declined", "No crew that night"],
    [supervisor, "completed"]
  ])
    statuses.push((await sendStatus(actor, request, status, reason)).status);
  expect(statuses).toEqual([403, 200, 200, 409, 400, 400, 200, 409]);
  expect((await customer.call(requestRoutes.getRequest, { params: { id: request.id } })).history).toEqual([
    { status: "submitted", at: now, by: customer.id, byName: "Test customer", reason: null },
    { status: "scheduled", at: now, by: supervisor.id, byName: "Test supervisor", reason: null },
    { status: "declined", at: now, by: employee.id, byName: "Test employee", reason: "No crew that night" }
  ]);
});

test("supervisors hear of a new request, and the side that asked hears of its status", async () => {
  await sendStatus(supervisor, await submitRequest(customer), "acknowledged");
  await sendStatus(supervisor, await submitRequest(employee), "completed");
  const listTitles = ({ userId }) =>
    server.pushGateway.sends
      .flatMap(({ userIds, title }) => (userIds.includes(userId) ? [title] : []))
      .sort();
  await expect
    .poll(() => [supervisor, customer, employee].map(listTitles))
    .toEqual([
      ["New request from Test customer", "New request from Test employee"],
      ["Request acknowledged"],
      ["Request completed"]
    ]);
});

test("a customer reads neither a request by staff nor its photo", async () => {
  const { id, photos } = await submitRequest(employee, { photos: [await uploadPhoto(employee)] });
  const readRequest = async (actor) => [
    (await actor.send(requestRoutes.getRequest, { params: { id } })).status,
    (await actor.send(fileRoutes.getFile, { params: { id: photos[0] } })).status,
    (await actor.call(requestRoutes.listRequests)).items.length
  ];
  expect([await readRequest(customer), await readRequest(supervisor)]).toEqual([
    [404, 404, 0],
    [200, 200, 1]
  ]);
});

test("the list pages through unacknowledged requests first, and closed ones last", async () => {
  for (const [day, status] of [[14, "completed"], [15, "acknowledged"], [20], [16, "completed"], [18]]) {
    const request = await submitRequest(customer, { neededBy: `2027-01-${day}` });
    if (status) await sendStatus(supervisor, request, status);
  }
  const { items, nextCursor } = await supervisor.call(requestRoutes.listRequests, { query: { limit: 4 } });
  const lastPage = await supervisor.call(requestRoutes.listRequests, { query: { cursor: nextCursor } });
  expect([...items, ...lastPage.items].map(({ neededBy }) => neededBy.slice(8))).toEqual([
    "18",
    "20",
    "15",
    "16",
    "14"
  ]);
});

test("history entries from a phone whose clock is fast take the time of receipt", async () => {
  const deviceTime = "2027-01-14T01:30:00Z";
  const { params, body } = buildStatusChange(
    (await submitRequest(customer, { deviceTime })).id,
    "acknowledged"
  );
  const { history } = await supervisor.call(requestRoutes.changeRequestStatus, {
    params,
    body: { ...body, deviceTime }
  });
  expect(history.map(({ at }) => at)).toEqual([now, now]);
});
