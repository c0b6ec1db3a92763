import { advanceAttendance } from "@crewpost/core/attendance/liveAttendance";
import { attendanceRoutes } from "@crewpost/core/attendance/routes";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { alertNoShowsTask } from "@crewpost/server/features/attendance/alertNoShowsTask";
import { beforeEach, describe, expect, test } from "vitest";
import { buildInstant, createScheduleFixture } from "../support/createScheduleFixture";
import { sendImport } from "../support/importFiles";
import { registerTestServer } from "../support/registerTestServer";
import { takeMail } from "../support/takeMail";

const server = registerTestServer({ now: buildInstant("12:00") });

let fixture, supervisor, ana, ben;
beforeEach(async () => {
  fixture = await createScheduleFixture(server);
  ({ supervisor, ana, ben } = fixture);
});

const listJobs = async (actor = supervisor, query = {}) =>
  (await actor.call(attendanceRoutes.listAttendance, { query })).items;
const describeJobs = (jobs) =>
  jobs.flatMap(({ records }) => records.map(({ name, status }) => `${name}: ${status}`));
const listStatuses = async () => describeJobs(await listJobs());

describe("attendance", () => {
  test("lists every status with problems first", async () => {
    const people = [
      ["Done", "06:00", "10:00", ["in", "06:00"], ["out", "10:00"]],
      ["Evening", "18:00", "22:00"],
      ["Resting", "08:00", "16:00", ["in", "08:00"], ["out", "11:50", { outReason: "break" }]],
      ["Working", "08:00", "16:00", ["in", "08:20"]],
      ["Forgetful", "02:00", "06:00", ["in", "02:00"]],
      ["Delayed", "11:50", "16:00"],
      ["Missing", "11:45", "16:00"]
    ];
    for (const [name, startTime, endTime, ...punches] of people) {
      const employee = await fixture.createEmployee(name);
      await fixture.createShift(employee, startTime, endTime);
      for (const punch of punches) await fixture.sendPunch(employee, ...punch);
    }
    await fixture.createShift(null, "11:00", "15:00");
    await fixture.createShift(null, "20:00", "23:00");
    await fixture.createShift(ben, "09:00", "17:00", { dayOfMonth: 13 });
    await fixture.sendPunch(ana, "in", "11:00");

    const jobs = await listJobs();
    expect(describeJobs(jobs)).toEqual([
      "Missing: absent",
      "null: uncovered",
      "Delayed: late",
      "Forgetful: missing_out",
      "null: open",
      "Ana Ruiz: clocked_in",
      "Working: clocked_in",
      "Resting: on_break",
      "Evening: scheduled",
      "Done: clocked_out"
    ]);
    expect(jobs[0].records.filter(({ staffDetails }) => staffDetails.arrivedLate)).toMatchObject([
      { name: "Working" }
    ]);
  });

  test("advances from scheduled to late to absent on one response", async () => {
    await fixture.createShift(ana, "13:00", "17:00");
    const jobs = await listJobs();
    expect(
      ["13:05:00", "13:05:01", "13:14:59", "13:15:00"].flatMap((time) =>
        describeJobs(advanceAttendance(jobs, buildInstant(time)))
      )
    ).toEqual(["Ana Ruiz: scheduled", "Ana Ruiz: late", "Ana Ruiz: late", "Ana Ruiz: absent"]);
  });

  test("corrects an absence when a queued punch arrives", async () => {
    await fixture.createShift(ana, "09:00", "17:00");
    expect(await listStatuses()).toEqual(["Ana Ruiz: absent"]);
    await fixture.sendPunch(ana, "in", "08:58");
    expect((await listJobs())[0].records).toMatchObject([
      {
        status: "clocked_in",
        clockedInAt: "2027-01-12T14:58:00.000Z",
        staffDetails: { arrivedLate: false, phone: "+13125550142" }
      }
    ]);
  });

  test("keeps a night shift after midnight, and shows work at a job without shifts", async () => {
    await fixture.sendPunch(ben, "in", "11:00");
    expect(await listStatuses()).toEqual(["Ben Cole: clocked_in"]);
    await fixture.sendPunch(ben, "out", "12:00");
    await fixture.createShift(ana, "22:00", "06:00");
    server.clock.setInstant(buildInstant("03:00", 13));
    await fixture.sendPunch(ana, "in", "22:00");
    expect(await listStatuses()).toEqual(["Ana Ruiz: clocked_in"]);
  });

  test("counts as present someone who came 3 hours early or stayed on from an earlier shift", async () => {
    await fixture.createShift(ana, "11:00", "17:00");
    await fixture.sendPunch(ana, "in", "08:00");
    await fixture.createShift(ben, "07:00", "11:00");
    await fixture.createShift(ben, "11:30", "15:00");
    await fixture.sendPunch(ben, "in", "07:00");
    expect(await listStatuses()).toEqual([
      "Ben Cole: clocked_in",
      "Ana Ruiz: clocked_in",
      "Ben Cole: clocked_in"
    ]);
  });

  test("counts neither yesterday's forgotten clock-out nor work at another job as presence", async () => {
    await fixture.createShift(ana, "11:00", "17:00", { dayOfMonth: 11 });
    await fixture.sendPunch(ana, "in", "11:00", { at: buildInstant("11:00", 11) });
    const otherJob = await fixture.createJob();
    await fixture.createShift(ben, "06:00", "11:00", { jobId: otherJob.id });
    await fixture.sendPunch(ben, "in", "06:00", { jobId: otherJob.id });
    for (const employee of [ana, ben]) await fixture.createShift(employee, "11:00", "17:00");
    expect(await listStatuses()).toEqual(["Ana Ruiz: absent", "Ben Cole: absent"]);
  });

  test("puts a job where someone is missing on the first page", async () => {
    await fixture.createShift(ana, "06:00", "10:00");
    await fixture.createShift(ana, "10:00", "17:00");
    await fixture.sendPunch(ana, "in", "06:00");
    await fixture.createShift(ben, "09:00", "17:00", {
      jobId: (await fixture.createJob({ name: "Zoo" })).id
    });
    const page = await fixture.admin.call(attendanceRoutes.listAttendance, { query: { limit: 1 } });
    expect(page.items).toMatchObject([{ name: "Zoo" }]);
    expect(describeJobs(await listJobs(fixture.admin, { cursor: page.nextCursor }))).toEqual([
      "Ana Ruiz: clocked_in"
    ]);
  });

  test("gives a customer names, statuses and times only", async () => {
    const { id } = await fixture.createShift(ana, "08:00", "11:00");
    await fixture.sendPunch(ana, "in", "08:30");
    await fixture.sendPunch(ana, "out", "11:00");
    const customer = await fixture.createMember("customer", {
      customerAccountId: fixture.job.customerAccountId
    });
    expect((await listJobs(customer))[0].records).toEqual([
      {
        id,
        name: "Ana Ruiz",
        status: "clocked_out",
        upcomingChanges: [],
        scheduled: { start: "2027-01-12T14:00:00.000Z", end: "2027-01-12T17:00:00.000Z" },
        clockedInAt: "2027-01-12T14:30:00.000Z",
        clockedOutAt: "2027-01-12T17:00:00.000Z",
        reliefName: null
      }
    ]);
  });
});

describe("the no-show alert", () => {
  /** Runs the task three times at once at `time`, and returns the new alerts to `recipient`. */
  async function takeAlerts(time, recipient = supervisor) {
    server.clock.setInstant(buildInstant(time));
    await Promise.all([1, 2, 3].map(() => alertNoShowsTask.run(server.dependencies)));
    return fixture.takePushes(recipient);
  }

  test("reaches the job's supervisor once, 15 minutes after the start, by push and mail", async () => {
    await fixture.createShift(ana, "13:00", "17:00");
    expect(await takeAlerts("13:14:59")).toEqual([]);
    expect(await takeAlerts("13:15")).toEqual([
      "No punch received from Ana Ruiz | Test Tower: Tue, Jan 12, 1:00 PM – 5:00 PM. If they have no signal, their punch may still arrive."
    ]);
    await takeMail(server.inbox, supervisor.email, /^No punch received from Ana Ruiz$/);
    expect(await takeAlerts("13:16")).toEqual([]);
    expect(await fixture.takePushes(fixture.admin)).toEqual([]);
  });

  test("reaches the admins if the job has no supervisor", async () => {
    await fixture.createShift(ana, "13:00", "17:00", { jobId: (await fixture.createJob()).id });
    expect(await takeAlerts("13:15", fixture.admin)).toHaveLength(1);
    expect(await fixture.takePushes(supervisor)).toEqual([]);
  });

  test("treats touching shifts as one", async () => {
    for (const employee of [ana, ben]) {
      await fixture.createShift(employee, "12:00", "13:00");
      await fixture.createShift(employee, "13:00", "17:00");
    }
    await fixture.sendPunch(ben, "in", "12:00");
    expect(await takeAlerts("12:15")).toEqual([expect.stringMatching(/Ana Ruiz.*12:00 PM – 5:00 PM/)]);
    expect(await takeAlerts("13:15")).toEqual([]);
  });

  test("is not sent for an open shift, a shift that began hours ago or someone who came early", async () => {
    await fixture.createShift(null, "13:00", "17:00");
    await fixture.createShift(ana, "08:00", "17:00");
    await fixture.createShift(ben, "13:00", "17:00");
    await fixture.sendPunch(ben, "in", "10:00");
    expect(await takeAlerts("13:15")).toEqual([]);
  });

  test("is not sent about an imported person until they have been invited", async () => {
    await sendImport(fixture.admin, "people", "name,email,role\nCara Diaz,cara@example.com,employee");
    const { items } = await fixture.admin.call(membershipRoutes.listMemberships, {
      query: { search: "cara" }
    });
    await fixture.createShift(items[0], "13:00", "17:00");
    expect(await takeAlerts("13:15")).toEqual([]);
    await fixture.admin.call(membershipRoutes.sendInvitation, { params: { id: items[0].id } });
    expect(await takeAlerts("13:16")).toEqual([expect.stringMatching(/^No punch received from Cara Diaz/)]);
  });

  test("is sent again for a shift that was moved later and missed again", async () => {
    const shift = await fixture.createShift(ana, "13:00", "17:00");
    await takeAlerts("13:15");
    await supervisor.call(scheduleRoutes.updateShift, {
      params: { id: shift.id },
      body: { ...shift, start: buildInstant("14:00") }
    });
    expect(await takeAlerts("14:14")).toEqual([]);
    expect(await takeAlerts("14:15")).toHaveLength(1);
  });
});
