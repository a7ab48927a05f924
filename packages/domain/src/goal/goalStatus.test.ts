import { expect, test } from "vitest";
import { buildGoal } from "../../test/builders";
import { closeInactiveRange, deriveGoalStatus, openInactiveRange } from "./goalStatus";

test.each([
  ["2027-01-10", "active"],
  ["2027-01-11", "completed"],
])("on %s a goal that ends on January 10 is %s", (today, expected) => {
  expect(deriveGoalStatus(buildGoal({ endDate: "2027-01-10" }), today)).toBe(expected);
});

test("extending the end date makes a completed goal active", () => {
  expect(
    deriveGoalStatus(buildGoal({ status: "completed", endDate: "2027-02-01" }), "2027-01-14"),
  ).toBe("active");
});

test("an archived goal stays archived after its end date", () => {
  const goal = openInactiveRange(buildGoal({ endDate: "2027-01-10" }), "2027-01-09");
  expect(deriveGoalStatus(goal, "2027-01-14")).toBe("archived");
});

test("archiving twice opens one range", () => {
  const goal = openInactiveRange(openInactiveRange(buildGoal(), "2027-01-09"), "2027-01-10");
  expect(goal.inactiveRanges).toEqual([{ startDate: "2027-01-09", endDate: null }]);
});

test("restoring closes the range yesterday", () => {
  const goal = closeInactiveRange(openInactiveRange(buildGoal(), "2027-01-09"), "2027-01-14");
  expect(goal.inactiveRanges).toEqual([{ startDate: "2027-01-09", endDate: "2027-01-13" }]);
});

test("restoring on the day of archiving removes the range", () => {
  const goal = closeInactiveRange(openInactiveRange(buildGoal(), "2027-01-09"), "2027-01-09");
  expect(goal.inactiveRanges).toEqual([]);
});
