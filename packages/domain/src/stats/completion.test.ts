import { describe, expect, test } from "vitest";
import { buildContext, buildRange } from "../../test/builders";
import { calculateGoalStats } from "../goal/goalStats";
import {
  calculateLifetimeCompletion,
  calculateRecentCompletion,
  calculateWeekCompletion,
  listDayCompletions,
} from "./completion";

const THIS_WEEK = buildRange("2027-01-11", "2027-01-17");
const WEEKLY = { kind: "weeklyCount", timesPerWeek: 2 };

describe("a goal's completion rate", () => {
  test("it ignores the open period", () => {
    const stats = calculateGoalStats(buildContext({ amounts: { 4: 10 }, today: "2027-01-06" }));
    expect(calculateLifetimeCompletion(stats).rate).toBe(0.5);
  });

  test("it is null before any period has finished", () => {
    expect(calculateRecentCompletion(buildContext({ today: "2027-01-04" }), 7).rate).toBeNull();
  });

  test("a 7-day window ends today", () => {
    const context = buildContext({ amounts: { 7: 10, 8: 10, 14: 10 } });
    expect(calculateRecentCompletion(context, 7)).toMatchObject({ metCount: 2, totalCount: 7 });
  });

  test("a window includes a period that began before it", () => {
    const context = buildContext({ rule: WEEKLY, amounts: { 4: 5, 5: 5 } });
    expect(calculateRecentCompletion(context, 7).rate).toBe(1);
  });
});

describe("weekly completion", () => {
  test("it counts the open day and not the days to come", () => {
    const completion = calculateWeekCompletion([buildContext({ amounts: { 11: 10 } })], THIS_WEEK);
    expect(completion).toMatchObject({ metCount: 1, totalCount: 4 });
  });

  test("a weeklyCount goal counts once", () => {
    const context = buildContext({ rule: WEEKLY, amounts: { 11: 5, 12: 5 } });
    expect(calculateWeekCompletion([context], THIS_WEEK)).toMatchObject({
      metCount: 1,
      totalCount: 1,
    });
  });

  test("a period that ends in a later week does not count", () => {
    const context = buildContext({
      rule: { kind: "monthly", monthDays: [-1] },
      amounts: { 11: 10 },
    });
    expect(calculateWeekCompletion([context], THIS_WEEK).totalCount).toBe(0);
  });

  test("archived days do not count", () => {
    const context = buildContext({
      goal: { inactiveRanges: [{ startDate: "2027-01-12", endDate: null }] },
    });
    expect(calculateWeekCompletion([context], THIS_WEEK).totalCount).toBe(1);
  });
});

describe("a day's completion", () => {
  const listRates = (contexts) => listDayCompletions(contexts, THIS_WEEK).map(({ rate }) => rate);

  test("it combines the goals that end a period on that day", () => {
    const contexts = [
      buildContext({ amounts: { 11: 10, 12: 10 } }),
      buildContext({ amounts: { 11: 10 } }),
    ];
    expect(listRates(contexts)).toEqual([1, 0.5, 0, 0, null, null, null]);
  });

  test("a weeklyCount goal counts only on days that reach the daily target", () => {
    const context = buildContext({ rule: WEEKLY, amounts: { 11: 5, 12: 4 } });
    expect(listRates([context])).toEqual([1, null, null, null, null, null, null]);
  });
});
