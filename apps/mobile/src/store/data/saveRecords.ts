import type { ChangeSet, Timestamp } from "@inchstone/domain";
import { reconcileGoals } from "../goals/reconcileGoals";
import type { AppThunk, RootState } from "../storeTypes";
import { commitChange } from "./commitChange";
import { mergeRecords } from "./mergeRecords";
import type { RecordResolver } from "./partitions";

/** An edit is always newer than the version it replaces, so a slow clock cannot lose it. */
function createEditResolver(time: number): RecordResolver {
  return (incoming, stored) => {
    const previousTime = stored
      ? Math.max(Date.parse(stored.updatedAt), Date.parse(incoming.updatedAt))
      : 0;
    const updatedAt = new Date(Math.max(time, previousTime + 1)).toISOString();
    return { ...incoming, updatedAt, isDirty: true };
  };
}

/**
 * Commits a user's edit together with the milestones that it earns. `buildChanges` runs inside the
 * commit queue, on the latest state. `updatedAt` and `isDirty` are set here.
 */
export function saveRecords(
  buildChanges: (state: RootState, now: Timestamp) => Partial<ChangeSet>,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { clock }) =>
    dispatch(
      commitChange((state) => {
        const time = clock.getTime();
        const now = new Date(time).toISOString();
        const changes = buildChanges(state, now);
        const data = mergeRecords(state.data, changes, createEditResolver(time));
        const changedGoalIds = (changes.entries ?? []).map((entry) => entry.goalId);
        return reconcileGoals(data, { today: state.clock.today, now, changedGoalIds });
      }),
    );
}
