import { expect, test } from "vitest";
import { getDateInZone, toInstant } from "./timeZone";

test.each([
  ["2027-01-10T01:25:00Z", "America/New_York", "2027-01-09"],
  ["2027-01-10T04:59:59.999Z", "America/New_York", "2027-01-09"],
  ["2027-01-10T05:00:00Z", "America/New_York", "2027-01-10"],
  ["2027-01-09T18:15:00Z", "Asia/Kathmandu", "2027-01-10"],
  ["2027-01-09T10:00:00Z", "Pacific/Kiritimati", "2027-01-10"],
])("at %s the date in %s is %s", (instant, timeZone, expected) => {
  expect(getDateInZone(Date.parse(instant), timeZone)).toBe(expected);
});

test("a wall-clock time converts with the zone's offset", () => {
  expect(toInstant("2027-01-09", "18:00", "Asia/Tokyo")).toBe(Date.parse("2027-01-09T18:00+09:00"));
});

test("a time that DST skips is an hour later", () => {
  expect(toInstant("2027-03-14", "02:30", "America/New_York")).toBe(
    Date.parse("2027-03-14T03:30-04:00"),
  );
});

test("a time that DST repeats is its first instant", () => {
  expect(toInstant("2027-11-07", "01:30", "America/New_York")).toBe(
    Date.parse("2027-11-07T01:30-04:00"),
  );
});

test("a time after a DST change uses the new offset", () => {
  expect(toInstant("2027-11-07", "09:00", "America/New_York")).toBe(
    Date.parse("2027-11-07T09:00-05:00"),
  );
});

test("a day whose midnight DST skips begins at 01:00", () => {
  expect(toInstant("2027-03-14", "00:00", "America/Havana")).toBe(
    Date.parse("2027-03-14T01:00-04:00"),
  );
});
