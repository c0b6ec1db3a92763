import { type PunchFlag, punchSchema } from "@crewpost/core/clock/schemas";
import type { PunchState, TimeCorrection, TimeException, TimesheetRow } from "@crewpost/core/hours/schemas";
import { dayMs, getElapsedMs, minuteMs } from "@crewpost/core/time/durations";
import { formatDate, formatHours, formatInstant, formatTime, joinDetails } from "../../../shared/i18n/format";
import type { Translate } from "../../../shared/i18n/translation";

export function isPunchFlag(exception: TimeException): exception is PunchFlag {
  return punchSchema.shape.flags.element.options.some((flag) => flag === exception);
}

export function describeException(exception: TimeException, t: Translate): string {
  return t(isPunchFlag(exception) ? `clock.flags.${exception}` : `hours.exceptions.${exception}`);
}

export function describeRowTimes({ kind, start, end, timezone }: TimesheetRow, t: Translate): string {
  const time = formatTime(start, timezone);
  if (!end) return kind === "entry" ? t("clock.since", { time }) : time;
  const formatEnd = getElapsedMs(start, end) < dayMs ? formatTime : formatInstant;
  return `${time} – ${formatEnd(end, timezone)}`;
}

/** Rounds up, so that an unpaid break of 20 minutes and 10 seconds does not read "20 min". */
export function describeGap({ end, gap, paidUntil }: TimesheetRow, t: Translate): string | null {
  if (!end || !gap) return null;
  const duration = formatHours(Math.ceil(getElapsedMs(end, gap.end) / minuteMs) * 60);
  return t(`hours.gaps.${gap.reason}.${paidUntil === gap.end ? "paid" : "unpaid"}`, { duration });
}

export function describePunch(
  { outReason, at, timezone }: Omit<PunchState, "jobName">,
  t: Translate
): string {
  return `${t(`clock.punches.${outReason ?? "in"}`)}: ${formatInstant(at, timezone)}`;
}

export function describeCorrection(
  { entryId, date, jobName, inAt, outAt, timezone }: TimeCorrection,
  t: Translate
): { title: string; subtitle: string; timeLines: string[] } {
  return {
    title: t(entryId ? "hours.correction.ofEntry" : "hours.correction.ofMissedEntry"),
    subtitle: joinDetails(formatDate(date), jobName),
    timeLines: [
      ...(inAt ? [describePunch({ at: inAt, outReason: null, timezone }, t)] : []),
      ...(outAt ? [describePunch({ at: outAt, outReason: "end_of_shift", timezone }, t)] : [])
    ]
  };
}
