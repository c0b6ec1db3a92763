import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import type { ComponentType, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { getDeviceLanguage } from "../shared/i18n/languagePreference";
import { initializeTranslations } from "../shared/i18n/translation";
import { createFeatureRegistry } from "../shared/registry/appFeature";
import { type AppServices, ServicesContext } from "../shared/services";
import { colors } from "../shared/theme/theme";
import ConfirmDialog from "../shared/ui/ConfirmDialog";
import ErrorBoundary from "../shared/ui/ErrorBoundary";
import ToastHost from "../shared/ui/ToastHost";
import { appFeatures } from "./appFeatures";
import { type AppDependencies, createServices } from "./createServices";
import SessionGate from "./SessionGate";
import Startup from "./Startup";

export function createApp(dependencies: AppDependencies): { App: ComponentType; services: AppServices } {
  const registry = createFeatureRegistry(appFeatures);
  initializeTranslations(registry.translations, getDeviceLanguage());
  const services = createServices(dependencies, registry);

  function App(): ReactNode {
    return (
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ServicesContext value={services}>
            <QueryClientProvider client={services.queryClient}>
              <ErrorBoundary>
                <Startup>
                  <SessionGate />
                </Startup>
              </ErrorBoundary>
              <ConfirmDialog />
              <ToastHost />
              <StatusBar style="dark" />
            </QueryClientProvider>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return { App, services };
}
