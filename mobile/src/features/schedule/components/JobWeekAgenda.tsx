import type { ShiftSummary } from "@crewpost/core/schedule/schemas";
import { groupShiftsByDay } from "@crewpost/core/schedule/shiftTimes";
import { type ReactNode, useState } from "react";
import { useNow } from "../../../shared/device/useNow";
import { useTranslate } from "../../../shared/i18n/translation";
import { useToday } from "../../../shared/session/useCurrentWeekStart";
import Button from "../../../shared/ui/Button";
import JobShiftRow from "./JobShiftRow";
import WeekAgenda from "./WeekAgenda";

interface JobWeekAgendaProps {
  weekStart: string;
  shifts: readonly ShiftSummary[];
}

/** The current week opens at today, or at yesterday while one of its night shifts is in progress. */
export default function JobWeekAgenda({ weekStart, shifts }: JobWeekAgendaProps): ReactNode {
  const t = useTranslate();
  const now = useNow();
  const today = useToday();
  const [showsPastDays, setShowsPastDays] = useState(false);
  const days = groupShiftsByDay(shifts, weekStart);
  const currentIndex = days.findIndex((day) => day.date >= today || day.shifts.some(({ end }) => end > now));
  const isCollapsed = currentIndex > 0 && !showsPastDays;
  return (
    <>
      {isCollapsed && (
        <Button
          variant="plain"
          size="small"
          className="-my-2"
          label={t("schedule.showPastDays")}
          onPress={() => setShowsPastDays(true)}
        />
      )}
      <WeekAgenda
        days={isCollapsed ? days.slice(currentIndex) : days}
        emptyDayText={t("schedule.noShifts")}
        renderShift={(shift) => <JobShiftRow shift={shift} />}
      />
    </>
  );
}
