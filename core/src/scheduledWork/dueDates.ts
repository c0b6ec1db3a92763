import { createUtcDayjs } from "../time/dates";
import { compareInstants } from "../time/durations";
import type { ScheduledWork, WorkFrequency } from "./schemas";

type Recurrence = Pick<ScheduledWork, "frequency" | "startDate" | "endDate">;

const intervals: Record<Exclude<WorkFrequency, "once">, [length: number, unit: "day" | "month"]> = {
  daily: [1, "day"],
  weekly: [7, "day"],
  biweekly: [14, "day"],
  monthly: [1, "month"],
  quarterly: [3, "month"],
  semiannual: [6, "month"],
  yearly: [12, "month"]
};

/**
 * The first occurrence on or after `today`, or null when none remains. Occurrences count from `startDate`, so work
 * on the 31st falls on the last day of a shorter month and then returns to the 31st.
 */
export function getNextDueDate({ frequency, startDate, endDate }: Recurrence, today: string): string | null {
  if (startDate >= today) return startDate;
  if (frequency === "once") return null;
  const [length, unit] = intervals[frequency];
  const start = createUtcDayjs(startDate);
  const getOccurrence = (index: number): string => start.add(index * length, unit).format("YYYY-MM-DD");
  const index = Math.floor(createUtcDayjs(today).diff(start, unit) / length);
  const dueDate = getOccurrence(getOccurrence(index) < today ? index + 1 : index);
  return endDate && dueDate > endDate ? null : dueDate;
}

/** The work that is still to come, soonest first. */
export function listUpcomingWork<Work extends Recurrence>(
  items: readonly Work[],
  today: string
): (Work & { dueDate: string; daysUntilDue: number })[] {
  return items
    .flatMap((work) => {
      const dueDate = getNextDueDate(work, today);
      if (!dueDate) return [];
      return { ...work, dueDate, daysUntilDue: createUtcDayjs(dueDate).diff(createUtcDayjs(today), "day") };
    })
    .sort((left, right) => compareInstants(left.dueDate, right.dueDate));
}
