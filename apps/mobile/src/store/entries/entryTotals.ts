import {
  type DailyTotals,
  mergeDailyTotals,
  type ProgressEntry,
  sumEntriesByDay,
} from "@inchstone/domain";
import { weakMapMemoize } from "@reduxjs/toolkit";
import type { Partition, Partitions } from "../data/dataState";

export type SplitTotals = {
  /** All partitions but the latest. Logging does not change it. */
  older: DailyTotals;
  latest: DailyTotals;
  combined: DailyTotals;
};

export const sumPartition = weakMapMemoize(
  (partition: Partition<ProgressEntry>): DailyTotals => sumEntriesByDay(partition),
);

const sumPartitions = weakMapMemoize(
  (...partitions: Partition<ProgressEntry>[]): DailyTotals =>
    mergeDailyTotals(partitions.map((partition) => sumPartition(partition))),
);

/** A goal's daily totals. After a new entry only the latest partition is summed again. */
export const sumGoalEntries = weakMapMemoize(
  (partitions: Partitions<ProgressEntry> = {}): SplitTotals => {
    const ordered = Object.keys(partitions)
      .sort()
      .map((key) => partitions[key] ?? []);
    const latest = sumPartition(ordered.pop() ?? []);
    const older = sumPartitions(...ordered);
    return { older, latest, combined: mergeDailyTotals([older, latest]) };
  },
);
