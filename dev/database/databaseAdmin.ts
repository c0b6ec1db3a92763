import { userInfo } from "node:os";
import pg from "pg";

/** The database that `npm run dev` uses. Tests and benchmarks create their own databases on the same server. */
export const devDatabaseUrl =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(process.env.PGUSER ?? userInfo().username)}@localhost/crewpost_dev`;

const exampleUrl = "postgres://user:password@localhost:5432/crewpost_dev";

export function getDatabaseUrl(databaseName: string): string {
  if (!URL.canParse(devDatabaseUrl)) throw new Error(`DATABASE_URL must be a URL such as ${exampleUrl}`);
  const url = new URL(devDatabaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `operation` on the server's maintenance database. */
export async function runAsDatabaseAdmin<Result>(
  operation: (client: pg.Client) => Promise<Result>
): Promise<Result> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl("postgres"),
    connectionTimeoutMillis: 10_000
  });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}": ${message || code}\n` +
        "Start PostgreSQL, or set DATABASE_URL to a server and a role that may create databases, for example\n" +
        `  DATABASE_URL=${exampleUrl}`,
      { cause: error }
    );
  }
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(client: pg.Client, databaseName: string): Promise<boolean> {
  return (await client.query("select from pg_database where datname = $1", [databaseName])).rowCount === 1;
}

export async function createEmptyDatabase(client: pg.Client, databaseName: string): Promise<void> {
  await client.query(
    `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`
  );
}

export async function dropDatabase(client: pg.Client, databaseName: string): Promise<void> {
  await client.query(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}

/** The database gets `databaseName` only after `populate` resolves, so an interrupted run leaves no partial one. */
export async function createPopulatedDatabase(
  client: pg.Client,
  databaseName: string,
  populate: (databaseUrl: string) => Promise<unknown>
): Promise<void> {
  const partialName = `${databaseName}_partial`;
  await dropDatabase(client, partialName);
  await createEmptyDatabase(client, partialName);
  await populate(getDatabaseUrl(partialName));
  await client.query(
    `alter database ${pg.escapeIdentifier(partialName)} rename to ${pg.escapeIdentifier(databaseName)}`
  );
}
