import { execFileSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import {
  createEmptyDatabase,
  dropDatabase,
  getDatabaseUrl,
  runAsDatabaseAdmin
} from "@crewpost/dev/database/databaseAdmin";

export const storedVersions = readdirSync(new URL(".", import.meta.url)).filter((name) => /^\d/.test(name));

export function getFixtureUrl(version: string, name: "database.sql" | "phone.json") {
  return new URL(`${version}/${name}.gz`, import.meta.url);
}

/** `storageState` is a browser's localStorage and IndexedDB, in Playwright's format. */
export function readPhoneFixture(version: string) {
  return JSON.parse(gunzipSync(readFileSync(getFixtureUrl(version, "phone.json"))).toString());
}

export async function createUnmigratedDatabase() {
  const name = `crewpost_temporary_${randomBytes(6).toString("hex")}`;
  await runAsDatabaseAdmin((client) => createEmptyDatabase(client, name));
  return {
    url: getDatabaseUrl(name),
    drop: () => runAsDatabaseAdmin((client) => dropDatabase(client, name))
  };
}

/** A database exactly as release `version` left it. */
export async function restoreDatabaseFixture(version: string) {
  const database = await createUnmigratedDatabase();
  const input = gunzipSync(readFileSync(getFixtureUrl(version, "database.sql")));
  execFileSync(
    "psql",
    ["-X", "--quiet", "--single-transaction", "--set=ON_ERROR_STOP=1", "--file=-", database.url],
    { input }
  );
  return database;
}
