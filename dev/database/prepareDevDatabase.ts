import pg from "pg";
import { seedDemoData } from "../demo/seedDemoData";
import { testLogins } from "../testLogins";
import { createPopulatedDatabase, dropDatabase, hasDatabase, runAsDatabaseAdmin } from "./databaseAdmin";

async function classifyContent(databaseUrl: string): Promise<"empty" | "demo" | "other"> {
  const client = new pg.Client({ connectionString: databaseUrl });
  const hasRows = async (source: string, ...values: unknown[]): Promise<boolean> =>
    (await client.query(`select from ${source} limit 1`, values)).rowCount === 1;
  await client.connect();
  try {
    if (!(await hasRows("pg_stat_user_tables"))) return "empty";
    if (!(await hasRows("pg_stat_user_tables where relname = 'punch_versions'"))) return "other";
    if (!(await hasRows("memberships"))) return "empty";
    const testEmails = Object.values(testLogins).map(({ email }) => email);
    return (await hasRows("memberships where invited_email = any($1)", testEmails)) ? "demo" : "other";
  } finally {
    await client.end();
  }
}

/**
 * Gives the database the demo data, unless it has them and `shouldReset` is false. It refuses a database with other
 * data, because a shell's DATABASE_URL may name production, whose mail the development server would intercept.
 */
export function prepareDevDatabase(databaseUrl: string, shouldReset = false): Promise<void> {
  return runAsDatabaseAdmin(async (client) => {
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    if (!databaseName) throw new Error("DATABASE_URL must end in a database name, such as /crewpost_dev");
    const content = (await hasDatabase(client, databaseName)) ? await classifyContent(databaseUrl) : null;
    if (content === "other") {
      throw new Error(
        `Database "${databaseName}" holds data other than the demo data, and was not changed.\n` +
          "Set DATABASE_URL to an empty database, or to one that does not exist yet."
      );
    }
    if (content === "demo" && !shouldReset) return;
    console.log("Creating the demo data…");
    if (content === "empty" && !shouldReset) return seedDemoData(databaseUrl);
    await dropDatabase(client, databaseName);
    await createPopulatedDatabase(client, databaseName, seedDemoData);
  });
}
