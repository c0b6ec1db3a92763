/** Returns a function that runs each operation after the previous one has settled. */
export function createSerialExecutor(): <Result>(operation: () => Promise<Result>) => Promise<Result> {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
