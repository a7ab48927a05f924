import { Outfit_400Regular } from "@expo-google-fonts/outfit/400Regular";
import { Outfit_500Medium } from "@expo-google-fonts/outfit/500Medium";
import { Outfit_600SemiBold } from "@expo-google-fonts/outfit/600SemiBold";
import { Outfit_700Bold } from "@expo-google-fonts/outfit/700Bold";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useCallback, useEffect, useState } from "react";
import { Provider } from "react-redux";
import { useServices } from "../../components/appContexts";
import { OverlayProvider } from "../../components/overlay/OverlayProvider";
import { selectGoalSummaries } from "../../store/goals/goalSelectors";
import { openStore } from "../../store/openStore";
import { createDataStorage } from "../../store/persistence/createDataStorage";
import type { AppStore } from "../../store/storeTypes";
import { watchClock } from "../../store/watchClock";
import { StorageErrorScreen } from "./StorageErrorScreen";

const FONTS = { Outfit_400Regular, Outfit_500Medium, Outfit_600SemiBold, Outfit_700Bold };

type LoadResult = { store?: AppStore; error?: unknown };

/** Keeps the splash screen up until the fonts and the stored data have loaded. */
export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [dataStorage] = useState(() => createDataStorage(services.storage));
  const [result, setResult] = useState<LoadResult | null>(null);
  const isReady = result !== null && (areFontsLoaded || fontError !== null);

  const loadStore = useCallback(async (): Promise<void> => {
    try {
      const store = await openStore(dataStorage, services);
      // Reads every goal and entry, so a damaged record leads to the recovery screen.
      selectGoalSummaries(store.getState());
      setResult({ store });
    } catch (error) {
      setResult({ error });
    }
  }, [dataStorage, services]);

  useEffect(() => void loadStore(), [loadStore]);
  useEffect(() => result?.store && watchClock(result.store, services), [result, services]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (result.store) return <Provider store={result.store}>{children}</Provider>;
  return (
    <OverlayProvider>
      <StorageErrorScreen error={result.error} dataStorage={dataStorage} onRetry={loadStore} />
    </OverlayProvider>
  );
}
