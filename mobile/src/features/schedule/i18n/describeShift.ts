import type { HttpError } from "@crewpost/core/api/errors";
import type { ShiftSummary } from "@crewpost/core/schedule/schemas";
import { type Interval, sumDurationSeconds } from "@crewpost/core/schedule/shiftTimes";
import { getLocalDate } from "@crewpost/core/time/zones";
import { formatDate, formatHours, formatTimeRange, joinDetails } from "../../../shared/i18n/format";
import type { Translate } from "../../../shared/i18n/translation";

/** "Fri, Jan 15, 10:00 PM – 6:00 AM". */
export function formatShiftTime({
  start,
  end,
  timezone
}: Pick<ShiftSummary, "start" | "end" | "timezone">): string {
  return `${formatDate(getLocalDate(start, timezone))}, ${formatTimeRange(start, end, timezone)}`;
}

export function formatTotalHours(intervals: readonly Interval[]): string {
  return formatHours(sumDurationSeconds(intervals));
}

/** "5 shifts · 40 h". */
export function describeWeek(shifts: readonly Interval[], t: Translate): string {
  if (shifts.length === 0) return t("schedule.noShifts");
  return joinDetails(t("schedule.shiftCount", { count: shifts.length }), formatTotalHours(shifts));
}

/** Names the clashing shift of a `shift_overlap` error; null for any other error. */
export function describeOverlap({ code, details = {} }: HttpError, t: Translate): string | null {
  const { start, end, timezone, jobName } = details;
  if (code !== "shift_overlap" || !start || !end || !timezone) return null;
  return t(jobName ? "schedule.form.overlap" : "schedule.form.overlapElsewhere", {
    jobName,
    time: formatShiftTime({ start, end, timezone })
  });
}
