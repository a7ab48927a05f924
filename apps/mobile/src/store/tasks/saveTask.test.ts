import { deriveId } from "@inchstone/domain";
import {
  buildSkip,
  buildTaskCompletion,
  buildTaskOn,
  buildWeeklyTask,
} from "@inchstone/domain/test/taskBuilders";
import { describe, expect, test } from "vitest";
import { readStoredRecords } from "../../../test/storeHelpers";
import { listJanuary, openTaskStore } from "../../../test/taskStore";
import { selectTodayOccurrences } from "./taskSelectors";
import { deleteTask, saveTask } from "./taskThunks";

async function editTask(task, completions, change) {
  const { store, services } = await openTaskStore([task], { completions });
  await store.dispatch(saveTask({ ...task, reminder: null, ...change }));
  return {
    ...(await readStoredRecords(services)),
    january: listJanuary(store),
    todayList: selectTodayOccurrences(store.getState()),
  };
}

describe("a done one-time task", () => {
  const [dated, undated] = [buildTaskOn(14), buildTaskOn(null)];
  const completions = [
    buildTaskCompletion(dated, 14),
    buildTaskCompletion(undated, 4, "2027-01-12T10:00:00.000Z"),
  ];

  test.each([
    ["its title changes", dated, { title: "Renamed" }, ["14 done"]],
    ["its date changes", dated, { dueDate: "2027-01-20" }, ["20 done"]],
    ["it gets a date", undated, { dueDate: "2027-01-20" }, ["20 done"]],
    [
      "it starts to repeat",
      dated,
      { recurrence: "weekly", recurWeekdays: [4] },
      ["14 done", "21 open", "28 open"],
    ],
    [
      "it had no date and starts to repeat",
      undated,
      { recurrence: "monthly" },
      ["12 done", "14 open"],
    ],
  ])("stays done when %s", async (_name, task, change, expected) => {
    expect((await editTask(task, completions, change)).january).toEqual(expected);
  });

  test("stays done when its date is removed", async () => {
    const { todayList } = await editTask(dated, completions, { dueDate: null });
    expect(todayList).toMatchObject([{ completedAt: completions[0].completedAt }]);
  });
});

describe("a series", () => {
  const task = buildWeeklyTask();

  test("gets no missed days from a new rule", async () => {
    expect((await editTask(task, [], { recurWeekdays: [1] })).january).toEqual([
      "18 open",
      "25 open",
    ]);
  });

  test("keeps completed occurrences that a new rule omits", async () => {
    const { january } = await editTask(task, [buildTaskCompletion(task, 7)], {
      recurWeekdays: [1],
    });
    expect(january).toContain("07 done");
  });

  test("keeps its skips under a new rule", async () => {
    const { january } = await editTask(task, [buildSkip(task, 21)], { recurWeekdays: [1, 4] });
    expect(january).toEqual(["14 open", "18 open", "25 open", "28 open"]);
  });

  test("keeps its history when it gets an end", async () => {
    const { january } = await editTask(task, [buildTaskCompletion(task, 14)], {
      recurrenceEndDate: "2027-01-14",
    });
    expect(january).toEqual(["07 open", "14 done"]);
  });

  test("never stores a start after its end", async () => {
    const { tasks } = await editTask(task, [], {
      recurrence: "daily",
      recurrenceEndDate: "2027-01-13",
    });
    expect(tasks).toMatchObject([{ dueDate: "2027-01-13", recurrenceEndDate: "2027-01-13" }]);
  });

  describe("that becomes a one-time task", () => {
    const change = { recurrence: "none", dueDate: "2027-01-21" };

    test("keeps its completed occurrences", async () => {
      expect((await editTask(task, [buildTaskCompletion(task, 7)], change)).january).toEqual([
        "07 done",
        "21 open",
      ]);
    });

    test("loses the skip on its date", async () => {
      const { completions } = await editTask(task, [buildSkip(task, 21)], change);
      expect(completions).toMatchObject([{ deletedAt: expect.any(String) }]);
    });

    test("stores no weekdays and no end", async () => {
      const { tasks } = await editTask({ ...task, recurrenceEndDate: "2027-01-14" }, [], change);
      expect(tasks).toMatchObject([{ recurWeekdays: [], recurrenceEndDate: null }]);
    });

    test("without a date is open, although it was completed on the day of its creation", async () => {
      const { todayList } = await editTask(task, [buildTaskCompletion(task, 4)], {
        ...change,
        dueDate: null,
      });
      expect(todayList).toMatchObject([{ completedAt: null }]);
    });
  });
});

describe("a reminder", () => {
  const reminder = { time: "08:00", enabled: true };

  test("has an id derived from its task", async () => {
    const task = buildTaskOn(14);
    expect((await editTask(task, [], { reminder })).reminders).toMatchObject([
      { ...reminder, id: deriveId(task.id, "reminder"), ownerType: "task", ownerId: task.id },
    ]);
  });

  test("is not stored for a task without a date", async () => {
    expect((await editTask(buildTaskOn(null), [], { reminder })).reminders).toEqual([]);
  });
});

test("saving a deleted task restores the same record", async () => {
  const task = buildTaskOn(14, { createdAt: "2026-11-01T08:00:00.000Z" });
  const { store, services } = await openTaskStore([task]);
  await store.dispatch(deleteTask(task.id));
  await store.dispatch(saveTask({ ...task, reminder: null }));
  expect((await readStoredRecords(services)).tasks).toMatchObject([
    { createdAt: task.createdAt, deletedAt: null },
  ]);
});
