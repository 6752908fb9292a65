import { QueryClientProvider } from "@tanstack/react-query";
import { loadAsync as loadFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { CrashGuard } from "@/app/navigation/CrashGuard";
import { followLinks } from "@/app/navigation/links";
import { Navigation } from "@/app/navigation/Navigation";
import { ConfirmationHost } from "@/components/ui/Confirmation";
import { Toasts } from "@/components/ui/Toasts";
import { fontFiles } from "@/constants/font-files";
import { ServicesContext } from "@/hooks/services";
import { dropEndedTokens, restoreAccount } from "@/services/account";
import { setServerUrl } from "@/services/api";
import { watchConnectivity } from "@/services/connectivity";
import { queryClient } from "@/services/query-client";
import type { Services } from "@/services/services";
import { restorePreferences } from "@/store/preferences";

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement | null {
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    setServerUrl(services.serverUrl);
    // Whatever fails here is reported, and the app still opens: it may be needed in an emergency.
    void Promise.allSettled([
      loadFonts(fontFiles),
      restorePreferences(),
      restoreAccount(services),
    ]).then((results) => {
      for (const result of results) if (result.status === "rejected") console.error(result.reason);
      setRestored(true);
    });
    return watchConnectivity(services.serverUrl);
  }, [services]);

  useEffect(() => {
    if (!restored) return;
    SplashScreen.hide();
    return followLinks();
  }, [restored]);

  useEffect(() => dropEndedTokens(services), [services]);

  if (!restored) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <CrashGuard>
              <Navigation />
            </CrashGuard>
            <StatusBar style="auto" />
            <Toasts />
            <ConfirmationHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
