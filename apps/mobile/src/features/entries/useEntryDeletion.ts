import type { ProgressEntry } from "@inchstone/domain";
import { useFormatter } from "../../components/appContexts";
import { deleteEntry, saveEntry } from "../../store/entries/entryThunks";
import { useUndoableSave } from "../useUndoableSave";

/** The returned function deletes an entry and offers Undo. It resolves with false if saving failed. */
export function useEntryDeletion(): (entry: ProgressEntry, unit: string) => Promise<boolean> {
  const saveWithUndo = useUndoableSave();
  const { formatQuantity } = useFormatter();
  return (entry, unit) =>
    saveWithUndo({
      change: deleteEntry(entry),
      undo: saveEntry(entry),
      message: `Deleted ${formatQuantity(entry.amount, unit)}`,
    });
}
