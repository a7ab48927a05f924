import { buildUniqueId } from "@inchstone/domain/test/builders";
import { createFakeApiClient } from "./fakeApiClient";
import { createFakeAppLifecycle } from "./fakeAppLifecycle";
import { createFakeClock } from "./fakeClock";
import { createFakeFileSharer } from "./fakeFileSharer";
import { createFakeHaptics } from "./fakeHaptics";
import { createFakeNetworkMonitor } from "./fakeNetworkMonitor";
import { createFakeNotifier } from "./fakeNotifier";
import { createFakeServer } from "./fakeServer";
import { createFakeStorage } from "./fakeStorage";
import { createFakeTokenStore } from "./fakeTokenStore";

/** One phone, at noon UTC on Thursday 2027-01-14. `renderApp` adds the date picker. */
export function createFakeServices(platform?: string, server = createFakeServer()) {
  const networkMonitor = createFakeNetworkMonitor();
  return {
    appVersion: "1.0.0",
    clock: createFakeClock(),
    generateId: buildUniqueId,
    getLocale: () => ({ languageTag: "en-US", uses24HourClock: false }),
    storage: createFakeStorage(platform),
    notifier: createFakeNotifier(),
    apiClient: createFakeApiClient(server, networkMonitor),
    tokenStore: createFakeTokenStore(),
    fileSharer: createFakeFileSharer(),
    networkMonitor,
    appLifecycle: createFakeAppLifecycle(),
    haptics: createFakeHaptics(),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
