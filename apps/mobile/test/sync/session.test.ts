import { buildEntry } from "@inchstone/domain/test/builders";
import { describe, expect, test, vi } from "vitest";
import { dropRequest, dropResponse } from "../fakes/fakeApiClient";
import { buildGoalRecords } from "../goalRecords";
import {
  createDevice,
  createDevicePair,
  createSignedInDevice,
  delayResponse,
  EMAIL,
  OTHER_EMAIL,
  settlePromises,
} from "./devices";

const records = buildGoalRecords({ amounts: { 4: 10 } });

describe("the token", () => {
  test("is not written to the app's storage", async () => {
    const device = await createSignedInDevice(records);
    expect([...device.storage.values.values()].join()).not.toContain(device.tokenStore.token);
  });

  test("is cleared if it outlived a reinstall", async () => {
    const device = await createDevice();
    device.tokenStore.token = device.server.createCredentials(EMAIL).token;
    await device.restartApp();
    expect(device.tokenStore.token).toBeNull();
  });

  test("signs out a restored backup that lacks it, offline too", async () => {
    const device = await createSignedInDevice(records);
    device.tokenStore.token = null;
    device.networkMonitor.setOnline(false);
    const restarted = await device.restartApp();
    expect(restarted.getAccount()).toMatchObject({ email: null, expiredEmail: EMAIL });
    expect(restarted.listRecords()).toEqual(device.listRecords());
  });

  test("is read again after a failed keychain read, which signs nobody out", async () => {
    const device = await createSignedInDevice(records);
    vi.spyOn(device.tokenStore, "getToken").mockRejectedValueOnce(new Error("Keychain is locked"));
    const restarted = await device.restartApp();
    await vi.advanceTimersByTimeAsync(5000);
    expect(restarted.getAccount().email).toBe(EMAIL);
    expect(restarted.apiClient.calls).toEqual(["pullChanges"]);
  });
});

describe("a 401", () => {
  async function expireWithUnsyncedEntry() {
    const device = await createSignedInDevice(records);
    await device.saveChanges({ entries: [buildEntry()] });
    device.server.usersByToken.clear();
    return device;
  }

  test("signs out and leaves the records untouched", async () => {
    const device = await expireWithUnsyncedEntry();
    const expectedRecords = device.listRecords();
    await device.requestSync();
    expect(device.getAccount()).toMatchObject({ email: null, expiredEmail: EMAIL });
    expect(device.tokenStore.token).toBeNull();
    expect(device.listRecords()).toEqual(expectedRecords);
  });

  test("keeps unsynced changes for the next sign-in", async () => {
    const device = await expireWithUnsyncedEntry();
    await device.requestSync();
    await device.signInAs(EMAIL);
    expect(device.server.listRecords(EMAIL).entries).toHaveLength(2);
  });

  test("from an earlier session does not end the current one", async () => {
    const device = await expireWithUnsyncedEntry();
    const releaseResponse = delayResponse(device, "pushChanges");
    void device.requestSync();
    await settlePromises();
    await device.signOutLocally();
    await device.signInAs(EMAIL);

    await releaseResponse();

    expect(device.getAccount().email).toBe(EMAIL);
  });
});

describe("sign-out", () => {
  test("revokes the token", async () => {
    const device = await createSignedInDevice(records);
    await device.signOut();
    expect(device.server.usersByToken.size).toBe(0);
    expect(device.tokenStore.token).toBeNull();
  });

  test("keeps the records", async () => {
    const device = await createSignedInDevice(records);
    await device.signOut();
    expect(device.listRecords().entries).toHaveLength(1);
  });

  test("succeeds if the token is already revoked", async () => {
    const device = await createSignedInDevice();
    device.server.usersByToken.clear();
    await device.signOut();
    expect(device.getAccount()).toMatchObject({ email: null, expiredEmail: null });
  });

  test("finished locally after a lost response is not reported as an expiry", async () => {
    const device = await createSignedInDevice();
    device.apiClient.interceptOnce("signOut", dropResponse);
    await device.signOut().catch(settlePromises);
    await device.signOutLocally();
    expect(device.getAccount()).toMatchObject({ email: null, expiredEmail: null });
  });

  test("that cannot reach the server leaves the phone syncing", async () => {
    const device = await createSignedInDevice();
    device.apiClient.interceptOnce("signOut", dropRequest);
    await expect(device.signOut()).rejects.toMatchObject({ code: "unreachable" });

    await device.saveChanges(records);
    await vi.advanceTimersByTimeAsync(1000);

    expect(device.server.listRecords(EMAIL).entries).toHaveLength(1);
  });
});

describe("sign-out during a sync", () => {
  async function signOutDuringPull() {
    const [first, device] = await createDevicePair();
    await first.saveChanges({ entries: [buildEntry()] });
    await first.requestSync();
    const releaseResponse = delayResponse(device, "pullChanges");
    void device.requestSync();
    await settlePromises();
    await device.signOut();
    return { device, releaseResponse };
  }

  test("discards the response in flight", async () => {
    const { device, releaseResponse } = await signOutDuringPull();
    const expectedData = device.store.getState().data;
    await releaseResponse();
    expect(device.store.getState().data).toBe(expectedData);
  });

  test("keeps that response out of the next account", async () => {
    const { device, releaseResponse } = await signOutDuringPull();
    await device.signInAs(OTHER_EMAIL, async () => "erase");
    await releaseResponse();
    expect(device.listRecords().entries).toEqual([]);
  });
});
