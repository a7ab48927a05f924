import { buildEntry } from "@inchstone/domain/test/builders";
import { expect, test, vi } from "vitest";
import { dropRequest } from "../fakes/fakeApiClient";
import { buildGoalRecords } from "../goalRecords";
import { createDevice, createSignedInDevice, delayResponse, settlePromises } from "./devices";

async function measureNextRetryDelay() {
  const startTime = Date.now();
  await vi.advanceTimersToNextTimerAsync();
  return Date.now() - startTime;
}

test("a signed-out phone sends nothing", async () => {
  const device = await createDevice();
  await device.saveChanges(buildGoalRecords());
  device.appLifecycle.emitForeground();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(device.apiClient.calls).toEqual([]);
});

test("starting the app syncs", async () => {
  const device = await createSignedInDevice();
  await device.restartApp();
  expect(device.apiClient.calls).toEqual(["pullChanges"]);
});

test("returning to the foreground syncs", async () => {
  const device = await createSignedInDevice();
  device.appLifecycle.emitForeground();
  await settlePromises();
  expect(device.apiClient.calls).toEqual(["pullChanges"]);
});

test("a run of local changes causes one sync", async () => {
  const device = await createSignedInDevice(buildGoalRecords());
  for (let tapCount = 0; tapCount < 3; tapCount++) {
    await device.saveChanges({ entries: [buildEntry()] });
    await vi.advanceTimersByTimeAsync(500);
  }
  await vi.advanceTimersByTimeAsync(60_000);
  expect(device.apiClient.calls).toEqual(["pushChanges", "pullChanges"]);
});

test("a change made offline waits for the reconnect", async () => {
  const device = await createSignedInDevice();
  device.networkMonitor.setOnline(false);
  await device.saveChanges(buildGoalRecords());
  await vi.advanceTimersByTimeAsync(60_000);
  expect(device.apiClient.calls).toEqual([]);

  device.networkMonitor.setOnline(true);
  await settlePromises();
  expect(device.apiClient.calls).toEqual(["pushChanges", "pullChanges"]);
});

test("requests during a sync share one more sync after it", async () => {
  const device = await createSignedInDevice();
  const releaseResponse = delayResponse(device, "pullChanges");
  for (let requestCount = 0; requestCount < 4; requestCount++) {
    void device.requestSync();
    await settlePromises();
  }
  expect(device.apiClient.calls).toHaveLength(1);

  await releaseResponse();
  expect(device.apiClient.calls).toHaveLength(2);
});

test("failures are retried after 5 s, 30 s and then every 5 min", async () => {
  const device = await createSignedInDevice();
  device.apiClient.interceptors.pullChanges = dropRequest;
  await device.requestSync();
  for (const expectedDelay of [5000, 30_000, 300_000, 300_000]) {
    expect(await measureNextRetryDelay()).toBe(expectedDelay);
  }
  expect(device.apiClient.calls).toHaveLength(5);
});

test("a success resets the backoff", async () => {
  const device = await createSignedInDevice();
  for (let outageCount = 0; outageCount < 2; outageCount++) {
    device.apiClient.interceptOnce("pullChanges", dropRequest);
    await device.requestSync();
    expect(await measureNextRetryDelay()).toBe(5000);
  }
});
