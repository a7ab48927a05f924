import { compareStrings, deriveId } from "@inchstone/domain";
import {
  buildCompletion,
  buildEntry,
  buildTask,
  GOAL_ID,
  TASK_ID,
  toJanuaryDate,
} from "@inchstone/domain/test/builders";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { deleteEntry, saveEntry } from "../../src/store/entries/entryThunks";
import { archiveGoal, restoreGoal } from "../../src/store/goals/goalThunks";
import { markMilestonesSeen } from "../../src/store/milestones/milestoneThunks";
import { updateSettings } from "../../src/store/settings";
import { selectDirtyCount } from "../../src/sync/dirtyRecords";
import { dropRequest, dropResponse } from "../fakes/fakeApiClient";
import { buildGoalRecords } from "../goalRecords";
import { createDevicePair, createSignedInDevice, EMAIL } from "./devices";

const addLatency = (sendRequest) =>
  sendRequest().finally(() => new Promise((resolve) => setTimeout(resolve, 2000)));

const pickItem = (items, value) => items[value % items.length];

/** Each takes a device and a number from 1 to 12. A restart returns the device's replacement. */
const ACTIONS = {
  addEntry: (device, value) =>
    device.saveChanges({ entries: [buildEntry({ date: toJanuaryDate(4 + (value % 4)) })] }),
  editEntry: ({ store, listRecords }, value) =>
    store.dispatch(saveEntry({ ...pickItem(listRecords().entries, value), amount: value })),
  deleteEntry: ({ store, listRecords }, value) =>
    store.dispatch(deleteEntry(pickItem(listRecords().entries, value))),
  editGoal: ({ store }, value) =>
    store.dispatch(pickItem([archiveGoal, restoreGoal], value)(GOAL_ID)),
  completeTask: (device) =>
    device.saveChanges({ completions: [buildCompletion({ id: deriveId(TASK_ID, "2027-01-04") })] }),
  changeSettings: ({ store }, value) => store.dispatch(updateSettings({ weekStart: value % 2 })),
  dismissCelebration: ({ store }) => store.dispatch(markMilestonesSeen(GOAL_ID)),
  setConnectivity: (device, value) => device.networkMonitor.setOnline(value % 2 === 0),
  disruptRequest: (device, value) =>
    device.apiClient.interceptOnce(
      pickItem(["pushChanges", "pullChanges"], value),
      pickItem([dropRequest, dropResponse, addLatency], value),
    ),
  enterForeground: (device) => device.appLifecycle.emitForeground(),
  restartApp: (device) => device.restartApp(),
  renewSession: (device) => device.signOutLocally().then(() => device.signInAs(EMAIL)),
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  value: fc.integer({ min: 1, max: 12 }),
  delay: fc.constantFrom(0, 500, 1000, 6000),
});

const sortById = (records) =>
  [...records].sort((first, second) => compareStrings(first.id, second.id));

function listSortedRecords(device) {
  const { settings, ...lists } = device.listRecords();
  return [settings, ...Object.values(lists).map(sortById)];
}

async function createThreeDevices() {
  const records = { ...buildGoalRecords({ amounts: { 4: 10 } }), tasks: [buildTask()] };
  const [first, second] = await createDevicePair(records);
  const third = await createSignedInDevice({}, first.server);
  third.clock.advanceTime(-3_600_000);
  first.server.pageSize = 2;
  return [first, second, third];
}

/** Relies on the engine's own triggers to push, and on one foreground each to pull. */
async function restoreNetwork(devices) {
  for (const device of devices) {
    device.apiClient.interceptors = {};
    device.networkMonitor.setOnline(true);
  }
  await vi.runAllTimersAsync();
  for (const device of devices) expect(selectDirtyCount(device.store.getState())).toBe(0);
  // The second round spreads the milestones that the first one granted.
  for (const device of [...devices, ...devices]) {
    device.appLifecycle.emitForeground();
    await vi.runAllTimersAsync();
  }
}

test("three devices converge, each with the newest version of every saved entry once", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: "max" });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const devices = await createThreeDevices();
    const savedVersions = [...devices[0].listRecords().entries];
    for (const { deviceIndex, action, value, delay } of steps) {
      const device = devices[deviceIndex];
      devices[deviceIndex] = (await ACTIONS[action](device, value)) ?? device;
      savedVersions.push(...device.listRecords().entries);
      for (const { clock } of devices) clock.advanceTime(delay);
      await vi.advanceTimersByTimeAsync(delay);
    }

    await restoreNetwork(devices);

    savedVersions.sort((first, second) => compareStrings(first.updatedAt, second.updatedAt));
    const newestById = new Map(savedVersions.map(({ id, updatedAt }) => [id, { id, updatedAt }]));
    expect(sortById(devices[0].listRecords().entries)).toMatchObject(sortById(newestById.values()));
    expect(listSortedRecords(devices[1])).toEqual(listSortedRecords(devices[0]));
    expect(listSortedRecords(devices[2])).toEqual(listSortedRecords(devices[0]));
  });
  await fc.assert(property, { seed: 20270114, numRuns: 100 });
});
