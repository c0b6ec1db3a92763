import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { runMigrations } from "graphile-worker";
import { type Migration, Migrator, sql } from "kysely";
import type { Logger } from "pino";
import { migrationsDirectory } from "../../paths";
import { createWorkerLogger } from "../tasks/createWorkerLogger";
import type { Database } from "./database";

async function loadMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(migrationsDirectory)) {
    if (!fileName.endsWith(".sql")) continue;
    const statements = await readFile(path.join(migrationsDirectory, fileName), "utf8");
    migrations[path.basename(fileName, ".sql")] = {
      async up(db) {
        await sql.raw(statements).execute(db);
      }
    };
  }
  return migrations;
}

/** Applies pending migrations in one transaction. Processes that start together take turns on an advisory lock. */
export async function migrateDatabase({ pool, db }: Database, logger: Logger): Promise<void> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query("select pg_advisory_lock(hashtext('crewpost migrations'))");
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
    const { error, results = [] } = await new Migrator({
      db,
      provider: { getMigrations: loadMigrations }
    }).migrateToLatest();
    if (error) throw error;
    for (const { migrationName } of results) logger.info({ migrationName }, "migration applied");
  } finally {
    // Destroying the connection releases its advisory lock.
    lockClient.release(true);
  }
}
