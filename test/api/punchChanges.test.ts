import { randomUUID } from "node:crypto";
import { hoursRoutes } from "@crewpost/core/hours/routes";
import { beforeEach, describe, expect, test } from "vitest";
import { createHoursFixture, parseTime } from "../support/createHoursFixture";
import { registerTestServer } from "../support/registerTestServer";

const now = "2027-01-20T18:00:00.000Z";
const server = registerTestServer({ now });
let fixture;

beforeEach(async () => {
  fixture = await createHoursFixture(server);
});

const buildAdd = (type, time, fields) => ({
  action: "add",
  punchId: randomUUID(),
  jobId: fixture.tower.id,
  type,
  at: parseTime(time),
  ...fields
});
const buildEdit = (punchId, time) => ({ action: "edit", punchId, at: parseTime(time) });
const buildVoids = (...punchIds) => punchIds.map((punchId) => ({ action: "void", punchId }));

test("an edit changes the hours, keeps the original, and names who made it and why", async () => {
  const { outId } = await fixture.recordEntry("11 17:00", "11 22:00");
  const id = randomUUID();
  expect((await fixture.sendChange([buildEdit(outId, "11 23:00")], { id })).status).toBe(201);
  expect((await fixture.sendChange([buildEdit(outId, "11 23:00")], { id })).status).toBe(200);

  expect(await fixture.listEntries("2027-01-11")).toMatchObject([
    {
      durationSeconds: 21_600,
      outPunch: {
        deviceTime: "2027-01-12T04:00:00.000Z",
        editedBy: fixture.supervisor.id,
        editReason: "Checked the log"
      }
    }
  ]);
  expect((await fixture.getTimesheet()).history).toMatchObject([
    {
      actorName: "Teresa",
      reason: "Checked the log",
      items: [
        {
          action: "edited",
          original: { at: "2027-01-12T04:00:00.000Z" },
          punch: { at: "2027-01-12T05:00:00.000Z" }
        }
      ]
    }
  ]);
});

test("a refused change alters nothing", async () => {
  const { inId, outId } = await fixture.recordEntry("11 17:00", "11 22:00");
  const getCode = async (...changeArguments) => (await fixture.sendChange(...changeArguments)).body.code;
  expect([
    await getCode([buildEdit(outId, "11 23:00")], { reason: " ok " }),
    await getCode([buildEdit(outId, "11 16:00")]),
    await getCode(buildVoids(inId)),
    await getCode([{ action: "edit", punchId: inId, jobId: fixture.plaza.id }]),
    await getCode([buildAdd("in", "11 21:00"), buildAdd("out", "11 23:00")]),
    await getCode([buildEdit(inId, "11 16:00"), buildEdit(outId, "20 12:01")]),
    await getCode([buildAdd("in", "12 17:00", { punchId: outId })])
  ]).toEqual([
    "invalid_input",
    "punch_order",
    "punch_order",
    "punch_order",
    "punch_order",
    "in_the_future",
    "id_conflict"
  ]);
  expect(await fixture.getTimesheet()).toMatchObject({ paidSeconds: 18_000, history: [] });
});

test("the order is checked on the result, so an entry can move past its own end", async () => {
  const { inId, outId } = await fixture.recordEntry("11 08:00", "11 09:00");
  await fixture.sendChange([buildEdit(inId, "12 10:00"), buildEdit(outId, "12 12:00")]);
  expect(await fixture.getTimesheet()).toMatchObject({ paidSeconds: 7200, rows: [{ date: "2027-01-12" }] });
});

test("editing a clock-in decides its shift and lateness again", async () => {
  const shift = await fixture.createShift("11 17:00", "11 23:00");
  const { inId } = await fixture.recordEntry("11 12:00", "11 23:00");
  expect(await fixture.listExceptions()).toEqual([[]]);
  await fixture.sendChange([buildEdit(inId, "11 17:20")]);
  expect(await fixture.listEntries("2027-01-11")).toMatchObject([
    { shiftId: shift.id, inPunch: { flags: ["late"] }, outPunch: { shiftId: shift.id } }
  ]);
  await fixture.sendChange([buildEdit(inId, "11 17:00")]);
  expect(await fixture.listExceptions()).toEqual([[]]);
});

test("voiding a shift's first entry makes the next one late, and the employee sees the void", async () => {
  await fixture.createShift("11 17:00", "11 23:00");
  const { inId, outId } = await fixture.recordEntry("11 17:00", "11 18:00");
  await fixture.recordEntry("11 19:00", "11 23:00");
  await fixture.sendChange(buildVoids(inId, outId));
  expect(await fixture.getTimesheet()).toMatchObject({
    paidSeconds: 14_400,
    rows: [{ exceptions: ["late"] }],
    history: [{ items: [{ action: "voided" }, { action: "voided" }] }]
  });
});

test("moving an entry to another job judges its positions against that job", async () => {
  const clinic = await fixture.createJob({ lat: 41.907 });
  const { inId, outId } = await fixture.recordEntry("11 17:00", "11 18:00", { lat: 41.907 });
  expect(await fixture.listExceptions()).toEqual([["outside_geofence"]]);
  const operations = [inId, outId].map((punchId) => ({ action: "edit", punchId, jobId: clinic.id }));
  expect((await fixture.sendChange(operations)).status).toBe(404);
  await fixture.sendChange(operations, { actor: fixture.admin });
  expect(await fixture.listExceptions()).toEqual([[]]);
});

test("travel that spans a voided entry is paid and is an exception", async () => {
  const atPlaza = { jobId: fixture.plaza.id };
  await fixture.recordEntry("11 12:00", "11 16:00", { outReason: "travel" });
  const { inId, outId } = await fixture.recordEntry("11 16:15", "11 17:00", atPlaza);
  await fixture.recordEntry("11 17:30", "11 18:00", atPlaza);
  await fixture.sendChange(buildVoids(inId, outId));
  expect(await fixture.getTimesheet()).toMatchObject({
    paidSeconds: 21_600,
    rows: [{ exceptions: ["travel_over_voided_entry"] }, {}]
  });
});

test("a clock-out that a supervisor adds or moves earlier leaves the entry an exception", async () => {
  const { outId } = await fixture.recordEntry("11 17:00", "12 16:00");
  await fixture.sendPunch("in", "13 17:00");
  await fixture.sendChange([buildEdit(outId, "11 23:00"), buildAdd("out", "13 23:00")]);
  expect(await fixture.listExceptions()).toEqual([["missing_out"], ["missing_out"]]);
});

test("a queued punch from a slow clock is offered its corrected time", async () => {
  const inId = await fixture.sendPunch("in", "20 08:00", { sentAt: parseTime("20 11:00") });
  expect((await fixture.getDay("2027-01-20")).punches).toMatchObject([
    { flags: ["clock_skew"], correctedAt: "2027-01-20T15:00:00.000Z" }
  ]);
  await fixture.sendChange([buildEdit(inId, "20 09:00")]);
  expect((await fixture.getDay("2027-01-20")).punches).toMatchObject([{ correctedAt: null }]);
});

test("an entry that a reset phone clock dated years back is listed in the week it arrived", async () => {
  await fixture.recordEntry("2001-01-01T12:00Z", "2001-01-01T16:00Z", { sentAt: "2001-01-01T17:00:00Z" });
  expect(await fixture.getTimesheet("2027-01-18")).toMatchObject({
    paidSeconds: 0,
    rows: [{ date: "2001-01-01", exceptions: ["clock_skew"] }]
  });
  const { punches } = await fixture.getDay("2001-01-01");
  await fixture.sendChange(punches.map(({ id, correctedAt }) => buildEdit(id, correctedAt)));
  expect(await fixture.getTimesheet("2027-01-18")).toMatchObject({
    paidSeconds: 14_400,
    rows: [{ start: "2027-01-20T13:00:00.000Z" }]
  });
});

test("of a punch and an added clock-in at the same moment, exactly one is accepted", async () => {
  for (const day of [11, 12, 13, 14, 15, 16]) {
    await Promise.all([
      fixture.sendChange([buildAdd("in", `${day} 08:00`)]),
      fixture.getTimesheet().then(() => fixture.sendPunch("in", `${day} 08:01`))
    ]);
    await fixture.sendPunch("out", `${day} 09:00`);
    expect(await fixture.listEntries(`2027-01-${day}`)).toMatchObject([{ outPunch: { type: "out" } }]);
  }
});

describe("a conflict", () => {
  test("shows beside its night entry, and using it voids the punch that it replaces", async () => {
    await fixture.recordEntry("17 22:00", "18 06:00");
    const punchId = await fixture.sendPunch("out", "18 06:30");
    expect(await fixture.getDay("2027-01-17")).toMatchObject({
      rows: [{ kind: "entry" }, { id: punchId, kind: "conflict" }],
      conflictUses: [{ punchId, replacedPunches: [{ at: "2027-01-18T12:00:00.000Z" }] }]
    });
    await fixture.sendChange([{ action: "use", punchId }]);
    expect(await fixture.listEntries("2027-01-17")).toMatchObject([{ durationSeconds: 30_600 }]);
    expect((await fixture.getDay("2027-01-17")).history).toMatchObject([
      { items: [{ action: "used" }, { action: "voided" }] }
    ]);
  });

  test.each(["out", "in"])(
    "that is the %s of a break between two phones is used with its other half, and voids nothing",
    async (type) => {
      await fixture.sendPunch("in", "11 08:00");
      const { inId } = await fixture.recordEntry("11 13:00", "11 17:00");
      const outId = await fixture.sendPunch("out", "11 12:00", { outReason: "break" });
      await fixture.sendChange([{ action: "use", punchId: type === "in" ? inId : outId }]);
      expect(await fixture.getTimesheet()).toMatchObject({
        paidSeconds: 28_800,
        rows: [{ status: "ready" }, { status: "ready" }]
      });
    }
  );

  test("that is dismissed is not accepted when it later fits", async () => {
    const { inId, outId } = await fixture.recordEntry("11 17:00", "11 23:00");
    const punchId = await fixture.sendPunch("in", "11 18:00");
    await fixture.sendChange([{ action: "dismiss", punchId }]);
    expect((await fixture.sendChange([{ action: "use", punchId }])).body.code).toBe("entry_changed");
    await fixture.sendChange(buildVoids(inId, outId));
    expect(await fixture.listExceptions()).toEqual([]);
  });

  test("that is a duplicate is not shown", async () => {
    await fixture.recordEntry("11 17:00", "11 23:00");
    await fixture.sendPunch("in", "11 17:01");
    expect(await fixture.listExceptions()).toEqual([[]]);
  });

  test("that fits only after an edit is accepted and stays an exception", async () => {
    const { outId } = await fixture.recordEntry("11 08:00", "11 18:00");
    await fixture.recordEntry("11 15:00", "11 17:00", { jobId: fixture.plaza.id });
    await fixture.sendChange([buildEdit(outId, "11 12:00")]);
    expect(await fixture.getTimesheet()).toMatchObject({
      paidSeconds: 21_600,
      rows: [{ exceptions: [] }, { kind: "entry", exceptions: ["accepted_after_edit"] }]
    });
  });

  test("at a job outside the employee's scope reaches that job's supervisor, who can accept it", async () => {
    const clinic = await fixture.createJob();
    const actor = await fixture.createMember("supervisor", { jobIds: [clinic.id] });
    const { inId } = await fixture.recordEntry("11 17:00", "11 19:00", { jobId: clinic.id });
    const { items } = await actor.call(hoursRoutes.listTimesheets, { query: { weekStart: "2027-01-11" } });
    expect(items).toMatchObject([{ paidSeconds: 0, rows: [{ kind: "conflict" }, { kind: "conflict" }] }]);
    await fixture.sendChange([{ action: "use", punchId: inId }], { actor });
    expect(await fixture.getTimesheet()).toMatchObject({ paidSeconds: 7200, rows: [{ status: "ready" }] });
  });

  test("replaces an overlapping entry at another job only for someone who has that job", async () => {
    const actor = await fixture.createMember("supervisor", { jobIds: [fixture.plaza.id] });
    await fixture.recordEntry("11 08:00", "11 18:00");
    const { outId } = await fixture.recordEntry("11 15:00", "11 17:00", { jobId: fixture.plaza.id });
    expect((await fixture.getDay("2027-01-11", actor)).conflictUses).toEqual([]);
    expect((await fixture.sendChange([{ action: "use", punchId: outId }], { actor })).status).toBe(404);
    await fixture.sendChange([{ action: "use", punchId: outId }]);
    expect(await fixture.getTimesheet()).toMatchObject({
      paidSeconds: 7200,
      rows: [{ jobName: "Peña Plaza" }]
    });
  });
});
