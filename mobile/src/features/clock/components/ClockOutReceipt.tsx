import { getElapsedMs, hourMs } from "@crewpost/core/time/durations";
import type { ReactNode } from "react";
import { formatTime, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import ListRow from "../../../shared/ui/ListRow";
import type { TimeClock } from "../api/useTimeClock";
import { describeWorkedTime } from "../i18n/describeWorkPeriod";
import PunchResult from "./PunchResult";

const displayDurationMs = 8 * hourMs;

interface ClockOutReceiptProps {
  timeClock: TimeClock;
  onPress?(): void;
}

/** Confirms a recent clock-out: its time, the day's total, and whether it is sent. */
export default function ClockOutReceipt({ timeClock, onPress }: ClockOutReceiptProps): ReactNode {
  const t = useTranslate();
  const { kind, lastPunch } = timeClock.state;
  const job = timeClock.status.jobs.find(({ id }) => id === lastPunch?.jobId);
  if (kind !== "clocked_out" || !lastPunch || !job) return null;
  if (getElapsedMs(lastPunch.at, timeClock.now) >= displayDurationMs) return null;
  return (
    <ListRow
      title={t(lastPunch.outReason === "end_of_shift" ? "clock.clockedOutAt" : "clock.stoppedAt", {
        time: formatTime(lastPunch.at, job.timezone)
      })}
      subtitle={joinDetails(describeWorkedTime(timeClock, t), job.name)}
      onPress={onPress}
    >
      <PunchResult punch={lastPunch} />
    </ListRow>
  );
}
