import type { ChangeSet, ProgressEntry, SyncedRecord, Timestamp } from "@inchstone/domain";
import { omitDirtyFlag, type Stored } from "./data/dataState";
import { listPartitions } from "./data/listStoredRecords";
import { selectGoalSummaries } from "./goals/goalSelectors";
import type { RootState } from "./storeTypes";

const EXPORT_FORMAT_VERSION = 1;

export type ExportFile = { formatVersion: number; exportedAt: Timestamp } & ChangeSet;

function listVisibleRecords<T extends Stored<SyncedRecord>>(
  partitions: (readonly T[])[],
  isVisible: (record: T) => boolean,
): Omit<T, "isDirty">[] {
  return partitions
    .flat()
    .filter((record) => !record.deletedAt && isVisible(record))
    .map(omitDirtyFlag);
}

/** Entries are most of an export, and one loop over object literals is the fastest way to copy them. */
function listVisibleEntries(state: RootState, goalIds: Set<string>): ProgressEntry[] {
  const entries: ProgressEntry[] = [];
  for (const goalId of goalIds) {
    for (const partition of Object.values(state.data.entries[goalId] ?? {})) {
      for (const { id, date, amount, note, createdAt, updatedAt, deletedAt } of partition) {
        if (!deletedAt)
          entries.push({ id, goalId, date, amount, note, createdAt, updatedAt, deletedAt });
      }
    }
  }
  return entries;
}

/** Everything that the user can see. Tombstones, their children and account details are left out. */
export function buildExport(state: RootState, exportedAt: Timestamp): ExportFile {
  const partitions = listPartitions(state.data);
  const summaries = selectGoalSummaries(state);
  const tasks = listVisibleRecords(partitions.tasks, () => true);
  const goalIds = new Set(summaries.map(({ goal }) => goal.id));
  const scheduleIds = new Set(summaries.map(({ schedule }) => schedule.id));
  const taskIds = new Set(tasks.map((task) => task.id));
  return {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt,
    goals: listVisibleRecords(partitions.goals, ({ id }) => goalIds.has(id)),
    schedules: listVisibleRecords(partitions.schedules, ({ id }) => scheduleIds.has(id)),
    entries: listVisibleEntries(state, goalIds),
    reminders: listVisibleRecords(
      partitions.reminders,
      ({ ownerId }) => goalIds.has(ownerId) || taskIds.has(ownerId),
    ),
    tasks,
    completions: listVisibleRecords(partitions.completions, ({ taskId }) => taskIds.has(taskId)),
    milestones: listVisibleRecords(partitions.milestones, ({ goalId }) => goalIds.has(goalId)),
    settings: omitDirtyFlag(state.data.core.settings),
  };
}
