import { char, mysqlTable, tinyint, varchar } from "drizzle-orm/mysql-core";
import { jsonArray, utcDatetime } from "./columns.js";

export const users = mysqlTable("users", {
  id: char({ length: 36 }).primaryKey(),
  email: varchar({ length: 254 }).notNull().unique(),
  /** The greatest `syncedAt` of the user's records. */
  maxSyncedAt: utcDatetime({ precision: 6 }).notNull(),
  createdAt: utcDatetime().notNull(),
});

export const sessions = mysqlTable("sessions", {
  tokenHash: char({ length: 64 }).primaryKey(),
  userId: char({ length: 36 })
    .notNull()
    .references(() => users.id, { onDelete: "cascade" }),
  lastUsedAt: utcDatetime().notNull(),
});

/** Keyed by email, because a code is requested before the account exists. */
export const signInStates = mysqlTable("sign_in_states", {
  email: varchar({ length: 254 }).primaryKey(),
  codeHash: char({ length: 64 }),
  codeExpiresAt: utcDatetime().notNull(),
  failedAttemptCount: tinyint().notNull(),
  requestTimes: jsonArray().$type<string[]>().notNull(),
  lastRequestedAt: utcDatetime().notNull(),
});
