import { findPeriodOn, type ProgressEntry, toDayIndex } from "@inchstone/domain";
import { useServices } from "../../components/appContexts";
import { saveEntry } from "../../store/entries/entryThunks";
import { selectGoalSummary } from "../../store/goals/goalSelectors";
import { useAppStore } from "../../store/hooks";
import type { RootState } from "../../store/storeTypes";
import { useSave } from "../useSave";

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
