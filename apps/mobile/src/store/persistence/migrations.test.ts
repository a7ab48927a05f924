import { expect, test } from "vitest";
import { createFakeServices } from "../../../test/fakes/createFakeServices";
import storageVersion1 from "../../../test/fixtures/storageVersion1.json";
import { readStoredRecords } from "../../../test/storeHelpers";

// A fixture is what a release wrote. It never changes; a new format adds another.
test("data of format version 1 opens whole", async () => {
  const services = createFakeServices();
  await services.storage.multiSet(
    Object.entries(storageVersion1).map(([key, value]) => [key, JSON.stringify(value)]),
  );

  expect(await readStoredRecords(services)).toMatchObject({
    goals: [
      { name: "Read", revisions: [{ target: 5 }], inactiveRanges: [{ endDate: "2027-01-12" }] },
    ],
    schedules: [{ kind: "daily" }],
    entries: [{ amount: 5 }, { amount: 100 }],
    reminders: [{ time: "18:00" }],
    tasks: [{ title: "Water the plants" }],
    completions: [{ occurrenceDate: "2027-01-04" }],
    milestones: [{ type: "firstLog" }, { totalAmount: 100 }],
    settings: { weekStart: 1 },
  });
});
