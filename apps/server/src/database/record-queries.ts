import { getTableColumns, getTableName } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { MySqlColumn, MySqlTable } from "drizzle-orm/mysql-core";
import { type Connection, escapeId, type RowDataPacket } from "mysql2/promise";
import type { SyncRecord } from "../sync/change-set.js";
import type { Cursor } from "../sync/cursor.js";
import type { StoredRecord } from "../sync/sync.repository.js";
import { decodeDatetime, encodeDatetime } from "./columns.js";

/** For these fields, NULL in the table means absent on the wire. */
const OPTIONAL_FIELDS = new Set(["totalAmount", "totalUnit"]);

/**
 * The bulk queries of one record table. They take their columns and conversions from the Drizzle
 * table but run on mysql2, because Drizzle's query builder takes longer to process 1,000 rows
 * than MySQL takes to store them.
 */
export class RecordQueries {
  private readonly fields: [name: string, column: MySqlColumn][];
  private readonly selectSql: string;
  private readonly upsertSql: string;

  constructor(table: MySqlTable) {
    const { userId: _userId, syncedAt: _syncedAt, ...recordColumns } = getTableColumns(table);
    this.fields = Object.entries(recordColumns);

    const tableName = escapeId(getTableName(table));
    const columnNames = [...this.fields.map(([name]) => escapeId(toSnakeCase(name))), "synced_at"];
    const assignments = columnNames.map((name) => `${name} = VALUES(${name})`);
    this.selectSql = `SELECT ${columnNames.join()} FROM ${tableName}`;
    this.upsertSql = `INSERT INTO ${tableName} (${columnNames.join()}, user_id) VALUES ?
      ON DUPLICATE KEY UPDATE ${assignments.join()}`;
  }

  findByIds(connection: Connection, userId: string, ids: string[]): Promise<StoredRecord[]> {
    return this.selectRecords(connection, "WHERE user_id = ? AND id IN (?)", [userId, ids]);
  }

  /** The primary key also starts with `user_id`, but using it would sort all of the user's rows. */
  findSince(
    connection: Connection,
    userId: string,
    since: Cursor,
    limit: number,
  ): Promise<StoredRecord[]> {
    return this.selectRecords(
      connection,
      "FORCE INDEX (synced_at_index) WHERE user_id = ? AND synced_at > ? ORDER BY synced_at LIMIT ?",
      [userId, encodeDatetime(since), limit],
    );
  }

  async upsertRecords(
    connection: Connection,
    userId: string,
    records: StoredRecord[],
  ): Promise<void> {
    const rows = records.map(({ record, syncedAt }) => [
      ...this.encodeRecord(record),
      encodeDatetime(syncedAt),
      userId,
    ]);
    await connection.query(this.upsertSql, [rows]);
  }

  private async selectRecords(
    connection: Connection,
    clauses: string,
    values: unknown[],
  ): Promise<StoredRecord[]> {
    const query = { sql: `${this.selectSql} ${clauses}`, values, rowsAsArray: true };
    const [rows] = await connection.query<RowDataPacket[]>(query);
    return rows.map((row) => ({
      record: this.decodeRecord(row),
      syncedAt: decodeDatetime(row[this.fields.length]),
    }));
  }

  private encodeRecord(record: SyncRecord): unknown[] {
    return this.fields.map(([name, column]) => {
      const value = record[name] ?? null;
      return value === null ? null : column.mapToDriverValue(value);
    });
  }

  private decodeRecord(row: RowDataPacket): SyncRecord {
    const record: Record<string, unknown> = {};
    this.fields.forEach(([name, column], index) => {
      if (row[index] !== null) record[name] = column.mapFromDriverValue(row[index]);
      else if (!OPTIONAL_FIELDS.has(name)) record[name] = null;
    });
    return record as SyncRecord;
  }
}
