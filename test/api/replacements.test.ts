import { randomUUID } from "node:crypto";
import { attendanceRoutes } from "@crewpost/core/attendance/routes";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { replacementRoutes } from "@crewpost/core/replacements/routes";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { buildInstant, createScheduleFixture } from "../support/createScheduleFixture";
import { registerTestServer } from "../support/registerTestServer";
import { takeMail } from "../support/takeMail";

const server = registerTestServer({ now: buildInstant("12:00") });

let fixture, supervisor, ana, ben, cara, shift;
beforeEach(async () => {
  fixture = await createScheduleFixture(server);
  ({ supervisor, ana, ben } = fixture);
  cara = await fixture.createEmployee("Cara Diaz");
  shift = await fixture.createShift(ana, "20:00", "04:00");
});

const listCandidates = async (query = {}) =>
  (await supervisor.call(replacementRoutes.listCandidates, { params: { id: shift.id }, query })).items;
const createOffer = (...employees) =>
  supervisor.call(replacementRoutes.createOffer, {
    body: { id: randomUUID(), shiftId: shift.id, employeeIds: employees.map(({ id }) => id) }
  });
const acceptOffer = (employee, { id }) => employee.send(replacementRoutes.acceptOffer, { params: { id } });
const listOffers = async (employee) => (await employee.call(replacementRoutes.listReceivedOffers)).items;
const getShift = () => supervisor.call(scheduleRoutes.getShift, { params: { id: shift.id } });
const updateShift = (fields) =>
  supervisor.call(scheduleRoutes.updateShift, { params: { id: shift.id }, body: { ...shift, ...fields } });

describe("candidates", () => {
  test("exclude people who overlap, are deactivated or are outside the caller's scope", async () => {
    await fixture.createShift(ben, "03:59", "08:00", {
      dayOfMonth: 13,
      jobId: (await fixture.createJob()).id
    });
    await fixture.createShift(cara, "16:00", "20:00");
    await fixture.createEmployee("Elsewhere", { jobIds: [] });
    const { id } = await fixture.createEmployee("Deactivated");
    await fixture.admin.call(membershipRoutes.setMembershipActive, {
      params: { id },
      body: { active: false }
    });
    expect(await listCandidates()).toMatchObject([{ name: "Cara Diaz" }]);
    for (const employee of [ana, ben]) await expect(createOffer(employee)).rejects.toThrow("shift_overlap");
  });

  test("are ranked by compliance on the shift's local date, then by fewest hours in its workweek", async () => {
    const [lapsed, zoe] = await Promise.all(
      ["Abe Lapsed", "Zoe Young"].map((name) => fixture.createEmployee(name))
    );
    const credentials = [
      { employeeId: lapsed.id, expiresOn: "2027-01-11" },
      { employeeId: lapsed.id, expiresOn: "2030-01-01" },
      { employeeId: ben.id, expiresOn: "2027-01-12" }
    ];
    await server.db
      .insertInto("credentials")
      .values(
        credentials.map((credential) => ({
          ...credential,
          id: randomUUID(),
          orgId: fixture.orgId,
          name: "Guard card"
        }))
      )
      .execute();
    await fixture.createShift(ben, "08:00", "16:00", { dayOfMonth: 14 });
    await fixture.createShift(cara, "22:00", "06:00", { dayOfMonth: 17 });
    await fixture.createShift(zoe, "08:00", "20:00", { dayOfMonth: 18 });

    expect(await listCandidates()).toMatchObject([
      { name: "Zoe Young", weeklySeconds: 0, credentialStatus: "valid" },
      { name: "Cara Diaz", weeklySeconds: 7200, credentialStatus: "valid" },
      { name: "Ben Cole", weeklySeconds: 28_800, credentialStatus: "expiring" },
      { name: "Abe Lapsed", weeklySeconds: 0, credentialStatus: "expired" }
    ]);
    const { nextCursor } = await supervisor.call(replacementRoutes.listCandidates, {
      params: { id: shift.id },
      query: { limit: 2 }
    });
    expect(await listCandidates({ cursor: nextCursor })).toMatchObject([
      { name: "Ben Cole" },
      { name: "Abe Lapsed" }
    ]);
    expect(await listCandidates({ search: "díaz" })).toMatchObject([{ name: "Cara Diaz" }]);
  });
});

describe("an offer", () => {
  test("goes out by push and mail, and the first acceptance wins", async () => {
    const offer = await createOffer(ben, cara);
    expect(offer.status).toBe("open");
    expect(await fixture.takePushes(cara)).toEqual([
      "Can you cover a shift? | Test Tower: Tue, Jan 12, 8:00 PM – 4:00 AM. The first to accept gets it."
    ]);
    await takeMail(server.inbox, ben.email, /^Can you cover a shift\?$/);
    await fixture.takePushes(ana);

    expect(await acceptOffer(ben, offer)).toMatchObject({ status: 200, body: { status: "filled" } });
    expect(await acceptOffer(cara, offer)).toMatchObject({
      status: 409,
      body: { code: "shift_already_covered" }
    });
    expect((await acceptOffer(ben, offer)).status).toBe(200);
    expect(await getShift()).toMatchObject({ status: "covered", employeeId: ben.id });
    expect(await listOffers(ben)).toEqual([]);
    expect(await listOffers(cara)).toMatchObject([{ status: "filled" }]);
    expect(await fixture.takePushes(supervisor)).toEqual([
      expect.stringMatching(/^Ben Cole accepted the shift/)
    ]);
    expect(await fixture.takePushes(ana)).toEqual([expect.stringMatching(/^Shift taken off your schedule/)]);
  });

  test("is checked for overlap again on acceptance, and stays open for the others", async () => {
    const offer = await createOffer(ben, cara);
    await fixture.createShift(ben, "18:00", "22:00");
    expect((await acceptOffer(ben, offer)).body.code).toBe("shift_overlap");
    expect((await acceptOffer(cara, offer)).status).toBe(200);
  });

  test("stays open when push delivery fails", async () => {
    server.pushGateway.isFailing = true;
    onTestFinished(() => void (server.pushGateway.isFailing = false));
    const offer = await createOffer(ben);
    expect(await fixture.takePushes(ben)).toEqual([]);
    expect(await listOffers(ben)).toMatchObject([{ id: offer.id, status: "open" }]);
    expect((await acceptOffer(ben, offer)).status).toBe(200);
  });

  test.each([
    ["starts", () => server.clock.setInstant(buildInstant("20:00"))],
    ["is moved", () => updateShift({ start: buildInstant("19:00") })],
    [
      "is cancelled",
      () =>
        supervisor.call(scheduleRoutes.cancelShift, { params: { id: shift.id }, body: { scope: "single" } })
    ]
  ])("expires when its shift %s", async (_name, changeShift) => {
    const offer = await createOffer(ben);
    await changeShift();
    expect(await listOffers(ben)).toEqual([]);
    expect(await acceptOffer(ben, offer)).toMatchObject({ status: 409, body: { code: "offer_expired" } });
  });

  test("survives the shift becoming open, and is filled when a supervisor assigns it", async () => {
    const offer = await createOffer(ben);
    await updateShift({ employeeId: null });
    expect(await listOffers(ben)).toMatchObject([{ status: "open" }]);
    await updateShift({ employeeId: cara.id });
    expect((await acceptOffer(ben, offer)).body.code).toBe("shift_already_covered");
  });

  test("shows who has declined, and appears once to someone who is offered the shift twice", async () => {
    const { id } = await createOffer(ben, cara);
    await cara.call(replacementRoutes.dismissOffer, { params: { id } });
    const secondOffer = await createOffer(ben);
    expect(await listOffers(ben)).toMatchObject([{ id: secondOffer.id }]);
    expect(await listOffers(cara)).toEqual([]);
    expect((await listCandidates()).map(({ offerState }) => offerState)).toEqual(["pending", "declined"]);
    expect((await acceptOffer(cara, secondOffer)).status).toBe(404);
  });
});

describe("after the shift has started", () => {
  const sendRelief = (employee, start) =>
    supervisor.send(replacementRoutes.createReliefShift, {
      params: { id: shift.id },
      body: { id: randomUUID(), employeeId: employee.id, start }
    });

  test("a relief gets a new shift and is not late, while the no-show stays on record", async () => {
    expect((await sendRelief(ben, buildInstant("21:00"))).body.code).toBe("shift_not_started");
    server.clock.setInstant(buildInstant("21:02"));
    await expect(createOffer(ben)).rejects.toThrow("shift_started");
    expect((await sendRelief(ben, buildInstant("04:00", 13))).body.fields).toEqual({
      start: "relief_outside_shift"
    });

    const { body: relief } = await sendRelief(ben, buildInstant("21:00"));
    expect(relief).toMatchObject({
      status: "covered",
      start: "2027-01-13T03:00:00.000Z",
      end: "2027-01-13T10:00:00.000Z"
    });
    expect((await sendRelief(cara, buildInstant("21:00"))).body.code).toBe("shift_already_covered");
    expect(await fixture.sendPunch(ben, "in", "21:02")).toMatchObject({ shiftId: relief.id, flags: [] });
    expect((await supervisor.call(attendanceRoutes.listAttendance)).items[0].records).toMatchObject([
      { name: "Ana Ruiz", status: "absent", reliefName: "Ben Cole" },
      { name: "Ben Cole", status: "clocked_in" }
    ]);
  });

  test("a relief replaces an open shift, and may be someone whose own shift has just ended", async () => {
    shift = await fixture.createShift(null, "10:00", "16:00");
    await fixture.createShift(ben, "06:00", "11:00");
    expect((await listCandidates()).map(({ id }) => id)).toContain(ben.id);
    expect((await sendRelief(ben, buildInstant("12:30"))).status).toBe(201);
    expect((await supervisor.call(scheduleRoutes.listOpenShifts)).items).toEqual([]);
  });
});

test.each(["application/json", "application/x-www-form-urlencoded"])(
  "an acceptance without a body may have the content type %s",
  async (contentType) => {
    const { id } = await createOffer(ben);
    const response = await fetch(`${server.url}/orgs/${ben.orgId}/replacement-offers/${id}/accept`, {
      method: "POST",
      headers: { authorization: `Bearer ${ben.token}`, "content-type": contentType }
    });
    expect(await response.json()).toMatchObject({ status: "filled" });
  }
);
