import NetInfo from "@react-native-community/netinfo";
import type { NetworkMonitor, Unsubscribe } from "../services";

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability check polls a Google URL on iOS, and `isConnected` does not depend on it.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribeToConnectivity(listener): Unsubscribe {
      // `isConnected` is null while the state is unknown, which must not block a request.
      return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
    },
  };
}
