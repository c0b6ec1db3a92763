import { findShiftBlock } from "@crewpost/core/schedule/shiftMatching";
import type { ReactNode } from "react";
import { formatTimeRange } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import Screen from "../../../shared/layout/Screen";
import Slot from "../../../shared/registry/Slot";
import { useTimeClock } from "../api/useTimeClock";
import ClockActions from "../components/ClockActions";
import ClockCard from "../components/ClockCard";
import WorkPeriodCard from "../components/WorkPeriodCard";

export default function CurrentShiftScreen(): ReactNode {
  const t = useTranslate();
  const title = t("clock.shift.title");
  return (
    <QueryScreen title={title} query={useTimeClock()}>
      {(timeClock) => {
        const { status, state, job } = timeClock;
        const block = findShiftBlock(status.shifts, state.lastPunch?.shiftId ?? null);
        const blockJob = status.jobs.find(({ id }) => id === block?.jobId);
        const subtitle =
          block && blockJob
            ? formatTimeRange(block.start, block.end, blockJob.timezone)
            : t("clock.shift.unscheduled");
        return (
          <Screen title={title} subtitle={subtitle} footer={<ClockActions timeClock={timeClock} />}>
            <ClockCard timeClock={timeClock} />
            {job && state.kind !== "clocked_out" && <Slot name="currentShift" jobId={job.id} />}
            <WorkPeriodCard timeClock={timeClock} />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
