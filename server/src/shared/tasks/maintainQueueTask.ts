import { sql } from "kysely";
import { defineTask } from "./defineTask";

/** Far above any task's running time. graphile-worker's own lock timeout is fixed at 4 hours. */
const lockTimeoutMinutes = 3;

/** Unlocks the tasks of a process that was killed or lost its connection, and deletes those with no attempt left. */
export const maintainQueueTask = defineTask({
  name: "maintainQueue",
  schedule: "* * * * *",
  async run({ database: { db } }) {
    await sql`select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_at < now() - make_interval(mins => ${lockTimeoutMinutes})))`.execute(db);
    // Their errors are in the log, and their payloads can hold personal data.
    await sql`select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts))`.execute(db);
  }
});
