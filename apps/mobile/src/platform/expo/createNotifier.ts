import type { PlannedNotification } from "@inchstone/domain";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import type { Notifier, PermissionStatus } from "../services";
import { subscribeToNotificationTaps } from "./subscribeToNotificationTaps";

const CHANNEL_ID = "reminders";

/** Idempotent. Android needs the channel before the permission prompt and before a delivery. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Reminders",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function scheduleNotification(item: PlannedNotification): Promise<string> {
  const { id, title, body, ownerType, ownerId, triggerTime } = item;
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { ownerType, ownerId } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerTime,
      channelId: CHANNEL_ID,
    },
  });
}

/**
 * Neither field suffices on Android 13 and later: `status` is "denied" before the first prompt, and
 * `granted` reflects only the runtime permission, not whether notifications are enabled.
 */
function toPermissionStatus(
  response: Notifications.NotificationPermissionsStatus,
): PermissionStatus {
  if (response.status === Notifications.PermissionStatus.GRANTED) return "granted";
  return !response.granted && response.canAskAgain ? "undetermined" : "denied";
}

export function createNotifier(): Notifier {
  // Without a handler, a notification that arrives while the app is in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Android allows a second prompt, so its response after one refusal equals the one before it.
  let hasRequestedPermission = false;

  async function getPermissionStatus(): Promise<PermissionStatus> {
    const status = toPermissionStatus(await Notifications.getPermissionsAsync());
    return status === "undetermined" && hasRequestedPermission ? "denied" : status;
  }

  return {
    async schedule(items): Promise<void> {
      await createAndroidChannel();
      // iOS rejects a `triggerTime` that has just passed. The other requests must finish first, or
      // the caller's next `cancel` could miss them.
      const results = await Promise.allSettled(items.map(scheduleNotification));
      const failure = results.find((result) => result.status === "rejected");
      if (failure) throw failure.reason;
    },
    async cancel(ids): Promise<void> {
      await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
    },
    async listPendingIds(): Promise<string[]> {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    permissionStatus: getPermissionStatus,
    async requestPermission(): Promise<PermissionStatus> {
      await createAndroidChannel();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      hasRequestedPermission = true;
      return getPermissionStatus();
    },
    subscribeToTaps: subscribeToNotificationTaps,
    openSystemSettings(): Promise<void> {
      return Linking.openSettings();
    },
  };
}
