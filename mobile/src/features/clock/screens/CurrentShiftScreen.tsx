import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import Screen from "../../../shared/layout/Screen";
import Slot from "../../../shared/registry/Slot";
import { useTimeClock } from "../api/useTimeClock";
import ClockActions from "../components/ClockActions";
import ClockCard from "../components/ClockCard";
import ClockOutReceipt from "../components/ClockOutReceipt";
import ClockSkewNotice from "../components/ClockSkewNotice";
import WorkPeriodCard from "../components/WorkPeriodCard";
import { describeScheduledTime } from "../i18n/describeWorkPeriod";

export default function CurrentShiftScreen(): ReactNode {
  const t = useTranslate();
  const title = t("clock.shift.title");
  return (
    <QueryScreen title={title} query={useTimeClock()}>
      {(timeClock) => (
        <Screen
          title={title}
          subtitle={describeScheduledTime(timeClock, t)}
          scrollResetKey={timeClock.state.lastPunch?.id}
          footer={timeClock.job && <ClockActions timeClock={timeClock} />}
        >
          <ClockSkewNotice timeClock={timeClock} />
          <ClockOutReceipt timeClock={timeClock} />
          <ClockCard timeClock={timeClock} />
          {timeClock.job && timeClock.state.kind !== "clocked_out" && (
            <Slot name="currentShift" jobId={timeClock.job.id} />
          )}
          <WorkPeriodCard timeClock={timeClock} />
        </Screen>
      )}
    </QueryScreen>
  );
}
