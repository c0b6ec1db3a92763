import type { Organisation } from "../organisations/schemas";
import type { Interval } from "../schedule/shiftTimes";
import { addDays, getWeekStart } from "../time/dates";
import { resolveInstant } from "../time/zones";
import type { DateRange } from "./timeRecords";

export type Workweek = DateRange & Interval;

type WorkweekSettings = Pick<Organisation, "timezone" | "workweekStartDay">;

/** The workweek that contains `date`. It lasts 167 or 169 hours when clocks change. */
export function getWorkweek(date: string, { timezone, workweekStartDay }: WorkweekSettings): Workweek {
  const from = getWeekStart(date, workweekStartDay);
  return {
    from,
    to: addDays(from, 6),
    start: resolveInstant(from, "00:00", timezone),
    end: resolveInstant(addDays(from, 7), "00:00", timezone)
  };
}

export interface PayPeriod extends DateRange {
  timezone: string;
  workweeks: Workweek[];
}

export function getPayPeriod(
  { weekStart, weekCount = 1 }: { weekStart: string; weekCount?: number },
  settings: WorkweekSettings
): PayPeriod {
  const from = getWeekStart(weekStart, settings.workweekStartDay);
  return {
    from,
    to: addDays(from, 7 * weekCount - 1),
    timezone: settings.timezone,
    workweeks: Array.from({ length: weekCount }, (_value, index) =>
      getWorkweek(addDays(from, 7 * index), settings)
    )
  };
}
