import { listLatestWorkPeriod } from "@crewpost/core/clock/clockState";
import { findShiftBlock } from "@crewpost/core/schedule/shiftMatching";
import { getElapsedMs, minuteMs } from "@crewpost/core/time/durations";
import { formatHours, formatTimeRange } from "../../../shared/i18n/format";
import type { Translate } from "../../../shared/i18n/translation";
import type { TimeClock } from "../api/useTimeClock";

/** The time on the clock in the current or latest working day. Undefined in its first minute. */
export function describeWorkedTime({ status, now }: TimeClock, t: Translate): string | undefined {
  const workedMs = listLatestWorkPeriod(status.punches).reduce(
    (sum, { inPunch, outPunch }) => sum + Math.max(0, getElapsedMs(inPunch.at, outPunch?.at ?? now)),
    0
  );
  return workedMs < minuteMs
    ? undefined
    : t("clock.shift.worked", { duration: formatHours(workedMs / 1000) });
}

/** The scheduled times of the shift that the latest punch belongs to. */
export function describeScheduledTime({ status, state }: TimeClock, t: Translate): string {
  const block = findShiftBlock(status.shifts, state.lastPunch?.shiftId ?? null);
  const job = status.jobs.find(({ id }) => id === block?.jobId);
  return block && job ? formatTimeRange(block.start, block.end, job.timezone) : t("clock.shift.unscheduled");
}
