import { describe, expect, test } from "vitest";
import { buildRange } from "../../test/builders";
import {
  buildSkip,
  buildTaskCompletion,
  buildTaskContext,
  buildTaskOn,
  buildWeeklyTask,
} from "../../test/taskBuilders";
import { findCurrentOccurrence, isOverdue, listOccurrences } from "./occurrences";

const weekly = buildWeeklyTask();

/** `{ dayOfJanuary: status }` */
function getJanuaryStatuses(task, completions = []) {
  const occurrences = listOccurrences(
    buildTaskContext([task], completions),
    buildRange("2027-01-01", "2027-01-31"),
  );
  return Object.fromEntries(
    occurrences.map(({ date, completedAt }) => [
      Number(date.slice(8)),
      completedAt ? "done" : "open",
    ]),
  );
}

describe("listOccurrences", () => {
  test("a completion marks only its own occurrence", () => {
    expect(getJanuaryStatuses(weekly, [buildTaskCompletion(weekly, 14)])).toEqual({
      7: "open",
      14: "done",
      21: "open",
      28: "open",
    });
  });

  test("omits a skipped occurrence", () => {
    expect(getJanuaryStatuses(weekly, [buildSkip(weekly, 14)])).toEqual({
      7: "open",
      21: "open",
      28: "open",
    });
  });

  test("keeps a completed occurrence on a day that the rule omits", () => {
    expect(getJanuaryStatuses(weekly, [buildTaskCompletion(weekly, 4)])[4]).toBe("done");
  });

  test("omits a task without a date, even when it is done", () => {
    const task = buildTaskOn(null);
    expect(getJanuaryStatuses(task, [buildTaskCompletion(task, 4)])).toEqual({});
  });

  test("hides the completions of a deleted task", () => {
    expect(getJanuaryStatuses(buildTaskOn(9), [buildTaskCompletion(weekly, 7)])).toEqual({
      9: "open",
    });
  });

  test("a skip from another device does not hide a task that no longer repeats", () => {
    const task = buildTaskOn(9);
    expect(getJanuaryStatuses(task, [buildSkip(task, 9)])).toEqual({ 9: "open" });
  });
});

describe("findCurrentOccurrence", () => {
  const mondays = buildWeeklyTask({ recurWeekdays: [1] });
  const ended = buildTaskOn(4, { recurrence: "daily", recurrenceEndDate: "2027-01-06" });
  const undated = buildTaskOn(null, { createdAt: "2027-01-04T23:30:00.000Z" });

  test.each([
    ["today's, even when done", weekly, [buildTaskCompletion(weekly, 14)], "2027-01-14"],
    ["the latest while it is open", mondays, [], "2027-01-11"],
    ["the next when the latest is done", mondays, [buildTaskCompletion(mondays, 11)], "2027-01-18"],
    [
      "the next open one after skips",
      weekly,
      [buildSkip(weekly, 14), buildSkip(weekly, 21)],
      "2027-01-28",
    ],
    ["the last unskipped one of an ended series", ended, [buildSkip(ended, 6)], "2027-01-05"],
    ["the UTC date of createdAt for an undated task", undated, [], "2027-01-04"],
  ])("returns %s", (_name, task, completions, expected) => {
    expect(findCurrentOccurrence(buildTaskContext([task], completions), task).date).toBe(expected);
  });
});

test.each([
  ["an open task due yesterday", buildTaskOn(13), null, true],
  ["a task due today", buildTaskOn(14), null, false],
  ["a done task", buildTaskOn(13), "2027-01-14T08:00:00.000Z", false],
  ["a task without a date", buildTaskOn(null), null, false],
  ["a missed occurrence of a series", weekly, null, false],
])("isOverdue for %s", (_name, task, completedAt, expected) => {
  expect(isOverdue({ task, date: task.dueDate ?? "2027-01-04", completedAt }, "2027-01-14")).toBe(
    expected,
  );
});
