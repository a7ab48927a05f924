import type { SyncRecord } from "./change-set.js";
import type { Cursor } from "./cursor.js";
import type { CollectionName } from "./sync.schemas.js";

export type StoredRecord = { record: SyncRecord; syncedAt: Cursor };

export interface PushTransaction {
  /** Blocks the user's other pushes until the transaction ends. Undefined for a deleted user. */
  lockMaxSyncedAt(): Promise<Cursor | undefined>;
  setMaxSyncedAt(cursor: Cursor): Promise<void>;
  findByIds(collection: CollectionName, ids: string[]): Promise<StoredRecord[]>;
  upsertRecords(collection: CollectionName, records: StoredRecord[]): Promise<void>;
}

/** Every read sees the same snapshot. */
export interface PullTransaction {
  /** Undefined for a deleted user. */
  getMaxSyncedAt(): Promise<Cursor | undefined>;
  /** The first `limit` records synced after `since`, in `syncedAt` order. */
  findSince(collection: CollectionName, since: Cursor, limit: number): Promise<StoredRecord[]>;
}

/** A transaction reads and writes only the records of `userId`. */
export abstract class SyncRepository {
  abstract runPush<T>(
    userId: string,
    work: (transaction: PushTransaction) => Promise<T>,
  ): Promise<T>;

  abstract runPull<T>(
    userId: string,
    work: (transaction: PullTransaction) => Promise<T>,
  ): Promise<T>;
}
