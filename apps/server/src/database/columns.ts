import { customType } from "drizzle-orm/mysql-core";

/** MySQL rejects the `Z` suffix. */
export function encodeDatetime(isoDatetime: string): string {
  return isoDatetime.slice(0, -1);
}

export function decodeDatetime(mysqlDatetime: string): string {
  return `${mysqlDatetime.replace(" ", "T")}Z`;
}

/**
 * An ISO 8601 UTC string, because a `Date` would drop microseconds. It is stored as DATETIME,
 * because TIMESTAMP cannot hold the epoch.
 */
export const utcDatetime = customType<{
  data: string;
  driverData: string;
  config: { precision: 3 | 6 };
}>({
  dataType: (config) => `datetime(${config?.precision ?? 3})`,
  toDriver: encodeDatetime,
  fromDriver: decodeDatetime,
});

/** Parsed here rather than by the driver, because MariaDB reports a JSON column as text. */
export const jsonArray = customType<{ data: unknown[]; driverData: string }>({
  dataType: () => "json",
  toDriver: (value) => JSON.stringify(value),
  fromDriver: (value) => JSON.parse(value),
});
