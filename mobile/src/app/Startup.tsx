import { parseMailLink } from "@crewpost/core/accounts/links";
import { healthRoutes } from "@crewpost/core/health/routes";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { useMutation } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { Linking, Platform } from "react-native";
import { type AppServices, useServices } from "../shared/services";
import SplashScreen from "./SplashScreen";
import { subscribeToOtherTabs } from "./subscribeToOtherTabs";

const fonts = { Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold, ...MaterialIcons.font };

function receiveUrl({ session }: AppServices, url: string | null): void {
  const mailLink = url && parseMailLink(url);
  if (!mailLink) return;
  session.store.setState({ mailLink });
  // Keeps the token out of the address bar and the history.
  if (Platform.OS === "web") window.history.replaceState(null, "", window.location.pathname);
}

/** Shows the splash screen until fonts and stored state are loaded. Nothing here waits for the API. */
export default function Startup({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const {
    mutate: restoreState,
    isSuccess,
    error
  } = useMutation({
    async mutationFn() {
      receiveUrl(services, await Linking.getInitialURL());
      await services.restoreState();
    }
  });

  useEffect(() => {
    restoreState();
    const linkSubscription = Linking.addEventListener("url", ({ url }) => receiveUrl(services, url));
    const unsubscribeFromOtherTabs = subscribeToOtherTabs(services);
    const stopMonitoring = services.connection.startMonitoring({
      onResume: services.synchronizeData,
      probeApi: () =>
        services.apiClient.request(healthRoutes.getHealth, {}).then(services.synchronizeData, () => undefined)
    });
    return () => {
      linkSubscription.remove();
      unsubscribeFromOtherTabs();
      stopMonitoring();
    };
  }, [services, restoreState]);

  return isSuccess && (areFontsLoaded || fontError) ? (
    children
  ) : (
    <SplashScreen error={error} onRetry={() => restoreState()} />
  );
}
