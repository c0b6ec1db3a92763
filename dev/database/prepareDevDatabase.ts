import pg from "pg";
import { seedDemoData } from "../demo/seedDemoData";
import {
  createPopulatedDatabase,
  devDatabaseUrl,
  dropDatabase,
  hasDatabase,
  runAsDatabaseAdmin
} from "./databaseAdmin";

async function hasTables(databaseUrl: string): Promise<boolean> {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  const { rowCount } = await client
    .query("select from pg_stat_user_tables limit 1")
    .finally(() => client.end());
  return rowCount === 1;
}

/** Creates the development database with the demo data. One that has tables is kept, unless `shouldReset`. */
export function prepareDevDatabase(shouldReset = false): Promise<void> {
  const databaseName = decodeURIComponent(new URL(devDatabaseUrl).pathname.slice(1));
  return runAsDatabaseAdmin(async (client) => {
    if (shouldReset) await dropDatabase(client, databaseName);
    const isExisting = await hasDatabase(client, databaseName);
    if (isExisting && (await hasTables(devDatabaseUrl))) return;
    console.log("Creating the demo data…");
    await (isExisting
      ? seedDemoData(devDatabaseUrl)
      : createPopulatedDatabase(client, databaseName, seedDemoData));
  });
}
