import { expect, test } from "vitest";
import { buildContext, buildRange } from "../../test/builders";
import { listGoalDays } from "./goalDays";

const WEEKLY = { kind: "weeklyCount", timesPerWeek: 2 };

/** Monday to Friday. Thursday is today. */
function listDots(options) {
  return listGoalDays(buildContext(options), buildRange("2027-01-11", "2027-01-15")).map(
    ({ dot }) => dot,
  );
}

test("only due days have a dot, filled when met", () => {
  const rule = { kind: "weekdays", weekdays: [1, 3, 5] };
  expect(listDots({ rule, amounts: { 11: 10, 12: 10, 13: 5 } })).toEqual([
    "filled",
    null,
    "hollow",
    null,
    "hollow",
  ]);
});

test("an unmet week has dots on days with progress and on today", () => {
  expect(listDots({ rule: WEEKLY, amounts: { 11: 5, 12: 1 } })).toEqual([
    "filled",
    "hollow",
    null,
    "hollow",
    null,
  ]);
});

test("a met week has no dot on an empty today", () => {
  expect(listDots({ rule: WEEKLY, amounts: { 11: 5, 12: 5 } })).toEqual([
    "filled",
    "filled",
    null,
    null,
    null,
  ]);
});

test("a monthly goal met early has a filled dot on its due day", () => {
  const rule = { kind: "monthly", monthDays: [13] };
  expect(listDots({ rule, amounts: { 11: 10 } })).toEqual([null, null, "filled", null, null]);
});

test("archiving keeps earlier dots and removes later ones", () => {
  const goal = { inactiveRanges: [{ startDate: "2027-01-13", endDate: null }] };
  expect(listDots({ goal, amounts: { 11: 10 } })).toEqual(["filled", "hollow", null, null, null]);
});
