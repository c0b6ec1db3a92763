import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import Screen from "../../../shared/layout/Screen";
import { isWriteOf } from "../../../shared/offline/queuedWrite";
import { useQueuedWrites } from "../../../shared/offline/useQueue";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useSelectedWeek } from "../../../shared/session/useSelectedWeek";
import Button from "../../../shared/ui/Button";
import Notice from "../../../shared/ui/Notice";
import WeekPicker from "../../../shared/ui/WeekPicker";
import { punchWrite } from "../../clock/api/punchWrite";
import { useOwnTimesheet } from "../api/useOwnTimesheet";
import OwnTimesheet from "../components/OwnTimesheet";

export default function MyHoursScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [weekStart, selectWeek] = useSelectedWeek();
  const query = useOwnTimesheet(weekStart);
  const queuedPunchCount = useQueuedWrites((write) => isWriteOf(punchWrite, write)).length;
  return (
    <Screen
      title={t("hours.own.title")}
      footer={
        <Button
          variant="soft"
          icon="more-time"
          label={t("hours.own.addMissed")}
          onPress={() => navigation.navigate("TimeCorrection")}
        />
      }
    >
      <WeekPicker weekStart={weekStart} onChange={selectWeek} />
      {queuedPunchCount > 0 && (
        <Notice
          tone="warning"
          icon="schedule"
          text={t("hours.own.queuedPunches", { count: queuedPunchCount })}
        />
      )}
      <QueryView query={query}>{(timesheet) => <OwnTimesheet timesheet={timesheet} />}</QueryView>
    </Screen>
  );
}
