import type { AttendanceRecord } from "@crewpost/core/attendance/schemas";
import { getLocalDate } from "@crewpost/core/time/zones";
import { formatDate, formatTime, formatTimeRange, joinDetails } from "../../../shared/i18n/format";
import type { Translate } from "../../../shared/i18n/translation";
import type { LiveAttendance } from "../api/useAttendance";

/** The scheduled times, with their date unless it is today, then the punched times if there are any. */
export function describeRecordTimes(
  { scheduled, clockedInAt, clockedOutAt }: AttendanceRecord,
  timeZone: string,
  now: string,
  t: Translate
): string[] {
  const date = getLocalDate(scheduled?.start ?? clockedInAt ?? now, timeZone);
  const scheduledText = joinDetails(
    date !== getLocalDate(now, timeZone) && formatDate(date),
    scheduled ? formatTimeRange(scheduled.start, scheduled.end, timeZone) : t("attendance.unscheduled")
  );
  const punchedText = joinDetails(
    clockedInAt && t("attendance.clockedInAt", { time: formatTime(clockedInAt, timeZone) }),
    clockedOutAt && t("attendance.clockedOutAt", { time: formatTime(clockedOutAt, timeZone) })
  );
  return [scheduledText, punchedText].filter(Boolean);
}

/** Counts are given only once every job is loaded. */
export function describeHeadcount({ unattended, presentCount }: LiveAttendance, t: Translate): string {
  if (presentCount === null) return t("attendance.subtitle");
  return joinDetails(
    unattended.length > 0 && t("attendance.missingCount", { count: unattended.length }),
    t("attendance.presentCount", { count: presentCount })
  );
}
