import { QueryClient, QueryClientProvider, useQuery } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ComponentType } from "react";
import { useColorScheme } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ServicesContext, type Adapters } from "@/hooks/services";
import { darkPalette, lightPalette, PaletteContext } from "@/theme";
import { fontFiles } from "@/theme/font-files";
import { DatabaseErrorScreen } from "./ErrorScreens";
import { startApp } from "./start-app";
import { StudentApp } from "./StudentApp";

/** Builds the root component around one entry point's adapters. */
export function createRoot(adapters: Adapters): ComponentType {
  void preventAutoHideAsync();

  // All data is local, so nothing waits for a network, and queries go stale only through invalidation.
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, retry: false },
      mutations: { networkMode: "always" },
    },
  });

  const servicesQuery = {
    queryKey: ["services"],
    queryFn: () => startApp(adapters, client),
    staleTime: "static",
    structuralSharing: false,
    retryOnMount: false,
  } as const;
  void client.prefetchQuery(servicesQuery);

  function StartupGate() {
    const { data: services, error, refetch } = useQuery(servicesQuery);
    const [areFontsLoaded, fontError] = useFonts(fontFiles);
    // After a font error the app opens in the system font, so that saved work stays reachable.
    const isReady = (!!services || !!error) && (areFontsLoaded || !!fontError);
    useEffect(() => {
      if (isReady) hideSplashScreen();
    }, [isReady]);

    if (!isReady) return null;
    if (!services) return <DatabaseErrorScreen error={error} onRetry={() => void refetch()} />;
    return (
      <ServicesContext value={services}>
        <StudentApp />
      </ServicesContext>
    );
  }

  return function Root() {
    const palette = useColorScheme() === "dark" ? darkPalette : lightPalette;
    return (
      <PaletteContext value={palette}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ backgroundColor: palette.page }}>
          <StatusBar style="auto" />
          <QueryClientProvider client={client}>
            <StartupGate />
          </QueryClientProvider>
        </SafeAreaProvider>
      </PaletteContext>
    );
  };
}
