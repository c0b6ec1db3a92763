import DataLoader from "dataloader";
import type pg from "pg";

interface BatchedQuery {
  /** The prepared statement's name. */
  name: string;
  /** The input's fields as an SQL column definition list. */
  inputColumns: string;
  /** Selects at most one JSON value for the row `input`. */
  selectSql: string;
}

/**
 * For the reads on the path of every punch. Calls made in one turn of the event loop share one prepared statement,
 * which saves round trips at a shift change and delays nothing otherwise. Each call reads the current data.
 */
export function defineBatchedQuery<Input, Output>({
  name,
  inputColumns,
  selectSql
}: BatchedQuery): (pool: pg.Pool, input: Input) => Promise<Output> {
  const text = `select (${selectSql}) as output
    from rows from (json_to_recordset($1) as (${inputColumns})) with ordinality as input order by ordinality`;
  const loaders = new WeakMap<pg.Pool, DataLoader<Input, Output>>();

  function createLoader(pool: pg.Pool): DataLoader<Input, Output> {
    const loader = new DataLoader<Input, Output>(
      async (inputs) =>
        (await pool.query({ name, text, values: [JSON.stringify(inputs)] })).rows.map(({ output }) => output),
      { cache: false, maxBatchSize: 100, batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch) }
    );
    loaders.set(pool, loader);
    return loader;
  }

  return (pool, input) => (loaders.get(pool) ?? createLoader(pool)).load(input);
}
