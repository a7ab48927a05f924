import { Injectable } from "@nestjs/common";
import { InvalidTokenException } from "../auth/invalid-token.exception.js";
import { type Change, COLLECTION_NAMES, createChangeSet, getRecords } from "./change-set.js";
import {
  type Cursor,
  getLaterCursor,
  INITIAL_CURSOR,
  incrementCursor,
  normalizeCursor,
} from "./cursor.js";
import { resolveConflicts } from "./resolve-conflicts.js";
import { type StoredRecord, SyncRepository } from "./sync.repository.js";
import { type ChangeSet, MAX_RECORD_COUNT, type PullResponse } from "./sync.schemas.js";

type StoredChange = Change & StoredRecord;

@Injectable()
export class SyncService {
  constructor(private readonly repository: SyncRepository) {}

  /**
   * Stores the pushed records that win, and returns the stored records that won instead.
   * Under the user's lock, `syncedAt` values are unique and increase in commit order, even when
   * the clocks of two server processes disagree.
   */
  pushChanges(userId: string, changeSet: ChangeSet): Promise<ChangeSet> {
    return this.repository.runPush(userId, async (transaction) => {
      const maxSyncedAt = await transaction.lockMaxSyncedAt();
      if (!maxSyncedAt) throw new InvalidTokenException();

      const startCursor = getLaterCursor(maxSyncedAt, normalizeCursor(new Date().toISOString()));
      let syncedAt = startCursor;
      const conflicts: Change[] = [];

      for (const collection of COLLECTION_NAMES) {
        const pushed = getRecords(changeSet, collection);
        if (pushed.length === 0) continue;

        const ids = pushed.map((record) => record.id);
        const stored = await transaction.findByIds(collection, ids);
        const { pushedWinners, storedWinners } = resolveConflicts(pushed, stored);
        conflicts.push(...storedWinners.map((record) => ({ collection, record })));

        const accepted: StoredRecord[] = [];
        for (const record of pushedWinners) {
          syncedAt = incrementCursor(syncedAt);
          accepted.push({ record, syncedAt });
        }
        if (accepted.length > 0) await transaction.upsertRecords(collection, accepted);
      }

      if (syncedAt !== startCursor) await transaction.setMaxSyncedAt(syncedAt);
      return createChangeSet(conflicts);
    });
  }

  async pullChanges(userId: string, since = INITIAL_CURSOR): Promise<PullResponse> {
    const sinceCursor = normalizeCursor(since);
    const changes = await this.findChanges(userId, sinceCursor, MAX_RECORD_COUNT + 1);
    const page = changes.slice(0, MAX_RECORD_COUNT);
    return {
      ...createChangeSet(page),
      cursor: page.at(-1)?.syncedAt ?? sinceCursor,
      hasMore: changes.length > page.length,
    };
  }

  /** Returns up to `limit` changes of each collection, merged in `syncedAt` order. */
  private findChanges(userId: string, since: Cursor, limit: number): Promise<StoredChange[]> {
    return this.repository.runPull(userId, async (transaction) => {
      const maxSyncedAt = await transaction.getMaxSyncedAt();
      if (!maxSyncedAt) throw new InvalidTokenException();
      if (maxSyncedAt <= since) return [];

      const changes: StoredChange[] = [];
      for (const collection of COLLECTION_NAMES) {
        const stored = await transaction.findSince(collection, since, limit);
        changes.push(...stored.map(({ record, syncedAt }) => ({ collection, record, syncedAt })));
      }
      return changes.sort((first, second) => (first.syncedAt < second.syncedAt ? -1 : 1));
    });
  }
}
