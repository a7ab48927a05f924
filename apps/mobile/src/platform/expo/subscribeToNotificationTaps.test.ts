import emitterModule from "expo-notifications/build/NotificationsEmitterModule";
import { DeviceEventEmitter } from "react-native";
import { subscribeToNotificationTaps } from "./subscribeToNotificationTaps";

const OWNER = { ownerType: "task", ownerId: "task-1" };

/** Like the native module, retains the response and then emits it. */
function tapNotification(content) {
  const response = { notification: { request: { content } } };
  emitterModule.getLastNotificationResponse.mockReturnValue(response);
  DeviceEventEmitter.emit("onDidReceiveNotificationResponse", response);
}

/** Returns the owners that a subscription reports if it lasts for the duration of `action`. */
function collectTaps(action = () => {}) {
  const owners = [];
  const unsubscribe = subscribeToNotificationTaps((owner) => owners.push(owner));
  action();
  unsubscribe();
  return owners;
}

beforeEach(() => {
  const clearResponse = () => emitterModule.getLastNotificationResponse.mockReturnValue(null);
  emitterModule.clearLastNotificationResponse.mockImplementation(clearResponse);
  clearResponse();
});

test.each([
  ["iOS", { data: OWNER }],
  ["Android", { dataString: JSON.stringify(OWNER) }],
])("reports the owner of a tapped notification in the format of %s", (_platform, content) => {
  expect(collectTaps(() => tapNotification(content))).toEqual([OWNER]);
});

test("reports the tap that launched the app to the first subscriber only", () => {
  tapNotification({ data: OWNER });

  expect(collectTaps()).toEqual([OWNER]);
  expect(collectTaps()).toEqual([]);
});

test("does not repeat a handled tap to a later subscriber", () => {
  collectTaps(() => tapNotification({ data: OWNER }));

  expect(collectTaps()).toEqual([]);
});

test("ignores a notification without an owner", () => {
  expect(collectTaps(() => tapNotification({ data: {} }))).toEqual([]);
});
