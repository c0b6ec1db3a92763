// Zone offsets come from Intl, because dayjs's timezone plugin depends on the device's zone near clock changes.
import { addMilliseconds, dayMs, hourMs } from "./durations";

interface ZoneCache {
  formatter: Intl.DateTimeFormat;
  offsetMsByDayIndex: Map<number, number>;
}

const zoneCaches = new Map<string, ZoneCache>();

function getZoneCache(timeZone: string): ZoneCache {
  const cacheKey = timeZone.toLowerCase();
  let cache = zoneCaches.get(cacheKey);
  if (!cache) {
    const formatter = new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      second: "numeric"
    });
    cache = { formatter, offsetMsByDayIndex: new Map() };
    zoneCaches.set(cacheKey, cache);
  }
  return cache;
}

/** Accepts "UTC" and IANA `Area/Location` names. PostgreSQL reads abbreviations such as "CST" differently from Intl. */
export function isTimeZone(timeZone: string): boolean {
  if (timeZone !== "UTC" && !timeZone.includes("/")) return false;
  try {
    getZoneCache(timeZone);
    return true;
  } catch {
    return false;
  }
}

function computeOffsetMs({ formatter }: ZoneCache, epochMs: number): number {
  const fields = Object.fromEntries(
    formatter.formatToParts(epochMs).map((part) => [part.type, Number(part.value)])
  );
  const { year = 0, month = 0, day, hour = 0, minute, second } = fields;
  // With `hour12: false`, en-US formats midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute, second) - Math.floor(epochMs / 1000) * 1000;
}

function getDayStartOffsetMs(cache: ZoneCache, dayIndex: number): number {
  let offsetMs = cache.offsetMsByDayIndex.get(dayIndex);
  if (offsetMs === undefined) {
    offsetMs = computeOffsetMs(cache, dayIndex * dayMs);
    cache.offsetMsByDayIndex.set(dayIndex, offsetMs);
  }
  return offsetMs;
}

function getOffsetMs(epochMs: number, timeZone: string): number {
  const cache = getZoneCache(timeZone);
  const dayIndex = Math.floor(epochMs / dayMs);
  const offsetMs = getDayStartOffsetMs(cache, dayIndex);
  return offsetMs === getDayStartOffsetMs(cache, dayIndex + 1) ? offsetMs : computeOffsetMs(cache, epochMs);
}

/** The wall clock in `timeZone` at `instant`, as `YYYY-MM-DDTHH:mm:ss`. */
export function getLocalDateTime(instant: string, timeZone: string): string {
  const epochMs = Date.parse(instant);
  return new Date(epochMs + getOffsetMs(epochMs, timeZone)).toISOString().slice(0, 19);
}

export function getLocalDate(instant: string, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).slice(0, 10);
}

/** `HH:mm`. */
export function getLocalTime(instant: string, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).slice(11, 16);
}

/** A repeated local time resolves to the earlier instant; a skipped one moves forward by the clock change. */
export function resolveInstant(date: string, localTime: string, timeZone: string): string {
  const wallClockMs = Date.parse(`${date}T${localTime}Z`);
  const offsetBeforeMs = getOffsetMs(wallClockMs - dayMs, timeZone);
  const offsetMs = [offsetBeforeMs, getOffsetMs(wallClockMs + dayMs, timeZone)].find(
    (candidateMs) => getOffsetMs(wallClockMs - candidateMs, timeZone) === candidateMs
  );
  return new Date(wallClockMs - (offsetMs ?? offsetBeforeMs)).toISOString();
}

/** The instants that fall on the dates `from` through `to` in any zone, from UTC+14 to UTC-12. */
export function getWidestInterval({ from, to }: { from: string; to: string }): {
  start: string;
  end: string;
} {
  return { start: addMilliseconds(from, -14 * hourMs), end: addMilliseconds(to, dayMs + 12 * hourMs) };
}
