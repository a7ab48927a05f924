import { deriveId } from "@inchstone/domain";
import {
  buildCompletion,
  buildEntry,
  buildTask,
  GOAL_ID,
  TASK_ID,
} from "@inchstone/domain/test/builders";
import { describe, expect, test } from "vitest";
import { deleteEntry, saveEntry } from "../../src/store/entries/entryThunks";
import { selectGoalSummary } from "../../src/store/goals/goalSelectors";
import { archiveGoal, deleteGoal } from "../../src/store/goals/goalThunks";
import { markMilestonesSeen } from "../../src/store/milestones/milestoneThunks";
import { updateSettings } from "../../src/store/settings";
import { buildGoalRecords } from "../goalRecords";
import {
  createDevice,
  createDevicePair,
  createSignedInDevice,
  EMAIL,
  syncDevices,
} from "./devices";

const entry = buildEntry();
const createPairWithEntry = () => createDevicePair({ ...buildGoalRecords(), entries: [entry] });
const editAmount = (device, amount) => device.store.dispatch(saveEntry({ ...entry, amount }));

async function expectAfterSync(devices, expectedRecords) {
  await syncDevices(...devices);
  for (const device of devices) expect(device.listRecords()).toMatchObject(expectedRecords);
}

test("an edit on a phone whose clock is one hour slow wins over the version it edited", async () => {
  const [first, second] = await createPairWithEntry();
  second.clock.advanceTime(-3_600_000);
  await editAmount(second, 7);
  await expectAfterSync([first, second], { entries: [{ amount: 7 }] });
});

test("of two edits with the same updatedAt, the first to arrive wins", async () => {
  const [first, second] = await createPairWithEntry();
  first.clock.advanceTime(60_000);
  await editAmount(first, 1);
  await editAmount(second, 2);
  await expectAfterSync([first, second], { entries: [{ amount: 1 }] });
});

describe("a delete on one device against an edit on the other", () => {
  test("the later edit restores the entry", async () => {
    const [earlier, later] = await createPairWithEntry();
    await earlier.store.dispatch(deleteEntry(entry));
    await editAmount(later, 7);
    await expectAfterSync([later, earlier], { entries: [{ amount: 7, deletedAt: null }] });
  });

  test("the later delete removes the entry", async () => {
    const [earlier, later] = await createPairWithEntry();
    await editAmount(earlier, 7);
    await later.store.dispatch(deleteEntry(entry));
    await expectAfterSync([later, earlier], { entries: [{ deletedAt: expect.any(String) }] });
  });

  test("a goal that the later edit restores has its history", async () => {
    const [earlier, later] = await createPairWithEntry();
    await earlier.store.dispatch(deleteGoal(GOAL_ID));
    await later.store.dispatch(archiveGoal(GOAL_ID));
    await syncDevices(earlier, later);
    expect(selectGoalSummary(earlier.store.getState(), GOAL_ID).stats.metCount).toBe(1);
  });
});

test("a milestone earned on both devices is one record, seen if either saw it", async () => {
  const devices = await createDevicePair();
  for (const device of devices) await device.saveChanges({ entries: [buildEntry()] });
  await devices[0].store.dispatch(markMilestonesSeen(GOAL_ID));
  await expectAfterSync(devices, { milestones: [{ type: "firstLog", seen: true }] });
});

test("an occurrence completed on both devices is one record", async () => {
  const devices = await createDevicePair({ tasks: [buildTask()] });
  const completion = buildCompletion({ id: deriveId(TASK_ID, "2027-01-04") });
  for (const device of devices) await device.saveChanges({ completions: [completion] });
  await expectAfterSync(devices, { completions: [{ id: completion.id, isDirty: false }] });
});

describe("settings", () => {
  test("a new phone's defaults do not replace the account's", async () => {
    const first = await createDevice();
    await first.store.dispatch(updateSettings({ weekStart: 0 }));
    await first.signInAs(EMAIL);
    const second = await createSignedInDevice({}, first.server);
    await expectAfterSync([first, second], { settings: { weekStart: 0 } });
  });

  test("the account's win over ones that were changed later, before signing in", async () => {
    const first = await createSignedInDevice();
    await first.store.dispatch(updateSettings({ weekStart: 0 }));
    await first.requestSync();
    const second = await createDevice(first.server);
    second.clock.advanceTime(60_000);
    await second.store.dispatch(updateSettings({ tasksEnabled: true }));
    await second.signInAs(EMAIL);
    await expectAfterSync([first, second], { settings: { weekStart: 0, tasksEnabled: false } });
  });

  test("an account whose settings were never changed takes the phone's", async () => {
    const first = await createSignedInDevice();
    const second = await createDevice(first.server);
    await second.store.dispatch(updateSettings({ tasksEnabled: true }));
    await second.signInAs(EMAIL);
    await expectAfterSync([first, second], { settings: { tasksEnabled: true } });
  });
});
