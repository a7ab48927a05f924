import type { Timestamp } from "@inchstone/domain";
import { refreshClock } from "../clockSlice";
import type { AppThunk, RootState } from "../storeTypes";
import { publishData, stageData } from "./dataReducers";
import type { DataState } from "./dataState";

/**
 * The only way to change persisted data. Changes run one at a time, and each is published to
 * `state.data` only after storage has accepted it, so screens, reminders and sync never see data
 * that was not saved. Rejects with the storage error otherwise.
 */
export function commitChange(
  updateData: (state: RootState, now: Timestamp) => DataState,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { clock, enqueueCommit, flushStorage }) =>
    enqueueCommit(async () => {
      dispatch(refreshClock());
      const previousData = getState().data;
      const nextData = updateData(getState(), new Date(clock.getTime()).toISOString());
      if (nextData === previousData) return;

      try {
        dispatch(stageData(nextData));
        await flushStorage();
      } catch (error) {
        // iOS may have written some of the keys. If reverting fails too, the next write retries it.
        dispatch(stageData(previousData));
        await Promise.allSettled([flushStorage()]);
        throw error;
      }
      dispatch(publishData(nextData));
    });
}
