import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";
import { connectRealtime } from "../shared/api/connectRealtime";
import { createChangeRefetcher } from "../shared/api/createChangeRefetcher";
import { useServices } from "../shared/services";
import { useSession } from "../shared/session/useSession";
import { showNotificationToast } from "../shared/ui/toasts";

/** Refetches what the server reports as changed, and shows pushes while the app is open. */
export default function RealtimeConnection(): null {
  const { apiUrl, queryClient, synchronizeData, connection } = useServices();
  // Connecting anew when the network returns skips the socket's backoff.
  const hasNetwork = useStore(connection.store, (state) => state.hasNetwork);
  const { credentials, orgId } = useSession();
  const navigation = useNavigation();

  useEffect(() => {
    if (!credentials || !orgId) return;
    return connectRealtime({
      apiUrl,
      handshake: { token: credentials.token, installationId: credentials.installationId, orgId },
      onResync: synchronizeData,
      onChange: createChangeRefetcher(queryClient),
      onPush({ title, body, data: { screen, params, orgId: pushOrgId } }) {
        const canOpen = screen !== undefined && pushOrgId === orgId;
        showNotificationToast(
          title,
          body,
          canOpen
            ? () => navigation.dispatch(CommonActions.navigate(screen, params, { pop: true }))
            : undefined
        );
      }
    });
  }, [apiUrl, credentials, orgId, queryClient, synchronizeData, navigation, hasNetwork]);

  return null;
}
