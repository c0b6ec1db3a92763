import DataLoader from "dataloader";
import type pg from "pg";

/**
 * For the statements on the path of every punch. Calls made in one turn of the event loop run as one batch, which saves
 * round trips at a shift change and delays nothing otherwise. `executeBatch` returns one output for each input, in order.
 */
export function batchCalls<Input, Output>(
  executeBatch: (pool: pg.Pool, inputs: readonly Input[]) => Promise<Output[]>
): (pool: pg.Pool, input: Input) => Promise<Output> {
  const loaders = new WeakMap<pg.Pool, DataLoader<Input, Output>>();

  function createLoader(pool: pg.Pool): DataLoader<Input, Output> {
    const loader = new DataLoader<Input, Output>((inputs) => executeBatch(pool, inputs), {
      cache: false,
      maxBatchSize: 100,
      batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch)
    });
    loaders.set(pool, loader);
    return loader;
  }

  return (pool, input) => (loaders.get(pool) ?? createLoader(pool)).load(input);
}
