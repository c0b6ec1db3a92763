import type { ReactElement } from "react";
import { Platform, RefreshControl, type RefreshControlProps } from "react-native";
import { useAction } from "../api/useApiWrite";
import { useServices } from "../services";

/** Pull to refresh, on phones. */
export function useRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const refresh = useAction(useServices().synchronizeData);
  return Platform.OS === "web" ? undefined : (
    <RefreshControl refreshing={refresh.isRunning} onRefresh={refresh.run} />
  );
}
