import {
  buildCompletion,
  buildEntries,
  buildEntry,
  buildReminder,
  buildTask,
  GOAL_ID,
} from "@inchstone/domain/test/builders";
import { describe, expect, test, vi } from "vitest";
import { selectGoalSummary } from "../../src/store/goals/goalSelectors";
import { completeEndedGoals } from "../../src/store/goals/goalThunks";
import { selectNextCelebration } from "../../src/store/milestones/milestoneSelectors";
import { markMilestonesSeen } from "../../src/store/milestones/milestoneThunks";
import { dropRequest } from "../fakes/fakeApiClient";
import { buildGoalRecords } from "../goalRecords";
import {
  createDevice,
  createDevicePair,
  createSignedInDevice,
  EMAIL,
  syncDevices,
} from "./devices";

const THREE_DAYS = { 12: 10, 13: 10, 14: 10 };

const getCelebration = (device) => selectNextCelebration(device.store.getState())?.milestone;

function dropSecondPage({ apiClient }) {
  apiClient.interceptOnce("pullChanges", (sendRequest) => {
    apiClient.interceptOnce("pullChanges", dropRequest);
    return sendRequest();
  });
}

test("all eight record types reach a second device", async () => {
  const [first, second] = await createDevicePair({
    ...buildGoalRecords({ amounts: THREE_DAYS }),
    reminders: [buildReminder()],
    tasks: [buildTask()],
    completions: [buildCompletion()],
    settings: { tasksEnabled: true, weekStart: 0, updatedAt: "2027-01-04T08:00:00.000Z" },
  });
  expect(second.listRecords()).toEqual(first.listRecords());
});

test("entries of two devices add up to one streak and its milestone", async () => {
  const [first, second] = await createDevicePair();
  await first.saveChanges({ entries: buildEntries({ 12: 10, 13: 10 }) });
  await second.saveChanges({ entries: buildEntries({ 14: 10 }) });

  await syncDevices(first, second);

  expect(selectGoalSummary(first.store.getState(), GOAL_ID).stats.currentStreak).toBe(3);
  expect(getCelebration(first)).toMatchObject({ type: "streak", threshold: 3 });
});

test("a save before the first pull after sign-in repeats no celebration", async () => {
  const [first, second] = await createDevicePair();
  await second.signOut();
  await first.saveChanges({ entries: [buildEntry()] });
  await first.store.dispatch(markMilestonesSeen(GOAL_ID));
  await first.requestSync();
  second.apiClient.interceptOnce("pullChanges", dropRequest);
  await second.signInAs(EMAIL);

  await second.saveChanges({ entries: [buildEntry()] });

  expect(getCelebration(second)).toBeUndefined();
});

test("a page that storage refuses is pulled again after a restart", async () => {
  const [first, second] = await createDevicePair();
  await first.saveChanges({ entries: [buildEntry()] });
  second.storage.failingWrites = /entries/;
  await syncDevices(first, second);
  expect(second.getStatus().failure).toBe("storage");

  second.storage.failingWrites = null;

  expect((await second.restartApp()).listRecords().entries).toHaveLength(1);
});

describe("a pull of several pages", () => {
  /** The goal, its schedule and three entries fill the first page. Their milestones follow. */
  async function createNewPhone(goal = {}) {
    const first = await createSignedInDevice(
      buildGoalRecords({ goal, amounts: { 4: 10, 5: 10, 6: 10 } }),
    );
    await first.store.dispatch(markMilestonesSeen(GOAL_ID));
    await first.requestSync();
    first.server.pageSize = 5;
    return createDevice(first.server);
  }

  test("replays no celebration that was already seen", async () => {
    const device = await createNewPhone({ endDate: "2027-01-10" });
    const celebrations = [];
    device.store.subscribe(() => celebrations.push(getCelebration(device)));
    // The app checks for ended goals every minute, which can fall between two pages.
    device.apiClient.interceptors.pullChanges = (sendRequest) =>
      device.store.dispatch(completeEndedGoals()).then(sendRequest);

    await device.signInAs(EMAIL);

    expect(device.listRecords().milestones).toHaveLength(3);
    expect(celebrations.filter(Boolean)).toEqual([]);
  });

  test("continues from the stored cursor after a restart between pages", async () => {
    const device = await createNewPhone();
    dropSecondPage(device);
    await device.signInAs(EMAIL);
    device.apiClient.calls.length = 0;

    const restarted = await device.restartApp();

    expect(restarted.apiClient.calls).toEqual(["pullChanges"]);
    expect(restarted.listRecords().entries).toHaveLength(3);
    expect(restarted.listRecords().milestones).toMatchObject([{ seen: true }, { seen: true }]);
  });

  test("grants what a save between pages earned only after the last page", async () => {
    const device = await createNewPhone();
    dropSecondPage(device);
    await device.signInAs(EMAIL);

    await device.saveChanges({ entries: [buildEntry({ amount: 100 })] });
    expect(getCelebration(device)).toBeUndefined();

    await vi.advanceTimersByTimeAsync(5000);
    expect(getCelebration(device)).toMatchObject({ type: "total", threshold: 10 });
  });

  test("suspends milestones on a phone that has synced before", async () => {
    const [first, second] = await createDevicePair();
    await first.saveChanges({ entries: buildEntries(THREE_DAYS) });
    await first.requestSync();
    first.server.pageSize = 3;
    dropSecondPage(second);
    await second.requestSync();

    await second.saveChanges({ entries: [buildEntry()] });

    expect(second.listRecords().milestones).toEqual([]);
  });

  test("no longer suspends milestones after a sign-out", async () => {
    const device = await createNewPhone();
    dropSecondPage(device);
    await device.signInAs(EMAIL);
    await device.signOut();

    await device.saveChanges({ entries: [buildEntry({ amount: 100 })] });

    expect(device.listRecords().milestones.map(({ type }) => type)).toContain("total");
  });
});
