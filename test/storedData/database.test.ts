import { execFileSync } from "node:child_process";
import { accountRoutes } from "@crewpost/core/accounts/routes";
import { getRouteId } from "@crewpost/core/api/route";
import { fileRoutes } from "@crewpost/core/files/routes";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { payRoutes } from "@crewpost/core/pay/routes";
import { allRoutes } from "@crewpost/core/routes";
import { createApiCaller } from "@crewpost/dev/api/createApiCaller";
import { startLocalServer } from "@crewpost/dev/server/startLocalServer";
import { createDatabase } from "@crewpost/server/shared/database/database";
import { migrateDatabase } from "@crewpost/server/shared/database/migrateDatabase";
import { createLogger } from "@crewpost/server/shared/logging/createLogger";
import { expect, onTestFinished, test } from "vitest";
import { createUnmigratedDatabase, restoreDatabaseFixture, storedVersions } from "./storedReleases";

const logger = createLogger("error");

function openDatabase({ url, drop }) {
  const database = createDatabase(url, logger);
  onTestFinished(() => database.pool.end().then(drop));
  return { ...database, url };
}

/** Every value in the database, as a sorted list of hashes for each `table.column`. */
async function readColumnValues({ pool }) {
  const { rows: tables } = await pool.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'kysely_migration'"
  );
  const selects = tables.map(
    ({ tablename }) => `
      select '${tablename}.' || cell.key as name, array_agg(md5(cell.value) order by md5(cell.value)) as hashes
      from ${tablename} stored_row, jsonb_each_text(to_jsonb(stored_row)) cell group by 1`
  );
  const { rows } = await pool.query(selects.join(" union all "));
  return Object.fromEntries(rows.map(({ name, hashes }) => [name, hashes]));
}

async function signIn(server, email) {
  const { token } = await createApiCaller(server.url).call(accountRoutes.signInWithPassword, {
    body: { email, password: "night-crew-demo" }
  });
  const [{ orgId }] = (await createApiCaller(server.url, { token }).call(membershipRoutes.listOwnMemberships))
    .items;
  return createApiCaller(server.url, { token, orgId });
}

async function expectReadableThroughApi({ url, db }) {
  const server = await startLocalServer({ databaseUrl: url });
  onTestFinished(server.stop);
  const admin = await signIn(server, "admin@crewpost.test");
  const listRoutes = allRoutes.filter(
    ({ method, path, query }) => method === "GET" && !path.includes(":") && query?.safeParse({}).success
  );
  for (const route of listRoutes)
    expect([200, 403], getRouteId(route)).toContain((await admin.send(route)).status);

  const photo = await db
    .selectFrom("files")
    .innerJoin("deficiencies", "beforePhotoId", "files.id")
    .selectAll("files")
    .executeTakeFirst();
  expect((await admin.call(fileRoutes.getFile, { params: { id: photo.id } })).equals(photo.content)).toBe(
    true
  );
  const employee = await signIn(server, "employee@crewpost.test");
  const [{ id }] = (await employee.call(payRoutes.listPayDocuments)).items;
  expect((await employee.call(payRoutes.getPayDocumentPdf, { params: { id } })).toString("latin1")).toMatch(
    /^%PDF-.*%%EOF\s*$/s
  );
}

test.each(storedVersions)(
  "the database of release %s keeps every value through the migrations, and opens",
  async (version) => {
    const database = openDatabase(await restoreDatabaseFixture(version));
    const storedValues = await readColumnValues(database);
    expect(storedValues["punches.at"].length).toBeGreaterThan(300);
    await migrateDatabase(database, logger);
    expect(await readColumnValues(database)).toMatchObject(storedValues);
    await expectReadableThroughApi(database);
  }
);

test("a pg_dump restored into an empty database gives back everything, photos and PDFs included", async () => {
  const original = openDatabase(await restoreDatabaseFixture(storedVersions[0]));
  await migrateDatabase(original, logger);
  const restored = openDatabase(await createUnmigratedDatabase());
  const input = execFileSync("pg_dump", ["--format", "custom", original.url], { maxBuffer: 1e9 });
  execFileSync("pg_restore", ["--no-owner", "--dbname", restored.url], { input });
  expect(await readColumnValues(restored)).toEqual(await readColumnValues(original));
  await expectReadableThroughApi(restored);
});
