import { addDays, createUtcDayjs } from "../time/dates";
import { getLocalDate } from "../time/zones";
import { groupBy } from "../values/groupBy";
import type { InspectionFrequency, InspectionSchedule } from "./schemas";

const intervals: Record<InspectionFrequency, [number, "week" | "month"]> = {
  weekly: [1, "week"],
  monthly: [1, "month"],
  quarterly: [3, "month"]
};

/** How many days before its due date an inspection is listed as due. */
const noticeDayCounts: Record<InspectionFrequency, number> = { weekly: 2, monthly: 7, quarterly: 14 };

export function isTemplateForJob({ jobIds }: { jobIds: readonly string[] }, jobId: string): boolean {
  return jobIds.length === 0 || jobIds.includes(jobId);
}

/** Areas are in order of their first item. */
export function groupByArea<Item extends { area: string }>(
  items: readonly Item[]
): { area: string; items: Item[] }[] {
  const itemsByArea = groupBy(items, ({ area }) => area);
  return [...itemsByArea].map(([area, areaItems]) => ({ area, items: areaItems }));
}

/** One interval after `inspectionDate`. An inspection that syncs late never moves the due date back. */
export function getNextDueDate(
  { frequency, dueDate }: Pick<InspectionSchedule, "frequency" | "dueDate">,
  inspectionDate: string
): string {
  const nextDate = createUtcDayjs(inspectionDate)
    .add(...intervals[frequency])
    .format("YYYY-MM-DD");
  return nextDate > dueDate ? nextDate : dueDate;
}

export function isInspectionDue({ frequency, dueDate, timezone }: InspectionSchedule, now: string): boolean {
  return dueDate <= addDays(getLocalDate(now, timezone), noticeDayCounts[frequency]);
}
