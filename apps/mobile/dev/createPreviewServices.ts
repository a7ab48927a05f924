import { randomUUID } from "expo-crypto";
import { version } from "../package.json";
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

/** With `notifications=denied` in `searchParams`, notification permission is denied. */
export function createPreviewServices(searchParams: URLSearchParams): Services {
  return {
    appVersion: version,
    clock,
    generateId: randomUUID,
    getLocale: getBrowserLocale,
    storage: createIndexedDbStorage(),
    notifier: createInMemoryNotifier({
      isInitiallyDenied: searchParams.get("notifications") === "denied",
    }),
    tokenStore: localStorageTokenStore,
    fileSharer: downloadFileSharer,
    networkMonitor: browserNetworkMonitor,
    appLifecycle,
    haptics: { playImpact(): void {}, playSuccess(): void {} },
    DateTimePicker: BrowserDateTimePicker,
  };
}
