import type { NetworkMonitor } from "../../src/platform/services";
import { createEmitter } from "./createEmitter";

export type FakeNetworkMonitor = NetworkMonitor & { setOnline(isOnline: boolean): void };

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const changes = createEmitter<boolean>();
  let isCurrentlyOnline = true;
  return {
    subscribeToConnectivity(listener) {
      listener(isCurrentlyOnline);
      return changes.subscribe(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      changes.emit(isOnline);
    },
  };
}
