import { buildUniqueId } from "@inchstone/domain/test/builders";
import { createFakeAppLifecycle } from "./fakeAppLifecycle";
import { createFakeClock } from "./fakeClock";
import { createFakeFileSharer } from "./fakeFileSharer";
import { createFakeHaptics } from "./fakeHaptics";
import { createFakeNetworkMonitor } from "./fakeNetworkMonitor";
import { createFakeNotifier } from "./fakeNotifier";
import { createFakeStorage } from "./fakeStorage";
import { createFakeTokenStore } from "./fakeTokenStore";

/** One phone, at noon UTC on Thursday 2027-01-14. `renderApp` adds the date picker. */
export function createFakeServices(platform?: string) {
  return {
    appVersion: "1.0.0",
    clock: createFakeClock(),
    generateId: buildUniqueId,
    getLocale: () => ({ languageTag: "en-US", uses24HourClock: false }),
    storage: createFakeStorage(platform),
    notifier: createFakeNotifier(),
    tokenStore: createFakeTokenStore(),
    fileSharer: createFakeFileSharer(),
    networkMonitor: createFakeNetworkMonitor(),
    appLifecycle: createFakeAppLifecycle(),
    haptics: createFakeHaptics(),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
