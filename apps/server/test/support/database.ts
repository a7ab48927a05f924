import { createConnection, type RowDataPacket } from "mysql2/promise";

export const TEST_DATABASE_URL =
  process.env.TEST_DATABASE_URL || "mysql://root@127.0.0.1:3306/inchstone_test";

async function queryDatabase(sql: string, values: string[] = []) {
  const connection = await createConnection(TEST_DATABASE_URL);
  try {
    const [rows] = await connection.query<RowDataPacket[]>(sql, values);
    return rows;
  } finally {
    await connection.end();
  }
}

const OWNER_KEYS = {
  users: { column: "id", field: "id" },
  sign_in_states: { column: "email", field: "email" },
};

/** Returns the rows of `user` in every table, keyed by table name. */
export async function findRowsOfUser(user: { id: string; email: string }) {
  const tables = await queryDatabase(
    `SELECT table_name AS name FROM information_schema.tables
     WHERE table_schema = DATABASE() AND table_name <> '__drizzle_migrations'`,
  );
  const rowsByTable: Record<string, RowDataPacket[]> = {};
  for (const { name } of tables) {
    const { column, field } = OWNER_KEYS[name] ?? { column: "user_id", field: "id" };
    const values = [name, column, user[field]];
    rowsByTable[name] = await queryDatabase("SELECT * FROM ?? WHERE ?? = ?", values);
  }
  return rowsByTable;
}
