import type { SyncedRecord, Timestamp } from "@inchstone/domain";
import { groupBy } from "../groupBy";
import type { Partition, Partitions, Stored } from "./dataState";

/** Chooses what to keep. Returning `stored` leaves the record, and so its storage key, unchanged. */
export type RecordResolver = <T extends { updatedAt: Timestamp }>(
  incoming: T,
  stored: Stored<T> | undefined,
) => Stored<T>;

/** Bounds the bytes that one change writes, and keeps a value far below Android's 2 MB row limit. */
const PARTITION_CAPACITY = 100;

/** The `YYYY-MM` of a date or a timestamp. */
export function toMonthKey(dateOrTimestamp: string): string {
  return dateOrTimestamp.slice(0, 7);
}

export function listMonthPartitions<T>(
  partitions: Partitions<T>,
  monthKey: string,
): [string, Partition<T>][] {
  return Object.keys(partitions)
    .filter((key) => key.startsWith(monthKey))
    .map((key) => [key, partitions[key] ?? []]);
}

function indexById<T extends SyncedRecord>(records: readonly T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

/** Resolves the records of `pending` that `partition` holds, and deletes them from `pending`. */
function replaceRecords<T extends SyncedRecord>(
  partition: Partition<T>,
  pending: Map<string, T>,
  resolveRecord: RecordResolver,
): Partition<T> {
  const records = partition.map((stored) => {
    const incoming = pending.get(stored.id);
    if (!incoming) return stored;
    pending.delete(stored.id);
    return resolveRecord(incoming, stored);
  });
  return records.some((record, index) => record !== partition[index]) ? records : partition;
}

function resolveNewRecords<T extends SyncedRecord>(
  pending: Map<string, T>,
  resolveRecord: RecordResolver,
): Stored<T>[] {
  return Array.from(pending.values(), (record) => resolveRecord(record, undefined));
}

/** Returns `partition` itself if nothing changes. */
export function mergeIntoPartition<T extends SyncedRecord>(
  partition: Partition<T>,
  records: readonly T[],
  resolveRecord: RecordResolver,
): Partition<T> {
  if (records.length === 0) return partition;
  const pending = indexById(records);
  const replaced = replaceRecords(partition, pending, resolveRecord);
  return pending.size === 0
    ? replaced
    : [...replaced, ...resolveNewRecords(pending, resolveRecord)];
}

/**
 * Returns `partitions` itself if nothing changes. `getPartitionDate` must read a field that never
 * changes, so that a record stays in its month.
 */
export function mergeIntoPartitions<T extends SyncedRecord>(
  partitions: Partitions<T>,
  records: readonly T[],
  getPartitionDate: (record: T) => string,
  resolveRecord: RecordResolver,
): Partitions<T> {
  const changed: Record<string, Partition<T>> = {};
  for (const [monthKey, monthRecords] of groupBy(records, (record) =>
    toMonthKey(getPartitionDate(record)),
  )) {
    const pending = indexById(monthRecords);
    for (const [key, partition] of listMonthPartitions(partitions, monthKey)) {
      const replaced = replaceRecords(partition, pending, resolveRecord);
      if (replaced !== partition) changed[key] = replaced;
    }

    const newRecords = resolveNewRecords(pending, resolveRecord);
    for (let sequence = 0; newRecords.length > 0; sequence++) {
      const key = `${monthKey}.${String(sequence).padStart(3, "0")}`;
      const partition = changed[key] ?? partitions[key] ?? [];
      const appended = newRecords.splice(0, PARTITION_CAPACITY - partition.length);
      if (appended.length > 0) changed[key] = [...partition, ...appended];
    }
  }
  return Object.keys(changed).length === 0 ? partitions : { ...partitions, ...changed };
}
