import { formatWeekday } from "../../../shared/i18n/format";

/** "Fri, Sat, Sun". Monday comes first, so that a weekend stays together. */
export function formatWeekdays(weekdays: readonly number[]): string {
  return [1, 2, 3, 4, 5, 6, 0]
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, "short"))
    .join(", ");
}
