import { expect, test } from "vitest";
import { toDayIndex } from "./dayIndex";
import { getDayOfMonth, getMaxMonthLength, listMonthWeeks, toMonthIndex } from "./month";

const JANUARY = toMonthIndex(toDayIndex("2027-01-14"));

test.each([
  [1, [null, null, null, null, 1, 2, 3]],
  [0, [null, null, null, null, null, 1, 2]],
])("the month grid follows week start %i", (weekStart, expected) => {
  const [firstWeek] = listMonthWeeks(JANUARY, weekStart);
  expect(firstWeek.map((day) => day && getDayOfMonth(day))).toEqual(expected);
});

test.each([
  [2, 29],
  [4, 30],
  [12, 31],
])("month %i has at most %i days", (yearMonth, expected) => {
  expect(getMaxMonthLength(yearMonth)).toBe(expected);
});
