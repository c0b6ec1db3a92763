import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { parseCronItems, run, type Runner, type RunnerOptions } from "graphile-worker";
import type { ServerDependencies } from "../dependencies";
import { createWorkerLogger } from "./createWorkerLogger";
import type { TaskBinding } from "./defineTask";

const restartDelayMs = 1000;

export function buildWorkerOptions(
  tasks: readonly TaskBinding[],
  dependencies: ServerDependencies
): RunnerOptions {
  return {
    pgPool: dependencies.database.pool,
    logger: createWorkerLogger(dependencies.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      tasks.map((task) => [task.name, (payload: unknown) => task.run(dependencies, payload as never)])
    )
  };
}

function startRunner(tasks: readonly TaskBinding[], dependencies: ServerDependencies): Promise<Runner> {
  return run({
    ...buildWorkerOptions(tasks, dependencies),
    concurrency: 3,
    // Unbatched, a failure to record a task's result is an unhandled rejection. Batched, it only stops the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    parsedCronItems: parseCronItems(
      tasks.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []))
    )
  });
}

/** Runs tasks until `stop`. A runner that a database failure stops is replaced. */
export async function startWorker(
  tasks: readonly TaskBinding[],
  dependencies: ServerDependencies
): Promise<{ stop(): Promise<void> }> {
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, "abort");

  async function superviseRunner(runner: Runner): Promise<void> {
    if (await Promise.race([runner.promise, stopRequest])) await runner.stop();
  }

  async function runUntilStopped(firstRunner: Runner): Promise<void> {
    await superviseRunner(firstRunner);
    while (!stopController.signal.aborted) {
      await sleep(restartDelayMs);
      await startRunner(tasks, dependencies).then(superviseRunner, (error) =>
        dependencies.logger.warn({ err: error }, "task runner could not restart")
      );
    }
  }

  const supervision = runUntilStopped(await startRunner(tasks, dependencies));
  return {
    stop() {
      stopController.abort();
      return supervision;
    }
  };
}
