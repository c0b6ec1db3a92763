import type { ScheduledWork } from "@crewpost/core/scheduledWork/schemas";
import { formatDate } from "../../../shared/i18n/format";
import type { Translate } from "../../../shared/i18n/translation";

export function describeDueDate(daysUntilDue: number, t: Translate): string {
  return daysUntilDue === 0 ? t("scheduledWork.dueToday") : t("scheduledWork.dueIn", { count: daysUntilDue });
}

export function describeRecurrence({ frequency, endDate }: ScheduledWork, t: Translate): string {
  const recurrence = t(`scheduledWork.frequencies.${frequency}`);
  return endDate ? t("scheduledWork.until", { recurrence, date: formatDate(endDate, "year") }) : recurrence;
}
