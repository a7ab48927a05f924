import type { SyncRecord } from "./change-set.js";
import type { StoredRecord } from "./sync.repository.js";

type Resolution = { pushedWinners: SyncRecord[]; storedWinners: SyncRecord[] };

/** The newer `updatedAt` wins, and the stored record wins a tie. */
export function resolveConflicts(pushed: SyncRecord[], stored: StoredRecord[]): Resolution {
  const storedById = new Map(stored.map(({ record }) => [record.id, record]));
  const resolution: Resolution = { pushedWinners: [], storedWinners: [] };
  for (const record of keepNewestVersions(pushed)) {
    const storedRecord = storedById.get(record.id);
    if (storedRecord && storedRecord.updatedAt >= record.updatedAt) {
      resolution.storedWinners.push(storedRecord);
    } else {
      resolution.pushedWinners.push(record);
    }
  }
  return resolution;
}

/** One push can hold several versions of a record. */
function keepNewestVersions(records: SyncRecord[]): Iterable<SyncRecord> {
  const newestById = new Map<string, SyncRecord>();
  for (const record of records) {
    const newest = newestById.get(record.id);
    if (!newest || record.updatedAt > newest.updatedAt) newestById.set(record.id, record);
  }
  return newestById.values();
}
