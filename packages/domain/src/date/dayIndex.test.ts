import { expect, test } from "vitest";
import { buildRange } from "../../test/builders";
import { addDays, getWeekday, getWeekRange, isValidDate, toDayIndex } from "./dayIndex";

test("2027-01-04 is a Monday", () => {
  expect(getWeekday(toDayIndex("2027-01-04"))).toBe(1);
});

test.each([
  ["2027-03-13", "2027-03-14"],
  ["2027-11-07", "2027-11-08"],
  ["2028-02-28", "2028-02-29"],
])("the day after %s is %s", (date, expected) => {
  expect(addDays(date, 1)).toBe(expected);
});

test("a Sunday ends a week that starts on Monday", () => {
  expect(getWeekRange(toDayIndex("2027-01-10"), 1)).toEqual(buildRange("2027-01-04", "2027-01-10"));
});

test("a Sunday begins a week that starts on Sunday", () => {
  expect(getWeekRange(toDayIndex("2027-01-10"), 0)).toEqual(buildRange("2027-01-10", "2027-01-16"));
});

test.each(["2000-01-01", "2028-02-29", "2100-12-31"])("%s is a valid date", (date) => {
  expect(isValidDate(date)).toBe(true);
});

test.each(["1999-12-31", "2101-01-01", "2027-02-29", "2027-04-31", "2027-1-4", "20270-01-01", ""])(
  "%j is not a valid date",
  (date) => {
    expect(isValidDate(date)).toBe(false);
  },
);
