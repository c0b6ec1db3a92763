import { hoursRoutes } from "@crewpost/core/hours/routes";
import { addDays } from "@crewpost/core/time/dates";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import { useCurrentWeekStart } from "../../../shared/session/useCurrentWeekStart";
import Button from "../../../shared/ui/Button";

interface PreviousWeekReminderProps {
  weekStart: string;
  onSelectWeek(weekStart: string): void;
}

/** Leads from the current week to the previous one while that needs review, as it does on payroll day. */
export default function PreviousWeekReminder({
  weekStart,
  onSelectWeek
}: PreviousWeekReminderProps): ReactNode {
  const t = useTranslate();
  const isCurrentWeek = weekStart === useCurrentWeekStart();
  const query = { weekStart: addDays(weekStart, -7) };
  const summary = useApiQuery(hoursRoutes.getTimekeepingSummary, isCurrentWeek ? { query } : null).data;
  const count = summary ? summary.exceptionCount + summary.approvableCount : 0;
  if (count === 0) return null;
  return (
    <Button
      variant="soft"
      icon="history"
      label={t("hours.timekeeping.previousWeek", { count })}
      onPress={() => onSelectWeek(query.weekStart)}
    />
  );
}
