import { showNotificationToast } from "../ui/toasts";
import type { LocalNotifier } from "./localNotifierTypes";

let timers: ReturnType<typeof setTimeout>[] = [];

/** A browser cannot schedule a notification, so these are toasts, shown only while the app is open. */
export const localNotifier: LocalNotifier = {
  getPermission: async () => "granted",
  requestPermission: async () => undefined,
  async replaceNotifications(notifications) {
    for (const timer of timers) clearTimeout(timer);
    timers = notifications.map(({ title, body, delayMs }) =>
      setTimeout(() => showNotificationToast(title, body), delayMs)
    );
  }
};
