import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useConfirmation } from "../../components/overlay/useChoiceSheet";
import { formatCount } from "../../format/units";
import { useAppSelector, useAppStore } from "../../store/hooks";
import { listDisabledReminders } from "../../store/reminders/reminderSelectors";
import { enableAllReminders, setReminderOfferPending } from "../../store/reminders/reminderThunks";
import { useSave } from "../useSave";

/** When permission is granted after a refusal, offers once to turn the disabled reminders on. */
export function useReminderOffer(): void {
  const store = useAppStore();
  const saveChange = useSave();
  const requestConfirmation = useConfirmation();
  // An open editor may hold a disabled reminder that is not saved yet, so the offer waits for the tabs.
  const isFocused = useIsFocused();
  const isOfferDue = useAppSelector(
    (state) =>
      state.notificationPermission === "granted" && state.data.device.isReminderOfferPending,
  );

  const promptToEnableReminders = useEffectEvent(async (): Promise<void> => {
    const disabledCount = listDisabledReminders(store.getState()).length;
    await saveChange(setReminderOfferPending(false));
    if (disabledCount === 0) return;
    const isAccepted = await requestConfirmation({
      title: "Turn reminders on?",
      message: `Notifications are allowed now, and you have ${formatCount(disabledCount, "reminder")} switched off.`,
      confirmLabel: "Turn on",
      cancelLabel: "Not now",
      variant: "primary",
    });
    if (isAccepted) await saveChange(enableAllReminders());
  });

  useEffect(() => {
    if (isOfferDue && isFocused) void promptToEnableReminders();
  }, [isOfferDue, isFocused]);
}
