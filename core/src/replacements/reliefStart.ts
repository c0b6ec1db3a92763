import type { Interval } from "../schedule/shiftTimes";
import { addDays } from "../time/dates";
import { addMilliseconds, hourMs, minuteMs } from "../time/durations";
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

/** The instant of `localTime` during the shift. A time that repeats when clocks go back is its next occurrence. */
export function resolveReliefStart(
  shift: Interval,
  localTime: string,
  now: string,
  timeZone: string
): string {
  const date = getLocalDate(shift.start, timeZone);
  const isNextDay = localTime < getLocalTime(shift.start, timeZone);
  const start = resolveInstant(isNextDay ? addDays(date, 1) : date, localTime, timeZone);
  const repeatedStart = addMilliseconds(start, hourMs);
  return start < now && getLocalTime(repeatedStart, timeZone) === localTime ? repeatedStart : start;
}

export function isValidReliefStart(shift: Interval, start: string): boolean {
  return start >= shift.start && start < shift.end;
}
