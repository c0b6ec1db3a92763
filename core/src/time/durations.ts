export const secondMs = 1000;
export const minuteMs = 60 * secondMs;
export const hourMs = 60 * minuteMs;
export const dayMs = 24 * hourMs;

export function addMilliseconds(instant: string, milliseconds: number): string {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}

/** Negative when `end` precedes `start`. */
export function getElapsedMs(start: string, end: string): number {
  return Date.parse(end) - Date.parse(start);
}

/** Sort comparator for normalised instants, or for dates. */
export function compareInstants(left: string, right: string): number {
  return left < right ? -1 : left > right ? 1 : 0;
}
