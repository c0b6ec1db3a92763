/** A phone's clock can be fast, and nothing is recorded in the future. Both instants are UTC with milliseconds. */
export function clampToNow(deviceTime: string, now: string): string {
  return deviceTime < now ? deviceTime : now;
}
