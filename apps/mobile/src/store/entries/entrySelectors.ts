import {
  compareStrings,
  findRecentDaysStart,
  type ProgressEntry,
  toLocalDate,
} from "@inchstone/domain";
import { createSelector } from "@reduxjs/toolkit";
import { listMonthPartitions, toMonthKey } from "../data/partitions";
import type { RootState } from "../storeTypes";
import { sumGoalEntries, sumPartition } from "./entryTotals";

export type EntryPage = { entries: ProgressEntry[]; hasMore: boolean };

/** The entries of a goal's latest `dayCount` logged days, newest first. Older partitions are not read. */
export const selectRecentEntries = createSelector(
  [
    (state: RootState, goalId: string) => state.data.entries[goalId],
    (_state: RootState, _goalId: string, dayCount: number) => dayCount,
  ],
  (partitions, dayCount): EntryPage => {
    const { combined } = sumGoalEntries(partitions);
    const startDay = findRecentDaysStart(combined, dayCount);
    const startDate = toLocalDate(startDay);
    const entries = Object.values(partitions ?? {})
      .filter((partition) => sumPartition(partition).endDay >= startDay)
      .flat()
      .filter((entry) => !entry.deletedAt && entry.date >= startDate)
      .sort(
        (first, second) =>
          compareStrings(first.date, second.date) ||
          compareStrings(first.createdAt, second.createdAt),
      )
      .reverse();
    return { entries, hasMore: startDay > combined.startDay };
  },
);

/** The stored version of `entry`, which may be a tombstone. */
export function findStoredEntry(
  state: RootState,
  { id, goalId, createdAt }: ProgressEntry,
): ProgressEntry | undefined {
  return listMonthPartitions(state.data.entries[goalId] ?? {}, toMonthKey(createdAt))
    .flatMap(([, partition]) => partition)
    .find((stored) => stored.id === id);
}
