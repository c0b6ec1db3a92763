import { randomUUID } from "node:crypto";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import { insertMemberships } from "@crewpost/server/features/memberships/membershipWrites";
import { sql } from "kysely";
import pg from "pg";
import { beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { buildInstant, createScheduleFixture, waitForTasks } from "../support/createScheduleFixture";
import { sendImport } from "../support/importFiles";
import { registerTestServer } from "../support/registerTestServer";
import { waitUntil } from "../support/waitUntil";

const server = registerTestServer({ now: buildInstant("12:00") });

test("foreign key checks read each of 2,000 new people once, although statistics say one person to an organisation", async () => {
  const { orgId, createJob } = await setUpOrganisation(server);
  const job = await createJob();
  await setUpOrganisation(server);
  await sql`analyze memberships`.execute(server.db);
  const people = Array.from({ length: 2000 }, (_value, index) => ({
    id: randomUUID(),
    name: `Person ${index}`,
    email: `p${index}@example.com`,
    role: "employee" as const,
    grants: [],
    jobIds: [job.id],
    customerAccountId: null,
    employeeNumber: null,
    phone: null
  }));
  const { rows } = await server.db.transaction().execute(async (transaction) => {
    await insertMemberships(transaction, orgId, people);
    return sql<{ rowCount: number }>`select seq_tup_read + idx_tup_fetch as row_count
      from pg_stat_xact_user_tables where relname = 'memberships'`.execute(transaction);
  });
  expect(rows[0].rowCount).toBeGreaterThanOrEqual(2000);
  expect(rows[0].rowCount).toBeLessThan(4000);
});

describe("an import that has yet to commit", () => {
  beforeAll(async () => {
    const { pool } = server.dependencies.database;
    await pool.query(`create function wait_for_test() returns trigger language plpgsql
      as 'begin perform pg_advisory_xact_lock_shared(1); return null; end'`);
    for (const table of ["jobs", "audit_events", "shift_series", "benefit_balances"])
      await pool.query(`create constraint trigger wait_for_test after insert or update on ${table}
        initially deferred for each row execute function wait_for_test()`);
  });

  /** Starts an import that stops at its commit, holding all its locks, until `commitImport` is called. */
  async function startImport(kind, buildContent) {
    const fixture = await createScheduleFixture(server);
    const job = await fixture.createJob({ jobNumber: "J1" });
    const employee = await fixture.createEmployee("Cara Diaz", { employeeNumber: "E1", jobIds: [job.id] });
    await employee.call(clockRoutes.getClockStatus);

    const client = new pg.Client(server.databaseUrl);
    await client.connect();
    onTestFinished(() => client.end());
    await client.query("select pg_advisory_lock(1)");
    const result = sendImport(fixture.admin, kind, buildContent(employee));
    await waitUntil(async () => {
      const { rowCount } = await client.query(
        "select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))"
      );
      return rowCount;
    }, "the import's commit");
    return {
      fixture,
      employee,
      clockIn: () => fixture.sendPunch(employee, "in", "12:00", { jobId: job.id }),
      async commitImport() {
        await client.query("select pg_advisory_unlock(1)");
        expect((await result).status).toBe(200);
      }
    };
  }

  const buildSchedule = () => "job_number,employee_number,days,start,end\nJ1,E1,Tue,13:00,17:00";

  test.each([
    ["jobs", () => "job_number,name,customer,address,lat,lng\nJ1,Renamed,Meridian,1 Main,41.88,-87.63"],
    ["people", ({ email }) => `name,email,role,employee_number\nCara Diaz,${email},employee,E2`],
    ["balances", () => "employee_number,pto_hours,sick_hours\nE1,8,4"]
  ])("of %s does not block a punch", async (kind, buildContent) => {
    const { clockIn, commitImport } = await startImport(kind, buildContent);
    expect((await clockIn()).status).toBe("accepted");
    await commitImport();
  });

  test("of schedules does not block a punch, which then joins the imported shift", async () => {
    const { employee, clockIn, commitImport } = await startImport("schedules", buildSchedule);
    expect(await clockIn()).toMatchObject({ status: "accepted", shiftId: null });
    await commitImport();
    await waitForTasks(server.dependencies.database);
    const { punches, shifts } = await employee.call(clockRoutes.getClockStatus);
    expect(shifts[0]).toMatchObject({ id: punches[0].shiftId, start: "2027-01-12T19:00:00.000Z" });
  });
});
