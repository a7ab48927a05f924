import { drizzle, type MySql2Database } from "drizzle-orm/mysql2";
import { type Connection, createPool, type Pool } from "mysql2/promise";

export const DATABASE = Symbol("DATABASE");

export type Database<Client = Pool> = MySql2Database & { $client: Client };
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0];

/** This level takes no gap locks, which would deadlock the writes of unrelated users. */
export const READ_COMMITTED = { isolationLevel: "read committed" } as const;

/** The pool connects on demand and discards broken connections, so it recovers from an outage. */
export function createDatabase(url: string): Database {
  const client = createPool({
    uri: url,
    connectTimeout: 5000,
    dateStrings: true,
    jsonStrings: true,
    timezone: "Z",
    // By default mysql2 captures a stack trace for every query, which slows a pull.
    trace: false,
  });
  // mysql2 escapes values with backslashes, so NO_BACKSLASH_ESCAPES must be off on any server.
  client.pool.on("connection", (connection) => {
    connection.query("SET SESSION sql_mode = 'TRADITIONAL'", (error) => {
      if (error) connection.destroy();
    });
  });
  return wrapClient(client);
}

export function wrapClient<Client extends Pool | Connection>(client: Client): Database<Client> {
  return drizzle({ client, casing: "snake_case" }) as Database<Client>;
}

/** mysql2 marks an error as `fatal` when the connection failed or was lost. Drizzle wraps it. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return ("fatal" in error && error.fatal === true) || isConnectionError(error.cause);
}
