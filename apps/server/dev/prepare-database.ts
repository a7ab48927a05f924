import { createConnection } from "mysql2/promise";
import { applyMigrations } from "../src/database/apply-migrations.js";

/** Creates the database at `databaseUrl` if it is absent, and applies the migrations. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const serverUrl = new URL(databaseUrl);
  const databaseName = decodeURIComponent(serverUrl.pathname.slice(1));
  serverUrl.pathname = "";

  const connection = await createConnection(serverUrl.href).catch((cause) => {
    throw new Error(`Cannot connect to MySQL at ${serverUrl.host}: ${cause.code}`, { cause });
  });
  try {
    await connection.query("CREATE DATABASE IF NOT EXISTS ??", [databaseName]);
  } finally {
    await connection.end();
  }
  await applyMigrations(databaseUrl);
}
