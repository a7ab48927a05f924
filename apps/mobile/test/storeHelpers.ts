import type { ChangeSet } from "@inchstone/domain";
import { listStoredRecords } from "../src/store/data/listStoredRecords";
import { saveRecords } from "../src/store/data/saveRecords";
import { markMilestonesSeen } from "../src/store/milestones/milestoneThunks";
import { openStore } from "../src/store/openStore";
import { createDataStorage } from "../src/store/persistence/createDataStorage";
import type { FakeServices } from "./fakes/createFakeServices";

/** Opens what `services.storage` holds, as a restart does. */
export const openTestStore = (services: FakeServices) =>
  openStore(createDataStorage(services.storage), services);

/** Saves `records` and marks the milestones that they earn as seen. */
export async function seedStore(services: FakeServices, records: Partial<ChangeSet>) {
  const store = await openTestStore(services);
  await store.dispatch(saveRecords(() => records));
  for (const goal of records.goals ?? []) await store.dispatch(markMilestonesSeen(goal.id));
  return store;
}

/** Every record in `services.storage`, tombstones included. */
export async function readStoredRecords(services: FakeServices) {
  const { data } = await createDataStorage(services.storage).loadData();
  return listStoredRecords(data);
}
