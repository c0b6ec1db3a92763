// Operators' scripts depend on these paths and bodies, so they are literals here and not the route declarations.
import { randomUUID } from "node:crypto";
import { createActor, setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { beforeEach, expect, test } from "vitest";
import { registerTestServer } from "../support/registerTestServer";

const deviceTime = "2027-01-13T12:00:00.000Z";
const server = registerTestServer({ now: deviceTime });

async function sendRequest({ orgId, token }, method, path, body?) {
  const response = await fetch(`${server.url}/orgs/${orgId}${path}`, {
    method,
    headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
    body: JSON.stringify(body)
  });
  return { httpStatus: response.status, ...(await response.json()) };
}

/** Also checks the replay. */
async function createRecord(actor, path, fields) {
  const body = { id: randomUUID(), ...fields };
  const record = await sendRequest(actor, "POST", path, body);
  expect(record).toMatchObject({ ...body, httpStatus: 201 });
  expect(await sendRequest(actor, "POST", path, body)).toEqual({ ...record, httpStatus: 200 });
  return record;
}

let admin, jobId;
beforeEach(async () => {
  ({ admin } = await setUpOrganisation(server));
  const { id: customerAccountId } = await createRecord(admin, "/customer-accounts", { name: "Meridian" });
  const fields = { customerAccountId, name: "Tower", address: "1 Adams St", lat: 41.88, lng: -87.63 };
  ({ id: jobId } = await createRecord(admin, "/jobs", fields));
});

async function createEmployee(...grants) {
  const fields = {
    email: `${randomUUID()}@example.com`,
    name: "Ana",
    role: "employee",
    grants,
    jobIds: [jobId]
  };
  return createActor(server, (await createRecord(admin, "/memberships", fields)).id);
}

test("clock alone records punches and reads their hours", async () => {
  const employee = await createEmployee("clock");
  const position = { lat: 41.907, lng: -87.63, accuracyM: 20 };
  expect(
    await createRecord(employee, "/punches", {
      jobId,
      type: "in",
      at: "2027-01-13T00:15:00.000Z",
      ...position
    })
  ).toMatchObject({ inGeofence: false, distanceMeters: 3002.3, flags: ["outside_geofence"], shiftId: null });
  await createRecord(employee, "/punches", { jobId, type: "out", at: "2027-01-13T04:45:00.000Z" });
  expect(
    await sendRequest(
      employee,
      "GET",
      `/time-entries?employeeId=${employee.id}&from=2027-01-12&to=2027-01-12`
    )
  ).toMatchObject({ items: [{ jobId, date: "2027-01-12", durationSeconds: 16_200 }], nextCursor: null });
  expect(await sendRequest(employee, "GET", `/timesheets/${employee.id}?weekStart=2027-01-11`)).toMatchObject(
    { paidSeconds: 16_200, overtimeSeconds: 0 }
  );
  expect((await sendRequest(employee, "GET", "/pay-documents")).httpStatus).toBe(403);
});

test("inspections.perform alone submits on an earlier template version and lists the deficiencies", async () => {
  const employee = await createEmployee("inspections.perform");
  const item = { id: randomUUID(), area: "Lobby", text: "Glass" };
  const { id, name } = await createRecord(admin, "/inspection-templates", { name: "Nightly", items: [item] });
  expect(
    await sendRequest(admin, "PUT", `/inspection-templates/${id}`, {
      id,
      name,
      items: [{ ...item, text: "Doors" }]
    })
  ).toMatchObject({ version: 2 });
  const fields = {
    jobId,
    templateId: id,
    templateVersion: 1,
    scores: [{ itemId: item.id, score: 2 }],
    deviceTime
  };
  expect(await createRecord(employee, "/inspections", fields)).toMatchObject({
    overallPct: 40,
    status: "submitted"
  });
  expect((await sendRequest(employee, "GET", `/deficiencies?jobId=${jobId}`)).items).toMatchObject([
    { itemText: "Glass" }
  ]);
});

test.each([
  ["tickets.edit", "/tickets", { title: "Spill", billable: false, lines: [] }, { number: 1, total: "0.00" }],
  [
    "tickets.billable",
    "/tickets",
    { title: "Spill", billable: true, lines: [{ desc: "Labor", qty: "2", rate: "37.50" }] },
    { number: 1, total: "75.00", status: "draft" }
  ],
  [
    "requests.submit",
    "/requests",
    { kind: "supplies", description: "More liners", neededBy: "2027-01-13" },
    { status: "submitted" }
  ]
])("%s alone creates a record at %s", async (grant, path, fields, expectedFields) => {
  expect(
    await createRecord(await createEmployee(grant), path, { jobId, deviceTime, ...fields })
  ).toMatchObject(expectedFields);
});

test("schedule.manage creates a shift, replacements offers it, and accepting needs no grant", async () => {
  const shift = await createRecord(await createEmployee("schedule.manage"), "/shifts", {
    jobId,
    start: "2027-01-14T00:00:00.000Z",
    end: "2027-01-14T08:00:00.000Z"
  });
  const [first, second] = [await createEmployee(), await createEmployee()];
  const offer = await createRecord(await createEmployee("replacements"), "/replacement-offers", {
    shiftId: shift.id,
    employeeIds: [first.id, second.id]
  });
  const acceptOffer = (employee) => sendRequest(employee, "POST", `/replacement-offers/${offer.id}/accept`);
  expect([shift.status, offer.status]).toEqual(["open", "open"]);
  expect((await acceptOffer(first)).httpStatus).toBe(200);
  expect(await acceptOffer(second)).toMatchObject({ httpStatus: 409, code: "shift_already_covered" });
});
