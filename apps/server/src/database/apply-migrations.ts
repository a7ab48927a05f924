import { migrate } from "drizzle-orm/mysql2/migrator";
import { createDatabase } from "./connection.js";

/** Applies the pending migrations from `migrations/` in the working directory. */
export async function applyMigrations(databaseUrl: string): Promise<void> {
  const database = createDatabase(databaseUrl);
  try {
    await migrate(database, { migrationsFolder: "migrations" });
  } finally {
    await database.$client.end();
  }
}
