import { useToast } from "../../components/toast/ToastProvider";
import { useAppStore } from "../../store/hooks";
import { selectAccount } from "../../sync/accountState";
import { FAILURE_MESSAGES } from "../failureMessages";
import { useSyncEngine } from "./SyncProvider";

/** The returned function syncs at the user's request, so a failure is shown in a toast. */
export function useManualSync(): () => Promise<void> {
  const store = useAppStore();
  const { requestSync, statusStore } = useSyncEngine();
  const { showToast } = useToast();
  return async () => {
    await requestSync();
    const { failure } = statusStore.getState();
    const { email, expiredEmail } = selectAccount(store.getState());
    if (expiredEmail) showToast({ message: "You were signed out. Sign in again in Settings." });
    else if (email && failure) showToast({ message: FAILURE_MESSAGES[failure] });
  };
}
