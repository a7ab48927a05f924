import type { ChangeSet, LocalDate } from "@inchstone/domain";
import type { KeyValueStorage } from "../../src/platform/services";
import { listStoredRecords } from "../../src/store/data/listStoredRecords";
import { mergeRecords } from "../../src/store/data/mergeRecords";
import { createDataStorage } from "../../src/store/persistence/createDataStorage";
import { createExtremeRecords } from "./createExtremeRecords";
import { createLargeRecords } from "./createLargeRecords";
import { createSampleRecords } from "./createSampleRecords";

/** By the value of the preview's `data` query parameter. */
export const DATA_SETS: Record<string, (today: LocalDate) => ChangeSet> = {
  sample: createSampleRecords,
  large: (today) =>
    createLargeRecords(today, { goalCount: 20, dayCount: 5 * 365, entriesPerDay: 1 }, 7),
  extreme: createExtremeRecords,
};

/** Does nothing if `storage` already holds a goal or a task. */
export async function loadSampleData(
  storage: KeyValueStorage,
  createRecords: () => ChangeSet,
): Promise<void> {
  const { data, writeData } = await createDataStorage(storage).loadData();
  const { goals, tasks } = listStoredRecords(data);
  if (goals.length + tasks.length > 0) return;
  await writeData(mergeRecords(data, createRecords(), (record) => ({ ...record, isDirty: true })));
}
