import { sql } from "kysely";
import type { Db } from "../database/database";
import type { ServerDependencies } from "../dependencies";

export interface Task<Payload> {
  /** Stored with pending tasks, so a released task keeps its name and payload format. */
  name: string;
  /** A cron expression in UTC. One process runs each occurrence. */
  schedule?: string;
  /** Lower values run first; the default is 0. */
  priority?: number;
  /** A task that throws is retried with backoff, so it must be safe to run twice. */
  run(dependencies: ServerDependencies, payload: Payload): Promise<void>;
}

export type TaskBinding = Task<never>;

export function defineTask<Payload = void>(task: Task<Payload>): Task<Payload> {
  return task;
}

/** Adds one task for each payload. Inside a transaction, they run only if it commits. */
export async function enqueueTasks<Payload>(
  db: Db,
  task: Task<Payload>,
  payloads: readonly NoInfer<Payload>[]
): Promise<void> {
  if (payloads.length === 0) return;
  const specs = JSON.stringify(
    payloads.map((payload) => ({ identifier: task.name, priority: task.priority, payload }))
  );
  await sql`select count(*) from graphile_worker.add_jobs(
    array(select spec from json_populate_recordset(null::graphile_worker.job_spec, ${specs}::json) spec))`.execute(
    db
  );
}
