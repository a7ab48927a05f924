import { expect, test } from "vitest";
import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { buildGoalRecords } from "../../../test/goalRecords";
import { openTestStore, readStoredRecords, seedStore } from "../../../test/storeHelpers";
import { updateSettings } from "../settings";
import { createDataStorage, NewerVersionError } from "./createDataStorage";

async function createSeededServices() {
  const services = createFakeServices("ios");
  await seedStore(services, buildGoalRecords({ amounts: { 4: 10 } }));
  return services;
}

const findKey = ({ storage }, pattern) =>
  [...storage.values.keys()].find((key) => pattern.test(key));

test.each([
  ["truncated JSON", /entries/, '[{"id":'],
  ["a partition that is not a list", /entries/, "{}"],
  ["a core without goals", /core/, "{}"],
  ["a newer version", /version/, "2"],
])("data with %s is left untouched", async (_description, keyPattern, text) => {
  const services = await createSeededServices();
  services.storage.values.set(findKey(services, keyPattern), text);
  const expected = new Map(services.storage.values);
  await expect(openTestStore(services)).rejects.toThrow();
  expect(services.storage.values).toEqual(expected);
});

test("a newer version is reported as such", async () => {
  const services = await createSeededServices();
  services.storage.values.set(findKey(services, /version/), "2");
  await expect(openTestStore(services)).rejects.toBeInstanceOf(NewerVersionError);
});

test("a second attempt reads the key that iOS stopped listing", async () => {
  const { storage } = await createSeededServices();
  const dataStorage = createDataStorage(storage);
  storage.failingReads = /entries/;
  await expect(dataStorage.loadData()).rejects.toThrow();
  storage.failingReads = null;
  expect(Object.keys((await dataStorage.loadData()).data.entries)).toHaveLength(1);
});

test("raw data holds the readable keys when one is unreadable", async () => {
  const { storage } = await createSeededServices();
  storage.failingReads = /entries/;
  expect(JSON.parse(await createDataStorage(storage).readRawData())["inchstone/core"]).toContain(
    '"name":"Read"',
  );
});

test("opening unchanged data writes nothing", async () => {
  const services = await createSeededServices();
  services.storage.writes = [];
  await openTestStore(services);
  expect(services.storage.writes).toEqual([]);
});

test("a first start on a full disk saves normally once there is space", async () => {
  const services = createFakeServices();
  services.storage.failingWrites = /./;
  const store = await openTestStore(services);
  services.storage.failingWrites = null;
  await store.dispatch(updateSettings({ weekStart: 0 }));
  expect((await readStoredRecords(services)).settings.weekStart).toBe(0);
});

test("only the version is short enough for the iOS manifest", async () => {
  const { storage } = await createSeededServices();
  const shortKeysByWrite = storage.writes.map((pairs) =>
    pairs.filter(([, value]) => value.length <= 1024).map(([key]) => key),
  );
  expect(shortKeysByWrite).toEqual(storage.writes.map(() => ["inchstone/version"]));
});
