import { expect, test } from "vitest";
import { completeEndedGoals } from "../../src/store/goals/goalThunks";
import { updateSettings } from "../../src/store/settings";
import { buildGoalRecords } from "../goalRecords";
import {
  createDevice,
  createDevicePair,
  createSignedInDevice,
  EMAIL,
  syncDevices,
} from "./devices";

const endingRecords = buildGoalRecords({ goal: { endDate: "2027-01-15" } });

async function openAfterEndDate(device) {
  device.clock.setTime("2027-01-20T12:00:00Z");
  await device.store.dispatch(completeEndedGoals());
  await device.requestSync();
}

async function signInWithFailedPull(server) {
  const device = await createDevice(server);
  device.apiClient.interceptOnce("pullChanges", () =>
    Promise.reject(new Error("Simulated failure")),
  );
  await device.signInAs(EMAIL);
  return device;
}

test("a goal that another device extended earns no completion", async () => {
  const [first, second] = await createDevicePair(endingRecords);
  await first.saveChanges({ goals: [{ ...endingRecords.goals[0], endDate: "2027-03-01" }] });
  await first.requestSync();
  await openAfterEndDate(second);
  expect(second.listRecords().milestones).toEqual([]);
});

test("a completion is granted by the sync and dated the day after the end", async () => {
  const device = await createSignedInDevice(endingRecords);
  await openAfterEndDate(device);
  expect(device.listRecords().milestones).toMatchObject([
    { type: "goalCompleted", achievedAt: "2027-01-16T00:00:00.000Z" },
  ]);
});

test("a setting changed before the first pull leaves the account's week start alone", async () => {
  const first = await createSignedInDevice();
  await first.store.dispatch(updateSettings({ weekStart: 0 }));
  await first.requestSync();
  const second = await signInWithFailedPull(first.server);
  second.clock.advanceTime(60_000);
  await second.store.dispatch(updateSettings({ tasksEnabled: true }));
  await syncDevices(second, first);
  expect(first.listRecords().settings.weekStart).toBe(0);
});

test("signing out grants the milestones that waited for the first pull", async () => {
  const device = await signInWithFailedPull();
  await device.saveChanges(buildGoalRecords({ amounts: { 14: 1 } }));
  await device.signOutLocally();
  expect(device.listRecords().milestones).toMatchObject([{ type: "firstLog" }]);
});
