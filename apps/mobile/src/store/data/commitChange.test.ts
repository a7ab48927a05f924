import { buildEntry, buildId } from "@inchstone/domain/test/builders";
import { describe, expect, test } from "vitest";
import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { buildGoalRecords } from "../../../test/goalRecords";
import { openTestStore, readStoredRecords, seedStore } from "../../../test/storeHelpers";
import { saveEntry } from "../entries/entryThunks";
import { updateSettings } from "../settings";
import { commitChange } from "./commitChange";
import { INITIAL_DATA } from "./dataState";
import { saveRecords } from "./saveRecords";

describe.each(["ios", "android"])("on %s storage", (platform) => {
  async function createPhone() {
    const services = createFakeServices(platform);
    const store = await seedStore(services, buildGoalRecords());
    const readEntries = async () => (await readStoredRecords(services)).entries;
    return { services, storage: services.storage, store, readEntries };
  }

  async function failToSave({ storage, store }, entry, failingWrites = /./) {
    storage.failingWrites = failingWrites;
    await expect(store.dispatch(saveEntry(entry))).rejects.toThrow("Simulated write failure");
    storage.failingWrites = null;
  }

  test("a restart loses nothing", async () => {
    const { services, store } = await createPhone();
    await store.dispatch(saveEntry(buildEntry({ note: 'Part "two" 📚\nfinished' })));
    expect((await openTestStore(services)).getState().data).toEqual(store.getState().data);
  });

  test("a failed write is never published", async () => {
    const phone = await createPhone();
    const publishedData = new Set([phone.store.getState().data]);
    phone.store.subscribe(() => publishedData.add(phone.store.getState().data));
    await failToSave(phone, buildEntry());
    expect(publishedData.size).toBe(1);
  });

  test("a write that fails for one of its keys stores nothing", async () => {
    const phone = await createPhone();
    await failToSave(phone, buildEntry(), /core/);
    expect(await phone.readEntries()).toEqual([]);
  });

  test("a failed change is not written with the next one", async () => {
    const phone = await createPhone();
    await failToSave(phone, buildEntry());
    await phone.store.dispatch(updateSettings({ tasksEnabled: true }));
    expect(await phone.readEntries()).toEqual([]);
  });

  test("a retry stores one record", async () => {
    const phone = await createPhone();
    const entry = buildEntry();
    await failToSave(phone, entry);
    await phone.store.dispatch(saveEntry(entry));
    expect(await phone.readEntries()).toHaveLength(1);
  });

  test("two overlapping saves store two records", async () => {
    const { store, readEntries } = await createPhone();
    await Promise.all([
      store.dispatch(saveEntry(buildEntry())),
      store.dispatch(saveEntry(buildEntry())),
    ]);
    expect(await readEntries()).toHaveLength(2);
  });

  test("partitions that leave the state are removed from storage", async () => {
    const { store, readEntries } = await createPhone();
    await store.dispatch(saveEntry(buildEntry()));
    await store.dispatch(commitChange(() => INITIAL_DATA));
    expect(await readEntries()).toEqual([]);
  });

  test("one entry writes under 32 KB in a month that already has 5,099", async () => {
    const { store, storage } = await createPhone();
    await store.dispatch(
      saveRecords(() => ({ entries: Array.from({ length: 5099 }, () => buildEntry()) })),
    );
    await store.dispatch(saveEntry(buildEntry()));
    expect(storage.writes.at(-1).flat().join("").length).toBeLessThan(32_000);
  });

  test("editing a record in a full partition replaces it", async () => {
    const { store, readEntries } = await createPhone();
    const entries = Array.from({ length: 150 }, (_, index) =>
      buildEntry({ id: buildId(100 + index) }),
    );
    await store.dispatch(saveRecords(() => ({ entries })));
    await store.dispatch(saveEntry({ ...entries[0], amount: 7 }));
    expect((await readEntries()).filter(({ id }) => id === entries[0].id)).toMatchObject([
      { amount: 7 },
    ]);
  });
});
