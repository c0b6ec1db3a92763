import type { ShiftSummary } from "@crewpost/core/schedule/schemas";
import { getLocalDateTime } from "@crewpost/core/time/zones";
import type { Language } from "@crewpost/core/values/fields";

export type DescribedShift = Pick<ShiftSummary, "jobName" | "timezone" | "start" | "end">;

// The formats are in UTC and receive the job's wall clock, so one instance serves every zone.
const dateOptions = { weekday: "short", month: "short", day: "numeric", timeZone: "UTC" } as const;
const dateFormats = {
  en: new Intl.DateTimeFormat("en-US", dateOptions),
  es: new Intl.DateTimeFormat("es-US", dateOptions)
};
const timeFormat = new Intl.DateTimeFormat("en-US", { timeStyle: "short", timeZone: "UTC" });

/** "Adams Street Tower: Fri, Jan 15, 10:00 PM – 6:00 AM". */
export function describeShift({ jobName, timezone, start, end }: DescribedShift, language: Language): string {
  const getWallClockMs = (instant: string): number => Date.parse(`${getLocalDateTime(instant, timezone)}Z`);
  const times = [start, end].map((instant) => timeFormat.format(getWallClockMs(instant))).join(" – ");
  return `${jobName}: ${dateFormats[language].format(getWallClockMs(start))}, ${times}`;
}
