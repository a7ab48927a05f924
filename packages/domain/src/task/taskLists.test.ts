import { describe, expect, test } from "vitest";
import {
  buildSkip,
  buildTaskCompletion,
  buildTaskContext,
  buildTaskOn,
  buildWeeklyTask,
} from "../../test/taskBuilders";
import { groupTasks, listDayOccurrences, listTodayOccurrences } from "./taskLists";

const THIS_MORNING = "2027-01-14T08:00:00.000Z";

const getTasks = (occurrences) => occurrences.map(({ task }) => task);
const listToday = (...options) => listTodayOccurrences(buildTaskContext(...options));
const listTodayDates = (...options) => listToday(...options).map(({ date }) => date);

describe("listTodayOccurrences", () => {
  const overdue = buildTaskOn(13);
  const missed = buildWeeklyTask({ dueDate: "2027-01-04", recurWeekdays: [1] });
  const untimed = buildTaskOn(14);
  const evening = buildTaskOn(14, { dueTime: "18:00" });
  const morning = buildTaskOn(14, { dueTime: "09:00" });
  const undated = buildTaskOn(null);
  const tasks = [undated, untimed, evening, missed, morning, overdue];
  const expectedOrder = [overdue, missed, morning, evening, untimed, undated];
  const checkedToday = [
    buildTaskCompletion(overdue, 13, THIS_MORNING),
    buildTaskCompletion(missed, 11, THIS_MORNING),
    buildTaskCompletion(morning, 14, THIS_MORNING),
    buildTaskCompletion(undated, 4, THIS_MORNING),
  ];

  test("orders overdue, missed, timed, untimed and undated tasks", () => {
    expect(getTasks(listToday(tasks))).toEqual(expectedOrder);
  });

  test("tasks checked today keep their positions", () => {
    expect(getTasks(listToday(tasks, checkedToday))).toEqual(expectedOrder);
  });

  test("checked tasks leave when the day ends", () => {
    expect(getTasks(listToday(tasks, checkedToday, { today: "2027-01-15" }))).toEqual([
      evening,
      untimed,
    ]);
  });

  test.each([
    ["America/New_York", ["2027-01-13"]],
    ["UTC", []],
  ])("the day of a check is its local date in %s", (timeZone, expected) => {
    const completion = buildTaskCompletion(overdue, 13, "2027-01-15T01:25:00.000Z");
    expect(listTodayDates([overdue], [completion], { timeZone })).toEqual(expected);
  });

  test.each([
    ["a future task", buildTaskOn(15), []],
    ["a daily task with missed days", buildTaskOn(4, { recurrence: "daily" }), ["2027-01-14"]],
    [
      "an ended daily task",
      buildTaskOn(4, { recurrence: "daily", recurrenceEndDate: "2027-01-13" }),
      [],
    ],
    ["a weekly task missed twice", missed, ["2027-01-11"]],
    ["a weekly task missed last week and due today", buildWeeklyTask(), ["2027-01-14"]],
    [
      "a missed monthly task",
      buildTaskOn(null, { dueDate: "2026-08-15", recurrence: "monthly" }),
      ["2026-12-15"],
    ],
    [
      "a missed yearly task",
      buildTaskOn(null, { dueDate: "2020-01-15", recurrence: "yearly" }),
      ["2026-01-15"],
    ],
  ])("lists at most one row for %s", (_name, task, expected) => {
    expect(listTodayDates([task])).toEqual(expected);
  });

  test.each([
    ["done", buildTaskCompletion(missed, 11)],
    ["skipped", buildSkip(missed, 11)],
  ])(
    "an earlier missed occurrence does not replace a latest one that is %s",
    (_name, completion) => {
      expect(listTodayDates([missed], [completion])).toEqual([]);
    },
  );

  test("today's completed occurrence stays when a new rule omits today", () => {
    const task = buildWeeklyTask({ dueDate: "2027-01-14", recurWeekdays: [5] });
    expect(listTodayDates([task], [buildTaskCompletion(task, 14)])).toEqual(["2027-01-14"]);
  });
});

test("an earlier missed occurrence stays open on its calendar day", () => {
  const task = buildWeeklyTask();
  expect(listDayOccurrences(buildTaskContext([task]), "2027-01-07")).toEqual([
    { task, date: "2027-01-07", completedAt: null },
  ]);
});

describe("groupTasks", () => {
  const findGroup = (context, pinned = new Map()) =>
    Object.entries(groupTasks(context, pinned))
      .filter(([, rows]) => rows.length > 0)
      .map(([group]) => group)
      .join();

  test.each([
    ["overdue", buildTaskOn(13)],
    ["upcoming", buildTaskOn(14)],
    ["undated", buildTaskOn(null)],
    ["repeating", buildWeeklyTask()],
  ])("groups an open task under %s", (expected, task) => {
    expect(findGroup(buildTaskContext([task]))).toBe(expected);
  });

  test.each([
    ["a one-time task", buildTaskOn(14), "done"],
    ["a series that continues", buildWeeklyTask(), "repeating"],
    ["a series that ends today", buildWeeklyTask({ recurrenceEndDate: "2027-01-14" }), "done"],
  ])("groups %s that was completed today", (_name, task, expected) => {
    expect(findGroup(buildTaskContext([task], [buildTaskCompletion(task, 14)]))).toBe(expected);
  });

  test("lists the latest completion first", () => {
    const [first, second] = [buildTaskOn(5), buildTaskOn(6)];
    const context = buildTaskContext(
      [first, second],
      [buildTaskCompletion(first, 5), buildTaskCompletion(second, 6)],
    );
    expect(getTasks(groupTasks(context, new Map()).done)).toEqual([second, first]);
  });

  describe("a pinned row that was checked", () => {
    const task = buildTaskOn(13);
    const completions = [buildTaskCompletion(task, 13, THIS_MORNING)];
    const pinned = new Map([[task.id, { task, date: task.dueDate, completedAt: null }]]);

    test("keeps its group", () => {
      expect(groupTasks(buildTaskContext([task], completions), pinned).overdue).toMatchObject([
        { completedAt: THIS_MORNING },
      ]);
    });

    test("is regrouped when its task is edited", () => {
      expect(
        findGroup(buildTaskContext([{ ...task, title: "Renamed" }], completions), pinned),
      ).toBe("done");
    });
  });
});
