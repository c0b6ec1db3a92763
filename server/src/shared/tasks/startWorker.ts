import { parseCronItems, run, type Runner, type RunnerOptions } from "graphile-worker";
import type { ServerDependencies } from "../dependencies";
import { createWorkerLogger } from "./createWorkerLogger";
import type { TaskBinding } from "./defineTask";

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

export function startWorker(
  tasks: readonly TaskBinding[],
  dependencies: ServerDependencies
): Promise<Runner> {
  return run({
    ...buildWorkerOptions(tasks, dependencies),
    concurrency: 3,
    parsedCronItems: parseCronItems(
      tasks.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []))
    )
  });
}
