import { sql } from "kysely";

/**
 * A `where` condition on `shifts`: the employee's latest punch belongs neither to the shift nor to one that touches it.
 * It costs two index look-ups and only narrows a search; `buildAttendanceRecords` decides who is absent.
 */
export const isShiftUnpunched = sql<boolean>`(
  select punched.job_id = shifts.job_id and punched.end_at >= shifts.start_at
  from shifts punched
  where punched.id = (
    select shift_id from punches where employee_id = shifts.employee_id and status = 'accepted' order by at desc limit 1)
) is not true`;
