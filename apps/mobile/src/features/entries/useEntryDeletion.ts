import type { ProgressEntry } from "@inchstone/domain";
import { useFormatter } from "../../components/appContexts";
import { useToast } from "../../components/toast/ToastProvider";
import { deleteEntry, saveEntry } from "../../store/entries/entryThunks";
import { useSave } from "../useSave";

/** The returned function deletes an entry and offers Undo. It resolves with false if saving failed. */
export function useEntryDeletion(): (entry: ProgressEntry, unit: string) => Promise<boolean> {
  const saveChange = useSave();
  const { showToast } = useToast();
  const { formatQuantity } = useFormatter();
  return async (entry, unit) => {
    const isSaved = await saveChange(deleteEntry(entry));
    if (isSaved) {
      showToast({
        message: `Deleted ${formatQuantity(entry.amount, unit)}`,
        onUndo: () => saveChange(saveEntry(entry)),
      });
    }
    return isSaved;
  };
}
