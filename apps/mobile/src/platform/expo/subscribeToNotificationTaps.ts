import type { ReminderOwner } from "@inchstone/domain";
import * as Notifications from "expo-notifications";
import { z } from "zod";
import type { Unsubscribe } from "../services";

const ownerSchema = z.object({ ownerType: z.enum(["goal", "task"]), ownerId: z.string() });

export function subscribeToNotificationTaps(listener: (owner: ReminderOwner) => void): Unsubscribe {
  function reportTap(response: Notifications.NotificationResponse): void {
    // The library retains the last response, which the next subscriber would take for a launch tap.
    Notifications.clearLastNotificationResponse();
    const owner = ownerSchema.safeParse(response.notification.request.content.data);
    if (owner.success) listener(owner.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}
