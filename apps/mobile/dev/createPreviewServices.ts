import { randomUUID } from "expo-crypto";
import { version } from "../package.json";
import { createApiClient } from "../src/api/createApiClient";
import { appLifecycle } from "../src/platform/expo/appLifecycle";
import { clock } from "../src/platform/expo/clock";
import type { Services } from "../src/platform/services";
import { BrowserDateTimePicker } from "./standIns/BrowserDateTimePicker";
import { browserNetworkMonitor } from "./standIns/browserNetworkMonitor";
import { createIndexedDbStorage } from "./standIns/createIndexedDbStorage";
import { createInMemoryNotifier } from "./standIns/createInMemoryNotifier";
import { downloadFileSharer } from "./standIns/downloadFileSharer";
import { getBrowserLocale } from "./standIns/getBrowserLocale";
import { localStorageTokenStore } from "./standIns/localStorageTokenStore";

const DEFAULT_API_PORT = 3000;

/**
 * With `notifications=denied` in `searchParams`, notification permission is denied. The API is on
 * the page's host, at `apiPort` if that is given.
 */
export function createPreviewServices(searchParams: URLSearchParams): Services {
  const apiPort = Number(searchParams.get("apiPort") ?? DEFAULT_API_PORT);
  return {
    appVersion: version,
    clock,
    generateId: randomUUID,
    getLocale: getBrowserLocale,
    storage: createIndexedDbStorage(),
    notifier: createInMemoryNotifier({
      isInitiallyDenied: searchParams.get("notifications") === "denied",
    }),
    apiClient: createApiClient(`http://${window.location.hostname}:${apiPort}`),
    tokenStore: localStorageTokenStore,
    fileSharer: downloadFileSharer,
    networkMonitor: browserNetworkMonitor,
    appLifecycle,
    haptics: { playImpact(): void {}, playSuccess(): void {} },
    DateTimePicker: BrowserDateTimePicker,
  };
}
