import { expect, test } from "vitest";
import { buildContext, buildRange, buildRule } from "../../test/builders";
import { toDayIndex } from "../date/dayIndex";
import { calculateGoalStats, getStreakUnit } from "./goalStats";

const calculateStats = (options) => calculateGoalStats(buildContext(options));

const FIVE_MET_DAYS = { 4: 10, 5: 10, 6: 10, 7: 10, 8: 10 };

test("a day below the target separates two streaks", () => {
  const stats = calculateStats({ amounts: { 4: 10, 5: 5, 6: 10 }, today: "2027-01-07" });
  expect(stats).toMatchObject({ currentStreak: 1, bestStreak: 1 });
});

test("a met today counts", () => {
  expect(calculateStats({ amounts: { 4: 10, 5: 10 }, today: "2027-01-05" }).currentStreak).toBe(2);
});

test("an unmet today does not break the streak", () => {
  expect(calculateStats({ amounts: FIVE_MET_DAYS, today: "2027-01-09" }).currentStreak).toBe(5);
});

test("a missed day resets the current streak and keeps the best", () => {
  const stats = calculateStats({ amounts: FIVE_MET_DAYS, today: "2027-01-10" });
  expect(stats).toMatchObject({ currentStreak: 0, bestStreak: 5 });
});

test.each([
  ["2027-01-07", 2],
  ["2027-01-11", 2],
  ["2027-01-12", 0],
])("on %s a Monday and Wednesday goal met in its first week has streak %i", (today, expected) => {
  const rule = { kind: "weekdays", weekdays: [1, 3] };
  expect(calculateStats({ rule, amounts: { 4: 10, 6: 10 }, today }).currentStreak).toBe(expected);
});

test("an entry on a day that is not due adds nothing to the streak", () => {
  const rule = { kind: "weekdays", weekdays: [1] };
  expect(
    calculateStats({ rule, amounts: { 4: 10, 5: 10 }, today: "2027-01-06" }).currentStreak,
  ).toBe(1);
});

test("a partial first week is not missed", () => {
  const rule = { kind: "weeklyCount", timesPerWeek: 3 };
  expect(
    calculateStats({ rule, goal: { startDate: "2027-01-09" }, today: "2027-01-11" }).missedCount,
  ).toBe(0);
});

test("a streak survives a month in the archive", () => {
  const goal = { inactiveRanges: [{ startDate: "2027-01-09", endDate: "2027-02-08" }] };
  expect(calculateStats({ goal, amounts: FIVE_MET_DAYS, today: "2027-02-09" }).currentStreak).toBe(
    5,
  );
});

test("days after the end date are not missed", () => {
  expect(
    calculateStats({ goal: { endDate: "2027-01-08" }, amounts: FIVE_MET_DAYS }).missedCount,
  ).toBe(0);
});

test("a goal that has not started has no periods", () => {
  expect(calculateStats({ today: "2027-01-01" })).toMatchObject({ metCount: 0, missedCount: 0 });
});

test("the best streak has the dates of its first and last period", () => {
  expect(calculateStats({ amounts: { 4: 10, 6: 10, 7: 10, 8: 10, 10: 10 } })).toMatchObject({
    bestStreakStartDay: toDayIndex("2027-01-06"),
    bestStreakEndDay: toDayIndex("2027-01-08"),
  });
});

test.each([
  [{ kind: "daily" }, "day"],
  [{ kind: "weeklyCount", timesPerWeek: 2 }, "week"],
  [{ kind: "weekdays", weekdays: [1] }, "period"],
])("a streak under %j has the unit %s", (rule, expected) => {
  expect(getStreakUnit(buildContext({ rule }), buildRange("2027-01-04", "2027-01-14"))).toBe(
    expected,
  );
});

test("a streak across schedule kinds has the unit period", () => {
  const schedule = buildRule({ kind: "weeklyCount", timesPerWeek: 2 });
  const context = buildContext({
    goal: { revisions: [{ validThrough: "2027-01-10", target: 10, schedule }] },
  });
  expect(getStreakUnit(context, buildRange("2027-01-04", "2027-01-14"))).toBe("period");
});
