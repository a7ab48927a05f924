import type { NetworkMonitor, Unsubscribe } from "../../src/platform/services";

export const browserNetworkMonitor: NetworkMonitor = {
  subscribeToConnectivity(listener): Unsubscribe {
    const reportConnectivity = (): void => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener("online", reportConnectivity, { signal: subscription.signal });
    window.addEventListener("offline", reportConnectivity, { signal: subscription.signal });
    reportConnectivity();
    return () => subscription.abort();
  },
};
