import { findNextShift, findShiftBlock } from "@crewpost/core/schedule/shiftMatching";
import { getElapsedMs, hourMs, minuteMs } from "@crewpost/core/time/durations";
import { getLocalDate } from "@crewpost/core/time/zones";
import type { ReactNode } from "react";
import { formatDate, formatHours, formatTimeRange, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Badge from "../../../shared/ui/Badge";
import Card from "../../../shared/ui/Card";
import ListRow from "../../../shared/ui/ListRow";
import type { TimeClock } from "../api/useTimeClock";

const maxCountdownMs = 12 * hourMs;
/** After a clock-out with more than this left of the shift, the employee may still return to it. */
const maxEarlyFinishMs = hourMs;

interface NextShiftCardProps {
  timeClock: TimeClock;
}

/** The next shift to clock in for. During a working day it shows only one that is near. */
export default function NextShiftCard({
  timeClock: { status, state, now, availableJobs }
}: NextShiftCardProps): ReactNode {
  const t = useTranslate();
  const isClockedOut = state.kind === "clocked_out";
  const punchedBlock = findShiftBlock(status.shifts, state.lastPunch?.shiftId ?? null);
  const mayReturn = isClockedOut && punchedBlock && getElapsedMs(now, punchedBlock.end) > maxEarlyFinishMs;
  const shift = findNextShift(
    status.shifts.filter(({ id }) => mayReturn || !punchedBlock?.shiftIds.includes(id)),
    now
  );
  const job = status.jobs.find(({ id }) => id === shift?.jobId);
  if (!shift || !job) {
    return (
      isClockedOut &&
      availableJobs.length > 0 && (
        <ListRow
          icon="event-available"
          tone="neutral"
          title={t("clock.nextShift.none")}
          subtitle={t("clock.nextShift.noneHint")}
        />
      )
    );
  }

  const untilStartMs = getElapsedMs(now, shift.start);
  if (!isClockedOut && untilStartMs > maxCountdownMs) return null;
  const hasCountdown = untilStartMs >= minuteMs && untilStartMs <= maxCountdownMs;
  return (
    <Card
      title={t(untilStartMs > 0 ? "clock.nextShift.title" : "clock.nextShift.current")}
      accessory={
        hasCountdown && (
          <Badge
            tone="accent"
            label={t("clock.nextShift.startsIn", { duration: formatHours(untilStartMs / 1000) })}
          />
        )
      }
    >
      <ListRow
        isPlain
        icon="event"
        title={formatTimeRange(shift.start, shift.end, job.timezone)}
        subtitle={joinDetails(formatDate(getLocalDate(shift.start, job.timezone)), job.name)}
      />
    </Card>
  );
}
