// Every test reads the summary before the change under test, so that a stored one exists.
import { randomUUID } from "node:crypto";
import { hoursRoutes } from "@crewpost/core/hours/routes";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import { organisationRoutes } from "@crewpost/core/organisations/routes";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { incrementTimesheetVersions } from "@crewpost/server/features/hours/incrementTimesheetVersions";
import { refreshSummariesTask } from "@crewpost/server/features/hours/refreshSummariesTask";
import { beforeEach, expect, test } from "vitest";
import { createHoursFixture, parseTime } from "../support/createHoursFixture";
import { registerTestServer } from "../support/registerTestServer";

const server = registerTestServer({ now: parseTime("13 12:00") });
const weekStart = "2027-01-11";
let fixture;

beforeEach(async () => {
  fixture = await createHoursFixture(server);
});

const getSummary = (query) =>
  fixture.admin.call(hoursRoutes.getTimekeepingSummary, { query: { weekStart, ...query } });
const countExceptions = async () => (await getSummary()).countsByException;

async function listEmployeeNames(query) {
  const { items } = await fixture.admin.call(hoursRoutes.listTimesheets, { query: { weekStart, ...query } });
  return items.map(({ employeeName }) => employeeName);
}

test("follows punches, a correction and the week's approval", async () => {
  expect(await getSummary()).toMatchObject({ employeeCount: 0, paidSeconds: 0 });
  await fixture.recordEntry("11 17:00", "11 22:00");
  const { inId } = await fixture.recordEntry("12 17:00", "12 18:00", { jobId: fixture.plaza.id });
  expect(await getSummary()).toMatchObject({ employeeCount: 1, paidSeconds: 21_600, approvableCount: 2 });
  expect(await getSummary({ jobId: fixture.plaza.id })).toMatchObject({
    paidSeconds: 3600,
    approvableCount: 1
  });
  expect(await listEmployeeNames({ status: "ready" })).toEqual(["Ana"]);
  expect(await listEmployeeNames({ status: "exception" })).toEqual([]);

  await fixture.employee.call(hoursRoutes.createCorrection, {
    body: {
      id: randomUUID(),
      jobId: fixture.plaza.id,
      entryId: inId,
      outAt: parseTime("12 19:00"),
      reason: "Stayed on",
      deviceTime: parseTime("13 11:00")
    }
  });
  expect(await listEmployeeNames({ status: "exception" })).toEqual(["Ana"]);
  expect(await countExceptions()).toEqual({ correction: 1 });
  expect(await listEmployeeNames({ status: "exception", exception: "correction" })).toEqual(["Ana"]);

  await fixture.supervisor.call(hoursRoutes.approveWeek, { body: { weekStart } });
  expect(await getSummary()).toMatchObject({ unapprovedSeconds: 3600, approvableCount: 0 });
});

test("follows a shift that is added, starts and is reassigned", async () => {
  expect(await countExceptions()).toEqual({});
  const shift = await fixture.createShift("14 17:00", "14 22:00");
  expect(await countExceptions()).toEqual({});

  server.clock.setInstant(parseTime("14 17:00"));
  expect(await listEmployeeNames({ status: "exception" })).toEqual(["Ana"]);
  expect(await countExceptions()).toEqual({ no_punch: 1 });

  await fixture.admin.call(scheduleRoutes.updateShift, {
    params: { id: shift.id },
    body: { ...shift, employeeId: null }
  });
  expect(await countExceptions()).toEqual({});
});

test("follows a break and an open entry that become exceptions as time passes", async () => {
  await fixture.recordEntry("13 08:00", "13 11:00", { outReason: "break" });
  expect(await countExceptions()).toEqual({});
  server.clock.setInstant(parseTime("13 13:01"));
  expect(await countExceptions()).toEqual({ no_return: 1 });

  await fixture.sendPunch("in", "13 13:01");
  expect(await countExceptions()).toEqual({ no_return: 1 });
  server.clock.setInstant(parseTime("14 03:01"));
  expect(await countExceptions()).toEqual({ no_return: 1, missing_out: 1 });
});

test("follows the time zones of the organisation and of a job", async () => {
  await fixture.recordEntry("10 22:00", "11 02:00", { jobId: fixture.plaza.id });
  await fixture.createShift("10 23:30", "10 23:45");
  expect(await getSummary()).toMatchObject({ paidSeconds: 7200, exceptionCount: 0 });

  const timezone = "America/New_York";
  await fixture.admin.call(organisationRoutes.updateSettings, {
    body: { name: "Lakeshore", timezone, workweekStartDay: 1, lateThresholdMinutes: 5 }
  });
  expect(await getSummary()).toMatchObject({ paidSeconds: 10_800, exceptionCount: 0 });

  await fixture.admin.call(jobRoutes.updateJob, {
    params: { id: fixture.tower.id },
    body: { ...fixture.tower, timezone }
  });
  expect(await countExceptions()).toEqual({ no_punch: 1 });
});

test("an uncommitted change delays neither a punch nor another change, and counts once it is committed", async () => {
  const shift = await fixture.createShift("11 17:00", "11 22:00");
  await server.db.transaction().execute(async (db) => {
    await db.updateTable("shifts").set({ status: "cancelled" }).where("id", "=", shift.id).execute();
    await incrementTimesheetVersions(db, [fixture.employee.id]);
    await fixture.createShift("12 17:00", "12 22:00");
    await fixture.sendPunch("in", "13 11:00");
    expect(await getSummary()).toMatchObject({ openCount: 1, countsByException: { no_punch: 2 } });
  });
  expect(await countExceptions()).toEqual({ no_punch: 1 });
});

test("the worker stores the current and the previous workweek, and deletes old summaries", async () => {
  await refreshSummariesTask.run(server.dependencies);
  server.clock.setInstant(parseTime("28 12:00"));
  await refreshSummariesTask.run(server.dependencies);
  const summaries = await server.db
    .selectFrom("timesheetSummaries")
    .select("periodKey")
    .where("employeeId", "=", fixture.employee.id)
    .orderBy("periodKey")
    .execute();
  expect(summaries).toEqual([
    { periodKey: "2027-01-18 2027-01-24 America/Chicago" },
    { periodKey: "2027-01-25 2027-01-31 America/Chicago" }
  ]);
});
