import { randomUUID } from "node:crypto";
import { accountRoutes } from "@crewpost/core/accounts/routes";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { customerRoutes } from "@crewpost/core/customers/routes";
import { healthRoutes } from "@crewpost/core/health/routes";
import { createApiCaller } from "@crewpost/dev/api/createApiCaller";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { createTemporaryDatabase } from "@crewpost/dev/database/createTemporaryDatabase";
import { startMailInbox } from "@crewpost/dev/fakes/startMailInbox";
import { startTcpProxy } from "@crewpost/dev/fakes/startTcpProxy";
import { startServerProcess } from "@crewpost/dev/server/startServerProcess";
import { createDatabase } from "@crewpost/server/shared/database/database";
import { systemClock } from "@crewpost/server/shared/dependencies";
import { createLogger } from "@crewpost/server/shared/logging/createLogger";
import { enqueueTasks } from "@crewpost/server/shared/tasks/defineTask";
import { maintainQueueTask } from "@crewpost/server/shared/tasks/maintainQueueTask";
import { afterEach, beforeEach, expect, test } from "vitest";
import { openSocket } from "../support/openSocket";
import { takeMail } from "../support/takeMail";
import { waitUntil } from "../support/waitUntil";

let temporaryDatabase, database, inbox, databaseProxy, smtpProxy, server, admin, job;

beforeEach(async () => {
  [temporaryDatabase, inbox] = await Promise.all([createTemporaryDatabase(), startMailInbox()]);
  [databaseProxy, smtpProxy] = await Promise.all([
    startTcpProxy(temporaryDatabase.url),
    startTcpProxy(inbox.smtpUrl)
  ]);
  server = await startServerProcess({ DATABASE_URL: databaseProxy.url, SMTP_URL: smtpProxy.url });
  database = createDatabase(temporaryDatabase.url, createLogger("error"));
  const organisation = await setUpOrganisation({
    url: server.url,
    dependencies: { database, clock: systemClock }
  });
  admin = organisation.admin;
  job = await organisation.createJob();
  await takeMail(inbox, admin.email, /invited you/);
});

afterEach(async () => {
  await server.stop("SIGKILL");
  await Promise.all([database.pool.end(), databaseProxy.close(), smtpProxy.close(), inbox.close()]);
  await temporaryDatabase.drop();
});

const sendClockIn = () =>
  admin.send(clockRoutes.createPunch, {
    body: { id: randomUUID(), jobId: job.id, type: "in", at: new Date().toISOString() }
  });
const requestMagicLink = () => admin.send(accountRoutes.requestMagicLink, { body: { email: admin.email } });
const countRows = async (source) => (await database.pool.query(`select from ${source}`)).rowCount;

test("with SMTP down, requests answer and the mail goes out later", async () => {
  smtpProxy.setAvailable(false);
  expect((await requestMagicLink()).status).toBe(202);
  await waitUntil(() => countRows("graphile_worker.jobs where last_error is not null"), "a failed delivery");
  smtpProxy.setAvailable(true);
  const { token } = await takeMail(inbox, admin.email, /sign-in code/);
  expect((await admin.send(accountRoutes.verifyMagicLink, { body: { token } })).status).toBe(200);
});

test("with PostgreSQL away, requests get 503; then requests, realtime events and worker tasks recover", async () => {
  const socket = await openSocket(server.url, admin);
  let log = "";
  server.process.stdout.on("data", (chunk) => (log += chunk));
  databaseProxy.setAvailable(false);
  const results = [
    await admin.send(healthRoutes.getHealth),
    await sendClockIn(),
    await requestMagicLink(),
    await admin.send(customerRoutes.createCustomerAccount, { body: { id: randomUUID(), name: "Meridian" } })
  ];
  expect(results.map(({ status }) => status)).toEqual([503, 503, 503, 503]);
  // Long enough for the worker's polls to fail too.
  await waitUntil(() => log.split("LISTEN connection lost").length > 10, "ten failed reconnects");

  socket.messages.length = 0;
  databaseProxy.setAvailable(true);
  await expect.poll(() => socket.messages).toContainEqual({ type: "ready" });
  expect((await sendClockIn()).status).toBe(201);
  await expect.poll(socket.listTopics).toContain("punches");
  await requestMagicLink();
  expect((await takeMail(inbox, admin.email, /sign-in code/)).code).toHaveLength(8);
});

test("a mail that a killed process was sending goes out from another process after 3 minutes", async () => {
  const lockClient = await database.pool.connect();
  await lockClient.query("begin; lock table mail_challenges");
  await requestMagicLink();
  const lockedMail = "graphile_worker.jobs where task_identifier = 'sendMagicLink' and locked_at is not null";
  await waitUntil(() => countRows(lockedMail), "the mail task to start");
  await server.stop("SIGKILL");
  lockClient.release(true);
  server = await startServerProcess({ DATABASE_URL: databaseProxy.url, SMTP_URL: smtpProxy.url });

  // The worker reads PostgreSQL's clock, so the test ages the lock instead of waiting.
  const setLockAge = (age) =>
    database.pool.query(
      "update graphile_worker._private_jobs set locked_at = now() - $1::interval where locked_at is not null",
      [age]
    );
  await setLockAge("2 minutes");
  await maintainQueueTask.run({ database });
  expect(await countRows(`${lockedMail} and attempts = 1`)).toBe(1);
  await setLockAge("181 seconds");
  await enqueueTasks(database.db, maintainQueueTask, [{}]);
  expect((await takeMail(inbox, admin.email, /sign-in code/)).code).toHaveLength(8);
});

test("writes that wait for a lock leave connections for a punch, and then all succeed", async () => {
  const lockClient = await database.pool.connect();
  await lockClient.query("begin; lock table write_receipts");
  const writes = Array.from({ length: 30 }, (_, index) =>
    admin.send(customerRoutes.createCustomerAccount, { body: { id: randomUUID(), name: `Account ${index}` } })
  );
  try {
    await expect
      .poll(() => countRows("pg_locks where relation = 'write_receipts'::regclass and not granted"))
      .toBeGreaterThanOrEqual(6);
    expect((await sendClockIn()).status).toBe(201);
  } finally {
    lockClient.release(true);
  }
  expect((await Promise.all(writes)).map(({ status }) => status)).toEqual(Array(30).fill(201));
});

test("SIGTERM, even when repeated, finishes the request in flight and then exits cleanly", async () => {
  await openSocket(server.url, admin);
  const lockClient = await database.pool.connect();
  await lockClient.query("begin; lock table punch_versions");
  const response = sendClockIn();
  await waitUntil(
    () => countRows("pg_locks where relation = 'punch_versions'::regclass and not granted"),
    "the punch to wait for the lock"
  );

  const exit = server.stop("SIGTERM");
  await waitUntil(
    () =>
      createApiCaller(server.url)
        .send(healthRoutes.getHealth)
        .then(
          ({ status }) => status === 503,
          () => true
        ),
    "the server to refuse new requests"
  );
  server.process.kill("SIGTERM");
  lockClient.release(true);
  expect((await response).status).toBe(201);
  await exit;
  expect(server.process.exitCode).toBe(0);
});
