import { hoursRoutes } from "@crewpost/core/hours/routes";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { payrollRoutes } from "@crewpost/core/payroll/routes";
import { beforeEach, describe, expect, test } from "vitest";
import { createHoursFixture, parseTime } from "../support/createHoursFixture";
import { registerTestServer } from "../support/registerTestServer";

const server = registerTestServer({ now: "2027-01-27T18:00:00Z" });
const weekStart = "2027-01-11";
let fixture;

beforeEach(async () => {
  fixture = await createHoursFixture(server);
});

const listStatuses = async () => (await fixture.getTimesheet()).rows.map(({ status }) => status);
const approveWeek = (actor = fixture.supervisor, fields) =>
  actor.call(hoursRoutes.approveWeek, { body: { weekStart, ...fields } });

describe("approval", () => {
  test("reviews an entry's exceptions and locks it until it is reopened with a reason", async () => {
    const { inId, outId } = await fixture.recordEntry("11 17:00", "11 22:00", { lat: 41.907 });
    const edit = [{ action: "edit", punchId: outId, at: parseTime("11 23:00") }];
    const split = ["out", "in"].map((type, index) => ({
      action: "add",
      punchId: crypto.randomUUID(),
      jobId: fixture.tower.id,
      type,
      at: parseTime(`11 ${19 + index}:00`)
    }));
    const sendReopening = (reason) =>
      fixture.supervisor.send(hoursRoutes.reopenEntry, { params: { entryId: inId }, body: { reason } });

    await fixture.sendApproval(inId);
    expect(await listStatuses()).toEqual(["approved"]);
    for (const operations of [edit, split, [{ action: "void", punchId: outId }]])
      expect((await fixture.sendChange(operations)).body.code).toBe("entry_locked");

    expect((await sendReopening("")).status).toBe(400);
    await sendReopening("Wrong end time");
    expect((await fixture.sendChange(edit)).status).toBe(201);
    expect(await fixture.getDay("2027-01-11")).toMatchObject({
      rows: [{ exceptions: ["outside_geofence"] }],
      history: [
        { items: [{ action: "approved" }] },
        { items: [{ action: "reopened" }], reason: "Wrong end time" },
        { items: [{ action: "edited" }] }
      ]
    });
  });

  test("lapses when a late punch makes the gap after the entry paid", async () => {
    const { inId } = await fixture.recordEntry("11 12:00", "11 16:00", { outReason: "travel" });
    await fixture.sendApproval(inId);
    await fixture.recordEntry("11 16:30", "11 18:00", { jobId: fixture.plaza.id });
    expect((await fixture.getTimesheet()).rows[0]).toMatchObject({
      isLocked: false,
      exceptions: ["approval_lapsed"]
    });
    await fixture.sendApproval(inId);
    expect(await listStatuses()).toEqual(["approved", "ready"]);
  });

  test("lapses when an edit of the next entry makes a paid break unpaid", async () => {
    const first = await fixture.recordEntry("11 12:00", "11 16:00", { outReason: "break" });
    const second = await fixture.recordEntry("11 16:15", "11 18:00");
    await fixture.sendApproval(first.inId);
    await fixture.sendChange([{ action: "edit", punchId: second.inId, at: parseTime("11 16:30") }]);
    expect(await fixture.listExceptions()).toEqual([["approval_lapsed"], []]);
  });

  test("does not cover an exception that arises afterwards", async () => {
    const { inId } = await fixture.recordEntry("11 12:00", "11 16:00", { lat: 41.907 });
    await fixture.sendApproval(inId);
    await fixture.recordEntry("11 16:30", "11 18:00", { jobId: fixture.plaza.id });
    expect((await fixture.getTimesheet()).rows[0]).toMatchObject({
      isLocked: true,
      exceptions: ["unpaid_gap"]
    });
    await fixture.sendApproval(inId);
    expect(await listStatuses()).toEqual(["approved", "ready"]);
  });

  test("is refused for an open entry, and for one that changed since it was read", async () => {
    const entryId = await fixture.sendPunch("in", "11 17:00");
    expect((await fixture.sendApproval(entryId)).body.code).toBe("entry_open");
    const outId = await fixture.sendPunch("out", "11 22:00");
    const [body] = (await fixture.getTimesheet()).rows;
    await fixture.sendChange([{ action: "edit", punchId: outId, at: parseTime("11 23:00") }]);
    const response = await fixture.supervisor.send(hoursRoutes.approveEntry, { params: { entryId }, body });
    expect(response.body.code).toBe("entry_changed");
  });

  test("of a week takes only finished entries without an exception at the selected job", async () => {
    await fixture.recordEntry("11 17:00", "11 22:00");
    await fixture.recordEntry("12 17:00", "12 22:00", { lat: 41.907 });
    await fixture.recordEntry("13 17:00", "13 22:00", { jobId: fixture.plaza.id });
    await fixture.recordEntry("14 17:00", "14 20:00", { outReason: "break" });
    server.clock.setInstant(parseTime("14 20:10"));
    expect(await approveWeek(fixture.supervisor, { jobId: fixture.tower.id })).toEqual({ approvedCount: 1 });
    expect(await listStatuses()).toEqual(["approved", "exception", "ready", "open"]);
    expect(await approveWeek()).toEqual({ approvedCount: 1 });
  });
});

test("nobody but an admin edits or approves their own time", async () => {
  for (const [actor, expectedCode, approvedCount] of [
    [fixture.supervisor, "own_time", 0],
    [fixture.admin, undefined, 1]
  ]) {
    const { inId, outId } = await fixture.recordEntry("11 17:00", "11 22:00", { actor });
    const paidUntil = parseTime("11 23:00");
    const change = await fixture.sendChange([{ action: "edit", punchId: outId, at: paidUntil }], {
      actor,
      employeeId: actor.id
    });
    const approval = await actor.send(hoursRoutes.approveEntry, {
      params: { entryId: inId },
      body: { start: parseTime("11 17:00"), paidUntil, exceptions: [] }
    });
    expect([change.body.code, approval.body.code]).toEqual([expectedCode, expectedCode]);
    expect(await approveWeek(actor)).toEqual({ approvedCount });
  }
});

test("a started shift with no punch is an exception until it is reviewed or a queued punch arrives", async () => {
  const shift = await fixture.createShift("11 17:00", "11 20:00");
  await fixture.createShift("11 20:00", "11 23:00");
  await fixture.createShift("12 17:00", "12 23:00");
  await fixture.createShift("14 17:00", "14 23:00");
  server.clock.setInstant(parseTime("13 12:00"));
  expect(await fixture.listExceptions()).toEqual([["no_punch"], ["no_punch"]]);

  await fixture.supervisor.call(hoursRoutes.reviewShift, {
    body: { shiftId: shift.id, reason: "Called in sick" }
  });
  await fixture.recordEntry("12 17:00", "12 23:00");
  expect((await fixture.getTimesheet()).rows).toMatchObject([
    { status: "reviewed", lastReview: { actorName: "Teresa", reason: "Called in sick" } },
    { status: "ready" }
  ]);
});

test("the list is filtered and paged by name, and the summary counts the whole week", async () => {
  for (const name of ["Zoe", "Ben", "Émile"]) {
    const actor = await fixture.createMember("employee", { name, jobIds: [fixture.tower.id] });
    await fixture.recordEntry("11 17:00", "11 18:00", { actor });
    if (name !== "Ben") await fixture.recordEntry("12 17:00", "12 18:00", { actor, lat: 41.907 });
  }
  await fixture.sendPunch("in", "13 17:00", { jobId: fixture.plaza.id });
  const listTimesheets = (fields) =>
    fixture.supervisor.call(hoursRoutes.listTimesheets, { query: { weekStart, ...fields } });
  const listNames = async (fields) =>
    (await listTimesheets(fields)).items.map(({ employeeName }) => employeeName);

  expect(await listNames()).toEqual(["Ana", "Ben", "Émile", "Zoe"]);
  expect(await listNames({ exception: "missing_out" })).toEqual(["Ana"]);
  expect(await listNames({ jobId: fixture.plaza.id })).toEqual(["Ana"]);
  expect(await listNames({ date: "2027-01-12", search: "emile" })).toEqual(["Émile"]);
  const firstPage = await listTimesheets({ status: "exception", limit: 2 });
  expect(firstPage.items[1]).toMatchObject({
    employeeName: "Émile",
    paidSeconds: 7200,
    rows: [{ date: "2027-01-12" }]
  });
  expect(await listNames({ status: "exception", cursor: firstPage.nextCursor })).toEqual(["Zoe"]);

  expect(await fixture.supervisor.call(hoursRoutes.getTimekeepingSummary, { query: { weekStart } })).toEqual({
    employeeCount: 4,
    paidSeconds: 18_000,
    unapprovedSeconds: 18_000,
    openCount: 1,
    exceptionCount: 3,
    approvableCount: 3,
    countsByException: { missing_out: 1, outside_geofence: 2 },
    isWholeOrganisation: true
  });
});

describe("the payroll export", () => {
  const exportLines = async (route, actor = fixture.admin, weekCount = 1) =>
    (await actor.call(route, { query: { weekStart, weekCount } })).toString().split("\r\n").slice(1, -1);

  test("totals count overtime by workweek, mark what is unapproved and keep a deactivated employee", async () => {
    for (const day of [11, 12, 13, 18, 19, 20, 21, 22])
      await fixture.recordEntry(`${day} 08:00`, `${day} 18:00:09`);
    await fixture.sendPunch("in", "23 08:00");
    await approveWeek();
    await fixture.admin.call(membershipRoutes.setMembershipActive, {
      params: { id: fixture.employee.id },
      body: { active: false }
    });
    expect(await exportLines(payrollRoutes.exportTotals)).toEqual([
      '"=""0042""",Ana,2027-01-11,2027-01-17,30.01,0,30.01,0,Approved,0,0,'
    ]);
    expect(await exportLines(payrollRoutes.exportTotals, fixture.supervisor, 2)).toEqual([
      '"=""0042""",Ana,2027-01-11,2027-01-24,70.01,10.01,80.02,50.01,Unapproved,1,1,Missing clock-out'
    ]);
  });

  test("detail lists paid breaks, travel, open entries and exceptions, and keeps reasons as text", async () => {
    const first = await fixture.recordEntry("11 17:00", "11 19:00", { outReason: "break" });
    await fixture.recordEntry("11 19:15", "11 21:00", { outReason: "travel" });
    const last = await fixture.recordEntry("11 21:20", "11 23:00", { jobId: fixture.plaza.id });
    await fixture.sendChange([{ action: "edit", punchId: first.inId, at: parseTime("11 16:30") }], {
      reason: "-mop lobby"
    });
    await fixture.sendChange([{ action: "edit", punchId: last.outId, at: parseTime("11 23:20") }], {
      reason: "=2+3"
    });
    await fixture.sendApproval(first.inId);
    await fixture.createShift("12 17:00", "12 23:00");
    await fixture.sendPunch("out", "13 09:00");
    await fixture.sendPunch("in", "14 17:00");

    const tower = '"=""0101""",Tower';
    const expectedLines = [
      `2027-01-11,${tower},Entry,2027-01-11 16:30:00,2027-01-11 19:00:00,America/Chicago,2.5,0.25,0,2.75,Approved,,Teresa,'-mop lobby`,
      `2027-01-11,${tower},Entry,2027-01-11 19:15:00,2027-01-11 21:00:00,America/Chicago,1.75,0,0.3333,2.0833,Unapproved,,,`,
      `2027-01-11,,Peña Plaza,Entry,2027-01-11 21:20:00,2027-01-11 23:20:00,America/Chicago,2,0,0,2,Unapproved,,Teresa,'=2+3`,
      `2027-01-12,${tower},Shift with no punch,2027-01-12 17:00:00,2027-01-12 23:00:00,America/Chicago,0,0,0,0,Not counted,Shift with no punch,,`,
      `2027-01-13,${tower},Conflicting punch,2027-01-13 09:00:00,,America/Chicago,0,0,0,0,Not counted,Conflicting punch,,`,
      `2027-01-14,${tower},Entry,2027-01-14 17:00:00,,America/Chicago,0,0,0,0,Open,Missing clock-out,,`
    ];
    expect(await exportLines(payrollRoutes.exportDetail)).toEqual(
      expectedLines.map((line) => `"=""0042""",Ana,2027-01-11,${line}`)
    );
  });

  test("a supervisor with some of the jobs gets their detail but no totals", async () => {
    const actor = await fixture.createMember("supervisor", { jobIds: [fixture.plaza.id] });
    await fixture.recordEntry("11 17:00", "11 19:00");
    await fixture.recordEntry("12 17:00", "12 19:00", { jobId: fixture.plaza.id });
    expect(await exportLines(payrollRoutes.exportDetail, actor)).toEqual([
      expect.stringContaining("Peña Plaza")
    ]);
    expect(await actor.send(payrollRoutes.exportTotals, { query: { weekStart } })).toMatchObject({
      status: 409,
      body: { code: "whole_organisation_required" }
    });
  });

  test("more employees than fit one batch are each listed, approved and exported once, by name", async () => {
    const expectedNames = Array.from({ length: 130 }, (_value, index) => `Worker ${100 + index}`);
    await server.dependencies.database.pool.query(
      `
      with new_users as (
        insert into users (email, name)
        select gen_random_uuid() || '@example.com', name from unnest($1::text[]) as name returning *
      ), new_memberships as (
        insert into memberships (id, org_id, user_id, role, grants, name, invited_email)
        select id, $2, id, 'employee', '{clock}', name, email from new_users returning *
      )
      insert into punches (id, org_id, employee_id, job_id, entry_id, type, out_reason, status, at, device_time,
        received_at, in_geofence, flags)
      select punch.id, org_id, member.id, $3, member.id, type, out_reason, 'accepted', at, at, at, true, '{}'
      from new_memberships member, lateral (values
        (member.id, 'in'::punch_type, null::punch_out_reason, timestamptz '2027-01-12 15:00Z'),
        (gen_random_uuid(), 'out', 'end_of_shift', '2027-01-12 17:00Z')) as punch (id, type, out_reason, at)`,
      [expectedNames, fixture.orgId, fixture.tower.id]
    );

    const listPage = (cursor) =>
      fixture.admin.call(hoursRoutes.listTimesheets, { query: { weekStart, cursor } });
    const firstPage = await listPage();
    const items = [...firstPage.items, ...(await listPage(firstPage.nextCursor)).items];
    expect(items.map(({ employeeName }) => employeeName)).toEqual(expectedNames);
    expect(await approveWeek()).toEqual({ approvedCount: 130 });
    expect(await exportLines(payrollRoutes.exportTotals)).toEqual(
      expectedNames.map((name) => `,${name},2027-01-11,2027-01-17,2,0,2,0,Approved,0,0,`)
    );
  });

  test("a range of more than 6 workweeks is refused", async () => {
    await expect(exportLines(payrollRoutes.exportDetail, fixture.admin, 7)).rejects.toThrow("answered 400");
  });
});

test("totals need an archived job in scope only for a period that has punches there", async () => {
  const { id: jobId } = await fixture.createJob();
  const actor = await fixture.createMember("employee", { jobIds: [jobId] });
  await fixture.recordEntry("13 08:00", "13 16:00", { actor, jobId });
  await fixture.admin.call(jobRoutes.archiveJob, { params: { id: jobId } });
  const exportTotals = (weekStart) =>
    fixture.supervisor.send(payrollRoutes.exportTotals, { query: { weekStart } });
  expect((await exportTotals("2027-01-11")).body.code).toBe("whole_organisation_required");
  expect((await exportTotals("2027-01-18")).status).toBe(200);
});
