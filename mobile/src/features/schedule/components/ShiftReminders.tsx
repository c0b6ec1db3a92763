import { clockRoutes } from "@crewpost/core/clock/routes";
import { listShiftReminders } from "@crewpost/core/schedule/shiftReminders";
import { getElapsedMs } from "@crewpost/core/time/durations";
import { useEffect } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { localNotifier } from "../../../shared/device/localNotifier";
import { formatTime } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useServices } from "../../../shared/services";
import { useHasAccess } from "../../../shared/session/useMembership";
import { useNearbyOwnShifts } from "../api/useOwnShifts";
import { useReminderPermission } from "../api/useReminderPermission";

/** Keeps two weeks of the member's shifts cached for offline use, and the device's reminders in step with them. */
export default function ShiftReminders(): null {
  const t = useTranslate();
  const { clock } = useServices();
  const shifts = useNearbyOwnShifts();
  const clockStatus = useApiQuery(
    clockRoutes.getClockStatus,
    useHasAccess(clockRoutes.getClockStatus.access) ? {} : null
  ).data;
  const { permission } = useReminderPermission();

  useEffect(() => {
    if (permission !== "granted") return;
    const now = clock.getTime().at;
    const notifications = listShiftReminders(shifts, clockStatus, now).map(
      ({ kind, remindAt, shiftTime, jobName, timezone }) => ({
        title: t(`schedule.reminders.${kind}Title`, { time: formatTime(shiftTime, timezone) }),
        body: t(`schedule.reminders.${kind}Body`, { jobName }),
        delayMs: getElapsedMs(now, remindAt)
      })
    );
    localNotifier.replaceNotifications(notifications).catch(console.error);
  }, [permission, shifts, clockStatus, clock, t]);

  return null;
}
