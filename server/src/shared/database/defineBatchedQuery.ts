import type pg from "pg";
import { batchCalls } from "./batchCalls";

interface BatchedQuery {
  /** The prepared statement's name. */
  name: string;
  /** The input's fields as an SQL column definition list. */
  inputColumns: string;
  /** Selects at most one JSON value for the row `input`. */
  selectSql: string;
}

/** A read whose concurrent calls share one prepared statement. Each call reads the current data. */
export function defineBatchedQuery<Input, Output>({
  name,
  inputColumns,
  selectSql
}: BatchedQuery): (pool: pg.Pool, input: Input) => Promise<Output> {
  const text = `select (${selectSql}) as output
    from rows from (json_to_recordset($1) as (${inputColumns})) with ordinality as input order by ordinality`;
  return batchCalls(async (pool, inputs) => {
    const { rows } = await pool.query({ name, text, values: [JSON.stringify(inputs)] });
    return rows.map(({ output }) => output);
  });
}
