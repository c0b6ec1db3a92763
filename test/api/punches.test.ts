import { randomUUID } from "node:crypto";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { createApiCaller } from "@crewpost/dev/api/createApiCaller";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { startServerProcess } from "@crewpost/dev/server/startServerProcess";
import { writePunchResult } from "@crewpost/server/features/clock/writePunchResult";
import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { openSocket } from "../support/openSocket";
import { registerTestServer } from "../support/registerTestServer";

const now = "2027-01-12T23:00:00.000Z";
const server = registerTestServer({ now });
let organisation, job, employee;

beforeEach(async () => {
  organisation = await setUpOrganisation(server);
  job = await organisation.createJob();
  employee = await organisation.createMember("employee", { grants: ["clock"], jobIds: [job.id] });
});

const buildPunch = (type, at, fields) => ({
  id: randomUUID(),
  jobId: job.id,
  type,
  at,
  lat: 41.8805,
  lng: -87.63,
  accuracyM: 10,
  ...fields
});
const sendPunch = (body) => employee.send(clockRoutes.createPunch, { body });
const createPunch = async (...punchArguments) => (await sendPunch(buildPunch(...punchArguments))).body;
const listStatuses = async () =>
  (await employee.call(clockRoutes.getClockStatus)).punches.map(({ type, status }) => `${type} ${status}`);
const createShift = (start, end, jobId = job.id) =>
  organisation.admin.call(scheduleRoutes.createShift, {
    body: { id: randomUUID(), jobId, employeeId: employee.id, start, end }
  });

describe("location", () => {
  test.each([
    [{}, { inGeofence: true, distanceMeters: 55.6, flags: [] }],
    [
      { lat: 41.907, accuracyM: 20 },
      { inGeofence: false, distanceMeters: 3002.3, flags: ["outside_geofence"] }
    ],
    [
      { lat: 41.907, accuracyM: 3000 },
      { inGeofence: true, flags: ["low_accuracy"] }
    ],
    [{ locationMocked: true }, { inGeofence: true, flags: ["mock_location"] }],
    [
      { lat: null, lng: null, locationError: "permission_denied" },
      { inGeofence: false, flags: ["no_location"], locationError: "permission_denied" }
    ]
  ])("a punch with %j is saved as %j", async (fields, expected) => {
    expect(await sendPunch(buildPunch("in", now, fields))).toMatchObject({
      status: 201,
      body: { ...fields, ...expected }
    });
    expect((await employee.call(clockRoutes.getClockStatus)).punches).toMatchObject([expected]);
  });
});

describe("replays", () => {
  test("a replay with a later sentAt answers 200 with the same punch, and other content answers 409", async () => {
    const punch = buildPunch("in", now, { sentAt: now });
    const first = await sendPunch(punch);
    server.clock.setInstant("2027-01-13T02:00:00Z");
    const replay = await sendPunch({ ...punch, sentAt: "2027-01-13T02:00:00Z" });
    expect([first.status, replay.status, replay.body]).toEqual([201, 200, first.body]);
    expect(await sendPunch({ ...punch, lat: 41.9 })).toMatchObject({
      status: 409,
      body: { code: "id_conflict" }
    });
  });

  test("a second in is stored as a conflict and refused, also when replayed", async () => {
    await createPunch("in", "2027-01-12T22:00:00Z");
    const secondIn = buildPunch("in", now);
    expect(await sendPunch(secondIn)).toMatchObject({ status: 409, body: { code: "already_clocked_in" } });
    expect(await sendPunch(secondIn)).toMatchObject({ status: 409, body: { code: "already_clocked_in" } });
    expect(await listStatuses()).toEqual(["in accepted", "in conflict"]);
  });
});

describe("punches that arrive together", () => {
  test("the same punch sent four times is stored once and answered 201 once", async () => {
    await createPunch("in", "2027-01-12T20:00:00Z");
    const punch = buildPunch("out", now);
    const results = await Promise.all([1, 2, 3, 4].map(() => sendPunch(punch)));
    expect(results.map(({ status }) => status).sort()).toEqual([200, 200, 200, 201]);
    expect(await listStatuses()).toEqual(["in accepted", "out accepted"]);
  });

  test.each(["refers to a deleted shift", "waits for an edit's lock"])(
    "one that %s does not hold back the rest of its batch",
    async (problem) => {
      const { pool } = server.dependencies.database;
      const coworker = await organisation.createMember("employee", { jobIds: [job.id] });
      const inPunch = await createPunch("in", now);
      const coworkerInPunch = await coworker.call(clockRoutes.createPunch, { body: buildPunch("in", now) });
      const isLocked = problem.includes("lock");
      const lockClient = await pool.connect();
      await lockClient.query("begin");
      if (isLocked)
        await lockClient.query("select from punch_versions where employee_id = $1 for update", [employee.id]);
      const writeOutPunch = (fields) =>
        writePunchResult(
          pool,
          { punch: { ...fields, id: randomUUID(), type: "out", outReason: "break" }, changedPunches: [] },
          { orgId: organisation.orgId, version: 1, requestHash: "" }
        );

      const problemResult = writeOutPunch({ ...inPunch, shiftId: isLocked ? null : randomUUID() }).catch(
        ({ code }) => code
      );
      expect(await writeOutPunch(coworkerInPunch)).toBe(true);
      lockClient.release(true);
      expect(await problemResult).toBe(isLocked || "23503");
    }
  );
});

describe("order", () => {
  test.each([
    ["120", "480"],
    ["480", "120"]
  ])("ins at .%s and .%s leave one accepted and one duplicate", async (firstMs, secondMs) => {
    await createPunch("in", `2027-01-12T22:00:00.${firstMs}Z`);
    expect((await createPunch("in", `2027-01-12T22:00:00.${secondMs}Z`)).code).toBe("already_clocked_in");
    expect((await listStatuses()).sort()).toEqual(["in accepted", "in duplicate"]);
  });

  test("a clock-out that syncs late lets the next day's refused in count", async () => {
    const firstIn = await createPunch("in", "2027-01-11T23:00:00Z");
    await createPunch("in", now);
    await createPunch("out", "2027-01-12T05:00:00Z", { inPunchId: firstIn.id });
    expect(await listStatuses()).toEqual(["in accepted", "out accepted", "in accepted"]);
  });

  test("an earlier entry from a second phone is accepted once its out arrives", async () => {
    await createPunch("in", now);
    expect((await createPunch("in", "2027-01-12T10:00:00Z")).code).toBe("already_clocked_in");
    expect((await createPunch("out", "2027-01-12T12:00:00Z")).status).toBe("accepted");
    expect(await listStatuses()).toEqual(["in accepted", "out accepted", "in accepted"]);
  });

  test("an entry left open for a week is still the open entry", async () => {
    await createPunch("in", "2027-01-04T23:00:00Z");
    expect((await createPunch("in", now)).code).toBe("already_clocked_in");
    expect(await listStatuses()).toEqual(["in accepted", "in conflict"]);
  });

  test("8 simultaneous clock-ins for each of 100 employees over two processes leave 100 accepted punches", async () => {
    server.clock.setInstant(null);
    const processes = await Promise.all(
      [0, 1].map(() =>
        startServerProcess({ DATABASE_URL: server.databaseUrl, SMTP_URL: server.inbox.smtpUrl })
      )
    );
    onTestFinished(() => Promise.all(processes.map((serverProcess) => serverProcess.stop())));
    organisation = await setUpOrganisation(server);
    job = await organisation.createJob();
    const employees = [];
    while (employees.length < 100)
      employees.push(await organisation.createMember("employee", { jobIds: [job.id] }));

    const results = await Promise.all(
      employees.flatMap((actor) =>
        Array.from({ length: 8 }, (_, index) =>
          createApiCaller(processes[index % 2].url, actor).send(clockRoutes.createPunch, {
            body: buildPunch("in", new Date().toISOString())
          })
        )
      )
    );
    const countStatus = (expectedStatus) => results.filter(({ status }) => status === expectedStatus).length;
    expect([countStatus(201), countStatus(409)]).toEqual([100, 700]);
    const punches = await server.db.selectFrom("punches").selectAll().where("jobId", "=", job.id).execute();
    const acceptedEmployeeIds = punches
      .filter(({ status }) => status === "accepted")
      .map(({ employeeId }) => employeeId);
    expect([punches.length, acceptedEmployeeIds.length, new Set(acceptedEmployeeIds).size]).toEqual([
      800, 100, 100
    ]);
  }, 180_000);
});

describe("a phone clock that is 24 hours fast", () => {
  const fastTime = "2027-01-13T23:00:00.000Z";

  test("online: the in takes the time of receipt and the out is accepted", async () => {
    const inPunch = await createPunch("in", fastTime, { sentAt: fastTime });
    expect(inPunch).toMatchObject({ at: now, deviceTime: fastTime, flags: ["clock_skew"] });
    server.clock.setInstant("2027-01-13T05:00:00Z");
    expect(await createPunch("out", "2027-01-13T05:00:00Z", { inPunchId: inPunch.id })).toMatchObject({
      status: "accepted",
      flags: []
    });
  });

  test("queued: the out is moved up to its in, and both are flagged", async () => {
    server.clock.setInstant("2027-01-13T06:00:00Z");
    const inPunch = await createPunch("in", fastTime);
    expect(await createPunch("out", "2027-01-13T05:00:00Z", { inPunchId: inPunch.id })).toMatchObject({
      status: "accepted",
      at: "2027-01-13T06:00:00.000Z",
      deviceTime: "2027-01-13T05:00:00.000Z",
      flags: ["clock_skew"]
    });
  });
});

describe("scope and shifts", () => {
  test("an employee can clock out of a job that was taken from them", async () => {
    const inPunch = await createPunch("in", "2027-01-12T20:00:00Z");
    await organisation.admin.call(membershipRoutes.updateMembership, {
      params: { id: employee.id },
      body: { name: "Ana", role: "employee", grants: ["clock"], jobIds: [] }
    });
    expect((await employee.call(clockRoutes.getClockStatus)).jobs).toMatchObject([{ id: job.id }]);
    expect(await createPunch("out", now, { inPunchId: inPunch.id, jobId: randomUUID() })).toMatchObject({
      status: "accepted",
      jobId: job.id
    });
  });

  test("a punch at an unassigned job answers 404 but is kept for a supervisor", async () => {
    const otherJob = await organisation.createJob();
    expect((await sendPunch(buildPunch("in", "2027-01-12T22:00:00Z", { jobId: otherJob.id }))).status).toBe(
      404
    );
    await createPunch("in", now);
    expect(await listStatuses()).toEqual(["in conflict", "in accepted"]);
  });

  test("a punch outside the employee's scope does not disclose its job in the clock status", async () => {
    const { id: jobId } = await organisation.createJob();
    expect((await createPunch("in", "2027-01-12T14:00:00Z", { jobId })).code).toBe("job_out_of_scope");
    expect(await employee.call(clockRoutes.getClockStatus)).toMatchObject({ punches: [{ jobId }], jobs: [] });
  });

  test("a relief shift keeps its job in scope for a punch that syncs five days late", async () => {
    const otherJob = await organisation.createJob();
    const shift = await createShift("2027-01-07T23:00:00Z", "2027-01-08T05:00:00Z", otherJob.id);
    expect(await createPunch("in", "2027-01-07T23:00:00Z", { jobId: otherJob.id })).toMatchObject({
      status: "accepted",
      shiftId: shift.id
    });
  });

  test("only the first in of touching shifts is late, and an out takes the shift of its in", async () => {
    const firstShift = await createShift("2027-01-12T14:00:00Z", "2027-01-12T18:00:00Z");
    const secondShift = await createShift("2027-01-12T18:00:00Z", "2027-01-12T22:00:00Z");
    expect(await createPunch("in", "2027-01-12T14:05:01Z")).toMatchObject({
      shiftId: firstShift.id,
      flags: ["late"]
    });
    expect(await createPunch("out", "2027-01-12T18:30:00Z", { outReason: "break" })).toMatchObject({
      shiftId: firstShift.id
    });
    expect(await createPunch("in", "2027-01-12T18:45:00Z")).toMatchObject({
      shiftId: secondShift.id,
      flags: []
    });
  });

  test("a punch is announced to its employee and the job's supervisor only", async () => {
    const supervisor = await organisation.createMember("supervisor", { jobIds: [job.id] });
    const coworker = await organisation.createMember("employee", { jobIds: [job.id] });
    const otherSupervisor = await organisation.createMember("supervisor");
    const sockets = await Promise.all(
      [employee, supervisor, coworker, otherSupervisor].map((actor) => openSocket(server.url, actor))
    );
    await createPunch("in", now);
    await expect
      .poll(() => sockets.map((socket) => socket.listTopics().filter((topic) => /punches/i.test(topic))))
      .toEqual([["ownPunches"], ["punches"], [], []]);
  });
});
