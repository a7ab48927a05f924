import { useEffect } from "react";
import { useServices } from "../../components/appContexts";
import { useAppDispatch } from "../../store/hooks";
import { setPermission } from "../../store/reminders/permissionSlice";

export function ReminderListener(): null {
  const dispatch = useAppDispatch();
  const { notifier } = useServices();
  useEffect(
    () => void notifier.permissionStatus().then((status) => dispatch(setPermission(status))),
    [dispatch, notifier],
  );
  return null;
}
