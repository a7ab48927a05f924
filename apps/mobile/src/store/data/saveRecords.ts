import { type ChangeSet, EPOCH, type Timestamp } from "@inchstone/domain";
import { reconcileGoals } from "../goals/reconcileGoals";
import type { AppThunk, RootState } from "../storeTypes";
import { commitChange } from "./commitChange";
import { mergeRecords } from "./mergeRecords";
import type { RecordResolver } from "./partitions";

/** An edit is always newer than the version it replaces, so a slow clock cannot lose it. */
function createEditResolver(now: Timestamp): RecordResolver {
  return (incoming, stored) => {
    const previousTime = stored
      ? Math.max(Date.parse(stored.updatedAt), Date.parse(incoming.updatedAt))
      : 0;
    const updatedAt = new Date(Math.max(Date.parse(now), previousTime + 1)).toISOString();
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
  return commitChange((state, now) => {
    const changes = buildChanges(state, now);
    const { email, lastSyncAt } = state.data.account;
    // Until the first sync ends, the phone's settings must stay older than the account's.
    const settingsTime = email !== null && lastSyncAt === null ? EPOCH : now;
    const { settings, ...records } = changes;
    const data = mergeRecords(
      mergeRecords(state.data, records, createEditResolver(now)),
      { settings },
      createEditResolver(settingsTime),
    );
    const changedGoalIds = (changes.entries ?? []).map((entry) => entry.goalId);
    return reconcileGoals(data, { ...state.clock, now, changedGoalIds });
  });
}
