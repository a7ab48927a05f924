import type { Goal } from "@inchstone/domain";
import { useFormatter, useServices } from "../../components/appContexts";
import { useToast } from "../../components/toast/ToastProvider";
import { createEntryDraft } from "../../store/entries/entryThunks";
import { useAppDispatch } from "../../store/hooks";
import { describeEntryDateError } from "./entryText";
import { useEntryCreation } from "./useEntrySaving";

/** The returned function logs one step for today and offers Undo. */
export function useQuickAdd(): (goal: Goal) => Promise<void> {
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const createEntry = useEntryCreation();

  return async (goal) => {
    haptics.playImpact();
    const entry = dispatch(createEntryDraft(goal));
    // The goal can have ended at midnight, after the screen last rendered.
    const dateError = describeEntryDateError(formatter, goal, entry.date, entry.date);
    if (dateError) showToast({ message: dateError });
    else await createEntry(entry, goal);
  };
}
