import type { ChangeSet } from "@inchstone/domain";
import { weakMapMemoize } from "@reduxjs/toolkit";
import {
  type DataState,
  omitDirtyFlag,
  type Partition,
  type Partitions,
} from "../store/data/dataState";
import { listPartitions } from "../store/data/listStoredRecords";
import type { RootState } from "../store/storeTypes";

function sumBy<T>(items: T[], getCount: (item: T) => number): number {
  return items.reduce((sum, item) => sum + getCount(item), 0);
}

const countDirtyInPartition = weakMapMemoize(
  (partition: Partition<unknown>): number => partition.filter((record) => record.isDirty).length,
);

const countDirtyInPartitions = weakMapMemoize((partitions: Partitions<unknown>): number =>
  sumBy(Object.values(partitions), countDirtyInPartition),
);

/** How many records the server lacks. After a save, only the changed partition is read again. */
export function selectDirtyCount({ data }: RootState): number {
  const { goals, schedules, reminders, milestones, settings } = data.core;
  return (
    Number(settings.isDirty) +
    sumBy([goals, schedules, reminders, milestones], countDirtyInPartition) +
    sumBy([data.tasks, data.completions, ...Object.values(data.entries)], countDirtyInPartitions)
  );
}

function filterDirty<T extends { isDirty: boolean }>(
  partitions: (readonly T[])[],
): Omit<T, "isDirty">[] {
  return partitions
    .filter((partition) => countDirtyInPartition(partition) > 0)
    .flatMap((partition) => partition.filter((record) => record.isDirty).map(omitDirtyFlag));
}

export function listDirtyRecords(data: DataState): ChangeSet {
  const partitions = listPartitions(data);
  const { settings } = data.core;
  return {
    goals: filterDirty(partitions.goals),
    schedules: filterDirty(partitions.schedules),
    entries: filterDirty(partitions.entries),
    reminders: filterDirty(partitions.reminders),
    tasks: filterDirty(partitions.tasks),
    completions: filterDirty(partitions.completions),
    milestones: filterDirty(partitions.milestones),
    settings: settings.isDirty ? omitDirtyFlag(settings) : null,
  };
}
