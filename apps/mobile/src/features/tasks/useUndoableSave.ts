import { useToast } from "../../components/toast/ToastProvider";
import type { AppThunk } from "../../store/storeTypes";
import { useSave } from "../useSave";

type UndoableChange = {
  change: AppThunk<Promise<void>>;
  undo: AppThunk<Promise<void>>;
  message: string;
};

/** The returned function commits a change and offers Undo. It resolves with false if saving failed. */
export function useUndoableSave(): (request: UndoableChange) => Promise<boolean> {
  const saveChange = useSave();
  const { showToast } = useToast();
  return async ({ change, undo, message }) => {
    const isSaved = await saveChange(change);
    if (isSaved) showToast({ message, onUndo: () => saveChange(undo) });
    return isSaved;
  };
}
