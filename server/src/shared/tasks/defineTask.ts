import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import type { Db } from "../database/database";
import type { ServerDependencies } from "../dependencies";

/** For the thousands of tasks that an import adds, which must not delay sign-in codes and alerts. */
export const bulkTaskPriority = 10;

export interface Task<Payload> {
  /** Stored with pending tasks, so a released task keeps its name and payload format. */
  name: string;
  /** A cron expression in UTC. One process runs each occurrence. */
  schedule?: string;
  /** Lower values run first; the default is 0. */
  priority?: number;
  /** The user id or e-mail address of the person whose data is in `payload`, for `discardTasks`. */
  getDataSubject?(payload: Payload): string;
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
  payloads: readonly NoInfer<Payload>[],
  priority = task.priority
): Promise<void> {
  if (payloads.length === 0) return;
  const specs = JSON.stringify(
    payloads.map((payload) => ({
      identifier: task.name,
      priority,
      payload,
      // A task replaces any other with the same key, so the key is made unique.
      job_key: task.getDataSubject && `${task.getDataSubject(payload)} ${randomUUID()}`
    }))
  );
  await sql`select count(*) from graphile_worker.add_jobs(
    array(select spec from json_populate_recordset(null::graphile_worker.job_spec, ${specs}::json) spec))`.execute(
    db
  );
}

/** Removes the waiting tasks of `dataSubjects`. One that is running finishes its attempt and is not retried. */
export async function discardTasks(db: Db, dataSubjects: readonly string[]): Promise<void> {
  await sql`select graphile_worker.remove_job(key) from graphile_worker.jobs
    where split_part(key, ' ', 1) = any(${dataSubjects})`.execute(db);
}
