import type { CollectionName, RecordsByCollection, Settings } from "@inchstone/domain";
import type { DataState, Partition, Stored } from "./dataState";

export type PartitionsByCollection = {
  [Name in CollectionName]: Partition<RecordsByCollection[Name]>[];
};

export type StoredChangeSet = { [Name in CollectionName]: Stored<RecordsByCollection[Name]>[] } & {
  settings: Stored<Settings>;
};

export function listPartitions({
  core,
  entries,
  tasks,
  completions,
}: DataState): PartitionsByCollection {
  return {
    goals: [core.goals],
    schedules: [core.schedules],
    entries: Object.values(entries).flatMap((partitions) => Object.values(partitions)),
    reminders: [core.reminders],
    tasks: Object.values(tasks),
    completions: Object.values(completions),
    milestones: [core.milestones],
  };
}

/** Every record, tombstones included. The cost grows with the history. */
export function listStoredRecords(data: DataState): StoredChangeSet {
  const partitions = listPartitions(data);
  return {
    goals: partitions.goals.flat(),
    schedules: partitions.schedules.flat(),
    entries: partitions.entries.flat(),
    reminders: partitions.reminders.flat(),
    tasks: partitions.tasks.flat(),
    completions: partitions.completions.flat(),
    milestones: partitions.milestones.flat(),
    settings: data.core.settings,
  };
}
