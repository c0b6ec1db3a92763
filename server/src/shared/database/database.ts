import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import createConcurrencyLimit from "p-limit";
import pg from "pg";
import type { Logger } from "pino";
import type { DB } from "./schema.generated";

/** The connection pool or a transaction. */
export type Db = Kysely<DB>;

export interface Database {
  /** For prepared statements and for libraries that take a pool. */
  pool: pg.Pool;
  db: Db;
  /** Uses at most half of the pool, so that transactions waiting for a lock leave connections for punches and reads. */
  runTransaction<Result>(operation: (transaction: Db) => Promise<Result>): Promise<Result>;
}

const maxConnectionCount = 12;

/** Rows carry the API's representations: ISO strings for instants, `YYYY-MM-DD` for dates, numbers for counts. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { builtins } = pg.types;
  const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(builtins.TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(builtins.TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());
  parsers.setTypeParser(builtins.DATE, String);
  parsers.setTypeParser(builtins.INT8, Number);
  return parsers;
}

/** Close the result with `pool.end()`. */
export function createDatabase(connectionString: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString,
    max: maxConnectionCount,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    // With the system's default of 2 hours, a LISTEN connection would not notice a failover.
    keepAliveInitialDelayMillis: 30_000,
    // Compiling a query takes about 100 ms, longer than running any. PgBouncer refuses this as a start-up option.
    onConnect: (client) => client.query("set jit = off"),
    types: createTypeParsers()
  });
  // An "error" event without a listener ends the process. The query in flight rejects separately.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, "database connection failed");
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));
  const db = new Kysely<DB>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
  const limitTransactions = createConcurrencyLimit(maxConnectionCount / 2);
  return {
    pool,
    db,
    runTransaction: (operation) => limitTransactions(() => db.transaction().execute(operation))
  };
}
