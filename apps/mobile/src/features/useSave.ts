import { useToast } from "../components/toast/ToastProvider";
import { useAppDispatch } from "../store/hooks";
import type { AppThunk } from "../store/storeTypes";
import { FAILURE_MESSAGES } from "./failureMessages";

/** The returned function commits a change. If that fails it shows a toast and resolves with false. */
export function useSave(): (change: AppThunk<Promise<unknown>>) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  return async (change) => {
    try {
      await dispatch(change);
      return true;
    } catch {
      showToast({ message: FAILURE_MESSAGES.storage });
      return false;
    }
  };
}
