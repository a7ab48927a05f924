import type { Session, SignInState } from "../../src/auth/auth.repository.js";
import type { User } from "../../src/auth/auth.schemas.js";
import type { Cursor } from "../../src/sync/cursor.js";
import type { StoredRecord } from "../../src/sync/sync.repository.js";
import type { CollectionName } from "../../src/sync/sync.schemas.js";

export type Account = {
  user: User;
  maxSyncedAt: Cursor;
  /** Each map is keyed by record id. */
  collections: Partial<Record<CollectionName, Map<string, StoredRecord>>>;
};

/** The data behind the in-memory repositories. */
export class InMemoryStore {
  readonly accountsByUserId = new Map<string, Account>();
  readonly sessionsByTokenHash = new Map<string, Session>();
  readonly signInStatesByEmail = new Map<string, SignInState>();
  private lastTransaction: Promise<unknown> = Promise.resolve();

  /** Runs one transaction at a time, in place of locks and snapshots. There is no rollback. */
  runTransaction<T>(work: () => Promise<T>): Promise<T> {
    const result = this.lastTransaction.then(work);
    this.lastTransaction = Promise.allSettled([result]);
    return result;
  }
}

export function deleteWhere<Value>(
  map: Map<string, Value>,
  predicate: (value: Value) => boolean,
): void {
  for (const [key, value] of map) {
    if (predicate(value)) map.delete(key);
  }
}
