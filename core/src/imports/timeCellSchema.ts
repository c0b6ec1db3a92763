import { z } from "zod";

interface TimeCell {
  /** `HH:mm`. */
  localTime: string;
  /** "unknown" for a time such as "6:00", which is read on the 24-hour clock. */
  notation: "12-hour" | "24-hour" | "unknown";
}

const timePattern = /^(\d{1,2})(?:[:.h]?([0-5]\d)(?::00)?)?(?:([ap])\.?(?:m\.?)?|h|hrs)?$/;

function parseTime(text: string): TimeCell | "invalid_time" | "ambiguous_time" {
  const compactText = text
    .toLowerCase()
    .replace(/\s/g, "")
    .replace("midnight", "12am")
    .replace("noon", "12pm");
  const [, hourText, minuteText, meridiem] = timePattern.exec(compactText) ?? [];
  if (!hourText) return "invalid_time";
  const hour = Number(hourText);
  const formatLocalTime = (hourOfDay: number): string =>
    `${String(hourOfDay).padStart(2, "0")}:${minuteText ?? "00"}`;

  if (meridiem) {
    if (hour < 1 || hour > 12) return "invalid_time";
    return { localTime: formatLocalTime((hour % 12) + (meridiem === "p" ? 12 : 0)), notation: "12-hour" };
  }
  if (formatLocalTime(hour) > "24:00") return "invalid_time";
  // "0.25" is how a spreadsheet stores 06:00.
  if (compactText.startsWith("0.")) return "invalid_time";
  if (hour > 12 || hourText.startsWith("0"))
    return { localTime: formatLocalTime(hour % 24), notation: "24-hour" };
  return minuteText ? { localTime: formatLocalTime(hour), notation: "unknown" } : "ambiguous_time";
}

/** Reads "22:00", "2200", "10 PM", "10:30 p.m." or "midnight". */
export const timeCellSchema = z
  .string()
  .max(50)
  .transform((text, context) => {
    const result = parseTime(text);
    if (typeof result !== "string") return result;
    context.addIssue(result);
    return z.NEVER;
  });

function getMinuteOfDay({ localTime }: TimeCell): number {
  return Number(localTime.slice(0, 2)) * 60 + Number(localTime.slice(3));
}

/** True for "9:00" to "5:00", which lasts 20 hours on the 24-hour clock and probably means 8. */
export function isTimeRangeAmbiguous(start: TimeCell, end: TimeCell): boolean {
  const notations = [start.notation, end.notation];
  const durationMinutes = (getMinuteOfDay(end) - getMinuteOfDay(start) + 1440) % 1440 || 1440;
  return durationMinutes > 720 && notations.includes("unknown") && !notations.includes("24-hour");
}
