import { maxShiftDurationMs } from "@crewpost/core/schedule/schemas";
import type { Interval } from "@crewpost/core/schedule/shiftTimes";
import { addMilliseconds } from "@crewpost/core/time/durations";
import { type RawBuilder, sql } from "kysely";

/** Selects a row of `shifts` as the API's `Shift`. */
export const shiftColumns = [
  "shifts.id",
  "shifts.jobId",
  "shifts.employeeId",
  "shifts.startAt as start",
  "shifts.endAt as end",
  "shifts.status"
] as const;

export const reliefNameColumn = sql<string | null>`(
  select relief_employee.name from shifts relief join memberships relief_employee on relief_employee.id = relief.employee_id
  where relief.relieved_shift_id = shifts.id and relief.status <> 'cancelled')`.as("reliefName");

/** A `where` condition: uncancelled shifts that overlap the interval. Both bounds on start_at limit the index scan. */
export function matchesInterval({ start, end }: Interval): RawBuilder<boolean> {
  return sql<boolean>`(shifts.status <> 'cancelled' and shifts.end_at > ${start}
    and shifts.start_at > ${addMilliseconds(start, -maxShiftDurationMs)} and shifts.start_at < ${end})`;
}
