import fc from "fast-check";
import { describe, expect } from "vitest";
import {
  buildChangeSet,
  buildCompletion,
  buildEntry,
  buildFullChangeSet,
  buildGoal,
  buildMilestone,
  buildReminder,
  buildSchedule,
  buildScheduleRule,
  buildTask,
  EPOCH,
} from "../support/builders.js";
import { test } from "../support/test-server.js";

const SAMPLE_OPTIONS = { seed: 20270104, numRuns: 200 };

const RULES = [
  { kind: "daily" },
  { kind: "weeklyCount", timesPerWeek: 7 },
  { kind: "weekdays", weekdays: [6, 0, 3] },
  { kind: "monthly", monthDays: [31, -1, 1] },
  { kind: "yearly", yearMonth: 2, yearDay: 29 },
  { kind: "interval", intervalN: 365, intervalUnit: "day" },
  { kind: "interval", intervalN: 2, intervalUnit: "week" },
  { kind: "interval", intervalN: 1, intervalUnit: "month" },
].map(buildScheduleRule);

async function expectRoundTrip(device, changes) {
  await device.pushChanges(changes).expect(200);
  const { cursor: _cursor, hasMore: _hasMore, ...pulled } = await device.pullChanges();
  expect(pulled).toStrictEqual(buildChangeSet(changes));
}

describe("a pull returns unchanged", () => {
  test("every record type with its optional fields empty", async ({ device }) => {
    await expectRoundTrip(device, buildFullChangeSet());
  });

  test("a goal with every field at its limit", async ({ device }) => {
    const goal = buildGoal({
      name: "🏃".repeat(60),
      icon: "📚".repeat(40),
      color: "#ABCdef",
      category: "other",
      customCategory: "🎸".repeat(30),
      unit: "🥛".repeat(20),
      target: 99_999_999,
      step: 100_000,
      startDate: "2000-01-01",
      endDate: "2100-12-31",
      status: "archived",
      revisions: RULES.map((schedule) => ({ validThrough: "2027-01-03", target: 0.01, schedule })),
      inactiveRanges: [
        { startDate: "2027-02-01", endDate: "2027-02-01" },
        { startDate: "2028-02-29", endDate: null },
      ],
      createdAt: EPOCH,
      updatedAt: "9999-12-31T23:59:59.999Z",
      deletedAt: "2027-03-14T02:30:00.120Z",
    });

    await expectRoundTrip(device, { goals: [goal] });
  });

  test("a schedule of each kind", async ({ device }) => {
    await expectRoundTrip(device, { schedules: RULES.map(buildSchedule) });
  });

  test("an entry with every field at its limit", async ({ device }) => {
    const entry = buildEntry({ amount: 100_000, note: "🎉".repeat(200), deletedAt: EPOCH });

    await expectRoundTrip(device, { entries: [entry] });
  });

  test("a disabled task reminder at midnight", async ({ device }) => {
    const fields = { ownerType: "task", time: "00:00", weekdays: [0, 6], enabled: false };

    await expectRoundTrip(device, { reminders: [buildReminder(fields)] });
  });

  test("a task of each recurrence", async ({ device }) => {
    const tasks = ["none", "daily", "weekly", "monthly", "yearly"].map((recurrence) =>
      buildTask({
        title: "🪴".repeat(100),
        dueDate: "2027-01-09",
        dueTime: "23:59",
        recurrence,
        recurWeekdays: [6],
        recurrenceEndDate: "2027-01-09",
      }),
    );

    await expectRoundTrip(device, { tasks });
  });

  test("a skip with a version 5 id", async ({ device }) => {
    const skip = buildCompletion({
      id: "2ed6657d-e927-568b-95e1-2665a8aea6a2",
      completedAt: EPOCH,
    });

    await expectRoundTrip(device, { completions: [skip] });
  });

  test("the largest total milestone", async ({ device }) => {
    const milestone = buildMilestone({
      type: "total",
      threshold: 1000,
      seen: true,
      totalAmount: 99_999_999_000,
      totalUnit: "🥛".repeat(20),
      updatedAt: EPOCH,
    });

    await expectRoundTrip(device, { milestones: [milestone] });
  });

  test("settings updated at the epoch", async ({ device }) => {
    await expectRoundTrip(device, {
      settings: { tasksEnabled: true, weekStart: 0, updatedAt: EPOCH },
    });
  });

  test("text with SQL syntax, control characters or outer spaces", async ({ device }) => {
    const notes = ["it's \\'; -- ? ?? :id", "a\u0000b\u001a\r\n", " x ", "\ufeffx", "null", ""];

    await expectRoundTrip(device, { entries: notes.map((note) => buildEntry({ note })) });
  });

  test("arbitrary Unicode text", async ({ device }) => {
    const notes = fc.sample(fc.string({ unit: "binary", maxLength: 200 }), SAMPLE_OPTIONS);

    await expectRoundTrip(device, { entries: notes.map((note) => buildEntry({ note })) });
  });

  test("arbitrary amounts, in columns and inside revisions", async ({ device }) => {
    const targets = fc
      .integer({ min: 1, max: 9_999_999_900 })
      .map((hundredths) => hundredths / 100);
    const goals = fc.sample(targets, SAMPLE_OPTIONS).map((target) => {
      const revision = { validThrough: "2027-01-03", target, schedule: buildScheduleRule() };
      return buildGoal({ target, revisions: [revision] });
    });

    await expectRoundTrip(device, { goals });
  });
});
