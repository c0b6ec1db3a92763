import type { LevelWithSilent } from "pino";
import { createProductionDependencies } from "./createProductionDependencies";
import { loadConfig, type ProductionConfig } from "./shared/config/loadConfig";
import { migrateDatabase } from "./shared/database/migrateDatabase";
import type { ServerDependencies } from "./shared/dependencies";
import { createLogger } from "./shared/logging/createLogger";

export function exitWithError(summary: string, error: unknown): never {
  // A failure to connect to any of a host's addresses has a code and an empty message.
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`${summary}:\n${message || code}`);
  return process.exit(1);
}

function loadConfigOrExit(): ProductionConfig {
  try {
    return loadConfig(process.env);
  } catch (error) {
    return exitWithError("Invalid settings", error);
  }
}

/**
 * Reads the settings and migrates the database. It does not wait for an unreachable database,
 * because at start-up an outage cannot be told from a wrong DATABASE_URL.
 */
export async function initializeOrExit(
  logLevel: LevelWithSilent
): Promise<{ config: ProductionConfig; dependencies: ServerDependencies }> {
  const config = loadConfigOrExit();
  const dependencies = createProductionDependencies(config, createLogger(logLevel));
  await migrateDatabase(dependencies.database, dependencies.logger).catch((error) =>
    exitWithError("Cannot open and migrate the database of DATABASE_URL", error)
  );
  return { config, dependencies };
}
