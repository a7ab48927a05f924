import { expect, test } from "vitest";
import { buildGoal, buildRange, buildRule } from "../../test/builders";
import { toLocalDate } from "../date/dayIndex";
import { isGoalDueOn, listDueDays } from "./dueDays";

function listDueDates(rule, startDate, count) {
  const plan = { goal: buildGoal({ startDate }), schedule: buildRule(rule) };
  return listDueDays(plan, buildRange(startDate, "2100-12-31"), count).map(toLocalDate);
}

const isDueOn = (date, goal, rule) =>
  isGoalDueOn({ goal: buildGoal(goal), schedule: buildRule(rule), date });

test("a weekdays goal is due on the listed weekdays only", () => {
  expect(listDueDates({ kind: "weekdays", weekdays: [1, 3, 5] }, "2027-01-04", 4)).toEqual([
    "2027-01-04",
    "2027-01-06",
    "2027-01-08",
    "2027-01-11",
  ]);
});

test("a weeklyCount goal is due every day", () => {
  expect(listDueDates({ kind: "weeklyCount", timesPerWeek: 1 }, "2027-01-04", 2)).toEqual([
    "2027-01-04",
    "2027-01-05",
  ]);
});

test("month days that February lacks fall on its last day once", () => {
  expect(listDueDates({ kind: "monthly", monthDays: [30, 31, -1] }, "2027-02-01", 3)).toEqual([
    "2027-02-28",
    "2027-03-30",
    "2027-03-31",
  ]);
});

test("yearly February 29 falls on February 28 in a common year", () => {
  expect(listDueDates({ kind: "yearly", yearMonth: 2, yearDay: 29 }, "2027-01-04", 2)).toEqual([
    "2027-02-28",
    "2028-02-29",
  ]);
});

test("every 3 days counts from the start date", () => {
  expect(
    listDueDates({ kind: "interval", intervalN: 3, intervalUnit: "day" }, "2027-01-04", 3),
  ).toEqual(["2027-01-04", "2027-01-07", "2027-01-10"]);
});

test("every 2 weeks is every 14 days", () => {
  expect(
    listDueDates({ kind: "interval", intervalN: 2, intervalUnit: "week" }, "2027-01-06", 3),
  ).toEqual(["2027-01-06", "2027-01-20", "2027-02-03"]);
});

test("every month keeps the day of the start date without drift", () => {
  expect(
    listDueDates({ kind: "interval", intervalN: 1, intervalUnit: "month" }, "2027-01-31", 3),
  ).toEqual(["2027-01-31", "2027-02-28", "2027-03-31"]);
});

test("every 5 months continues across the end of a year", () => {
  expect(
    listDueDates({ kind: "interval", intervalN: 5, intervalUnit: "month" }, "2027-09-30", 3),
  ).toEqual(["2027-09-30", "2028-02-29", "2028-07-30"]);
});

test("no day before the start date is due", () => {
  expect(isDueOn("2027-01-03")).toBe(false);
});

test("the end date is due", () => {
  expect(isDueOn("2027-01-10", { endDate: "2027-01-10" })).toBe(true);
});

test("no day after the end date is due", () => {
  expect(isDueOn("2027-01-11", { endDate: "2027-01-10" })).toBe(false);
});

test("no day of an inactive range is due", () => {
  const inactiveRanges = [{ startDate: "2027-01-06", endDate: "2027-01-08" }];
  expect(isDueOn("2027-01-08", { inactiveRanges })).toBe(false);
});

test("a date is judged by the revision that covers it", () => {
  const schedule = buildRule({ kind: "weekdays", weekdays: [1] });
  const revisions = [{ validThrough: "2027-01-10", target: 10, schedule }];
  expect(isDueOn("2027-01-10", { revisions })).toBe(false);
});

test("an interval that follows a revision still counts from the start date", () => {
  const revisions = [{ validThrough: "2027-01-05", target: 10, schedule: buildRule() }];
  expect(
    isDueOn("2027-01-07", { revisions }, { kind: "interval", intervalN: 3, intervalUnit: "day" }),
  ).toBe(true);
});
