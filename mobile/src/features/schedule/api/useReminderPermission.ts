import { useQuery } from "@tanstack/react-query";
import { Linking } from "react-native";
import { useAction } from "../../../shared/api/useApiWrite";
import { localNotifier } from "../../../shared/device/localNotifier";
import type { NotificationPermission } from "../../../shared/device/localNotifierTypes";

/** As a query, the permission is read again whenever the app returns to the foreground, such as from Settings. */
export function useReminderPermission(): {
  permission: NotificationPermission | undefined;
  enableReminders(): void;
} {
  const { data: permission, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: localNotifier.getPermission
  });
  const request = useAction(async () => {
    await (permission === "blocked" ? Linking.openSettings() : localNotifier.requestPermission());
    await refetch();
  });
  return { permission, enableReminders: request.run };
}
