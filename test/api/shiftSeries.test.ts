import { jobRoutes } from "@crewpost/core/jobs/routes";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { postShift, postShiftSeries } from "@crewpost/dev/api/createShifts";
import { extendShiftSeriesTask } from "@crewpost/server/features/schedule/extendShiftSeriesTask";
import { beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { buildInstant, createScheduleFixture } from "../support/createScheduleFixture";
import { sendImport } from "../support/importFiles";
import { registerTestServer } from "../support/registerTestServer";

const now = buildInstant("12:00");
const server = registerTestServer({ now });

let fixture, job, supervisor, ana, ben;
beforeEach(async () => {
  fixture = await createScheduleFixture(server);
  ({ job, supervisor, ana, ben } = fixture);
});

const buildPattern = (fields) => ({
  employeeId: ana.id,
  weekdays: [3],
  startTime: "09:00",
  endTime: "17:00",
  ...fields
});
const createSeries = (fields = {}) =>
  postShiftSeries(supervisor, { jobId: job.id, startDate: "2027-01-11", ...buildPattern(fields) });
const updateFollowing = ({ id }, fields) =>
  supervisor.call(scheduleRoutes.updateFollowingShifts, { params: { id }, body: buildPattern(fields) });
const cancelShift = ({ id }, scope) =>
  supervisor.call(scheduleRoutes.cancelShift, { params: { id }, body: { scope } });
const listWeek = async (weekStart) =>
  (await supervisor.call(scheduleRoutes.listShifts, { query: { jobId: job.id, weekStart } })).items;

/** The job's uncancelled shifts as "MM-DD HH:mm name", in Chicago time. */
async function listAllShifts() {
  const { rows } = await server.dependencies.database.pool.query(
    `select to_char(start_at at time zone 'America/Chicago', 'MM-DD HH24:MI ') || coalesce(left(name, 3), 'open') as label
      from shifts left join memberships on memberships.id = employee_id
      where job_id = $1 and status <> 'cancelled' order by start_at`,
    [job.id]
  );
  return rows.map(({ label }) => label);
}

/** Runs the task twice at once, as two processes might. */
function extendSeries(instant) {
  const dependencies = { ...server.dependencies, clock: { getInstant: () => instant } };
  return Promise.all([extendShiftSeriesTask.run(dependencies), extendShiftSeriesTask.run(dependencies)]);
}

describe("a new series", () => {
  test("generates 8 weeks on several weekdays, leaves out started shifts and sends one notification", async () => {
    await createSeries({ weekdays: [1, 2, 5] });
    const shifts = await listAllShifts();
    expect(shifts).toHaveLength(24);
    expect([shifts[0], shifts.at(-1)]).toEqual(["01-15 09:00 Ana", "03-09 09:00 Ana"]);
    expect(await fixture.takePushes(ana)).toEqual([
      "New shifts | Test Tower: Fri, Jan 15, 9:00 AM – 5:00 PM. This also applies to later shifts. Check your schedule."
    ]);
  });

  test("is refused whole if one occurrence double-books, or if it has none", async () => {
    await fixture.createShift(ana, "16:00", "20:00", { dayOfMonth: 27 });
    await expect(createSeries()).rejects.toThrow(/shift_overlap.*2027-01-27T22:00/);
    await expect(createSeries({ endDate: "2027-01-12" })).rejects.toThrow("series_without_shifts");
    expect(await listAllShifts()).toEqual(["01-27 16:00 Ana"]);
  });

  test("already blocks its dates beyond the generated weeks", async () => {
    await createSeries();
    const interval = { start: "2027-06-02T21:00:00Z", end: "2027-06-03T01:00:00Z" };
    await expect(postShift(supervisor, { jobId: job.id, employeeId: ana.id, ...interval })).rejects.toThrow(
      /shift_overlap.*2027-06-02T14:00/
    );
  });
});

describe("the extension task", () => {
  test.each(["UTC", "America/Los_Angeles", "Pacific/Auckland"])(
    "keeps a series 8 weeks ahead at its local time across the clock change, with the process in %s",
    async (processTimeZone) => {
      vi.stubEnv("TZ", processTimeZone);
      onTestFinished(() => vi.unstubAllEnvs());
      await createSeries({ weekdays: [0], startTime: "22:00", endTime: "06:00" });
      await extendSeries(buildInstant("12:00", 26));
      expect((await listAllShifts()).slice(7)).toEqual([
        "03-07 22:00 Ana",
        "03-14 22:00 Ana",
        "03-21 22:00 Ana"
      ]);
      expect(await listWeek("2027-03-08")).toMatchObject([
        { start: "2027-03-15T03:00:00.000Z", end: "2027-03-15T11:00:00.000Z" }
      ]);
      expect(await fixture.takePushes(ana)).toHaveLength(1);
    }
  );

  test("generates an open shift where the employee is already booked", async () => {
    await postShift(supervisor, {
      jobId: job.id,
      employeeId: ana.id,
      start: "2027-03-10T16:00:00Z",
      end: "2027-03-10T18:00:00Z"
    });
    await createSeries();
    await extendSeries(buildInstant("12:00", 21));
    expect((await listAllShifts()).slice(8)).toEqual([
      "03-10 09:00 open",
      "03-10 10:00 Ana",
      "03-17 09:00 Ana"
    ]);
  });
});

test("the week of 2026-12-28 holds the Jan 1 shift and ends with Jan 3 in the job's zone", async () => {
  for (const start of ["2026-12-27T23:00", "2027-01-01T09:00", "2027-01-03T23:00", "2027-01-04T00:00"])
    await postShift(supervisor, { jobId: job.id, start: `${start}:00-06:00`, end: `${start}:00-07:00` });
  expect((await listWeek("2026-12-28")).map(({ start }) => start)).toEqual([
    "2027-01-01T15:00:00.000Z",
    "2027-01-04T05:00:00.000Z"
  ]);
});

describe("a change to this and the following shifts", () => {
  test("replaces employee, times and weekdays from that shift on, with one notification each", async () => {
    await createSeries({ weekdays: [3, 5] });
    await fixture.takePushes(ana);
    const [shift] = await listWeek("2027-01-18");
    await updateFollowing(shift, {
      employeeId: ben.id,
      weekdays: [3, 4],
      startTime: "10:00",
      endDate: "2027-01-27"
    });
    expect(await listAllShifts()).toEqual([
      "01-13 09:00 Ana",
      "01-15 09:00 Ana",
      "01-20 10:00 Ben",
      "01-21 10:00 Ben",
      "01-27 10:00 Ben"
    ]);
    expect(await fixture.takePushes(ana)).toEqual([
      expect.stringMatching(/^Shifts taken off your schedule .* Jan 20/)
    ]);
    expect(await fixture.takePushes(ben)).toEqual([expect.stringMatching(/^New shifts .* Jan 20/)]);
  });

  test("leaves shifts that were changed or cancelled on their own, and applies to weeks generated later", async () => {
    await createSeries();
    const [[first], [reassigned], [cancelled]] = await Promise.all(
      ["2027-01-11", "2027-01-18", "2027-01-25"].map(listWeek)
    );
    await supervisor.call(scheduleRoutes.updateShift, {
      params: { id: reassigned.id },
      body: { ...reassigned, employeeId: ben.id }
    });
    await cancelShift(cancelled, "single");
    await updateFollowing(first, { startTime: "08:00" });
    await extendSeries(buildInstant("12:00", 14));
    const shifts = await listAllShifts();
    expect([...shifts.slice(0, 3), shifts.at(-1)]).toEqual([
      "01-13 08:00 Ana",
      "01-20 09:00 Ben",
      "02-03 08:00 Ana",
      "03-10 08:00 Ana"
    ]);
  });

  test("made from a past shift leaves the other started shifts as they were", async () => {
    await createSeries({ endDate: "2027-01-27" });
    server.clock.setInstant(buildInstant("12:00", 20));
    await updateFollowing((await listWeek("2027-01-11"))[0], {
      employeeId: ben.id,
      weekdays: [3, 4],
      endDate: "2027-01-27"
    });
    expect(await listAllShifts()).toEqual([
      "01-13 09:00 Ben",
      "01-20 09:00 Ana",
      "01-21 09:00 Ben",
      "01-27 09:00 Ben"
    ]);
  });

  test("keeps an employee whom an admin scheduled from outside the supervisor's jobs", async () => {
    const { id: employeeId } = await fixture.createEmployee("Cyrus Dunn", { jobIds: [] });
    await postShiftSeries(fixture.admin, {
      jobId: job.id,
      startDate: "2027-01-11",
      ...buildPattern({ employeeId })
    });
    await updateFollowing((await listWeek("2027-01-18"))[0], { employeeId, startTime: "10:00" });
    expect((await listAllShifts()).slice(0, 2)).toEqual(["01-13 09:00 Cyr", "01-20 10:00 Cyr"]);
  });

  test("moves consecutive 24-hour shifts without a clash among them", async () => {
    const pattern = { weekdays: [3, 4], endDate: "2027-01-14" };
    await createSeries({ ...pattern, startTime: "07:00", endTime: "07:00" });
    await updateFollowing((await listWeek("2027-01-11"))[0], {
      ...pattern,
      startTime: "08:00",
      endTime: "08:00"
    });
    expect(await listAllShifts()).toEqual(["01-13 08:00 Ana", "01-14 08:00 Ana"]);
  });

  test("that cancels them ends the series, which removing its end date resumes", async () => {
    await createSeries();
    await cancelShift((await listWeek("2027-01-18"))[0], "following");
    await extendSeries(buildInstant("12:00", 30));
    expect(await listAllShifts()).toEqual(["01-13 09:00 Ana"]);
    await updateFollowing((await listWeek("2027-01-11"))[0], {});
    expect(await listAllShifts()).toHaveLength(9);
  });
});

test("deactivating someone opens their future shifts, also those generated later, and keeps the started one", async () => {
  await fixture.createShift(ana, "08:00", "16:00");
  await createSeries();
  await fixture.admin.call(membershipRoutes.setMembershipActive, {
    params: { id: ana.id },
    body: { active: false }
  });
  await extendSeries(buildInstant("12:00", 14));
  const [startedShift, ...futureShifts] = await listAllShifts();
  expect(startedShift).toBe("01-12 08:00 Ana");
  expect(futureShifts).toEqual(Array(9).fill(expect.stringMatching(/open$/)));
  await expect(createSeries()).rejects.toThrow("membership_inactive");
});

test("archiving a job cancels its future shifts, ends its series and tells the employee", async () => {
  await fixture.createShift(ana, "08:00", "16:00");
  await createSeries();
  await fixture.takePushes(ana);
  await fixture.admin.call(jobRoutes.archiveJob, { params: { id: job.id } });
  await extendSeries(buildInstant("12:00", 30));
  expect(await listAllShifts()).toEqual(["01-12 08:00 Ana"]);
  expect(await fixture.takePushes(ana)).toEqual([expect.stringMatching(/^Shifts taken off your schedule/)]);
  await expect(fixture.createShift(ben, "18:00", "20:00")).rejects.toThrow("job_archived");
});

describe("a change of the job's time zone keeps its series' local times, and moves no other shift", () => {
  const timezone = "America/Denver";
  const updateJob = (fields) =>
    fixture.admin.call(jobRoutes.updateJob, { params: { id: job.id }, body: { ...job, ...fields } });

  test.each([
    ["two simultaneous edits", () => Promise.all([updateJob({ timezone }), updateJob({ timezone })])],
    [
      "an import",
      async () => {
        await updateJob({ jobNumber: "7" });
        const header = "job_number,name,customer,address,lat,lng,timezone";
        await sendImport(
          fixture.admin,
          "jobs",
          `${header}\n7,Tower,Test Customer,1 Main St,41.88,-87.63,${timezone}`
        );
      }
    ]
  ])("by %s", async (_name, changeTimeZone) => {
    await createSeries({ endDate: "2027-01-20" });
    await fixture.createShift(ben, "09:00", "17:00", { dayOfMonth: 14 });
    await changeTimeZone();
    expect(await listAllShifts()).toEqual(["01-13 10:00 Ana", "01-14 09:00 Ben", "01-20 10:00 Ana"]);
  });
});
