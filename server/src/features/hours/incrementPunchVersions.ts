import { sql } from "kysely";
import type { Db } from "../../shared/database/database";

/**
 * Call it in a transaction before reading the punches that it will change. Other writers of these employees'
 * punches wait for the commit, and a punch that was decided meanwhile is decided again.
 */
export async function incrementPunchVersions(db: Db, employeeIds: readonly string[]): Promise<void> {
  // The fixed order prevents deadlocks between transactions that lock several employees.
  await sql`
    insert into punch_versions as stored (employee_id, version)
    select distinct employee_id, 1 from unnest(${employeeIds}::uuid[]) as employee_id order by employee_id
    on conflict (employee_id) do update set version = stored.version + 1`.execute(db);
}
