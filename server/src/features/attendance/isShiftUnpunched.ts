import { sql } from "kysely";

/**
 * A `where` condition on `shifts`: no punch belongs to the shift, or to one at its job that ends as it starts. It only
 * narrows a search; `buildAttendanceRecords` decides who is absent. The time ranges bound the index scans.
 */
export const isShiftUnpunched = sql<boolean>`(
  not exists (
    select from punches
    where employee_id = shifts.employee_id and at between shifts.start_at - interval '2 hours' and shifts.end_at
      and shift_id = shifts.id and status = 'accepted')
  and not exists (
    select from shifts earlier
    join punches on punches.employee_id = earlier.employee_id and punches.at >= earlier.start_at - interval '2 hours'
    where earlier.employee_id = shifts.employee_id and earlier.job_id = shifts.job_id and earlier.end_at = shifts.start_at
      and earlier.start_at between shifts.start_at - interval '25 hours' and shifts.start_at
      and punches.shift_id = earlier.id and punches.status = 'accepted'))`;
