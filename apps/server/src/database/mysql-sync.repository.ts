import { Inject, Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import type { MySqlTransactionConfig } from "drizzle-orm/mysql-core";
import type { Connection } from "mysql2/promise";
import type { Cursor } from "../sync/cursor.js";
import type {
  PullTransaction,
  PushTransaction,
  StoredRecord,
  SyncRepository,
} from "../sync/sync.repository.js";
import type { CollectionName } from "../sync/sync.schemas.js";
import { users } from "./auth.tables.js";
import {
  DATABASE,
  type Database,
  READ_COMMITTED,
  type Transaction,
  wrapClient,
} from "./connection.js";
import * as tables from "./record.tables.js";
import { RecordQueries } from "./record-queries.js";

const QUERIES: Record<CollectionName, RecordQueries> = {
  goals: new RecordQueries(tables.goals),
  schedules: new RecordQueries(tables.schedules),
  entries: new RecordQueries(tables.entries),
  reminders: new RecordQueries(tables.reminders),
  tasks: new RecordQueries(tables.tasks),
  completions: new RecordQueries(tables.completions),
  milestones: new RecordQueries(tables.milestones),
  settings: new RecordQueries(tables.settings),
};

@Injectable()
export class MysqlSyncRepository implements SyncRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  runPush<T>(userId: string, work: (transaction: PushTransaction) => Promise<T>): Promise<T> {
    return this.runTransaction(userId, work, READ_COMMITTED);
  }

  /**
   * Without the snapshot, a push that commits between the reads of two tables would move the
   * cursor past its own records in the first table.
   */
  runPull<T>(userId: string, work: (transaction: PullTransaction) => Promise<T>): Promise<T> {
    return this.runTransaction(userId, work, {
      isolationLevel: "repeatable read",
      accessMode: "read only",
    });
  }

  private async runTransaction<T>(
    userId: string,
    work: (transaction: MysqlSyncTransaction) => Promise<T>,
    config: MySqlTransactionConfig,
  ): Promise<T> {
    const connection = await this.database.$client.getConnection();
    try {
      return await wrapClient(connection).transaction(
        (transaction) => work(new MysqlSyncTransaction(transaction, connection, userId)),
        config,
      );
    } finally {
      connection.release();
    }
  }
}

/** `transaction` runs on `connection`, so the queries of both are part of it. */
class MysqlSyncTransaction implements PushTransaction, PullTransaction {
  constructor(
    private readonly transaction: Transaction,
    private readonly connection: Connection,
    private readonly userId: string,
  ) {}

  async getMaxSyncedAt(): Promise<Cursor | undefined> {
    const [user] = await this.transaction.select().from(users).where(eq(users.id, this.userId));
    return user?.maxSyncedAt;
  }

  async lockMaxSyncedAt(): Promise<Cursor | undefined> {
    const [user] = await this.transaction
      .select()
      .from(users)
      .where(eq(users.id, this.userId))
      .for("update");
    return user?.maxSyncedAt;
  }

  async setMaxSyncedAt(maxSyncedAt: Cursor): Promise<void> {
    await this.transaction.update(users).set({ maxSyncedAt }).where(eq(users.id, this.userId));
  }

  findByIds(collection: CollectionName, ids: string[]): Promise<StoredRecord[]> {
    return QUERIES[collection].findByIds(this.connection, this.userId, ids);
  }

  findSince(collection: CollectionName, since: Cursor, limit: number): Promise<StoredRecord[]> {
    return QUERIES[collection].findSince(this.connection, this.userId, since, limit);
  }

  upsertRecords(collection: CollectionName, records: StoredRecord[]): Promise<void> {
    return QUERIES[collection].upsertRecords(this.connection, this.userId, records);
  }
}
