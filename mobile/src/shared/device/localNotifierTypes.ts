export interface LocalNotification {
  title: string;
  body: string;
  delayMs: number;
}

/** "blocked" can be changed only in the system's settings. */
export type NotificationPermission = "granted" | "requestable" | "blocked";

/** Notifications that the device itself shows at a set time, without a connection. */
export interface LocalNotifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  /** Cancels the pending notifications and schedules these, which are ordered soonest first. */
  replaceNotifications(notifications: readonly LocalNotification[]): Promise<void>;
}
