import { addDays } from "../time/dates";
import { addMilliseconds, dayMs, getElapsedMs } from "../time/durations";
import { getLocalDate, resolveInstant } from "../time/zones";
import { maxShiftDurationMs, type SeriesPattern, type Shift, type ShiftSummary } from "./schemas";

export const seriesHorizonDays = 56;

export type Interval = Pick<Shift, "start" | "end">;
type LocalTimes = Pick<SeriesPattern, "startTime" | "endTime">;

export interface SeriesOccurrence extends Interval {
  seriesDate: string;
}

/** Intervals that only touch do not overlap. */
export function hasOverlap(left: Interval, right: Interval): boolean {
  return left.start < right.end && right.start < left.end;
}

/** `intervals` must not be empty. */
export function getEnclosingInterval(intervals: readonly Interval[]): Interval {
  return intervals.reduce((left, right) => ({
    start: left.start < right.start ? left.start : right.start,
    end: left.end > right.end ? left.end : right.end
  }));
}

export function widenInterval({ start, end }: Interval, marginMs: number): Interval {
  return { start: addMilliseconds(start, -marginMs), end: addMilliseconds(end, marginMs) };
}

export function sumDurationSeconds(intervals: readonly Interval[]): number {
  return intervals.reduce((sum, { start, end }) => sum + getElapsedMs(start, end), 0) / 1000;
}

export interface ScheduleDay {
  date: string;
  shifts: ShiftSummary[];
}

/** The seven days from `weekStart`, each with the shifts that start on it in their job's zone. */
export function groupShiftsByDay(shifts: readonly ShiftSummary[], weekStart: string): ScheduleDay[] {
  return Array.from({ length: 7 }, (_value, index) => {
    const date = addDays(weekStart, index);
    return { date, shifts: shifts.filter(({ start, timezone }) => getLocalDate(start, timezone) === date) };
  });
}

export function isOvernight({ startTime, endTime }: LocalTimes): boolean {
  return endTime <= startTime;
}

/** The instants of a shift that starts on `date` by the wall clock of `timeZone`. */
export function resolveShiftInterval(date: string, times: LocalTimes, timeZone: string): Interval {
  const endDate = isOvernight(times) ? addDays(date, 1) : date;
  const start = resolveInstant(date, times.startTime, timeZone);
  const elapsedMs = getElapsedMs(start, resolveInstant(endDate, times.endTime, timeZone));
  // A start in a skipped hour moves forward, possibly past the end. The shift then keeps its wall-clock length.
  const durationMs =
    elapsedMs > 0 ? elapsedMs : getElapsedMs(`${date}T${times.startTime}Z`, `${endDate}T${times.endTime}Z`);
  return { start, end: addMilliseconds(start, Math.min(durationMs, maxShiftDurationMs)) };
}

/** The occurrences from `fromDate` to `toDate`, inclusive. */
export function listSeriesOccurrences(
  pattern: Omit<SeriesPattern, "employeeId">,
  fromDate: string,
  toDate: string,
  timeZone: string
): SeriesOccurrence[] {
  const lastDate = pattern.endDate !== null && pattern.endDate < toDate ? pattern.endDate : toDate;
  const occurrences: SeriesOccurrence[] = [];
  for (let epochMs = Date.parse(fromDate); epochMs <= Date.parse(lastDate); epochMs += dayMs) {
    const day = new Date(epochMs);
    if (!pattern.weekdays.includes(day.getUTCDay())) continue;
    const seriesDate = day.toISOString().slice(0, 10);
    occurrences.push({ seriesDate, ...resolveShiftInterval(seriesDate, pattern, timeZone) });
  }
  return occurrences;
}

/** The first date on which a series can generate a shift: `startDate`, or today if that is later. */
export function getFirstSeriesDate(startDate: string, now: string, timeZone: string): string {
  const today = getLocalDate(now, timeZone);
  return startDate > today ? startDate : today;
}
