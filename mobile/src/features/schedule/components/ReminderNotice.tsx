import { startReminderLeadMinutes } from "@crewpost/core/schedule/shiftReminders";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import Notice from "../../../shared/ui/Notice";
import { useNearbyOwnShifts } from "../api/useOwnShifts";
import { useReminderPermission } from "../api/useReminderPermission";

interface ReminderNoticeProps {
  /** Also shows after the user has refused notifications, and then leads to the system's settings. */
  showsWhenBlocked?: boolean;
}

export default function ReminderNotice({ showsWhenBlocked }: ReminderNoticeProps): ReactNode {
  const t = useTranslate();
  const hasShifts = useNearbyOwnShifts().length > 0;
  const { permission, enableReminders } = useReminderPermission();
  const canEnable = permission === "requestable" || (permission === "blocked" && showsWhenBlocked);
  if (!hasShifts || !canEnable) return null;
  return (
    <Notice
      icon="notifications-none"
      text={t("schedule.reminders.offer", { minutes: startReminderLeadMinutes })}
    >
      <Button variant="plain" size="small" label={t("schedule.reminders.enable")} onPress={enableReminders} />
    </Notice>
  );
}
