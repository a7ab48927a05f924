import assert from "node:assert";
import { Injectable } from "@nestjs/common";
import type { Cursor } from "../../src/sync/cursor.js";
import type {
  PullTransaction,
  PushTransaction,
  StoredRecord,
  SyncRepository,
} from "../../src/sync/sync.repository.js";
import type { CollectionName } from "../../src/sync/sync.schemas.js";
import { type Account, InMemoryStore } from "./in-memory.store.js";

@Injectable()
export class InMemorySyncRepository implements SyncRepository {
  constructor(private readonly store: InMemoryStore) {}

  runPush<T>(
    userId: string,
    work: (transaction: InMemorySyncTransaction) => Promise<T>,
  ): Promise<T> {
    return this.store.runTransaction(() =>
      work(new InMemorySyncTransaction(this.store.accountsByUserId.get(userId))),
    );
  }

  runPull<T>(userId: string, work: (transaction: PullTransaction) => Promise<T>): Promise<T> {
    return this.runPush(userId, work);
  }
}

class InMemorySyncTransaction implements PushTransaction, PullTransaction {
  constructor(private readonly account: Account | undefined) {}

  async getMaxSyncedAt(): Promise<Cursor | undefined> {
    return this.account?.maxSyncedAt;
  }

  lockMaxSyncedAt(): Promise<Cursor | undefined> {
    return this.getMaxSyncedAt();
  }

  async setMaxSyncedAt(cursor: Cursor): Promise<void> {
    assert(this.account);
    this.account.maxSyncedAt = cursor;
  }

  async findByIds(collection: CollectionName, ids: string[]): Promise<StoredRecord[]> {
    return ids.flatMap((id) => this.getCollection(collection).get(id) ?? []);
  }

  async findSince(
    collection: CollectionName,
    since: Cursor,
    limit: number,
  ): Promise<StoredRecord[]> {
    return [...this.getCollection(collection).values()]
      .filter(({ syncedAt }) => syncedAt > since)
      .sort((first, second) => (first.syncedAt < second.syncedAt ? -1 : 1))
      .slice(0, limit);
  }

  async upsertRecords(collection: CollectionName, records: StoredRecord[]): Promise<void> {
    for (const stored of records) this.getCollection(collection).set(stored.record.id, stored);
  }

  private getCollection(collection: CollectionName): Map<string, StoredRecord> {
    assert(this.account);
    this.account.collections[collection] ??= new Map();
    return this.account.collections[collection];
  }
}
