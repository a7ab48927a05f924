import { type ChangeSet, EPOCH, listOccurrences, type Task } from "@inchstone/domain";
import { buildRange } from "@inchstone/domain/test/builders";
import type { AppStore } from "../src/store/storeTypes";
import { selectTaskContext } from "../src/store/tasks/taskContext";
import { createFakeServices } from "./fakes/createFakeServices";
import { seedStore } from "./storeHelpers";

/** `tasks` and `records`, with tasks mode on. */
export const buildTaskRecords = (
  tasks: Task[] = [],
  records: Partial<ChangeSet> = {},
): Partial<ChangeSet> => ({
  settings: { tasksEnabled: true, weekStart: 1, updatedAt: EPOCH },
  tasks,
  ...records,
});

export async function openTaskStore(tasks: Task[], records?: Partial<ChangeSet>) {
  const services = createFakeServices();
  return { services, store: await seedStore(services, buildTaskRecords(tasks, records)) };
}

/** What the calendar shows in January, such as `["07 done", "14 open"]`. */
export const listJanuary = (store: AppStore) =>
  listOccurrences(selectTaskContext(store.getState()), buildRange("2027-01-01", "2027-01-31"))
    .map(({ date, completedAt }) => `${date.slice(8)} ${completedAt ? "done" : "open"}`)
    .sort();
