import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { type Services, startServices } from "../app/services/createServices";
import { ServicesProvider } from "../app/services/ServicesProvider";
import { useStore } from "../app/services/Store";
import { ToastHost } from "./components/ToastHost";
import { RootNavigator } from "./navigation/RootNavigator";
import { RenderErrorBoundary } from "./RenderErrorBoundary";
import { FONT_SOURCES } from "./theme/fonts";

void SplashScreen.preventAutoHideAsync();

export function FarpanelApp({ services }: { readonly services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const session = useStore(services.sessionManager.session);
  const isReady = (areFontsLoaded || fontError !== null) && session.status !== "restoring";

  useEffect(() => startServices(services), [services]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <RenderErrorBoundary crashReporter={services.crashReporter} onReset={() => services.queryClient.clear()}>
          <ServicesProvider services={services}>
            <RootNavigator />
          </ServicesProvider>
        </RenderErrorBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
