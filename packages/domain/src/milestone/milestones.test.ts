import { version } from "uuid";
import { expect, test } from "vitest";
import { buildContext, buildMilestone, buildRule, GOAL_ID } from "../../test/builders";
import { calculateGoalStats } from "../goal/goalStats";
import { EPOCH } from "../records";
import {
  compareMilestonePriority,
  createMissingMilestones,
  getMilestoneStreakUnit,
  listEntryAchievements,
} from "./milestones";

const FIRST_LOG = { type: "firstLog", threshold: 1 };
const NOW = "2027-01-14T12:00:00.000Z";

function listAchievements(type, options) {
  const context = buildContext(options);
  return listEntryAchievements(context, calculateGoalStats(context)).filter(
    (achievement) => achievement.type === type,
  );
}

const listThresholds = (type, options) =>
  listAchievements(type, options).map(({ threshold }) => threshold);

test("a goal without entries has no first log", () => {
  expect(listThresholds("firstLog", {})).toEqual([]);
});

test("any entry earns the first log", () => {
  expect(listThresholds("firstLog", { amounts: { 14: 0.01 } })).toEqual([1]);
});

test("streak milestones follow the best streak, not the current one", () => {
  expect(listThresholds("streak", { amounts: { 4: 10, 5: 10, 6: 10 } })).toEqual([3]);
});

test.each([
  [99.99, []],
  [100, [10]],
  [10_000, [10, 100, 1000]],
])("a lifetime total of %d earns the multiples %j of a target of 10", (amount, expected) => {
  expect(listThresholds("total", { amounts: { 4: amount } })).toEqual(expected);
});

test("an entry dated after today earns no total milestone yet", () => {
  expect(listThresholds("total", { amounts: { 15: 100 } })).toEqual([]);
});

test("a total milestone uses the target that judges today", () => {
  const revisions = [{ validThrough: "2027-01-14", target: 10, schedule: buildRule() }];
  expect(listThresholds("total", { goal: { target: 50, revisions }, amounts: { 4: 100 } })).toEqual(
    [10],
  );
});

test("a total milestone records the amount and unit that it stands for", () => {
  const [achievement] = listAchievements("total", { goal: { target: 20 }, amounts: { 4: 250 } });
  expect(achievement).toMatchObject({ totalAmount: 200, totalUnit: "pages" });
});

test("a milestone is granted once", () => {
  expect(createMissingMilestones(GOAL_ID, [FIRST_LOG], [buildMilestone(FIRST_LOG)], NOW)).toEqual(
    [],
  );
});

test("the id does not depend on when the milestone was earned", () => {
  const [first] = createMissingMilestones(GOAL_ID, [FIRST_LOG], [], NOW);
  const [second] = createMissingMilestones(GOAL_ID, [FIRST_LOG], [], "2027-02-01T00:00:00.000Z");
  expect(second.id).toBe(first.id);
});

test("the id is a UUID v5", () => {
  expect(version(createMissingMilestones(GOAL_ID, [FIRST_LOG], [], NOW)[0].id)).toBe(5);
});

test("a new milestone's updatedAt is the epoch", () => {
  expect(createMissingMilestones(GOAL_ID, [FIRST_LOG], [], NOW)[0].updatedAt).toBe(EPOCH);
});

test("priority is completion, highest streak, highest total, first log", () => {
  const expected = [
    { type: "goalCompleted", threshold: 1 },
    { type: "streak", threshold: 7 },
    { type: "streak", threshold: 3 },
    { type: "total", threshold: 100 },
    { type: "total", threshold: 10 },
    FIRST_LOG,
  ];
  expect([...expected].reverse().sort(compareMilestonePriority)).toEqual(expected);
});

test("a daily streak milestone keeps its unit after the goal becomes weekly", () => {
  const context = buildContext({
    goal: { revisions: [{ validThrough: "2027-01-10", target: 10, schedule: buildRule() }] },
    rule: { kind: "weeklyCount", timesPerWeek: 2 },
    amounts: { 4: 10, 5: 10, 6: 10 },
  });
  expect(getMilestoneStreakUnit(context, 3)).toBe("day");
});
