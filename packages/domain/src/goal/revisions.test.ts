import { expect, test } from "vitest";
import { buildContext, buildRule } from "../../test/builders";
import { calculateGoalStats } from "./goalStats";
import { planRuleChange } from "./revisions";

const DAILY = buildRule();
const WEEKLY = buildRule({ kind: "weeklyCount", timesPerWeek: 2 });
const FIVE_MET_DAYS = { 4: 10, 5: 10, 6: 10, 7: 10, 8: 10 };

test("unchanged values create no revision", () => {
  expect(planRuleChange(buildContext({ amounts: FIVE_MET_DAYS }), 10, DAILY).revisions).toEqual([]);
});

test("new values replace the old ones when no entry precedes the current period", () => {
  const context = buildContext({ amounts: { 14: 10 } });
  expect(planRuleChange(context, 20, DAILY)).toEqual({ effectiveDate: null, revisions: [] });
});

test("the old values become a revision through the day before the effective date", () => {
  const context = buildContext({ amounts: FIVE_MET_DAYS, today: "2027-01-09" });
  expect(planRuleChange(context, 20, DAILY).revisions).toEqual([
    { validThrough: "2027-01-08", target: 10, schedule: DAILY },
  ]);
});

test("raising the target on day 6 leaves a streak of 5", () => {
  const context = buildContext({ amounts: FIVE_MET_DAYS, today: "2027-01-09" });
  const goal = {
    ...context.goal,
    target: 20,
    revisions: planRuleChange(context, 20, DAILY).revisions,
  };
  expect(calculateGoalStats({ ...context, goal }).currentStreak).toBe(5);
});

test("a change takes effect after the current period if that is met", () => {
  const context = buildContext({ rule: WEEKLY, amounts: { 4: 5, 11: 5, 12: 5 } });
  expect(planRuleChange(context, 20, WEEKLY).effectiveDate).toBe("2027-01-18");
});

test("a change within the same kind takes effect on the first day of an unmet period", () => {
  const context = buildContext({ rule: WEEKLY, amounts: { 4: 5 } });
  expect(planRuleChange(context, 20, WEEKLY).effectiveDate).toBe("2027-01-11");
});

test("a change of kind takes effect today when the period is unmet", () => {
  const context = buildContext({ rule: WEEKLY, amounts: { 4: 5 } });
  expect(planRuleChange(context, 10, DAILY).effectiveDate).toBe("2027-01-14");
});

test("a change takes effect today when today belongs to no period", () => {
  const rule = buildRule({ kind: "weekdays", weekdays: [1] });
  expect(planRuleChange(buildContext({ rule, amounts: { 4: 10 } }), 20, rule).effectiveDate).toBe(
    "2027-01-14",
  );
});

test("a second change on the same day keeps the first revision", () => {
  const revisions = [{ validThrough: "2027-01-13", target: 10, schedule: DAILY }];
  const context = buildContext({ goal: { target: 20, revisions }, amounts: FIVE_MET_DAYS });
  expect(planRuleChange(context, 30, DAILY).revisions).toEqual(revisions);
});

test("a revision that reaches past the effective date is shortened", () => {
  const revisions = [{ validThrough: "2027-01-14", target: 10, schedule: DAILY }];
  const context = buildContext({ goal: { target: 20, revisions }, amounts: FIVE_MET_DAYS });
  expect(planRuleChange(context, 30, DAILY).revisions).toEqual([
    { validThrough: "2027-01-13", target: 10, schedule: DAILY },
  ]);
});

test("changing back on the same day removes the revision", () => {
  const yearly = buildRule({ kind: "yearly", yearMonth: 12, yearDay: 31 });
  const revisions = [{ validThrough: "2027-01-13", target: 10, schedule: yearly }];
  const context = buildContext({ goal: { revisions }, amounts: { 4: 8 } });
  expect(planRuleChange(context, 10, yearly).revisions).toEqual([]);
});

test("a saved change that has not taken effect keeps its effective date", () => {
  const revisions = [{ validThrough: "2027-01-31", target: 5, schedule: DAILY }];
  expect(planRuleChange(buildContext({ goal: { revisions } }), 10, DAILY).effectiveDate).toBe(
    "2027-02-01",
  );
});
