import { execFile } from "node:child_process";
import { randomBytes, randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import { promisify } from "node:util";
import { accountRoutes } from "@crewpost/core/accounts/routes";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { customerRoutes } from "@crewpost/core/customers/routes";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import { createApiCaller } from "@crewpost/dev/api/createApiCaller";
import { createTemporaryDatabase } from "@crewpost/dev/database/createTemporaryDatabase";
import { dropDatabase, getDatabaseUrl, runAsDatabaseAdmin } from "@crewpost/dev/database/databaseAdmin";
import { startMailInbox } from "@crewpost/dev/fakes/startMailInbox";
import { startTcpProxy } from "@crewpost/dev/fakes/startTcpProxy";
import { startServerProcess } from "@crewpost/dev/server/startServerProcess";
import { migrationsDirectory } from "@crewpost/server/paths";
import { createDatabase } from "@crewpost/server/shared/database/database";
import { createLogger } from "@crewpost/server/shared/logging/createLogger";
import { expect, onTestFinished, test } from "vitest";
import { takeMail } from "../support/takeMail";

const runCommand = promisify(execFile);
const commonSettings = { PUBLIC_URL: "http://localhost", MAIL_FROM: "no-reply@example.com" };

const runOperator = (settings, commandLine) =>
  runCommand("npm", ["run", "--silent", "operator", "--", ...commandLine.split(" ")], {
    env: { ...process.env, ...commonSettings, ...settings }
  });
const createOrganisation = (settings) =>
  runOperator(
    settings,
    "create-organisation --name Acme --timezone America/Chicago --admin-email Owner@Example.com --admin-name Owner"
  );

async function createUnprivilegedDatabase() {
  const name = `crewpost_temporary_${randomBytes(6).toString("hex")}`;
  await runAsDatabaseAdmin(async (client) => {
    await client.query(`create role ${name} login password '${name}'; grant ${name} to current_user`);
    await client.query(`create database ${name} owner ${name} template template0 encoding 'UTF8'`);
  });
  onTestFinished(() =>
    runAsDatabaseAdmin((client) => dropDatabase(client, name).then(() => client.query(`drop role ${name}`)))
  );
  return Object.assign(new URL(getDatabaseUrl(name)), { username: name, password: name }).href;
}

test("as a role that is not a superuser, two processes migrate once, the operator creates an organisation and its admin clocks in", async () => {
  const inbox = await startMailInbox();
  const settings = { DATABASE_URL: await createUnprivilegedDatabase(), SMTP_URL: inbox.smtpUrl };
  const servers = await Promise.all([startServerProcess(settings), startServerProcess(settings)]);
  onTestFinished(() => Promise.all([...servers.map((server) => server.stop()), inbox.close()]));
  let log = "";
  for (const server of servers) server.process.stdout.on("data", (chunk) => (log += chunk));

  const { stdout: migrationCount } = await runCommand("psql", [
    settings.DATABASE_URL,
    "-XAtc",
    "select count(*) from kysely_migration"
  ]);
  expect(Number(migrationCount)).toBe(readdirSync(migrationsDirectory).length);

  const { stdout } = await createOrganisation(settings);
  const [orgId] = /[0-9a-f-]{36}/.exec(stdout);
  const invitation = await takeMail(inbox, "owner@example.com", /Acme invited you/);
  const { token } = await createApiCaller(servers[0].url).call(accountRoutes.verifyMagicLink, {
    body: { token: invitation.token }
  });
  const admin = createApiCaller(servers[1].url, { token, orgId });
  const account = await admin.call(customerRoutes.createCustomerAccount, {
    body: { id: randomUUID(), name: "Meridian" }
  });
  const position = { lat: 41.881234, lng: -87.631234 };
  const job = await admin.call(jobRoutes.createJob, {
    body: {
      id: randomUUID(),
      customerAccountId: account.id,
      name: "Tower",
      address: "1 Main St",
      ...position
    }
  });
  const punch = await admin.send(clockRoutes.createPunch, {
    body: { id: randomUUID(), jobId: job.id, type: "in", at: new Date().toISOString(), ...position }
  });
  expect(punch).toMatchObject({ status: 201, body: { inGeofence: true } });

  await expect.poll(() => log).toContain(`"reqId":"${punch.headers.get("x-request-id")}"`);
  expect(
    [token, invitation.token, "41.881234", "owner@example.com"].filter((secret) => log.includes(secret))
  ).toEqual([]);

  await runOperator(settings, `set-licence --org-id ${orgId} --active false`);
  expect((await admin.send(clockRoutes.getClockStatus)).body.code).toBe("licence_inactive");
  await expect(runOperator(settings, `set-licence --org-id ${randomUUID()} --active true`)).rejects.toThrow(
    /does not exist/
  );
}, 240_000);

test.each([
  ["a missing setting", { SMTP_URL: "" }, /^Invalid settings:\nSMTP_URL must be set.*\n$/],
  ["a missing database", {}, /^Cannot open .* DATABASE_URL:\ndatabase "crewpost_missing" does not exist\n$/]
])("%s stops the start with a message that names it", async (_name, settings, expectedMessage) => {
  const env = {
    ...process.env,
    ...commonSettings,
    DATABASE_URL: getDatabaseUrl("crewpost_missing"),
    SMTP_URL: "smtp://localhost",
    ...settings
  };
  await expect(
    runCommand(process.execPath, ["--no-warnings", "--import", "tsx", "server/src/main.ts"], { env })
  ).rejects.toMatchObject({ code: 1, stderr: expect.stringMatching(expectedMessage) });
});

test("JIT is turned off without a start-up option, which PgBouncer refuses", async () => {
  const { url, drop } = await createTemporaryDatabase();
  const { pool } = createDatabase(url, createLogger("error"));
  onTestFinished(() => pool.end().then(drop));
  const { rows } = await pool.query("select setting, source from pg_settings where name = 'jit'");
  expect(rows).toEqual([{ setting: "off", source: "session" }]);
});

test("the operator is told when the invitation cannot be sent", async () => {
  const [database, inbox] = await Promise.all([createTemporaryDatabase(), startMailInbox()]);
  const smtpProxy = await startTcpProxy(inbox.smtpUrl);
  onTestFinished(() => Promise.all([database.drop(), smtpProxy.close(), inbox.close()]));
  smtpProxy.setAvailable(false);
  const settings = { DATABASE_URL: database.url, SMTP_URL: smtpProxy.url };
  expect((await createOrganisation(settings)).stderr).toContain("Cannot send through SMTP_URL");
});
