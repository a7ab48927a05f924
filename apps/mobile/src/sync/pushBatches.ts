import type { ChangeSet } from "@inchstone/domain";
import type { ApiSchemas } from "../api/apiTypes";

/**
 * Half of the server's limit, so that a batch uploads within the timeout on a slow connection. It
 * also keeps a batch under 5 MB: only goals can exceed 2 KB, and storage holds 1.5 MB of them.
 */
const MAX_BATCH_RECORD_COUNT = 500;

/** Records that are sent or withheld together: a goal with its schedule, or any other one record. */
export type RecordGroup = Partial<ChangeSet>;

export function countRecords(changes: Partial<ChangeSet>): number {
  const lists = Object.values(changes).filter(Array.isArray);
  return lists.reduce((count, records) => count + records.length, changes.settings ? 1 : 0);
}

/**
 * Milestones come first: a device that pulls between two batches must not find a history without
 * its milestones, or it would celebrate them again.
 */
function groupRecords(changes: ChangeSet): RecordGroup[] {
  const { goals, schedules, settings } = changes;
  const pairedScheduleIds = new Set(goals.map((goal) => goal.scheduleId));
  return [
    ...changes.milestones.map((milestone) => ({ milestones: [milestone] })),
    ...(settings ? [{ settings }] : []),
    ...goals.map((goal) => ({
      goals: [goal],
      schedules: schedules.filter((schedule) => schedule.id === goal.scheduleId),
    })),
    ...schedules
      .filter((schedule) => !pairedScheduleIds.has(schedule.id))
      .map((schedule) => ({ schedules: [schedule] })),
    ...changes.reminders.map((reminder) => ({ reminders: [reminder] })),
    ...changes.tasks.map((task) => ({ tasks: [task] })),
    ...changes.completions.map((completion) => ({ completions: [completion] })),
    ...changes.entries.map((entry) => ({ entries: [entry] })),
  ];
}

export function* splitIntoBatches(changes: ChangeSet): Generator<RecordGroup[]> {
  let batch: RecordGroup[] = [];
  let recordCount = 0;
  for (const group of groupRecords(changes)) {
    const groupSize = countRecords(group);
    if (recordCount + groupSize > MAX_BATCH_RECORD_COUNT) {
      yield batch;
      batch = [];
      recordCount = 0;
    }
    batch.push(group);
    recordCount += groupSize;
  }
  if (batch.length > 0) yield batch;
}

export function combineGroups(groups: RecordGroup[]): ChangeSet {
  return {
    goals: groups.flatMap((group) => group.goals ?? []),
    schedules: groups.flatMap((group) => group.schedules ?? []),
    entries: groups.flatMap((group) => group.entries ?? []),
    reminders: groups.flatMap((group) => group.reminders ?? []),
    tasks: groups.flatMap((group) => group.tasks ?? []),
    completions: groups.flatMap((group) => group.completions ?? []),
    milestones: groups.flatMap((group) => group.milestones ?? []),
    settings: groups.find((group) => group.settings)?.settings ?? null,
  };
}

export function isGroupRefused(group: RecordGroup, issues: ApiSchemas["RecordIssue"][]): boolean {
  return issues.some(({ collection, id }) =>
    collection === "settings"
      ? group.settings
      : group[collection]?.some((record) => record.id === id),
  );
}
