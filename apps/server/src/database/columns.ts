import { customType } from "drizzle-orm/mysql-core";

/**
 * An ISO 8601 UTC string, stored as DATETIME because TIMESTAMP cannot hold the epoch.
 * MySQL rejects the `Z` suffix, and a `Date` would drop microseconds.
 */
export const utcDatetime = customType<{
  data: string;
  driverData: string;
  config: { precision: 3 | 6 };
}>({
  dataType: (config) => `datetime(${config?.precision ?? 3})`,
  toDriver: (value) => value.slice(0, -1),
  fromDriver: (value) => `${value.replace(" ", "T")}Z`,
});

/** Parsed here rather than by the driver, because MariaDB reports a JSON column as text. */
export const jsonArray = customType<{ data: unknown[]; driverData: string }>({
  dataType: () => "json",
  toDriver: (value) => JSON.stringify(value),
  fromDriver: (value) => JSON.parse(value),
});
