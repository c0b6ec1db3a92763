import { randomUUID } from "node:crypto";
import { fileRoutes } from "@crewpost/core/files/routes";
import { instructionRoutes } from "@crewpost/core/instructions/routes";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { uploadPhoto } from "@crewpost/dev/files/uploadFiles";
import { beforeEach, expect, test } from "vitest";
import { buildSection, publishSections } from "../support/instructions";
import { registerTestServer } from "../support/registerTestServer";
import { createAccessFixture } from "./access/accessFixture";

const server = registerTestServer({ now: "2027-01-12T18:00:00Z" });
const arrival = buildSection("When you arrive");
const closing = buildSection("Closing up");

let admin, supervisor, employee, customer, job, createMember, createJob, params;
beforeEach(async () => {
  ({ admin, supervisor, employee, customer, job, createMember, createJob } =
    await createAccessFixture(server));
  params = { jobId: job.id };
});

function sendVersion(baseVersion, sections) {
  return admin.send(instructionRoutes.publishInstructions, {
    params,
    body: { id: randomUUID(), baseVersion, sections }
  });
}

function acknowledgeVersion(actor, version, deviceTime = "2027-01-12T18:00:00Z") {
  return actor.send(instructionRoutes.acknowledgeInstructions, {
    params,
    body: { id: randomUUID(), version, deviceTime }
  });
}

async function createReliefGuard() {
  const guard = await createMember("employee", { name: "Relief Guard" });
  const times = { start: "2027-01-13T00:00:00Z", end: "2027-01-13T08:00:00Z" };
  await admin.call(scheduleRoutes.createShift, {
    body: { id: randomUUID(), jobId: job.id, employeeId: guard.id, ...times }
  });
  return guard;
}

const getFileStatus = async (actor, id) => (await actor.send(fileRoutes.getFile, { params: { id } })).status;

test("each change is a new version that marks only the edited sections, and the earlier one stays as it was", async () => {
  const id = await publishSections(admin, job.id, [arrival, closing]);
  await publishSections(admin, job.id, [{ ...closing, body: "Set the alarm." }, arrival], "New alarm");
  expect((await employee.call(instructionRoutes.getInstructions, { params })).latest).toMatchObject({
    version: 2,
    changeNote: "New alarm",
    publishedByName: "Test Admin",
    sections: [
      { body: "Set the alarm.", changedInVersion: 2 },
      { title: "When you arrive", changedInVersion: 1 }
    ]
  });
  expect(await supervisor.call(instructionRoutes.getInstructionVersion, { params: { id } })).toMatchObject({
    version: 1,
    sections: [arrival, closing]
  });
});

test("publishing unchanged sections, as after a lost response, adds no version", async () => {
  await sendVersion(0, [arrival]);
  expect((await sendVersion(0, [arrival])).body.version).toBe(1);
});

test("of several edits to the same version, at once or later, only one is published", async () => {
  const results = await Promise.all([sendVersion(0, [arrival]), sendVersion(0, [closing])]);
  results.push(await sendVersion(0, [arrival, closing]));
  expect(results.map(({ body }) => body.code ?? body.version).sort()).toEqual([
    1,
    "instructions_outdated",
    "instructions_outdated"
  ]);
});

test("the supervisor sees the version acknowledged by each person who can read the instructions", async () => {
  await createReliefGuard();
  await createMember("employee", { name: "Clock Only", grants: ["clock"], jobIds: [job.id] });
  await sendVersion(0, [arrival]);
  await sendVersion(1, [closing]);
  await acknowledgeVersion(employee, 1);
  await acknowledgeVersion(supervisor, 2);
  await acknowledgeVersion(supervisor, 1);
  const { items } = await supervisor.call(instructionRoutes.listInstructionReaders, { params, query: {} });
  expect(items.map(({ name, acknowledgedVersion }) => [name, acknowledgedVersion])).toEqual([
    ["Relief Guard", 0],
    ["Test employee", 1],
    ["Test supervisor", 2]
  ]);
});

test("a version that does not exist cannot be acknowledged in advance", async () => {
  await sendVersion(0, [arrival]);
  expect((await acknowledgeVersion(employee, 2)).status).toBe(404);
});

test("a relief guard's acknowledgement keeps its time when it arrives after the job has left their scope", async () => {
  const guard = await createReliefGuard();
  await sendVersion(0, [arrival]);
  server.clock.setInstant("2027-01-20T18:00:00Z");
  expect((await guard.send(instructionRoutes.getInstructions, { params })).status).toBe(404);
  await acknowledgeVersion(guard, 1, "2027-01-13T00:05:00Z");
  const rows = server.db.selectFrom("instructionAcknowledgements").select("acknowledgedAt");
  expect(await rows.where("employeeId", "=", guard.id).execute()).toEqual([
    { acknowledgedAt: "2027-01-13T00:05:00.000Z" }
  ]);
});

test("a phone is told to keep the instructions of assigned and relief jobs, but not every job of an admin", async () => {
  await sendVersion(0, [arrival]);
  await publishSections(admin, (await createJob()).id, [closing]);
  const listStatuses = async (actor) =>
    (await actor.call(instructionRoutes.listInstructionStatuses, { query: {} })).items;
  const expectedStatuses = [{ jobId: job.id, version: 1, acknowledgedVersion: 0 }];
  expect(await listStatuses(employee)).toEqual(expectedStatuses);
  expect(await listStatuses(await createReliefGuard())).toEqual(expectedStatuses);
  expect(await listStatuses(admin)).toEqual([]);
});

test("the job's customer, and staff without jobs.view, get neither the instructions nor their files", async () => {
  const photoId = await uploadPhoto(admin);
  await sendVersion(0, [{ ...arrival, photoIds: [photoId] }]);
  for (const actor of [customer, await createMember("employee", { grants: ["clock"], jobIds: [job.id] })]) {
    expect((await actor.send(instructionRoutes.getInstructions, { params })).status).toBe(403);
    expect(await getFileStatus(actor, photoId)).toBe(404);
  }
});

test("a removed photo stays readable in the history, but not to employees", async () => {
  const photoId = await uploadPhoto(admin);
  await sendVersion(0, [{ ...arrival, photoIds: [photoId] }]);
  await sendVersion(1, [arrival]);
  expect([await getFileStatus(supervisor, photoId), await getFileStatus(employee, photoId)]).toEqual([
    200, 404
  ]);
});
