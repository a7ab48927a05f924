import channelManager from "expo-notifications/build/NotificationChannelManager";
import permissionsModule from "expo-notifications/build/NotificationPermissionsModule";
import scheduler from "expo-notifications/build/NotificationScheduler";
import handlerModule from "expo-notifications/build/NotificationsHandlerModule";
import { DeviceEventEmitter, Platform } from "react-native";
import { createNotifier } from "./createNotifier";

// The library's JavaScript runs unchanged. The imports above are its native modules, which
// jest-expo mocks, and the permission responses are those of its Swift and Kotlin sources.

function buildNotification(overrides = {}) {
  return {
    id: "reminder-1:2027-01-14",
    ownerType: "goal",
    ownerId: "goal-1",
    triggerTime: Date.parse("2027-01-14T18:00:00.000Z"),
    title: "Read",
    body: "20 pages today",
    ...overrides,
  };
}

const GRANTED = { status: "granted", granted: true, canAskAgain: true };
const ANDROID_CAN_PROMPT = { status: "denied", granted: false, canAskAgain: true };

beforeEach(() => {
  jest.clearAllMocks();
});

describe("permission", () => {
  test.each([
    ["an allowed app", "granted", GRANTED],
    [
      "iOS before the prompt, or with provisional permission,",
      "undetermined",
      { status: "undetermined", granted: false, canAskAgain: true },
    ],
    ["Android 13 before the prompt", "undetermined", ANDROID_CAN_PROMPT],
    ["a final refusal", "denied", { status: "denied", granted: false, canAskAgain: false }],
    [
      "Android 13 with the permission but with notifications disabled",
      "denied",
      { status: "denied", granted: true, canAskAgain: true },
    ],
  ])("maps %s to %s", async (_state, expectedStatus, response) => {
    permissionsModule.getPermissionsAsync.mockResolvedValue(response);

    expect(await createNotifier().permissionStatus()).toBe(expectedStatus);
  });

  test("is granted when the user accepts the prompt", async () => {
    permissionsModule.getPermissionsAsync.mockResolvedValue(ANDROID_CAN_PROMPT);
    permissionsModule.requestPermissionsAsync.mockImplementationOnce(async () => {
      permissionsModule.getPermissionsAsync.mockResolvedValue(GRANTED);
    });

    expect(await createNotifier().requestPermission()).toBe("granted");
  });

  test("stays denied after a first refusal, although Android could prompt again", async () => {
    permissionsModule.getPermissionsAsync.mockResolvedValue(ANDROID_CAN_PROMPT);
    const notifier = createNotifier();

    expect(await notifier.requestPermission()).toBe("denied");
    expect(await notifier.permissionStatus()).toBe("denied");
  });

  test("is requested after the channel is created, which happens only on Android", async () => {
    let channelIdsAtPrompt: string[] | undefined;
    permissionsModule.getPermissionsAsync.mockResolvedValue(GRANTED);
    permissionsModule.requestPermissionsAsync.mockImplementationOnce(async () => {
      channelIdsAtPrompt = channelManager.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    });

    await createNotifier().requestPermission();

    expect(channelIdsAtPrompt).toEqual(Platform.select({ android: ["reminders"], ios: [] }));
  });
});

describe("scheduling", () => {
  test("passes the id, the content and a date trigger to the system", async () => {
    const notification = buildNotification();

    await createNotifier().schedule([notification]);

    expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
      "reminder-1:2027-01-14",
      {
        title: "Read",
        body: "20 pages today",
        sound: true,
        data: { ownerType: "goal", ownerId: "goal-1" },
      },
      { type: "date", timestamp: notification.triggerTime, channelId: "reminders" },
    );
  });

  test("reports a rejected request only after the others are scheduled", async () => {
    const scheduledIds = [];
    scheduler.scheduleNotificationAsync
      .mockRejectedValueOnce(new Error("Trigger is in the past"))
      .mockImplementationOnce(async (id) => {
        await new Promise((resolve) => setTimeout(resolve));
        scheduledIds.push(id);
      });
    const notifications = [buildNotification({ id: "past" }), buildNotification({ id: "future" })];

    await expect(createNotifier().schedule(notifications)).rejects.toThrow(
      "Trigger is in the past",
    );
    expect(scheduledIds).toEqual(["future"]);
  });

  test("cancels each id", async () => {
    await createNotifier().cancel(["first", "second"]);

    expect(scheduler.cancelScheduledNotificationAsync.mock.calls).toEqual([["first"], ["second"]]);
  });

  test("lists the ids of the pending requests", async () => {
    scheduler.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
      { identifier: "first", content: {}, trigger: null },
    ]);

    expect(await createNotifier().listPendingIds()).toEqual(["first"]);
  });
});

test("shows a notification that arrives in the foreground", async () => {
  createNotifier();
  const behavior = new Promise((resolve) => {
    handlerModule.handleNotificationAsync.mockImplementationOnce((_id, value) => resolve(value));
  });

  DeviceEventEmitter.emit("onHandleNotification", {
    id: "first",
    notification: { request: { content: {} } },
  });

  expect(await behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});
