import {
  buildCompletion,
  buildEntry,
  buildReminder,
  buildTask,
  GOAL_ID,
} from "@inchstone/domain/test/builders";
import { expect, test } from "vitest";
import { DATA_SETS, loadSampleData } from "../../dev/sampleData/loadSampleData";
import { createFakeServices } from "../../test/fakes/createFakeServices";
import { buildGoalRecords } from "../../test/goalRecords";
import { openTestStore, seedStore } from "../../test/storeHelpers";
import { buildExport } from "./buildExport";
import { commitChange } from "./data/commitChange";
import { archiveGoal, deleteGoal } from "./goals/goalThunks";

const NOW = "2027-01-14T12:00:00.000Z";

const createStore = (records) =>
  seedStore(createFakeServices(), { ...buildGoalRecords(), ...records });
const serializeExport = (store) => JSON.stringify(buildExport(store.getState(), NOW));
const parseExport = (store) => JSON.parse(serializeExport(store));

test("an export of the large sample data holds every record unchanged", async () => {
  const services = createFakeServices();
  const records = DATA_SETS.large("2027-01-14");
  records.entries[0].note = 'Said "done" 🎉\nand a \\ too';
  await loadSampleData(services.storage, () => records);
  expect(parseExport(await openTestStore(services))).toEqual({
    formatVersion: 1,
    exportedAt: NOW,
    ...records,
  });
});

test("an archived goal is included", async () => {
  const store = await createStore();
  await store.dispatch(archiveGoal(GOAL_ID));
  expect(parseExport(store).goals).toMatchObject([{ status: "archived" }]);
});

test("tasks are included while tasks mode is off", async () => {
  expect(parseExport(await createStore({ tasks: [buildTask()] })).tasks).toHaveLength(1);
});

test("a deleted entry is left out", async () => {
  expect(
    parseExport(await createStore({ entries: [buildEntry({ deletedAt: NOW })] })).entries,
  ).toEqual([]);
});

test("the records of a deleted goal are left out", async () => {
  const store = await createStore({ entries: [buildEntry()], reminders: [buildReminder()] });
  await store.dispatch(deleteGoal(GOAL_ID));
  expect(parseExport(store)).toMatchObject({
    goals: [],
    schedules: [],
    entries: [],
    reminders: [],
    milestones: [],
  });
});

test("the records of a deleted task are left out", async () => {
  const store = await createStore({
    tasks: [buildTask({ deletedAt: NOW })],
    completions: [buildCompletion()],
  });
  expect(parseExport(store)).toMatchObject({ tasks: [], completions: [] });
});

test("the email and the user id are left out", async () => {
  const store = await createStore();
  const identity = { userId: "user-1", email: "first@example.com" };
  await store.dispatch(
    commitChange(({ data }) => ({ ...data, account: { ...data.account, ...identity } })),
  );
  expect(serializeExport(store)).not.toMatch(/user-1|example\.com/);
});
