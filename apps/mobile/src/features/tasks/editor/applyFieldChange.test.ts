import { describe, expect, test } from "vitest";
import { applyFieldChange } from "./applyFieldChange";
import { createBlankInput } from "./taskForm";

const TODAY = "2027-01-14";

const applyChanges = (initial, changes, series = null) =>
  changes.reduce((values, change) => applyFieldChange(values, change, TODAY, series), {
    ...createBlankInput("id", TODAY),
    ...initial,
  });

test("a task without a date starts today when it repeats", () => {
  expect(applyChanges({ dueDate: null }, [{ recurrence: "daily" }]).dueDate).toBe(TODAY);
});

test.each([
  ["default to the weekday of the date", [], [4]],
  ["follow the date while untouched", [{ dueDate: "2027-01-16" }], [6]],
  [
    "stay as chosen when the date changes",
    [{ recurWeekdays: [1, 4] }, { dueDate: "2027-01-16" }],
    [1, 4],
  ],
  ["can all be deselected", [{ recurWeekdays: [] }], []],
])("the weekdays %s", (_name, changes, expected) => {
  expect(applyChanges({}, [{ recurrence: "weekly" }, ...changes]).recurWeekdays).toEqual(expected);
});

test.each([
  ["at its default time follows the due time", "09:00", "14:30"],
  ["at a chosen time keeps it", "08:15", "08:15"],
])("a reminder %s", (_name, time, expected) => {
  expect(
    applyChanges({ reminder: { time, enabled: true } }, [{ dueTime: "14:30" }]).reminder.time,
  ).toBe(expected);
});

describe("an existing series", () => {
  const initial = { recurrence: "daily", dueDate: "2027-01-04" };
  const series = { startDate: "2027-01-04", occurrenceDate: "2027-01-20" };

  test("falls on the opened occurrence when it stops repeating", () => {
    expect(applyChanges(initial, [{ recurrence: "none" }], series).dueDate).toBe("2027-01-20");
  });

  test("gets its start back when it repeats again", () => {
    expect(
      applyChanges(initial, [{ recurrence: "none" }, { recurrence: "daily" }], series).dueDate,
    ).toBe("2027-01-04");
  });
});
