import { expect, test } from "vitest";
import { incrementCursor, normalizeCursor } from "./cursor.js";

test.for([
  ["2027-01-04T09:00:00Z", "2027-01-04T09:00:00.000000Z"],
  ["2027-01-04T09:00:00.12Z", "2027-01-04T09:00:00.120000Z"],
  ["2027-01-04T09:00:00.123456789Z", "2027-01-04T09:00:00.123456Z"],
])("normalizeCursor converts %s to %s", ([datetime, expected]) => {
  expect(normalizeCursor(datetime)).toBe(expected);
});

test.for([
  ["2027-01-04T09:00:00.000009Z", "2027-01-04T09:00:00.000010Z"],
  ["2027-01-04T09:00:00.000999Z", "2027-01-04T09:00:00.001000Z"],
  ["2027-12-31T23:59:59.999999Z", "2028-01-01T00:00:00.000000Z"],
])("incrementCursor converts %s to %s", ([cursor, expected]) => {
  expect(incrementCursor(cursor)).toBe(expected);
});
