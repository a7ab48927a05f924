import type { Goal, ProgressEntry } from "@inchstone/domain";
import { refreshClock, selectToday } from "../clockSlice";
import { saveRecords } from "../data/saveRecords";
import type { AppThunk } from "../storeTypes";

/** An unsaved entry of one step, dated by the clock at this moment. */
export function createEntryDraft(goal: Goal): AppThunk<ProgressEntry> {
  return (dispatch, getState, { clock, generateId }) => {
    dispatch(refreshClock());
    const now = new Date(clock.getTime()).toISOString();
    return {
      id: generateId(),
      goalId: goal.id,
      date: selectToday(getState()),
      amount: goal.step,
      note: null,
      createdAt: now,
      updatedAt: now,
      deletedAt: null,
    };
  };
}

/** Inserts, replaces or restores `entry`. Saving one draft twice stores one record. */
export function saveEntry(entry: ProgressEntry): AppThunk<Promise<void>> {
  return saveRecords(() => ({ entries: [{ ...entry, deletedAt: null }] }));
}

export function deleteEntry(entry: ProgressEntry): AppThunk<Promise<void>> {
  return saveRecords((_state, now) => ({ entries: [{ ...entry, deletedAt: now }] }));
}
