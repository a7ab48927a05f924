import { buildEntry } from "@inchstone/domain/test/builders";
import { expect, test } from "vitest";
import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { readStoredRecords, seedStore } from "../../../test/storeHelpers";
import { saveEntry } from "../entries/entryThunks";

test("an edit is dirty and has the current time", async () => {
  const services = createFakeServices();
  await seedStore(services, { entries: [buildEntry()] });
  expect((await readStoredRecords(services)).entries).toMatchObject([
    { isDirty: true, updatedAt: "2027-01-14T12:00:00.000Z" },
  ]);
});

test("an edit under a slow clock is 1 ms newer than the stored version", async () => {
  const services = createFakeServices();
  const entry = buildEntry();
  const store = await seedStore(services, { entries: [entry] });
  services.clock.setTime("2027-01-14T11:00:00.000Z");
  await store.dispatch(saveEntry(entry));
  expect((await readStoredRecords(services)).entries[0].updatedAt).toBe("2027-01-14T12:00:00.001Z");
});
