import { healthRoutes } from "@crewpost/core/health/routes";
import NetInfo from "@react-native-community/netinfo";
import { focusManager } from "@tanstack/react-query";
import { AppState, Platform } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";

const probeIntervalMs = 10_000;

interface ConnectionState {
  /** The phone reports a network. Requests are attempted regardless, because that report can be wrong. */
  hasNetwork: boolean;
  /** The latest request got an answer from the API. */
  isApiReachable: boolean;
}

export interface ConnectionMonitor {
  store: StoreApi<ConnectionState>;
  reportReachability(isApiReachable: boolean): void;
  /** Calls `onResume` on reconnect and on foreground, and `probeApi` while the API is unreachable, until stopped. */
  startMonitoring(callbacks: { onResume(): void; probeApi(): void }): () => void;
}

export function createConnectionMonitor(apiUrl: string): ConnectionMonitor {
  const store = createStore<ConnectionState>(() => ({ hasNetwork: true, isApiReachable: true }));
  // NetInfo's own reachability check would poll a Google URL. Requests to the API show reachability instead.
  NetInfo.configure({
    reachabilityUrl: apiUrl + healthRoutes.getHealth.path,
    reachabilityShouldRun: () => false
  });

  return {
    store,
    reportReachability: (isApiReachable) => store.setState({ isApiReachable }),
    startMonitoring({ onResume, probeApi }) {
      function setHasNetwork(hasNetwork: boolean): void {
        const hasReconnected = hasNetwork && !store.getState().hasNetwork;
        store.setState({ hasNetwork });
        if (hasReconnected) onResume();
      }
      // In Chromium NetInfo listens only to `navigator.connection`, which can miss a change that these events report.
      if (Platform.OS === "web") window.ononline = window.onoffline = () => setHasNetwork(navigator.onLine);
      const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) =>
        setHasNetwork(isConnected !== false)
      );
      const appStateSubscription = AppState.addEventListener("change", (appState) => {
        focusManager.setFocused(appState === "active");
        if (appState !== "active") return;
        // iOS sends no network events in the background.
        void NetInfo.refresh();
        onResume();
      });
      const probeTimer = setInterval(() => store.getState().isApiReachable || probeApi(), probeIntervalMs);
      return () => {
        unsubscribeNetInfo();
        appStateSubscription.remove();
        clearInterval(probeTimer);
      };
    }
  };
}
