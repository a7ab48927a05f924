import { useToast } from "../components/toast/ToastProvider";
import { useAppDispatch } from "../store/hooks";
import type { AppThunk } from "../store/storeTypes";

/** The returned function commits a change. If that fails it shows a toast and resolves with false. */
export function useSave(): (change: AppThunk<Promise<unknown>>) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  return async (change) => {
    try {
      await dispatch(change);
      return true;
    } catch {
      showToast({ message: "Couldn't save, try again" });
      return false;
    }
  };
}
