import { AppState } from "react-native";
import type { AppLifecycle, Unsubscribe } from "../services";

export const appLifecycle: AppLifecycle = {
  subscribeToForeground(listener): Unsubscribe {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") listener();
    });
    return () => subscription.remove();
  },
};
