import { randomUUID } from "node:crypto";
import { hoursRoutes } from "@crewpost/core/hours/routes";
import { beforeEach, expect, test } from "vitest";
import { createHoursFixture, parseTime } from "../support/createHoursFixture";
import { registerTestServer } from "../support/registerTestServer";

const now = "2027-01-20T18:00:00.000Z";
const server = registerTestServer({ now });
let fixture;

beforeEach(async () => {
  fixture = await createHoursFixture(server);
});

const sendCorrection = (fields) =>
  fixture.employee.send(hoursRoutes.createCorrection, {
    body: { id: randomUUID(), jobId: fixture.tower.id, reason: "Phone died", deviceTime: now, ...fields }
  });
const sendAnswer = ({ body: { id } }, status) =>
  fixture.supervisor.send(hoursRoutes.answerCorrection, {
    params: { correctionId: id },
    body: { status, reason: "Asked the guard" }
  });
const missedTimes = { inAt: parseTime("11 17:00"), outAt: parseTime("11 23:00") };

test("a correction follows an entry that moved to another job while the correction was queued", async () => {
  const { inId, outId } = await fixture.recordEntry("11 17:00", "11 22:00");
  const jobId = fixture.plaza.id;
  await fixture.sendChange([inId, outId].map((punchId) => ({ action: "edit", punchId, jobId })));
  const { body } = await sendCorrection({ entryId: inId, outAt: parseTime("11 23:00") });
  const plazaSupervisor = await fixture.createMember("supervisor", { jobIds: [jobId] });
  expect((await plazaSupervisor.call(hoursRoutes.listPendingCorrections)).items).toMatchObject([
    { id: body.id }
  ]);
});

test("a correction for a missed entry adds it once accepted, which clears the shift with no punch", async () => {
  await fixture.createShift("11 17:00", "11 23:00");
  const correction = await sendCorrection(missedTimes);
  expect(await fixture.listExceptions()).toEqual([["no_punch"], ["correction"]]);
  expect((await fixture.supervisor.call(hoursRoutes.listPendingCorrections)).items).toMatchObject([
    { employeeName: "Ana", date: "2027-01-11" }
  ]);

  const answers = await Promise.all([sendAnswer(correction, "accepted"), sendAnswer(correction, "accepted")]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await fixture.getTimesheet()).toMatchObject({
    paidSeconds: 21_600,
    rows: [{ status: "ready" }],
    corrections: [{ status: "accepted", answeredByName: "Teresa", answer: "Asked the guard" }]
  });
});

test.each([
  ["accepted", 21_600],
  ["declined", 18_000]
])("a correction of one time blocks approval until it is %s", async (status, paidSeconds) => {
  const { inId } = await fixture.recordEntry("11 17:00", "11 22:00");
  const correction = await sendCorrection({ entryId: inId, outAt: missedTimes.outAt });
  expect((await fixture.sendApproval(inId)).body.code).toBe("correction_pending");
  await sendAnswer(correction, status);
  await fixture.sendApproval(inId);
  expect(await fixture.getTimesheet()).toMatchObject({ paidSeconds, rows: [{ status: "approved" }] });
});

test("a correction that syncs after its entry was approved or voided is kept as an exception", async () => {
  const approved = await fixture.recordEntry("11 17:00", "11 22:00");
  const voided = await fixture.recordEntry("12 17:00", "12 22:00");
  await fixture.sendApproval(approved.inId);
  await fixture.sendChange([voided.inId, voided.outId].map((punchId) => ({ action: "void", punchId })));
  const corrections = [
    await sendCorrection({ entryId: approved.inId, outAt: parseTime("11 23:00") }),
    await sendCorrection({ entryId: voided.inId, outAt: parseTime("12 23:00") })
  ];
  expect(await fixture.listExceptions()).toEqual([["correction"], ["correction"]]);
  expect((await sendAnswer(corrections[0], "accepted")).body.code).toBe("entry_locked");
  expect((await sendAnswer(corrections[1], "accepted")).body.code).toBe("entry_voided");
});

test("a correction is refused with impossible times or another person's entry", async () => {
  const entryId = await fixture.sendPunch("in", "11 17:00", { actor: fixture.supervisor });
  expect((await sendCorrection({ ...missedTimes, entryId })).status).toBe(404);
  for (const outAt of [null, parseTime("11 16:00"), parseTime("14 17:00")])
    expect((await sendCorrection({ ...missedTimes, outAt })).status).toBe(400);
  expect((await sendCorrection({ inAt: now, outAt: parseTime("20 13:00") })).body.code).toBe("in_the_future");
});
