import { buildTask } from "@inchstone/domain/test/builders";
import { describe, expect, test, vi } from "vitest";
import { INITIAL_DATA } from "../../src/store/data/dataState";
import { createFakeServices } from "../fakes/createFakeServices";
import { dropRequest } from "../fakes/fakeApiClient";
import { buildGoalRecords } from "../goalRecords";
import { createDevice, createSignedInDevice, EMAIL, OTHER_EMAIL, startDevice } from "./devices";

const records = buildGoalRecords({ amounts: { 4: 10 } });

/** A phone signed out of an account with one entry. The other account's one task is older. */
async function createPreviouslyUsedPhone() {
  const other = await createDevice();
  await other.saveChanges({ tasks: [buildTask()] });
  await other.signInAs(OTHER_EMAIL);
  const device = await createSignedInDevice(records, other.server);
  await device.signOut();
  return device;
}

describe("another account signing in", () => {
  test("adds the phone's data to that account when the user keeps it", async () => {
    const device = await createPreviouslyUsedPhone();
    await device.signInAs(OTHER_EMAIL, async () => "keep");
    expect(device.server.listRecords(OTHER_EMAIL).entries).toHaveLength(1);
    expect(device.listRecords().tasks).toHaveLength(1);
  });

  test("uploads nothing when the user replaces the phone's data", async () => {
    const device = await createPreviouslyUsedPhone();
    await device.signInAs(OTHER_EMAIL, async () => "erase");
    const expected = { goals: [], entries: [], milestones: [], tasks: [{ id: buildTask().id }] };
    expect(device.listRecords()).toMatchObject(expected);
    expect(device.server.listRecords(OTHER_EMAIL)).toMatchObject(expected);
  });

  test("changes nothing when the user cancels", async () => {
    const device = await createPreviouslyUsedPhone();
    const expectedData = device.store.getState().data;
    await device.signInAs(OTHER_EMAIL, async () => undefined);
    expect(device.store.getState().data).toBe(expectedData);
  });

  test("revokes the new token when the user cancels", async () => {
    const device = await createPreviouslyUsedPhone();
    device.apiClient.calls.length = 0;
    await device.signInAs(OTHER_EMAIL, async () => undefined);
    expect(device.apiClient.calls).toEqual(["signOut"]);
  });

  test("asks nothing if the phone has no records", async () => {
    const device = await createSignedInDevice();
    await device.signOut();
    const requestChoice = vi.fn();
    await device.signInAs(OTHER_EMAIL, requestChoice);
    expect(requestChoice).not.toHaveBeenCalled();
    expect(device.getAccount().email).toBe(OTHER_EMAIL);
  });
});

describe.each([0, 1, 2, 3, 4, 5, 6])(
  "an app killed after %i keys of an account change",
  (keyCount) => {
    /** Returns a phone that starts from the keys that iOS had written or removed by then. */
    async function killDuringSignIn(choice) {
      const device = await createPreviouslyUsedPhone();
      const { storage, tokenStore } = device;
      let remainingCount = keyCount;
      device.apiClient.interceptors = { pushChanges: dropRequest, pullChanges: dropRequest };
      storage.multiSet = async (pairs) => {
        for (const [key, value] of pairs) {
          if (!key.endsWith("version") && remainingCount-- > 0) storage.values.set(key, value);
        }
      };
      storage.multiRemove = async (keys) => {
        for (const key of keys) if (remainingCount-- > 0) storage.values.delete(key);
      };
      await device.signInAs(OTHER_EMAIL, async () => choice);
      device.stopEngine();
      const restarted = await startDevice({
        ...createFakeServices("ios", device.server),
        storage,
        tokenStore,
      });
      await restarted.signOut();
      return restarted;
    }

    test("uploads everything when keeping is repeated", async () => {
      const device = await killDuringSignIn("keep");
      await device.signInAs(OTHER_EMAIL, async () => "keep");
      expect(device.server.listRecords(OTHER_EMAIL)).toMatchObject({ goals: [{}], entries: [{}] });
    });

    test("uploads nothing when replacing is repeated", async () => {
      const device = await killDuringSignIn("erase");
      await device.signInAs(OTHER_EMAIL, async () => "erase");
      expect(device.server.listRecords(OTHER_EMAIL)).toMatchObject({ goals: [], entries: [] });
      expect(device.listRecords()).toMatchObject({ goals: [], entries: [] });
    });

    test("downloads what was erased when the first account returns", async () => {
      const device = await killDuringSignIn("erase");
      await device.signInAs(EMAIL, async () => "erase");
      expect(device.listRecords()).toMatchObject({ goals: [{}], entries: [{}] });
    });
  },
);

describe("account deletion", () => {
  test("removes the server's records", async () => {
    const device = await createSignedInDevice(records);
    await device.deleteAccount("keep");
    expect(device.server.listRecords(EMAIL).entries).toEqual([]);
  });

  test("keeps the phone's records without a userId", async () => {
    const device = await createSignedInDevice(records);
    await device.deleteAccount("keep");
    expect(device.listRecords().entries).toMatchObject([{ isDirty: true }]);
    expect(device.getAccount()).toEqual(INITIAL_DATA.account);
  });

  test("leaves kept records to the next account, unasked", async () => {
    const device = await createSignedInDevice(records);
    await device.deleteAccount("keep");
    await device.signInAs(OTHER_EMAIL);
    expect(device.server.listRecords(OTHER_EMAIL).entries).toHaveLength(1);
  });

  test("erases the phone's records if the user chose that", async () => {
    const device = await createSignedInDevice(records);
    await device.deleteAccount("erase");
    expect(device.tokenStore.token).toBeNull();
    expect((await device.restartApp()).store.getState().data).toEqual(INITIAL_DATA);
  });

  test("erases nothing if the server is unreachable", async () => {
    const device = await createSignedInDevice(records);
    device.apiClient.interceptOnce("deleteAccount", dropRequest);
    await expect(device.deleteAccount("erase")).rejects.toMatchObject({ code: "unreachable" });
    expect(device.getAccount().email).toBe(EMAIL);
    expect(device.listRecords().entries).toHaveLength(1);
  });

  test("erases nothing after a 401", async () => {
    const device = await createSignedInDevice(records);
    device.server.usersByToken.clear();
    await expect(device.deleteAccount("erase")).rejects.toMatchObject({ code: "unauthorized" });
    expect(device.getAccount().expiredEmail).toBe(EMAIL);
    expect(device.listRecords().entries).toHaveLength(1);
  });
});
