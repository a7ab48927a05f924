import type { Goal } from "@inchstone/domain";
import { useFormatter, useServices } from "../../components/appContexts";
import { useToast } from "../../components/toast/ToastProvider";
import { createEntryDraft, deleteEntry } from "../../store/entries/entryThunks";
import { useAppDispatch } from "../../store/hooks";
import { useUndoOffer } from "../useUndoableSave";
import { describeEntryDateError } from "./entryText";
import { useEntrySaving } from "./useEntrySaving";

/** The returned function logs one step for today and offers Undo. */
export function useQuickAdd(): (goal: Goal) => Promise<void> {
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const offerUndo = useUndoOffer();
  const storeEntry = useEntrySaving();

  return async (goal) => {
    haptics.playImpact();
    const entry = dispatch(createEntryDraft(goal));
    // The goal can have ended at midnight, after the screen last rendered.
    const dateError = describeEntryDateError(formatter, goal, entry.date, entry.date);
    if (dateError) {
      showToast({ message: dateError });
    } else if (await storeEntry(entry)) {
      const quantity = formatter.formatQuantity(entry.amount, goal.unit);
      offerUndo(`Added ${quantity} to ${goal.name}`, deleteEntry(entry));
    }
  };
}
