import { findPeriodOn, type Goal, type ProgressEntry, toDayIndex } from "@inchstone/domain";
import { useFormatter, useServices } from "../../components/appContexts";
import { deleteEntry, saveEntry } from "../../store/entries/entryThunks";
import { selectGoalSummary } from "../../store/goals/goalSelectors";
import { useAppStore } from "../../store/hooks";
import type { RootState } from "../../store/storeTypes";
import { useSave } from "../useSave";
import { useUndoOffer } from "../useUndoableSave";

function isPeriodMet(state: RootState, { goalId, date }: ProgressEntry): boolean {
  const summary = selectGoalSummary(state, goalId);
  return summary !== undefined && findPeriodOn(summary, toDayIndex(date))?.status === "met";
}

/** The returned function saves an entry, with a success haptic if that meets the target. */
export function useEntrySaving(): (entry: ProgressEntry) => Promise<boolean> {
  const store = useAppStore();
  const saveChange = useSave();
  const { haptics } = useServices();
  return async (entry) => {
    const wasMet = isPeriodMet(store.getState(), entry);
    const isSaved = await saveChange(saveEntry(entry));
    if (!wasMet && isPeriodMet(store.getState(), entry)) haptics.playSuccess();
    return isSaved;
  };
}

/** As `useEntrySaving`, for a new entry: it is confirmed by a toast with Undo. */
export function useEntryCreation(): (entry: ProgressEntry, goal: Goal) => Promise<boolean> {
  const { formatQuantity } = useFormatter();
  const storeEntry = useEntrySaving();
  const offerUndo = useUndoOffer();
  return async (entry, { name, unit }) => {
    const isSaved = await storeEntry(entry);
    if (isSaved)
      offerUndo(`Added ${formatQuantity(entry.amount, unit)} to ${name}`, deleteEntry(entry));
    return isSaved;
  };
}
