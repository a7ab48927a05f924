import { useState } from "react";
import { ApiError } from "../../api/ApiError";
import { useChoiceSheet, useConfirmation } from "../../components/overlay/useChoiceSheet";
import { useToast } from "../../components/toast/ToastProvider";
import { useAppStore } from "../../store/hooks";
import { selectAccount } from "../../sync/accountState";
import type { LocalDataChoice } from "../../sync/accountThunks";
import { selectDirtyCount } from "../../sync/dirtyRecords";
import { FAILURE_MESSAGES } from "../failureMessages";
import { describeError } from "./errorText";
import { useSyncEngine } from "./SyncProvider";

type ActionName = "signOut" | "deleteAccount";

type AccountActions = {
  pendingAction: ActionName | null;
  requestSignOut(): Promise<void>;
  requestDeletion(): Promise<void>;
};

const DELETION_MESSAGES: Record<LocalDataChoice, string> = {
  keep: "Account deleted. Your data stays on this phone.",
  erase: "Account and data deleted",
};

export function useAccountActions(): AccountActions {
  const store = useAppStore();
  const engine = useSyncEngine();
  const requestChoice = useChoiceSheet();
  const requestConfirmation = useConfirmation();
  const { showToast } = useToast();
  const [pendingAction, setPendingAction] = useState<ActionName | null>(null);

  async function runAction(name: ActionName, action: () => Promise<void>): Promise<void> {
    setPendingAction(name);
    await action().catch((error) => showToast({ message: describeError(error) }));
    setPendingAction(null);
  }

  async function offerLocalSignOut(error: unknown): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: error instanceof ApiError ? FAILURE_MESSAGES.request : "Couldn't sign out",
      message: "You can still sign out on this phone. Your data stays here and in your account.",
      confirmLabel: "Sign out on this phone only",
      variant: "secondary",
    });
    if (isConfirmed) await engine.signOutLocally();
  }

  async function requestSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Sign out?",
      message:
        selectDirtyCount(store.getState()) > 0
          ? "Some changes haven't synced yet. They stay on this phone and will sync when you sign in again."
          : "Your data stays on this phone and stops syncing until you sign in again.",
      confirmLabel: "Sign out",
      variant: "secondary",
    });
    if (isConfirmed) await runAction("signOut", () => engine.signOut().catch(offerLocalSignOut));
  }

  async function requestDeletion(): Promise<void> {
    const downloadWarning = selectAccount(store.getState()).isPullIncomplete
      ? ", including anything that this phone hasn't downloaded yet"
      : "";
    const choice = await requestChoice<LocalDataChoice>({
      title: "Delete your account?",
      message: `Your account and its backup will be deleted for good${downloadWarning}. Choose what happens to the goals, entries and tasks on this phone.`,
      choices: [
        { value: "keep", label: "Delete, keep phone data", variant: "danger" },
        { value: "erase", label: "Delete, erase phone data", variant: "danger" },
      ],
    });
    if (!choice) return;
    await runAction("deleteAccount", async () => {
      await engine.deleteAccount(choice);
      showToast({ message: DELETION_MESSAGES[choice] });
    });
  }

  return { pendingAction, requestSignOut, requestDeletion };
}
