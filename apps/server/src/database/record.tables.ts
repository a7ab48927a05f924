import {
  type AnyMySqlColumn,
  boolean,
  char,
  date,
  decimal,
  index,
  type MySqlTableExtraConfigValue,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  smallint,
  tinyint,
  varchar,
} from "drizzle-orm/mysql-core";
import { users } from "./auth.tables.js";
import { jsonArray, utcDatetime } from "./columns.js";

/** The user is the only foreign key, because a child record can arrive before its parent. */
const syncColumns = {
  userId: char({ length: 36 })
    .notNull()
    .references(() => users.id, { onDelete: "cascade" }),
  id: char({ length: 36 }).notNull(),
  syncedAt: utcDatetime({ precision: 6 }).notNull(),
  updatedAt: utcDatetime().notNull(),
};

const deletableColumns = { ...syncColumns, deletedAt: utcDatetime() };

/** The index is not unique: a second unique key would let an upsert overwrite another row. */
function defineSyncKeys(
  table: Record<keyof typeof syncColumns, AnyMySqlColumn>,
): MySqlTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.userId, table.id] }),
    index("synced_at_index").on(table.userId, table.syncedAt),
  ];
}

export const goals = mysqlTable(
  "goals",
  {
    ...deletableColumns,
    name: varchar({ length: 60 }).notNull(),
    icon: varchar({ length: 40 }).notNull(),
    color: char({ length: 7 }).notNull(),
    category: mysqlEnum(["fitness", "learning", "health", "creativity", "other"]).notNull(),
    customCategory: varchar({ length: 30 }),
    unit: varchar({ length: 20 }).notNull(),
    target: decimal({ precision: 10, scale: 2, mode: "number" }).notNull(),
    step: decimal({ precision: 8, scale: 2, mode: "number" }).notNull(),
    scheduleId: char({ length: 36 }).notNull(),
    startDate: date({ mode: "string" }).notNull(),
    endDate: date({ mode: "string" }),
    status: mysqlEnum(["active", "completed", "archived"]).notNull(),
    revisions: jsonArray().notNull(),
    inactiveRanges: jsonArray().notNull(),
    createdAt: utcDatetime().notNull(),
  },
  defineSyncKeys,
);

export const schedules = mysqlTable(
  "schedules",
  {
    ...deletableColumns,
    kind: mysqlEnum([
      "daily",
      "weeklyCount",
      "weekdays",
      "monthly",
      "yearly",
      "interval",
    ]).notNull(),
    timesPerWeek: tinyint(),
    weekdays: jsonArray().notNull(),
    monthDays: jsonArray().notNull(),
    yearMonth: tinyint(),
    yearDay: tinyint(),
    intervalN: smallint(),
    intervalUnit: mysqlEnum(["day", "week", "month"]),
  },
  defineSyncKeys,
);

export const entries = mysqlTable(
  "entries",
  {
    ...deletableColumns,
    goalId: char({ length: 36 }).notNull(),
    date: date({ mode: "string" }).notNull(),
    amount: decimal({ precision: 8, scale: 2, mode: "number" }).notNull(),
    note: varchar({ length: 200 }),
    createdAt: utcDatetime().notNull(),
  },
  defineSyncKeys,
);

export const reminders = mysqlTable(
  "reminders",
  {
    ...deletableColumns,
    ownerType: mysqlEnum(["goal", "task"]).notNull(),
    ownerId: char({ length: 36 }).notNull(),
    time: char({ length: 5 }).notNull(),
    weekdays: jsonArray().notNull(),
    enabled: boolean().notNull(),
  },
  defineSyncKeys,
);

export const tasks = mysqlTable(
  "tasks",
  {
    ...deletableColumns,
    title: varchar({ length: 100 }).notNull(),
    dueDate: date({ mode: "string" }),
    dueTime: char({ length: 5 }),
    recurrence: mysqlEnum(["none", "daily", "weekly", "monthly", "yearly"]).notNull(),
    recurWeekdays: jsonArray().notNull(),
    recurrenceEndDate: date({ mode: "string" }),
    createdAt: utcDatetime().notNull(),
  },
  defineSyncKeys,
);

export const completions = mysqlTable(
  "completions",
  {
    ...deletableColumns,
    taskId: char({ length: 36 }).notNull(),
    occurrenceDate: date({ mode: "string" }).notNull(),
    completedAt: utcDatetime().notNull(),
  },
  defineSyncKeys,
);

export const milestones = mysqlTable(
  "milestones",
  {
    ...deletableColumns,
    goalId: char({ length: 36 }).notNull(),
    type: mysqlEnum(["streak", "total", "firstLog", "goalCompleted"]).notNull(),
    threshold: smallint().notNull(),
    achievedAt: utcDatetime().notNull(),
    seen: boolean().notNull(),
    totalAmount: decimal({ precision: 13, scale: 2, mode: "number" }),
    totalUnit: varchar({ length: 20 }),
  },
  defineSyncKeys,
);

export const settings = mysqlTable(
  "settings",
  { ...syncColumns, tasksEnabled: boolean().notNull(), weekStart: tinyint().notNull() },
  defineSyncKeys,
);
