import { hoursRoutes } from "@crewpost/core/hours/routes";
import { organisationRoutes } from "@crewpost/core/organisations/routes";
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from "vitest";
import { createHoursFixture, parseTime } from "../support/createHoursFixture";
import { registerTestServer } from "../support/registerTestServer";

const server = registerTestServer({ now: "2027-11-30T18:00:00Z" });
let fixture;

beforeEach(async () => {
  fixture = await createHoursFixture(server);
});

describe.each([
  ["UTC", 0],
  ["America/Los_Angeles", 480],
  ["Pacific/Auckland", -780]
])("with the process in %s", (timeZone, expectedOffsetMinutes) => {
  beforeAll(() => {
    vi.stubEnv("TZ", timeZone);
    expect(new Date("2027-01-12").getTimezoneOffset()).toBe(expectedOffsetMinutes);
  });
  afterAll(() => vi.unstubAllEnvs());

  test("a night from 22:00 to 06:00 is 7 hours when clocks go forward and 9 when they go back", async () => {
    await fixture.recordEntry("2027-03-13T22:00-06:00", "2027-03-14T06:00-05:00");
    await fixture.recordEntry("2027-11-06T22:00-05:00", "2027-11-07T06:00-06:00");
    expect(await fixture.listEntries("2027-03-13", "2027-11-06")).toMatchObject([
      { date: "2027-03-13", durationSeconds: 25_200 },
      { date: "2027-11-06", durationSeconds: 32_400 }
    ]);
  });

  test("an entry is listed under the date on which it starts in the job's zone", async () => {
    await fixture.recordEntry("2027-01-13T00:15Z", "2027-01-13T04:45Z");
    expect(await fixture.listEntries("2027-01-13")).toEqual([]);
    expect(await fixture.listEntries("2027-01-12")).toMatchObject([
      {
        jobId: fixture.tower.id,
        shiftId: null,
        date: "2027-01-12",
        inPunch: { at: "2027-01-13T00:15:00.000Z", inGeofence: true, editedBy: null, editReason: null },
        outPunch: { at: "2027-01-13T04:45:00.000Z" },
        durationSeconds: 16_200
      }
    ]);
  });

  test("the workweek of March 8 lasts 167 hours, and an entry is split at its end", async () => {
    await fixture.recordEntry("2027-03-14T22:00-05:00", "2027-03-15T06:00-05:00");
    expect(await fixture.getTimesheet("2027-03-08")).toMatchObject({
      start: "2027-03-08T06:00:00.000Z",
      end: "2027-03-15T05:00:00.000Z",
      paidSeconds: 7200
    });
    expect(await fixture.getTimesheet("2027-03-15")).toMatchObject({
      paidSeconds: 21_600,
      rows: [{ date: "2027-03-14" }]
    });
  });

  test("30 hours and then 50 across two jobs give 0 and then 10 hours of overtime", async () => {
    for (const day of [11, 12, 13, 18, 19, 20, 21, 22])
      await fixture.recordEntry(`${day} 08:00`, `${day} 18:00`, day % 2 ? { jobId: fixture.plaza.id } : {});
    expect(await fixture.getTimesheet("2027-01-11")).toMatchObject({
      paidSeconds: 108_000,
      overtimeSeconds: 0
    });
    expect(await fixture.getTimesheet("2027-01-18")).toMatchObject({
      paidSeconds: 180_000,
      overtimeSeconds: 36_000
    });
  });

  test("a clock-out typed the next day gives 360 minutes and stays an exception", async () => {
    await fixture.createShift("11 17:00", "11 23:00");
    const inPunchId = await fixture.sendPunch("in", "11 17:00");
    server.clock.setInstant(parseTime("12 16:58"));
    await fixture.sendPunch("out", "11 23:00", { inPunchId, selfReported: true, lat: null, lng: null });
    expect(await fixture.getTimesheet()).toMatchObject({
      paidSeconds: 21_600,
      rows: [{ exceptions: ["missing_out", "self_reported"] }]
    });
  });

  test("a 30-hour entry is paid in full and is an exception", async () => {
    await fixture.createShift("11 17:00", "11 23:00");
    await fixture.recordEntry("11 17:00", "12 23:00");
    expect(await fixture.getTimesheet()).toMatchObject({
      paidSeconds: 108_000,
      rows: [{ status: "exception", exceptions: ["missing_out"] }]
    });
  });
});

describe("the gap after a four-hour entry, before one that ends at 23:00", () => {
  test.each([
    ["break", "16:20:00", "tower", 39_600, []],
    ["break", "16:20:01", "tower", 38_399, []],
    ["break", "16:20:00", "plaza", 39_600, []],
    ["break", "16:30:00", "plaza", 37_800, ["unpaid_gap"]],
    ["break", "18:00:01", "tower", 32_399, ["no_return"]],
    ["travel", "18:00:00", "plaza", 39_600, []],
    ["travel", "18:00:01", "plaza", 32_399, ["no_return"]],
    ["travel", "16:30:00", "tower", 37_800, ["travel_to_same_job"]],
    ["end_of_shift", "16:59:59", "plaza", 36_001, ["unpaid_gap"]],
    ["end_of_shift", "17:00:00", "plaza", 36_000, []],
    ["end_of_shift", "16:02:00", "tower", 39_480, ["immediate_return"]],
    ["end_of_shift", "16:02:01", "tower", 39_479, []]
  ])(
    "%s at 16:00, then in at %s at the %s, pays %i s",
    async (outReason, time, jobKey, paidSeconds, exceptions) => {
      await fixture.recordEntry("12 12:00", "12 16:00", { outReason });
      await fixture.recordEntry(`12 ${time}`, "12 23:00", { jobId: fixture[jobKey].id });
      expect(await fixture.getTimesheet()).toMatchObject({
        paidSeconds,
        rows: [{ exceptions }, { exceptions: [] }]
      });
    }
  );
});

test("paid travel across the start of a workweek is split there", async () => {
  await fixture.recordEntry("17 20:00", "17 23:40", { outReason: "travel" });
  await fixture.recordEntry("18 00:30", "18 02:00", { jobId: fixture.plaza.id });
  expect((await fixture.getTimesheet("2027-01-11")).paidSeconds).toBe(14_400);
  expect((await fixture.getTimesheet("2027-01-18")).paidSeconds).toBe(7200);
});

test("an entry that spans a whole workweek is counted and listed in it", async () => {
  await fixture.recordEntry("05 17:00", "26 17:00");
  expect(await fixture.getTimesheet()).toMatchObject({
    paidSeconds: 604_800,
    rows: [{ date: "2027-01-05", exceptions: ["missing_out"] }]
  });
});

test("the workweek follows the organisation's first day and zone, not the job's", async () => {
  await fixture.admin.call(organisationRoutes.updateSettings, {
    body: { name: "Test", timezone: "America/New_York", workweekStartDay: 0, lateThresholdMinutes: 5 }
  });
  await fixture.recordEntry("16 20:00", "17 04:00");
  expect(await fixture.getTimesheet("2027-01-13")).toMatchObject({
    weekStart: "2027-01-10",
    paidSeconds: 10_800
  });
  expect((await fixture.getTimesheet("2027-01-17")).paidSeconds).toBe(18_000);
});

test("fractions of a second are summed, not rounded by entry", async () => {
  for (const day of [11, 12, 13]) await fixture.recordEntry(`${day} 08:00:00.000`, `${day} 09:00:00.400`);
  expect((await fixture.getTimesheet()).paidSeconds).toBe(10_801.2);
});

describe("a missing clock-out", () => {
  test.each([
    [true, "12 00:59", "open"],
    [true, "12 01:00", "exception"],
    [false, "12 06:59", "open"],
    [false, "12 07:00", "exception"]
  ])("with a shift until 23:00: %s, at %s the entry is %s", async (hasShift, time, status) => {
    if (hasShift) await fixture.createShift("11 17:00", "11 23:00");
    await fixture.sendPunch("in", "11 17:00");
    server.clock.setInstant(parseTime(time));
    expect(await fixture.getTimesheet()).toMatchObject({ paidSeconds: 0, rows: [{ status, end: null }] });
    expect(await fixture.listEntries("2027-01-11")).toMatchObject([
      { outPunch: null, durationSeconds: null }
    ]);
  });

  test("is not reported for a punctual tap that synced late", async () => {
    await fixture.createShift("11 17:00", "11 23:00");
    await fixture.recordEntry("11 17:00", "11 23:00");
    expect(await fixture.listExceptions()).toEqual([[]]);
  });

  test("is listed in later workweeks while the entry is open", async () => {
    await fixture.sendPunch("in", "05 17:00");
    expect(await fixture.listExceptions()).toEqual([["missing_out"]]);
  });
});

test("entries are paged oldest first, and the range is limited", async () => {
  for (const day of [13, 11, 12]) await fixture.recordEntry(`${day} 08:00`, `${day} 09:00`);
  const query = { employeeId: fixture.employee.id, from: "2027-01-11", to: "2027-01-13", limit: 2 };
  const requestPage = (fields) =>
    fixture.employee.send(hoursRoutes.listTimeEntries, { query: { ...query, ...fields } });
  const firstPage = (await requestPage()).body;
  expect(firstPage.items).toMatchObject([{ date: "2027-01-11" }, { date: "2027-01-12" }]);
  expect((await requestPage({ cursor: firstPage.nextCursor })).body).toMatchObject({
    items: [{ date: "2027-01-13" }],
    nextCursor: null
  });
  for (const fields of [{ to: "2029-01-01" }, { to: "2027-01-10" }, { to: "2027-02-30" }, { cursor: "x" }])
    expect((await requestPage(fields)).status).toBe(400);
});

describe("another person's hours", () => {
  test("need time.manage", async () => {
    const coworker = await fixture.createMember("employee", { jobIds: [fixture.tower.id] });
    await expect(fixture.getTimesheet("2027-01-11", coworker)).rejects.toThrow("answered 403");
    await expect(fixture.listEntries("2027-01-11", "2027-01-11", coworker)).rejects.toThrow("answered 403");
  });

  test("show only the times of work outside the reader's jobs", async () => {
    const { plaza, tower } = fixture;
    const reader = await fixture.createMember("supervisor", { jobIds: [tower.id] });
    const { outId } = await fixture.recordEntry("11 08:00", "11 12:00", { jobId: plaza.id, lat: 41.907 });
    await fixture.sendChange([{ action: "edit", punchId: outId, at: parseTime("11 13:00") }]);
    await fixture.sendPunch("in", "11 09:00", { jobId: plaza.id });

    const entries = await fixture.listEntries("2027-01-11", "2027-01-11", reader);
    const timesheet = await fixture.getTimesheet("2027-01-11", reader);
    expect(entries[0].inPunch).toEqual({ type: "in", at: "2027-01-11T14:00:00.000Z" });
    expect(timesheet).toMatchObject({ paidSeconds: 18_000, rows: [{ jobId: null, status: null }] });
    expect(JSON.stringify([entries, timesheet, await fixture.getDay("2027-01-11", reader)])).not.toMatch(
      new RegExp(`${plaza.id}|Plaza|41\\.907|geofence|Checked the log`)
    );
  });
});
