import { clockRoutes } from "@crewpost/core/clock/routes";
import { listShiftReminders, type ShiftReminder } from "@crewpost/core/schedule/shiftReminders";
import { getElapsedMs } from "@crewpost/core/time/durations";
import { useEffect, useState } from "react";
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
  const [mountedAt] = useState(() => clock.getTime().at);
  // Compared by value: rescheduling on every retry of a queued punch would cancel a reminder that has just come due.
  const remindersJson = JSON.stringify(listShiftReminders(shifts, clockStatus, mountedAt));

  useEffect(() => {
    if (permission !== "granted") return;
    const now = clock.getTime().at;
    const reminders: ShiftReminder[] = JSON.parse(remindersJson);
    const notifications = reminders
      .filter(({ remindAt }) => remindAt > now)
      .map(({ kind, remindAt, shiftTime, jobName, timezone }) => ({
        title: t(`schedule.reminders.${kind}Title`, { time: formatTime(shiftTime, timezone) }),
        body: t(`schedule.reminders.${kind}Body`, { jobName }),
        delayMs: getElapsedMs(now, remindAt)
      }));
    localNotifier.replaceNotifications(notifications).catch(console.error);
  }, [permission, remindersJson, clock, t]);

  return null;
}
