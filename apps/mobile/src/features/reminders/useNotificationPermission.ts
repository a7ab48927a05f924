import { useServices } from "../../components/appContexts";
import type { PermissionStatus } from "../../platform/services";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { selectPermission, setPermission } from "../../store/reminders/permissionSlice";
import { setReminderOfferPending } from "../../store/reminders/reminderThunks";
import { useSave } from "../useSave";

type NotificationPermission = {
  permission: PermissionStatus | null;
  /** Prompts if the system still allows it. Resolves with whether a reminder may be enabled. */
  requestPermission(): Promise<boolean>;
  /** Prompts if the system still allows it, and otherwise opens the system settings. */
  managePermission(): Promise<unknown>;
};

export function useNotificationPermission(): NotificationPermission {
  const dispatch = useAppDispatch();
  const saveChange = useSave();
  const { notifier } = useServices();
  const permission = useAppSelector(selectPermission);

  async function requestPermission(): Promise<boolean> {
    if (permission === "granted") return true;
    const answer = await notifier.requestPermission();
    dispatch(setPermission(answer));
    if (answer !== "granted") await saveChange(setReminderOfferPending(true));
    return answer === "granted";
  }

  return {
    permission,
    requestPermission,
    managePermission:
      permission === "undetermined" ? requestPermission : notifier.openSystemSettings,
  };
}
