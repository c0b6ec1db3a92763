import { sql } from "kysely";
import type { Db } from "../../shared/database/database";

/**
 * Outdates the employees' stored summaries. Call it in any transaction that changes their shifts, approvals or
 * corrections without `incrementPunchVersions`. It waits for no lock, and no punch waits for it.
 */
export async function incrementTimesheetVersions(
  db: Db,
  employeeIds: readonly (string | null)[]
): Promise<void> {
  const distinctIds = [...new Set(employeeIds)].filter((id) => id !== null);
  if (distinctIds.length === 0) return;
  await sql`
    with incremented as (
      update timesheet_versions set change_count = change_count + 1
      where id = any(array(
        select id from timesheet_versions where employee_id = any(${distinctIds}::uuid[]) for update skip locked))
      returning employee_id)
    insert into timesheet_versions (employee_id)
    select unnest(${distinctIds}::uuid[]) except select employee_id from incremented`.execute(db);
}
