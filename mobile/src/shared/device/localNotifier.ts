import * as Notifications from "expo-notifications";
import { createSerialExecutor } from "../utils/createSerialExecutor";
import type { LocalNotification, LocalNotifier } from "./localNotifierTypes";

/** iOS keeps at most 64 pending notifications. */
const maxNotificationCount = 64;
/** iOS truncates a trigger to whole seconds and rejects one in the past, which would skip all later notifications. */
const minDelayMs = 2000;

// Replacements run one at a time, or the notifications of an earlier one would survive a later one.
const runSerially = createSerialExecutor();

async function scheduleNotifications(notifications: readonly LocalNotification[]): Promise<void> {
  // Without a handler, a notification that is due while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false
    })
  });
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { title, body, delayMs } of notifications.slice(0, maxNotificationCount)) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Date.now() + Math.max(delayMs, minDelayMs)
      }
    });
  }
}

export const localNotifier: LocalNotifier = {
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted ? "granted" : canAskAgain ? "requestable" : "blocked";
  },
  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },
  replaceNotifications: (notifications) => runSerially(() => scheduleNotifications(notifications))
};
