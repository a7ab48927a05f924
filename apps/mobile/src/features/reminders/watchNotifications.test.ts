import { setImmediate as waitForIdle } from "node:timers/promises";
import {
  buildEntry,
  buildReminder,
  buildTask,
  GOAL_ID,
  TASK_ID,
} from "@inchstone/domain/test/builders";
import { expect, test } from "vitest";
import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { buildGoalRecords } from "../../../test/goalRecords";
import { seedStore } from "../../../test/storeHelpers";
import { createFormatter } from "../../format/createFormatter";
import { refreshClock } from "../../store/clockSlice";
import { deleteEntry, saveEntry } from "../../store/entries/entryThunks";
import { archiveGoal, deleteGoal } from "../../store/goals/goalThunks";
import { updateSettings } from "../../store/settings";
import { deleteTask, toggleOccurrence } from "../../store/tasks/taskThunks";
import { watchNotifications } from "./watchNotifications";

const TODAY_AT_SIX = Date.parse("2027-01-14T18:00Z");
const TOMORROW_AT_SIX = Date.parse("2027-01-15T18:00Z");
const MEETING_ENTRY = buildEntry({ date: "2027-01-14" });

const TASK_RECORDS = {
  tasks: [buildTask({ dueDate: "2027-01-15" })],
  reminders: [buildReminder({ ownerType: "task", ownerId: TASK_ID })],
};

async function startWatching(records = {}, permission = "granted") {
  const services = createFakeServices();
  const store = await seedStore(services, {
    ...buildGoalRecords(),
    reminders: [buildReminder()],
    ...records,
  });
  services.notifier.permission = permission;
  watchNotifications(store, services, createFormatter(services.getLocale(), "2027-01-14"));
  await waitForIdle();
  async function applyChange(change) {
    await store.dispatch(change);
    await waitForIdle();
  }
  return { ...services, store, applyChange };
}

test("a notification names the goal and its target", async () => {
  const { notifier } = await startWatching();
  expect(notifier.pending[0]).toMatchObject({
    title: "Read: 10 pages today",
    triggerTime: TODAY_AT_SIX,
  });
});

test("meeting the goal cancels today's reminder", async () => {
  const { notifier, applyChange } = await startWatching();
  await applyChange(saveEntry(MEETING_ENTRY));
  expect(notifier.pending[0].triggerTime).toBe(TOMORROW_AT_SIX);
});

test("undoing the entry brings today's reminder back", async () => {
  const { notifier, applyChange } = await startWatching({ entries: [MEETING_ENTRY] });
  await applyChange(deleteEntry(MEETING_ENTRY));
  expect(notifier.pending[0].triggerTime).toBe(TODAY_AT_SIX);
});

test("a step that leaves the goal unmet reschedules nothing", async () => {
  const { notifier, applyChange } = await startWatching();
  await applyChange(saveEntry({ ...MEETING_ENTRY, amount: 1 }));
  expect(notifier.calls.map(({ method }) => method)).toEqual(["cancel", "schedule"]);
});

test.each([
  ["archiving", archiveGoal],
  ["deleting", deleteGoal],
])("%s the goal leaves nothing pending", async (_action, createChange) => {
  const { notifier, applyChange } = await startWatching();
  await applyChange(createChange(GOAL_ID));
  expect(notifier.pending).toEqual([]);
});

test("a time zone change reschedules at the same wall-clock time", async () => {
  const { notifier, clock, applyChange } = await startWatching();
  clock.setTimeZone("America/New_York");
  await applyChange(refreshClock());
  expect(notifier.pending[0].triggerTime).toBe(Date.parse("2027-01-14T18:00-05:00"));
});

test("a task's reminder is paused while tasks mode is off", async () => {
  const { notifier } = await startWatching(TASK_RECORDS);
  expect(notifier.pending).toEqual([]);
});

test("turning tasks mode on schedules a task's reminder", async () => {
  const { notifier, applyChange } = await startWatching(TASK_RECORDS);
  await applyChange(updateSettings({ tasksEnabled: true }));
  expect(notifier.pending).toMatchObject([{ title: "Water the plants", body: "Due today" }]);
});

test("deleting a task leaves nothing pending", async () => {
  const { notifier, applyChange } = await startWatching(TASK_RECORDS);
  await applyChange(updateSettings({ tasksEnabled: true }));
  await applyChange(deleteTask(TASK_ID));
  expect(notifier.pending).toEqual([]);
});

test("unchecking a task brings its reminder back", async () => {
  const { notifier, applyChange } = await startWatching(TASK_RECORDS);
  const occurrence = { task: TASK_RECORDS.tasks[0], date: "2027-01-15" };
  await applyChange(updateSettings({ tasksEnabled: true }));
  await applyChange(toggleOccurrence(occurrence));
  await applyChange(toggleOccurrence(occurrence));
  expect(notifier.pending).toHaveLength(1);
});

test("a phone without permission leaves reminders enabled", async () => {
  const { store } = await startWatching({}, "denied");
  expect(store.getState().data.core.reminders).toMatchObject([{ enabled: true }]);
});

test("a scheduling failure does not fail the save", async () => {
  const { notifier, applyChange } = await startWatching();
  notifier.shouldFailScheduling = true;
  await expect(applyChange(saveEntry(MEETING_ENTRY))).resolves.toBeUndefined();
});

test("failed scheduling is retried on the next foreground", async () => {
  const { notifier, appLifecycle, applyChange } = await startWatching();
  notifier.shouldFailScheduling = true;
  await applyChange(saveEntry(MEETING_ENTRY));
  notifier.shouldFailScheduling = false;
  await applyChange(() => appLifecycle.emitForeground());
  expect(notifier.pending[0].triggerTime).toBe(TOMORROW_AT_SIX);
});
