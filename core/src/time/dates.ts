// Arithmetic on `YYYY-MM-DD` calendar dates, which have no time zone.
import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

/** A dayjs value in UTC mode, whose fields do not depend on the device's zone. */
export function createUtcDayjs(value: string | number): dayjs.Dayjs {
  return dayjs.utc(value);
}

export function addDays(date: string, dayCount: number): string {
  return createUtcDayjs(date).add(dayCount, "day").format("YYYY-MM-DD");
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return createUtcDayjs(date).day();
}

/** The latest date on or before `date` that falls on `firstWeekday`. */
export function getWeekStart(date: string, firstWeekday: number): string {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}
