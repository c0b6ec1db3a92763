import { randomUUID } from "node:crypto";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { beforeEach, describe, expect, test } from "vitest";
import { buildInstant, createScheduleFixture } from "../support/createScheduleFixture";
import { registerTestServer } from "../support/registerTestServer";
import { takeMail } from "../support/takeMail";

const server = registerTestServer({ now: buildInstant("12:00") });

let fixture, job, supervisor, ana, ben;
beforeEach(async () => {
  fixture = await createScheduleFixture(server);
  ({ job, supervisor, ana, ben } = fixture);
});

const sendShift = (employee, startTime, endTime) =>
  supervisor.send(scheduleRoutes.createShift, {
    body: {
      id: randomUUID(),
      jobId: job.id,
      employeeId: employee.id,
      start: buildInstant(startTime),
      end: buildInstant(endTime)
    }
  });
const updateShift = (shift, fields) =>
  supervisor.send(scheduleRoutes.updateShift, { params: { id: shift.id }, body: { ...shift, ...fields } });
const cancelShift = ({ id }) =>
  supervisor.call(scheduleRoutes.cancelShift, { params: { id }, body: { scope: "single" } });
const listOwnShifts = async (employee) =>
  (await employee.call(scheduleRoutes.listOwnShifts, { query: { weekStart: "2027-01-11" } })).items;

describe("double booking", () => {
  test("is refused with the clashing shift named, while a touching shift is accepted", async () => {
    await fixture.createShift(ana, "14:00", "18:00");
    expect(await sendShift(ana, "17:59", "20:00")).toMatchObject({
      status: 409,
      body: {
        code: "shift_overlap",
        details: { jobName: "Test Tower", start: "2027-01-12T20:00:00.000Z", end: "2027-01-13T00:00:00.000Z" }
      }
    });
    expect((await sendShift(ana, "18:00", "20:00")).status).toBe(201);
  });

  test("names only the times of a shift at a job outside the caller's scope", async () => {
    const otherJob = await fixture.createJob({ name: "Federal Vault" });
    await fixture.createShift(ana, "14:00", "18:00", { jobId: otherJob.id });
    const { body } = await sendShift(ana, "15:00", "16:00");
    expect(body.details.start).toBe("2027-01-12T20:00:00.000Z");
    expect(JSON.stringify(body)).not.toMatch(new RegExp(`Vault|${otherJob.id}`));
  });

  test("is refused on reassignment, and a shift does not clash with its own earlier time", async () => {
    await fixture.createShift(ben, "14:00", "18:00");
    const shift = await fixture.createShift(ana, "15:00", "19:00");
    expect((await updateShift(shift, { employeeId: ben.id })).body.code).toBe("shift_overlap");
    expect((await updateShift(shift, { start: buildInstant("16:00") })).status).toBe(200);
  });

  test("lets one of 10 simultaneous overlapping shifts through", async () => {
    const results = await Promise.all(Array.from({ length: 10 }, () => sendShift(ana, "14:00", "18:00")));
    expect(results.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(409)]);
  });
});

describe("a changed shift", () => {
  test("is announced by push and mail when created, moved, reassigned and cancelled", async () => {
    const shift = await fixture.createShift(ana, "22:00", "06:00", { dayOfMonth: 15 });
    expect(await fixture.takePushes(ana)).toEqual([
      "New shift | Test Tower: Fri, Jan 15, 10:00 PM – 6:00 AM"
    ]);
    expect((await takeMail(server.inbox, ana.email, /^New shift$/)).text).toContain(
      "Test Tower: Fri, Jan 15"
    );

    const { body: movedShift } = await updateShift(shift, { start: buildInstant("23:00", 15) });
    expect(await fixture.takePushes(ana)).toEqual([
      "Your shift has a new time | Test Tower: Fri, Jan 15, 11:00 PM – 6:00 AM"
    ]);

    await updateShift(movedShift, { employeeId: ben.id });
    expect(await fixture.takePushes(ana)).toEqual([expect.stringMatching(/^Shift taken off your schedule/)]);
    expect(await fixture.takePushes(ben)).toEqual([expect.stringMatching(/^New shift/)]);
    expect(await listOwnShifts(ana)).toEqual([]);
    expect(await listOwnShifts(ben)).toMatchObject([{ id: shift.id, jobName: "Test Tower" }]);

    await cancelShift(shift);
    expect(await fixture.takePushes(ben)).toEqual([expect.stringMatching(/^Shift taken off your schedule/)]);
    expect(await listOwnShifts(ben)).toEqual([]);
    expect((await updateShift(shift, {})).body.code).toBe("shift_cancelled");
  });

  test("is not announced if it is past, or saved without a change", async () => {
    const shift = await fixture.createShift(ana, "14:00", "18:00");
    await fixture.takePushes(ana);
    await updateShift(shift, {});
    await fixture.createShift(ana, "06:00", "10:00");
    expect(await fixture.takePushes(ana)).toEqual([]);
  });
});

test("open shifts are listed soonest first until they end or are assigned", async () => {
  await fixture.createShift(null, "06:00", "12:00");
  const laterShift = await fixture.createShift(null, "18:00", "22:00");
  const startedShift = await fixture.createShift(null, "10:00", "14:00");
  await fixture.createShift(null, "13:00", "14:00", { jobId: (await fixture.createJob()).id });
  const listOpenIds = async () =>
    (await supervisor.call(scheduleRoutes.listOpenShifts)).items.map(({ id }) => id);
  expect(await listOpenIds()).toEqual([startedShift.id, laterShift.id]);
  expect((await updateShift(laterShift, { employeeId: ana.id })).body.status).toBe("scheduled");
  expect(await listOpenIds()).toEqual([startedShift.id]);
});

describe("existing punches", () => {
  const listMatches = async (employee) =>
    (await employee.call(clockRoutes.getClockStatus)).punches.map(({ shiftId, flags }) => [
      shiftId,
      ...flags
    ]);

  test("join a shift that is created afterwards, and only the first in is late", async () => {
    await fixture.sendPunch(ana, "in", "08:20");
    await fixture.sendPunch(ana, "out", "10:00", { outReason: "break" });
    await fixture.sendPunch(ana, "in", "10:15");
    const { id } = await fixture.createShift(ana, "08:00", "16:00");
    expect(await listMatches(ana)).toEqual([[id, "late"], [id], [id]]);
  });

  test("stop being late when the start moves to their time, and lose the shift when it is cancelled", async () => {
    const shift = await fixture.createShift(ana, "08:00", "16:00");
    await fixture.sendPunch(ana, "in", "09:00");
    await fixture.sendPunch(ana, "out", "11:00");
    await updateShift(shift, { start: buildInstant("09:00") });
    expect(await listMatches(ana)).toEqual([[shift.id], [shift.id]]);
    await updateShift(shift, {});
    expect(await listMatches(ana)).toEqual([[shift.id, "late"], [shift.id]]);
    await cancelShift(shift);
    expect(await listMatches(ana)).toEqual([[null], [null]]);
  });

  test("follow a reassignment to the person who worked the shift", async () => {
    const shift = await fixture.createShift(ana, "08:00", "16:00");
    await fixture.sendPunch(ana, "in", "11:00");
    await fixture.sendPunch(ben, "in", "07:58");
    await updateShift(shift, { employeeId: ben.id });
    expect(await listMatches(ana)).toEqual([[null]]);
    expect(await listMatches(ben)).toEqual([[shift.id]]);
  });

  test("stop being late when the missed first of two touching shifts is cancelled", async () => {
    const missedShift = await fixture.createShift(ana, "06:00", "10:00");
    const { id } = await fixture.createShift(ana, "10:00", "14:00");
    expect((await fixture.sendPunch(ana, "in", "10:01")).flags).toEqual(["late"]);
    await cancelShift(missedShift);
    expect(await listMatches(ana)).toEqual([[id]]);
  });

  test("are not late after a break when the shift moves to start in the middle of their work", async () => {
    const shift = await fixture.createShift(ana, "06:00", "16:00");
    await fixture.sendPunch(ana, "in", "06:00");
    await fixture.sendPunch(ana, "out", "10:00", { outReason: "break" });
    await fixture.sendPunch(ana, "in", "10:15");
    await updateShift(shift, { start: buildInstant("09:00") });
    expect((await listMatches(ana)).flat()).not.toContain("late");
  });

  test("of another shift keep the flag that an earlier late threshold gave them", async () => {
    const { id } = await fixture.createShift(ana, "06:00", "09:00");
    await fixture.sendPunch(ana, "in", "06:10");
    await server.db
      .updateTable("organisations")
      .set({ lateThresholdMinutes: 30 })
      .where("id", "=", fixture.orgId)
      .execute();
    await fixture.createShift(ana, "13:00", "16:00");
    expect(await listMatches(ana)).toEqual([[id, "late"]]);
  });

  test("join a shift that is created at the same moment", async () => {
    const employees = await Promise.all(
      Array.from({ length: 12 }, (_value, index) => fixture.createEmployee(`Employee ${index}`))
    );
    await Promise.all(
      employees.map(async (employee) => {
        const [shift] = await Promise.all([
          fixture.createShift(employee, "12:00", "16:00"),
          fixture.sendPunch(employee, "in", "12:00")
        ]);
        expect(await listMatches(employee)).toEqual([[shift.id]]);
      })
    );
  });
});
