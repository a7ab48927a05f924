import { useToast } from "../components/toast/ToastProvider";
import type { AppThunk } from "../store/storeTypes";
import { FAILURE_MESSAGES } from "./failureMessages";
import { useSave } from "./useSave";

type Change = AppThunk<Promise<void>>;

type UndoableChange = { change: Change; undo: Change; message: string };

/** The returned function shows `message` with Undo. If undoing fails, Undo is offered again. */
export function useUndoOffer(): (message: string, undo: Change) => void {
  const saveChange = useSave();
  const { showToast } = useToast();
  return function offerUndo(message, undo) {
    showToast({
      message,
      async onUndo() {
        if (!(await saveChange(undo))) offerUndo(FAILURE_MESSAGES.storage, undo);
      },
    });
  };
}

/** The returned function commits a change and offers Undo. It resolves with false if saving failed. */
export function useUndoableSave(): (request: UndoableChange) => Promise<boolean> {
  const saveChange = useSave();
  const offerUndo = useUndoOffer();
  return async ({ change, undo, message }) => {
    const isSaved = await saveChange(change);
    if (isSaved) offerUndo(message, undo);
    return isSaved;
  };
}
