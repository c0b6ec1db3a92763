import { groupShiftsByDay } from "@crewpost/core/schedule/shiftTimes";
import type { ReactNode } from "react";
import { formatTimeRange } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import Screen from "../../../shared/layout/Screen";
import { useSelectedWeek } from "../../../shared/session/useSelectedWeek";
import ListRow from "../../../shared/ui/ListRow";
import WeekPicker from "../../../shared/ui/WeekPicker";
import { useOwnShifts } from "../api/useOwnShifts";
import HorizonNotice from "../components/HorizonNotice";
import ReminderNotice from "../components/ReminderNotice";
import WeekAgenda from "../components/WeekAgenda";
import { describeWeek } from "../i18n/describeShift";

export default function OwnScheduleScreen(): ReactNode {
  const t = useTranslate();
  const [weekStart, setWeekStart] = useSelectedWeek();
  const query = useOwnShifts(weekStart);
  return (
    <Screen title={t("schedule.own.title")} subtitle={query.data && describeWeek(query.data.items, t)}>
      <WeekPicker weekStart={weekStart} onChange={setWeekStart} />
      <ReminderNotice showsWhenBlocked />
      <HorizonNotice weekStart={weekStart} />
      <QueryView query={query}>
        {({ items }) => (
          <WeekAgenda
            days={groupShiftsByDay(items, weekStart)}
            emptyDayText={t("schedule.own.dayOff")}
            renderShift={({ start, end, timezone, jobName, jobAddress }) => (
              <ListRow
                isPlain
                title={formatTimeRange(start, end, timezone)}
                subtitle={`${jobName}\n${jobAddress}`}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
