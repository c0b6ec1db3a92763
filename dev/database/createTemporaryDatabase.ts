import { createHash, randomBytes } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { migrationsDirectory } from "@crewpost/server/paths";
import { createDatabase } from "@crewpost/server/shared/database/database";
import { migrateDatabase } from "@crewpost/server/shared/database/migrateDatabase";
import { createLogger } from "@crewpost/server/shared/logging/createLogger";
import type pg from "pg";
import {
  createPopulatedDatabase,
  dropDatabase,
  getDatabaseUrl,
  hasDatabase,
  runAsDatabaseAdmin
} from "./databaseAdmin";

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Returns the name of a migrated template, which is kept for as long as the migrations are unchanged. */
async function ensureTemplateDatabase(client: pg.Client): Promise<string> {
  const hash = createHash("sha256");
  for (const fileName of readdirSync(migrationsDirectory))
    hash.update(fileName).update(readFileSync(path.join(migrationsDirectory, fileName)));
  const templateName = `crewpost_template_${hash.digest("hex").slice(0, 12)}`;

  await client.query("select pg_advisory_lock(hashtext($1))", [templateName]);
  if (!(await hasDatabase(client, templateName))) {
    await createPopulatedDatabase(client, templateName, (databaseUrl) => {
      const logger = createLogger("error");
      const database = createDatabase(databaseUrl, logger);
      return migrateDatabase(database, logger).finally(() => database.pool.end());
    });
  }
  await client.query("select pg_advisory_unlock_all()");
  return templateName;
}

/** Creates a migrated, empty database. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `crewpost_temporary_${randomBytes(6).toString("hex")}`;
  await runAsDatabaseAdmin(async (client) =>
    client.query(`create database ${name} template ${await ensureTemplateDatabase(client)}`)
  );
  return {
    url: getDatabaseUrl(name),
    drop: () => runAsDatabaseAdmin((client) => dropDatabase(client, name))
  };
}
