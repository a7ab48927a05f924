import { Inject, Injectable } from "@nestjs/common";
import { and, eq, getTableColumns, gt, inArray, sql } from "drizzle-orm";
import type { Cursor } from "../sync/cursor.js";
import type {
  PullTransaction,
  PushTransaction,
  StoredRecord,
  SyncRepository,
} from "../sync/sync.repository.js";
import type { CollectionName } from "../sync/sync.schemas.js";
import { users } from "./auth.tables.js";
import { DATABASE, type Database, READ_COMMITTED, type Transaction } from "./connection.js";
import * as recordTables from "./record.tables.js";

type RecordRow = (typeof recordTables)[CollectionName]["$inferSelect"];

@Injectable()
export class MysqlSyncRepository implements SyncRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  runPush<T>(userId: string, work: (transaction: PushTransaction) => Promise<T>): Promise<T> {
    return this.database.transaction(
      (transaction) => work(new MysqlSyncTransaction(transaction, userId)),
      READ_COMMITTED,
    );
  }

  /**
   * Without the snapshot, a push that commits between the reads of two tables would move the
   * cursor past its own records in the first table.
   */
  runPull<T>(userId: string, work: (transaction: PullTransaction) => Promise<T>): Promise<T> {
    return this.database.transaction(
      (transaction) => work(new MysqlSyncTransaction(transaction, userId)),
      { isolationLevel: "repeatable read", accessMode: "read only" },
    );
  }
}

class MysqlSyncTransaction implements PushTransaction, PullTransaction {
  constructor(
    private readonly transaction: Transaction,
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

  async findByIds(collection: CollectionName, ids: string[]): Promise<StoredRecord[]> {
    const table = TABLES[collection];
    const rows = await this.transaction
      .select()
      .from(table)
      .where(and(eq(table.userId, this.userId), inArray(table.id, ids)));
    return rows.map(convertRow);
  }

  async findSince(
    collection: CollectionName,
    since: Cursor,
    limit: number,
  ): Promise<StoredRecord[]> {
    const table = TABLES[collection];
    const rows = await this.transaction
      .select()
      .from(table)
      .where(and(eq(table.userId, this.userId), gt(table.syncedAt, since)))
      .orderBy(table.syncedAt)
      .limit(limit);
    return rows.map(convertRow);
  }

  async upsertRecords(collection: CollectionName, records: StoredRecord[]): Promise<void> {
    const table = TABLES[collection];
    const rows = records.map(({ record, syncedAt }) => ({
      ...record,
      syncedAt,
      userId: this.userId,
    }));
    const assignments = Object.entries(getTableColumns(table)).map(([field, column]) => [
      field,
      sql`values(${column})`,
    ]);
    await this.transaction
      .insert(table)
      .values(rows as RecordRow[])
      .onDuplicateKeyUpdate({ set: Object.fromEntries(assignments) });
  }
}

const TABLES = { ...recordTables };

function convertRow({ userId: _userId, syncedAt, ...record }: RecordRow): StoredRecord {
  if (!("totalAmount" in record)) return { record, syncedAt };
  // These two milestone fields are optional on the wire, so NULL means absent.
  const totalAmount = record.totalAmount ?? undefined;
  const totalUnit = record.totalUnit ?? undefined;
  return { record: { ...record, totalAmount, totalUnit }, syncedAt };
}
