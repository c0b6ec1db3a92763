import type { Interval } from "../schedule/shiftTimes";
import { addDays } from "../time/dates";
import { minuteMs } from "../time/durations";
import { getLocalDate, getLocalTime, resolveInstant } from "../time/zones";

const travelAllowanceMs = 30 * minuteMs;
const roundingMs = 15 * minuteMs;

/** The `HH:mm` to propose for a relief's arrival: the first quarter hour 30 minutes from now, if the shift lasts. */
export function proposeReliefTime(shift: Interval, now: string, timeZone: string): string {
  const arrival = new Date(
    Math.ceil((Date.parse(now) + travelAllowanceMs) / roundingMs) * roundingMs
  ).toISOString();
  return getLocalTime(arrival < shift.end ? arrival : now, timeZone);
}

/** The first instant from the shift's start at which the job's wall clock shows `localTime`. */
export function resolveReliefStart(shift: Interval, localTime: string, timeZone: string): string {
  const date = getLocalDate(shift.start, timeZone);
  const isNextDay = localTime < getLocalTime(shift.start, timeZone);
  return resolveInstant(isNextDay ? addDays(date, 1) : date, localTime, timeZone);
}

export function isValidReliefStart(shift: Interval, start: string): boolean {
  return start >= shift.start && start < shift.end;
}
