import type { ReminderOwner } from "@inchstone/domain";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useFormatter, useServices } from "../../components/appContexts";
import { useAppStore } from "../../store/hooks";
import { useReminderOffer } from "./useReminderOffer";
import { watchNotifications } from "./watchNotifications";

/** Schedules notifications, and opens the goal or task of one that is tapped. */
export function ReminderListener(): null {
  const store = useAppStore();
  const services = useServices();
  const formatter = useFormatter();
  const navigation = useNavigation();

  // A push leaves an editor that is already open, and its unsaved text, underneath.
  const openOwner = useEffectEvent(({ ownerType, ownerId }: ReminderOwner): void =>
    navigation.dispatch(
      ownerType === "goal"
        ? StackActions.push("GoalDetail", { goalId: ownerId })
        : StackActions.push("TaskEditor", { taskId: ownerId }),
    ),
  );

  useEffect(() => watchNotifications(store, services, formatter), [store, services, formatter]);
  useEffect(() => services.notifier.subscribeToTaps(openOwner), [services]);
  useReminderOffer();
  return null;
}
