import { describe, expect, test } from "vitest";
import {
  BUILDERS,
  buildChangeSet,
  buildList,
  buildScheduleRule,
} from "../../test/support/builders.js";
import { changeSetSchema } from "./sync.schemas.js";

function listInvalidFields(collection, overrides) {
  const changeSet = buildChangeSet({ [collection]: [BUILDERS[collection](overrides)] });
  return changeSetSchema
    .safeParse(changeSet)
    .error?.issues.map(({ path }) => path.slice(2).join("."));
}

const buildRevision = (rule = {}) => ({
  validThrough: "2027-01-03",
  target: 10,
  schedule: buildScheduleRule(rule),
});

describe("a field limit", () => {
  test.for([
    ["goals", "name", "is blank", " "],
    ["goals", "name", "has 61 code points", "🏃".repeat(61)],
    ["goals", "name", "has an unpaired surrogate", "Run \ud83c"],
    ["goals", "icon", "has 41 characters", "x".repeat(41)],
    ["goals", "color", "has three digits", "#fff"],
    ["goals", "category", "is unknown", "sleep"],
    ["goals", "customCategory", "has 31 characters", "x".repeat(31)],
    ["goals", "unit", "has 21 characters", "x".repeat(21)],
    ["goals", "target", "is above 99,999,999", 99_999_999.01],
    ["goals", "step", "is above 100,000", 100_000.01],
    ["goals", "revisions", "is absent", undefined],
    ["goals", "revisions", "has 2,001 items", buildList(2001, buildRevision)],
    ["schedules", "timesPerWeek", "is 8", 8],
    ["schedules", "intervalN", "is 366", 366],
    ["entries", "id", "is uppercase", "9B2F0C1E-7A54-4D3B-8C11-0F6E5D4C3B2A"],
    ["entries", "id", "is a version 1 UUID", "9b2f0c1e-7a54-1d3b-8c11-0f6e5d4c3b2a"],
    ["entries", "amount", "is 0", 0],
    ["entries", "amount", "has 3 decimals", 1.005],
    ["entries", "amount", "is a string", "5"],
    ["entries", "date", "is Feb 29 of a common year", "2027-02-29"],
    ["entries", "date", "is before 2000", "1999-12-31"],
    ["entries", "date", "is after 2100", "2101-01-01"],
    ["entries", "note", "has 201 characters", "x".repeat(201)],
    ["entries", "updatedAt", "has no milliseconds", "2027-01-04T09:00:00Z"],
    ["entries", "updatedAt", "has an offset", "2027-01-04T09:00:00.000+01:00"],
    ["entries", "updatedAt", "is before the epoch", "1969-12-31T23:59:59.999Z"],
    ["reminders", "time", "is 24:00", "24:00"],
    ["reminders", "time", "has seconds", "09:00:00"],
    ["tasks", "title", "has 101 characters", "x".repeat(101)],
    ["completions", "completedAt", "is null", null],
    ["milestones", "totalAmount", "is null", null],
    ["milestones", "totalAmount", "is above 1,000 times the largest target", 99_999_999_001],
  ])("refuses %s whose %s %s", ([collection, field, , value]) => {
    expect(listInvalidFields(collection, { [field]: value })).toEqual([field]);
  });
});

describe("a rule across fields", () => {
  const invertedRange = { startDate: "2027-01-04", endDate: "2027-01-03" };
  const dailyTask = { recurrence: "daily", dueDate: "2027-01-04" };

  test.for([
    ["goals", "endDate", invertedRange],
    ["goals", "inactiveRanges.0.endDate", { inactiveRanges: [invertedRange] }],
    [
      "goals",
      "revisions.0.schedule.weekdays",
      { revisions: [buildRevision({ kind: "weekdays" })] },
    ],
    ["schedules", "timesPerWeek", { kind: "weeklyCount" }],
    ["schedules", "weekdays", { kind: "weekdays" }],
    ["schedules", "weekdays.0", { kind: "weekdays", weekdays: [7] }],
    ["schedules", "monthDays", { kind: "monthly" }],
    ["schedules", "monthDays.0", { kind: "monthly", monthDays: [0] }],
    ["schedules", "yearMonth", { kind: "yearly", yearDay: 1 }],
    ["schedules", "yearDay", { kind: "yearly", yearMonth: 4, yearDay: 31 }],
    ["schedules", "intervalUnit", { kind: "interval", intervalN: 2 }],
    ["schedules", "kind", { kind: "hourly" }],
    ["tasks", "dueDate", { ...dailyTask, dueDate: null }],
    ["tasks", "recurWeekdays", { ...dailyTask, recurrence: "weekly" }],
    ["tasks", "recurrenceEndDate", { ...dailyTask, recurrenceEndDate: "2027-01-03" }],
  ])("refuses %s and names %s", ([collection, field, overrides]) => {
    expect(listInvalidFields(collection, overrides)).toEqual([field]);
  });
});

test("only the first invalid revision is reported", () => {
  const revisions = [buildRevision(), ...buildList(100, () => null)];

  expect(listInvalidFields("goals", { revisions })).toEqual(["revisions.1"]);
});
