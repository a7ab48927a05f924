import NetInfo from "@react-native-community/netinfo";
import { createNetworkMonitor } from "./createNetworkMonitor";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

test("disables the reachability poll", () => {
  createNetworkMonitor();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])("maps isConnected %s to isOnline %s", (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribeToConnectivity(listener);

  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
