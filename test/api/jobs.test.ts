import { randomUUID } from "node:crypto";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { beforeEach, describe, expect, test } from "vitest";
import { insertJobCopies } from "../support/insertJobCopies";
import { registerTestServer } from "../support/registerTestServer";
import { sendPunchCluster } from "../support/sendPunchCluster";

const now = "2027-01-12T18:00:00.000Z";
const server = registerTestServer({ now });

let organisation, admin, job, employee, params;
beforeEach(async () => {
  organisation = await setUpOrganisation(server);
  admin = organisation.admin;
  job = await organisation.createJob({
    accessNotes: "Keypad 4417",
    budgetAmount: "1000",
    contacts: [
      { name: "Front desk", phone: "(312) 555-0172", extension: "200" },
      { name: "Night supervisor", email: "Night@Example.com", staffOnly: true }
    ]
  });
  employee = await organisation.createMember("employee", { name: "Ana Ruiz", jobIds: [job.id] });
  params = { id: job.id };
});

const createShift = (employeeId, date, jobId = job.id) =>
  admin.call(scheduleRoutes.createShift, {
    body: { id: randomUUID(), jobId, employeeId, start: `${date}T17:00:00Z`, end: `${date}T21:00:00Z` }
  });
const listNames = async (actor, route, query = {}) =>
  (await actor.call(route, { query })).items.map(({ name }) => name);

test("a null radius or amount takes its default", async () => {
  const fields = { geofenceMeters: null, budgetAmount: null, actualCost: null, billedAmount: null };
  expect(await organisation.createJob(fields)).toMatchObject({
    geofenceMeters: 150,
    budgetAmount: "0.00",
    actualCost: "0.00",
    billedAmount: "0.00"
  });
});

describe("contacts", () => {
  test("are normalised, and a staff-only one is withheld from the customer", async () => {
    const customer = await organisation.createMember("customer", {
      customerAccountId: job.customerAccountId
    });
    expect((await employee.call(jobRoutes.getJob, { params })).contacts).toMatchObject([
      { phone: "+13125550172", extension: "200", email: null },
      { phone: null, email: "night@example.com" }
    ]);
    expect((await customer.call(jobRoutes.getJob, { params })).contacts).toMatchObject([
      { name: "Front desk" }
    ]);
  });

  test("are kept by an update that omits them, and removed by an empty list", async () => {
    const updateContacts = (contacts) =>
      admin.call(jobRoutes.updateJob, { params, body: { ...job, contacts } });
    expect((await updateContacts(undefined)).contacts).toHaveLength(2);
    expect((await updateContacts([])).contacts).toEqual([]);
  });

  test("need a phone number or an e-mail address", async () => {
    const body = { ...job, contacts: [{ name: "Front desk" }] };
    expect(await admin.send(jobRoutes.updateJob, { params, body })).toMatchObject({
      status: 400,
      body: { fields: { "contacts.0.phone": "phone_or_email_required" } }
    });
  });
});

describe("the jobs kept for offline use", () => {
  test("include a relief shift's job with its access notes, but not its budget", async () => {
    const relief = await organisation.createMember("supervisor");
    expect(await listNames(relief, jobRoutes.listOfflineJobs)).toEqual([]);
    await createShift(relief.id, "2027-01-13");
    const { items } = await relief.call(jobRoutes.listOfflineJobs);
    expect(items).toMatchObject([{ id: job.id, accessNotes: "Keypad 4417" }]);
    expect(items[0]).not.toHaveProperty("budgetAmount");
    expect(await listNames(relief, jobRoutes.listJobSummaries)).toEqual(["Test Tower"]);
  });

  test("fit a cache entry with 1,200 jobs of the longest access notes, and start with the next shift's", async () => {
    await insertJobCopies(server, { ...job, accessNotes: "x".repeat(5000) }, 1199);
    await createShift(admin.id, "2027-01-13");
    const response = await admin.call(jobRoutes.listOfflineJobs);
    expect(response.items[0].id).toBe(job.id);
    expect(response.items.length).toBeGreaterThan(100);
    expect(JSON.stringify(response).length).toBeLessThan(610_000);
  });
});

describe("archiving", () => {
  test("cancels exactly the shifts of its preview, and keeps those that have started", async () => {
    for (const date of ["2027-01-11", "2027-01-12", "2027-01-13", "2027-01-15"])
      await createShift(employee.id, date);
    await createShift(null, "2027-01-14");
    expect(await admin.call(jobRoutes.getArchivePreview, { params })).toMatchObject({
      shiftCount: 3,
      employeeCount: 1,
      nextShifts: [
        { employeeName: "Ana Ruiz", start: "2027-01-13T17:00:00.000Z" },
        { employeeName: null },
        { employeeName: "Ana Ruiz" }
      ]
    });

    await admin.call(jobRoutes.archiveJob, { params });
    const shifts = await server.db
      .selectFrom("shifts")
      .select("status")
      .where("jobId", "=", job.id)
      .orderBy("startAt")
      .execute();
    expect(shifts.map(({ status }) => status).join(" ")).toBe(
      "scheduled scheduled cancelled cancelled cancelled"
    );
  });

  test("moves the job to the archived list until it is restored", async () => {
    await admin.call(jobRoutes.archiveJob, { params });
    server.clock.setInstant("2027-01-13T18:00:00Z");
    expect((await admin.call(jobRoutes.archiveJob, { params })).archivedAt).toBe(now);
    for (const route of [jobRoutes.listJobs, jobRoutes.listJobSummaries, jobRoutes.listOfflineJobs])
      expect(await listNames(employee, route)).toEqual([]);
    expect(await listNames(admin, jobRoutes.listJobs, { archived: true })).toEqual(["Test Tower"]);

    await admin.call(jobRoutes.restoreJob, { params });
    expect(await listNames(employee, jobRoutes.listJobs)).toEqual(["Test Tower"]);
    expect(await listNames(admin, jobRoutes.listJobs, { archived: true })).toEqual([]);
  });
});

describe("punches that cluster outside the geofence", () => {
  const getSuggestion = async () => (await admin.call(jobRoutes.getPinSuggestion, { params })).suggestion;

  test("suggest their position for 30 days", async () => {
    await sendPunchCluster(organisation, job, now, 41.883);
    server.clock.setInstant("2027-02-10T18:00:00Z");
    expect(await getSuggestion()).toEqual({
      lat: 41.883,
      lng: -87.63,
      distanceMeters: 334,
      punchCount: 6,
      employeeCount: 3
    });
    server.clock.setInstant("2027-02-12T18:00:00Z");
    expect(await getSuggestion()).toBeNull();
  });

  test("are unchanged by moving the pin, after which the old position is not suggested", async () => {
    await sendPunchCluster(organisation, job, now, 41.88);
    const [flaggedEmployee] = await sendPunchCluster(organisation, job, now, 41.883);
    await admin.call(jobRoutes.updateJob, { params, body: { ...job, lat: 41.883 } });
    expect(await getSuggestion()).toBeNull();
    const expectedPunch = { inGeofence: false, distanceMeters: 333.6, flags: ["outside_geofence"] };
    expect((await flaggedEmployee.call(clockRoutes.getClockStatus)).punches).toMatchObject([
      expectedPunch,
      expectedPunch
    ]);
  });
});

test("the time zone is proposed from the coordinates", async () => {
  expect(await admin.call(jobRoutes.lookUpTimeZone, { body: { lat: 33.45, lng: -112.07 } })).toEqual({
    timezone: "America/Phoenix"
  });
});
