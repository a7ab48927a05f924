import { deriveId, EPOCH, getMovedCopyId } from "@inchstone/domain";
import { buildReminder } from "@inchstone/domain/test/builders";
import {
  buildTaskCompletion,
  buildTaskOn,
  buildWeeklyTask,
} from "@inchstone/domain/test/taskBuilders";
import { beforeEach, describe, expect, test } from "vitest";
import type { FakeServices } from "../../../test/fakes/createFakeServices";
import { readStoredRecords } from "../../../test/storeHelpers";
import { listJanuary, openTaskStore } from "../../../test/taskStore";
import type { AppStore } from "../storeTypes";
import { selectTaskContext } from "./taskContext";
import { findTaskReminder } from "./taskReminder";
import {
  deleteTask,
  moveOneTimeTask,
  moveSeriesOccurrence,
  restoreOccurrence,
  restoreTask,
  skipOccurrence,
  toggleOccurrence,
  undoSeriesMove,
} from "./taskThunks";

const task = buildWeeklyTask({
  dueDate: "2027-01-02",
  recurWeekdays: [6],
  recurrenceEndDate: "2027-01-16",
});
const completion = buildTaskCompletion(task, 2);
const records = {
  completions: [completion],
  reminders: [buildReminder({ ownerType: "task", ownerId: task.id })],
};
const doneOccurrence = { task, date: "2027-01-02", completedAt: completion.completedAt };
const openOccurrence = { task, date: "2027-01-09", completedAt: null };
const INITIAL_JANUARY = ["02 done", "09 open", "16 open"];

let store: AppStore;
let services: FakeServices;

beforeEach(async () => {
  ({ store, services } = await openTaskStore([task], records));
});

const readCopy = async (device = services) =>
  (await readStoredRecords(device)).tasks.find(({ id }) => id !== task.id);

describe("toggleOccurrence", () => {
  test("stores a completion whose id derives from the task and the date", async () => {
    await store.dispatch(toggleOccurrence(openOccurrence));
    expect((await readStoredRecords(services)).completions[1]).toMatchObject({
      id: deriveId(task.id, "2027-01-09"),
      completedAt: "2027-01-14T12:00:00.000Z",
    });
  });

  test("unchecks with a tombstone", async () => {
    await store.dispatch(toggleOccurrence(doneOccurrence));
    expect((await readStoredRecords(services)).completions).toMatchObject([
      { id: completion.id, deletedAt: "2027-01-14T12:00:00.000Z" },
    ]);
  });

  test("a second tap before the first is saved unchecks again", async () => {
    await Promise.all([
      store.dispatch(toggleOccurrence(openOccurrence)),
      store.dispatch(toggleOccurrence(openOccurrence)),
    ]);
    expect(listJanuary(store)).toEqual(INITIAL_JANUARY);
  });

  test("leaves an occurrence skipped", async () => {
    await store.dispatch(skipOccurrence(openOccurrence));
    await store.dispatch(toggleOccurrence(openOccurrence));
    expect(listJanuary(store)).toEqual(["02 done", "16 open"]);
  });
});

describe("deleting", () => {
  test("one occurrence stores a completion at the epoch", async () => {
    await store.dispatch(skipOccurrence(openOccurrence));
    expect((await readStoredRecords(services)).completions[1]).toMatchObject({
      occurrenceDate: "2027-01-09",
      completedAt: EPOCH,
      deletedAt: null,
    });
  });

  test.each([
    ["an open", openOccurrence],
    ["a done", doneOccurrence],
  ])("%s occurrence can be undone", async (_name, occurrence) => {
    await store.dispatch(skipOccurrence(occurrence));
    await store.dispatch(restoreOccurrence(occurrence));
    expect(listJanuary(store)).toEqual(INITIAL_JANUARY);
  });

  test("a task makes only that record a tombstone", async () => {
    await store.dispatch(deleteTask(task.id));
    expect(await readStoredRecords(services)).toMatchObject({
      tasks: [{ deletedAt: expect.any(String) }],
      completions: [{ deletedAt: null }],
      reminders: [{ deletedAt: null }],
    });
  });

  test("a task can be undone, with its history", async () => {
    await store.dispatch(deleteTask(task.id));
    await store.dispatch(restoreTask(task.id));
    expect(listJanuary(store)).toEqual(INITIAL_JANUARY);
  });
});

describe("moveSeriesOccurrence", () => {
  const moveToSunday = (occurrence) =>
    store.dispatch(moveSeriesOccurrence(occurrence, "2027-01-10"));

  test("moving Jan 9 to Jan 10 leaves Jan 16 unchanged", async () => {
    await moveToSunday(openOccurrence);
    expect(listJanuary(store)).toEqual(["02 done", "10 open", "16 open"]);
  });

  test("a done occurrence stays done", async () => {
    await moveToSunday(doneOccurrence);
    expect(listJanuary(store)).toEqual(["09 open", "10 done", "16 open"]);
  });

  test("the copy is a one-time task, also after the end of the series", async () => {
    await store.dispatch(moveSeriesOccurrence(openOccurrence, "2027-02-01"));
    expect(await readCopy()).toMatchObject({
      dueDate: "2027-02-01",
      recurrence: "none",
      recurWeekdays: [],
      recurrenceEndDate: null,
    });
  });

  test("the copy has the reminder of the series", async () => {
    await moveToSunday(openOccurrence);
    expect(findTaskReminder(store.getState(), (await readCopy()).id)).toEqual({
      time: "18:00",
      enabled: true,
    });
  });

  test("two devices create one copy, whatever the time and the new date", async () => {
    const other = await openTaskStore([task]);
    other.services.clock.setTime("2027-03-01T08:00:00Z");
    await other.store.dispatch(moveSeriesOccurrence(openOccurrence, "2027-03-02"));
    await moveToSunday(openOccurrence);
    const { id, createdAt } = await readCopy();
    expect(await readCopy(other.services)).toMatchObject({ id, createdAt });
  });

  test("a repeated request creates one copy", async () => {
    await Promise.all([moveToSunday(openOccurrence), moveToSunday(openOccurrence)]);
    expect((await readStoredRecords(services)).tasks).toHaveLength(2);
  });

  test("two occurrences moved onto one date both remain", async () => {
    await moveToSunday(openOccurrence);
    await moveToSunday({ ...openOccurrence, date: "2027-01-16" });
    expect(listJanuary(store)).toEqual(["02 done", "10 open", "10 open"]);
  });

  test("moving an occurrence that came back keeps its first copy", async () => {
    await moveToSunday(openOccurrence);
    await store.dispatch(restoreOccurrence(openOccurrence));
    await store.dispatch(moveSeriesOccurrence(openOccurrence, "2027-01-11"));
    expect(listJanuary(store)).toEqual(["02 done", "10 open", "11 open", "16 open"]);
  });

  describe("after Undo", () => {
    beforeEach(async () => {
      const copyId = getMovedCopyId(selectTaskContext(store.getState()), doneOccurrence);
      await moveToSunday(doneOccurrence);
      await store.dispatch(undoSeriesMove(doneOccurrence, copyId));
    });

    test("the series is as before", () => {
      expect(listJanuary(store)).toEqual(INITIAL_JANUARY);
    });

    test("a move to another date leaves nothing on the first", async () => {
      await store.dispatch(moveSeriesOccurrence(doneOccurrence, "2027-01-11"));
      expect(listJanuary(store)).toEqual(["09 open", "11 done", "16 open"]);
    });
  });
});

test("a done one-time task stays done when it is moved away and back", async () => {
  const oneTime = buildTaskOn(12);
  ({ store } = await openTaskStore([oneTime], { completions: [buildTaskCompletion(oneTime, 12)] }));
  await store.dispatch(moveOneTimeTask(oneTime.id, "2027-01-20"));
  await store.dispatch(moveOneTimeTask(oneTime.id, "2027-01-12"));
  expect(listJanuary(store)).toEqual(["12 done"]);
});
