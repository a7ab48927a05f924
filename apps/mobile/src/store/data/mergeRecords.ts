import type { ChangeSet } from "@inchstone/domain";
import { shallowEqual } from "react-redux";
import { groupBy } from "../groupBy";
import type { DataState } from "./dataState";
import { mergeIntoPartition, mergeIntoPartitions, type RecordResolver } from "./partitions";

function reuseIfEqual<T>(previous: T, next: T): T {
  return shallowEqual(previous, next) ? previous : next;
}

function getCreatedAt(record: { createdAt: string }): string {
  return record.createdAt;
}

/**
 * Inserts or replaces records of all eight types. Whatever does not change keeps its reference,
 * which is how storage and selectors skip it.
 */
export function mergeRecords(
  data: DataState,
  changes: Partial<ChangeSet>,
  resolveRecord: RecordResolver,
): DataState {
  const core: DataState["core"] = {
    goals: mergeIntoPartition(data.core.goals, changes.goals ?? [], resolveRecord),
    schedules: mergeIntoPartition(data.core.schedules, changes.schedules ?? [], resolveRecord),
    reminders: mergeIntoPartition(data.core.reminders, changes.reminders ?? [], resolveRecord),
    milestones: mergeIntoPartition(data.core.milestones, changes.milestones ?? [], resolveRecord),
    settings: changes.settings
      ? resolveRecord(changes.settings, data.core.settings)
      : data.core.settings,
  };

  const entries = { ...data.entries };
  for (const [goalId, records] of groupBy(changes.entries ?? [], (entry) => entry.goalId)) {
    entries[goalId] = mergeIntoPartitions(
      entries[goalId] ?? {},
      records,
      getCreatedAt,
      resolveRecord,
    );
  }

  return reuseIfEqual(data, {
    ...data,
    core: reuseIfEqual(data.core, core),
    entries: reuseIfEqual(data.entries, entries),
    tasks: mergeIntoPartitions(data.tasks, changes.tasks ?? [], getCreatedAt, resolveRecord),
    completions: mergeIntoPartitions(
      data.completions,
      changes.completions ?? [],
      (completion) => completion.occurrenceDate,
      resolveRecord,
    ),
  });
}
