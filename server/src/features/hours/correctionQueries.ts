import type { TimeCorrection } from "@crewpost/core/hours/schemas";
import { type SelectQueryBuilder, sql } from "kysely";
import type { Db } from "../../shared/database/database";
import type { DB } from "../../shared/database/schema.generated";

export function selectCorrections(db: Db): SelectQueryBuilder<DB, "timeCorrections", TimeCorrection> {
  return db
    .selectFrom("timeCorrections")
    .select(["id", "employeeId", "jobId", "entryId", "date", "inAt", "outAt", "reason", "status", "answer"])
    .select([
      sql<string>`(select name from memberships where id = employee_id)`.as("employeeName"),
      sql<string | null>`(select name from memberships where id = answered_by)`.as("answeredByName"),
      sql<string>`(select name from jobs where id = job_id)`.as("jobName"),
      sql<string>`(select timezone from jobs where id = job_id)`.as("timezone")
    ]);
}
