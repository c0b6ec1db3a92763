// These read the current language. A component that calls them also calls `useTranslate`, which re-renders it.
import "dayjs/locale/es.js";
import { addDays, createUtcDayjs } from "@crewpost/core/time/dates";
import { getLocalDate, getLocalTime } from "@crewpost/core/time/zones";
import { getLanguage, translateText } from "./translation";

const datePatterns = {
  weekday: { en: "ddd, MMM D", es: "ddd D MMM" },
  short: { en: "MMM D", es: "D MMM" },
  year: { en: "MMM D, YYYY", es: "D MMM YYYY" },
  month: { en: "MMM", es: "MMM" }
};

/** Formats a `YYYY-MM-DD` date. */
export function formatDate(date: string, style: keyof typeof datePatterns = "weekday"): string {
  const language = getLanguage();
  return createUtcDayjs(date).locale(language).format(datePatterns[style][language]);
}

/** 0 is Sunday. */
export function formatWeekday(weekday: number, length: "short" | "long"): string {
  const anySunday = "2023-01-01";
  return createUtcDayjs(addDays(anySunday, weekday))
    .locale(getLanguage())
    .format(length === "short" ? "ddd" : "dddd");
}

/** Formats an `HH:mm` time. */
export function formatLocalTime(localTime: string): string {
  return createUtcDayjs(`2000-01-01T${localTime}`).format("h:mm\u00a0A");
}

export function formatTime(instant: string, timeZone: string): string {
  return formatLocalTime(getLocalTime(instant, timeZone));
}

export function formatTimeRange(start: string, end: string, timeZone: string): string {
  return `${formatTime(start, timeZone)} – ${formatTime(end, timeZone)}`;
}

export function formatInstant(instant: string, timeZone: string): string {
  return `${formatDate(getLocalDate(instant, timeZone))}, ${formatTime(instant, timeZone)}`;
}

/** Rounds to the minute: "7 h 30 min". */
export function formatHours(seconds: number): string {
  const totalMinutes = Math.round(seconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (minutes === 0) return translateText("common.units.hours", { hours });
  return translateText(hours === 0 ? "common.units.minutes" : "common.units.hoursAndMinutes", {
    hours,
    minutes
  });
}

export function formatDistance(meters: number): string {
  return meters < 1000
    ? `${Math.round(meters)} m`
    : `${(meters / 1000).toFixed(meters < 100_000 ? 1 : 0)} km`;
}

const moneyFormat = new Intl.NumberFormat("en-US", { style: "currency", currency: "USD" });

/** `amount` is already rounded to cents. */
export function formatMoney(amount: string): string {
  return moneyFormat.format(Number(amount));
}

/** Shows a North American E.164 number as people write it, and any other unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, "($1) $2-$3");
}

/** Joins the parts of a subtitle, skipping empty ones. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}
