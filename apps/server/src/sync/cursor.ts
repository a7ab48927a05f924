/** ISO 8601 UTC with exactly six fractional digits, so string order equals time order. */
export type Cursor = string;

export const INITIAL_CURSOR: Cursor = "1970-01-01T00:00:00.000000Z";

/** Pads or truncates the fraction of a UTC `datetime` to microseconds. */
export function normalizeCursor(datetime: string): Cursor {
  const [wholeSeconds, fraction = ""] = datetime.slice(0, -1).split(".");
  return `${wholeSeconds}.${fraction.padEnd(6, "0").slice(0, 6)}Z`;
}

export function getLaterCursor(first: Cursor, second: Cursor): Cursor {
  return first > second ? first : second;
}

/** Adds one microsecond. `Date` holds milliseconds, so the last three digits are kept apart. */
export function incrementCursor(cursor: Cursor): Cursor {
  const throughMilliseconds = cursor.slice(0, -4);
  const microseconds = Number(cursor.slice(-4, -1)) + 1;
  if (microseconds < 1000) return `${throughMilliseconds}${String(microseconds).padStart(3, "0")}Z`;
  return normalizeCursor(new Date(Date.parse(`${throughMilliseconds}Z`) + 1).toISOString());
}
