import {
  buildEntry,
  buildGoal,
  buildRule,
  buildSchedule,
  buildUniqueId,
  GOAL_ID,
} from "@inchstone/domain/test/builders";
import { describe, expect, test, vi } from "vitest";
import { selectDirtyCount } from "../../src/sync/dirtyRecords";
import { dropResponse } from "../fakes/fakeApiClient";
import { buildGoalRecords } from "../goalRecords";
import { createSignedInDevice, delayResponse, EMAIL, settlePromises } from "./devices";

function buildManyGoals(length, overrides = {}) {
  const goals = Array.from({ length }, () =>
    buildGoal({ id: buildUniqueId(), scheduleId: buildUniqueId(), ...overrides }),
  );
  return { goals, schedules: goals.map((goal) => buildSchedule({ id: goal.scheduleId })) };
}

test("a pushed record is no longer dirty", async () => {
  const device = await createSignedInDevice(buildGoalRecords({ amounts: { 4: 10 } }));
  expect(selectDirtyCount(device.store.getState())).toBe(0);
});

test("an edit during a push stays dirty and is sent by the next push", async () => {
  const device = await createSignedInDevice(buildGoalRecords());
  const entry = buildEntry({ amount: 1 });
  await device.saveChanges({ entries: [entry] });
  const releaseResponse = delayResponse(device, "pushChanges");
  void device.requestSync();
  await settlePromises();

  await device.saveChanges({ entries: [{ ...entry, amount: 2 }] });
  await releaseResponse();
  expect(device.listRecords().entries).toMatchObject([{ amount: 2, isDirty: true }]);

  await vi.advanceTimersByTimeAsync(1000);
  expect(device.server.listRecords(EMAIL).entries).toMatchObject([{ amount: 2 }]);
});

test("a response lost after the server committed leaves one clean record", async () => {
  const device = await createSignedInDevice(buildGoalRecords());
  await device.saveChanges({ entries: [buildEntry()] });
  device.apiClient.interceptOnce("pushChanges", dropResponse);
  await device.requestSync();

  await vi.advanceTimersByTimeAsync(5000);

  expect(device.server.listRecords(EMAIL).entries).toHaveLength(1);
  expect(device.listRecords().entries).toMatchObject([{ isDirty: false }]);
});

test("a pushed record is not written again when the pull returns it", async () => {
  const device = await createSignedInDevice(buildGoalRecords());
  await device.saveChanges({ entries: [buildEntry()] });
  device.storage.writes.length = 0;

  await device.requestSync();

  expect(device.storage.writes.flat().filter(([key]) => key.includes("entries"))).toHaveLength(1);
});

describe("batches", () => {
  test("more than 1,000 records all arrive", async () => {
    const entries = Array.from({ length: 2100 }, () => buildEntry());
    const device = await createSignedInDevice({ ...buildGoalRecords(), entries });
    expect(device.server.listRecords(EMAIL).entries).toHaveLength(2100);
  });

  test("the largest goals and notes that storage holds stay under 5 MB", async () => {
    const revision = { validThrough: "2027-01-01", target: 1, schedule: buildRule() };
    const revisions = Array(2000).fill(revision);
    const entries = Array.from({ length: 500 }, () => buildEntry({ note: "🏃".repeat(200) }));
    const device = await createSignedInDevice({ ...buildManyGoals(4, { revisions }), entries });
    expect(selectDirtyCount(device.store.getState())).toBe(0);
  });

  test("a goal is sent with its schedule", async () => {
    const device = await createSignedInDevice();
    // The settings record makes the count odd, so a limit falls inside a pair.
    await device.saveChanges({ ...buildManyGoals(300), settings: device.listRecords().settings });
    const pushChanges = vi.spyOn(device.apiClient, "pushChanges");

    await device.requestSync();

    expect(pushChanges).toHaveBeenCalledTimes(2);
    for (const [, { goals, schedules }] of pushChanges.mock.calls) {
      expect(schedules.map(({ id }) => id)).toEqual(goals.map(({ scheduleId }) => scheduleId));
    }
  });
});

describe("a refused record", () => {
  const [refused, accepted] = [buildEntry(), buildEntry()];

  async function pushRefusedEntry() {
    const device = await createSignedInDevice(buildGoalRecords());
    device.server.refusedIds.add(refused.id);
    await device.saveChanges({ entries: [refused, accepted] });
    await device.requestSync();
    return device;
  }

  test("does not block the others", async () => {
    const device = await pushRefusedEntry();
    expect(device.server.listRecords(EMAIL).entries).toMatchObject([{ id: accepted.id }]);
  });

  test("stays on the phone and is counted", async () => {
    const device = await pushRefusedEntry();
    expect(device.listRecords().entries[0]).toMatchObject({ id: refused.id, isDirty: true });
    expect(device.getStatus()).toMatchObject({ refusedCount: 1, failure: null });
  });

  test("is not pushed in a loop", async () => {
    await pushRefusedEntry();
    await vi.advanceTimersByTimeAsync(5000);
    expect(vi.getTimerCount()).toBe(0);
  });

  test("arrives once the server accepts it", async () => {
    const device = await pushRefusedEntry();
    device.server.refusedIds.clear();
    await device.requestSync();
    expect(device.server.listRecords(EMAIL).entries).toHaveLength(2);
    expect(device.getStatus().refusedCount).toBe(0);
  });

  test("withholds its schedule if it is a goal", async () => {
    const device = await createSignedInDevice();
    device.server.refusedIds.add(GOAL_ID);
    await device.saveChanges(buildGoalRecords());
    await device.requestSync();
    expect(device.server.listRecords(EMAIL).schedules).toEqual([]);
  });
});
