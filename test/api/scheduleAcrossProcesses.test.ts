// Two production processes on real time, so pushes go through the production PushGateway.
import { randomUUID } from "node:crypto";
import { replacementRoutes } from "@crewpost/core/replacements/routes";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { createApiCaller } from "@crewpost/dev/api/createApiCaller";
import { postShift } from "@crewpost/dev/api/createShifts";
import { createTemporaryDatabase } from "@crewpost/dev/database/createTemporaryDatabase";
import { startMailInbox } from "@crewpost/dev/fakes/startMailInbox";
import { startLocalServer } from "@crewpost/dev/server/startLocalServer";
import { startServerProcess } from "@crewpost/dev/server/startServerProcess";
import { alertNoShowsTask } from "@crewpost/server/features/attendance/alertNoShowsTask";
import { createDatabase } from "@crewpost/server/shared/database/database";
import { createLogger } from "@crewpost/server/shared/logging/createLogger";
import { enqueueTasks } from "@crewpost/server/shared/tasks/defineTask";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createScheduleFixture, waitForTasks } from "../support/createScheduleFixture";
import { openSocket } from "../support/openSocket";
import { waitUntil } from "../support/waitUntil";

let temporaryDatabase, database, inbox, processes, fixture, employees;

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  const setupServer = await startLocalServer({ databaseUrl: temporaryDatabase.url });
  fixture = await createScheduleFixture(setupServer);
  employees = [];
  for (let index = 0; index < 50; index++) employees.push(await fixture.createEmployee(`Employee ${index}`));
  await waitForTasks(setupServer.dependencies.database);
  await setupServer.stop();

  database = createDatabase(temporaryDatabase.url, createLogger("error"));
  inbox = await startMailInbox();
  processes = await Promise.all(
    [1, 2].map(() => startServerProcess({ DATABASE_URL: temporaryDatabase.url, SMTP_URL: inbox.smtpUrl }))
  );
});

afterAll(async () => {
  await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
  await Promise.all([inbox.close(), database.pool.end()]);
  await temporaryDatabase.drop();
});

const createCaller = (actor, index) => createApiCaller(processes[index % 2].url, actor);
const listPushes = ({ messages }) => messages.filter(({ type }) => type === "push");

function createShift(employeeId, startOffsetMinutes) {
  const [start, end] = [startOffsetMinutes, 600].map((minutes) =>
    new Date(Date.now() + minutes * 60_000).toISOString()
  );
  return postShift(createCaller(fixture.supervisor, 0), { jobId: fixture.job.id, employeeId, start, end });
}

test("a no-show alert reaches the supervisor's installation on each process once, and the late punch follows", async () => {
  const { supervisor, ana, ben, orgId } = fixture;
  const sockets = await Promise.all(processes.map(({ url }) => openSocket(url, supervisor)));
  const colleagueSocket = await openSocket(processes[1].url, ben);
  await createShift(ana.id, -20);
  await enqueueTasks(database.db, alertNoShowsTask, Array(6).fill({}));
  await waitForTasks(database);
  await waitUntil(() => sockets.every((socket) => listPushes(socket).length > 0), "the push on both sockets");

  await fixture.sendPunch(createCaller(ana, 0), "in", "00:00", { at: new Date().toISOString() });
  await waitUntil(
    () => sockets.every((socket) => socket.listTopics().includes("punches")),
    "the punch on both sockets"
  );
  for (const socket of sockets)
    expect(listPushes(socket)).toMatchObject([
      { title: "No punch received from Ana Ruiz", data: { orgId, screen: "Attendance" } }
    ]);
  expect(inbox.mails.filter(({ to }) => to === supervisor.email)).toHaveLength(1);
  expect(listPushes(colleagueSocket)).toEqual([]);
  expect(colleagueSocket.listTopics()).toEqual([]);
});

test("50 simultaneous acceptances over two processes assign exactly one person", async () => {
  const supervisor = createCaller(fixture.supervisor, 1);
  const shift = await createShift(null, 120);
  const { id } = await supervisor.call(replacementRoutes.createOffer, {
    body: { id: randomUUID(), shiftId: shift.id, employeeIds: employees.map((employee) => employee.id) }
  });
  const results = await Promise.all(
    employees.map((employee, index) =>
      createCaller(employee, index).send(replacementRoutes.acceptOffer, { params: { id } })
    )
  );

  expect(results.map(({ status, body }) => `${status} ${body.code ?? body.status}`).sort()).toEqual([
    "200 filled",
    ...Array(49).fill("409 shift_already_covered")
  ]);
  const winnerId = employees[results.findIndex(({ status }) => status === 200)].id;
  expect(await supervisor.call(scheduleRoutes.getShift, { params: { id: shift.id } })).toMatchObject({
    status: "covered",
    employeeId: winnerId
  });
  expect(await database.db.selectFrom("replacementOffers").select("acceptedBy").execute()).toEqual([
    { acceptedBy: winnerId }
  ]);
});
