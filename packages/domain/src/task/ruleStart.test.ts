import { expect, test } from "vitest";
import { buildTaskOn, buildWeeklyTask } from "../../test/taskBuilders";
import { resolveStartDate } from "./ruleStart";

const TODAY = "2027-02-10";
const weekly = buildWeeklyTask({ recurWeekdays: [1, 4] });

test.each([
  ["an unchanged rule keeps its start", { recurWeekdays: [4, 1] }, "2027-01-07"],
  ["adding an end keeps the start", { recurrenceEndDate: TODAY }, "2027-01-07"],
  ["other weekdays start today", { recurWeekdays: [2, 4] }, TODAY],
  ["a daily rule starts today", { recurrence: "daily" }, TODAY],
  ["an earlier start becomes today", { dueDate: "2027-01-01" }, TODAY],
  ["a future start is kept", { dueDate: "2027-03-01" }, "2027-03-01"],
  ["a monthly rule keeps its day of the month", { recurrence: "monthly" }, "2027-03-07"],
  [
    "a monthly rule on the 31st starts on the last day of February",
    { recurrence: "monthly", dueDate: "2027-01-31" },
    "2027-02-28",
  ],
  ["a yearly rule keeps its date", { recurrence: "yearly" }, "2028-01-07"],
  ["a one-time task can be dated in the past", { recurrence: "none" }, "2027-01-07"],
])("editing a series: %s", (_name, change, expected) => {
  expect(resolveStartDate(weekly, { ...weekly, ...change }, TODAY)).toBe(expected);
});

test("an ended series resumes today", () => {
  expect(resolveStartDate({ ...weekly, recurrenceEndDate: "2027-01-14" }, weekly, TODAY)).toBe(
    TODAY,
  );
});

test("an overdue task that becomes daily starts today", () => {
  const task = buildTaskOn(4);
  expect(resolveStartDate(task, { ...task, recurrence: "daily" }, TODAY)).toBe(TODAY);
});

test("a new task can start in the past", () => {
  expect(resolveStartDate(undefined, weekly, TODAY)).toBe("2027-01-07");
});

test("a series without a date starts today", () => {
  expect(resolveStartDate(undefined, { ...weekly, dueDate: null }, TODAY)).toBe(TODAY);
});
