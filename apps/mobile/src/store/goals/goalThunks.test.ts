import { calculateGoalStats, sumEntriesByDay } from "@inchstone/domain";
import { buildEntry, GOAL_ID, toJanuaryDate } from "@inchstone/domain/test/builders";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { buildGoalRecords } from "../../../test/goalRecords";
import { readStoredRecords, seedStore } from "../../../test/storeHelpers";
import { saveRecords } from "../data/saveRecords";
import { selectRecentEntries } from "../entries/entrySelectors";
import { deleteEntry, saveEntry } from "../entries/entryThunks";
import { selectGoalSummaries, selectGoalSummary } from "./goalSelectors";
import { archiveGoal, completeEndedGoals, deleteGoal } from "./goalThunks";

async function createPhone(records) {
  const services = createFakeServices();
  const store = await seedStore(services, records);
  return { store, clock: services.clock, readRecords: () => readStoredRecords(services) };
}

test("a goal and its schedule keep the same updatedAt", async () => {
  const { store, clock, readRecords } = await createPhone(buildGoalRecords());
  clock.advanceTime(5000);
  await store.dispatch(archiveGoal(GOAL_ID));
  const { goals, schedules } = await readRecords();
  expect([goals[0].updatedAt, schedules[0].updatedAt]).toEqual(
    Array(2).fill("2027-01-14T12:00:05.000Z"),
  );
});

test("completing an ended goal leaves its updatedAt alone", async () => {
  const { store, clock, readRecords } = await createPhone(
    buildGoalRecords({ goal: { endDate: "2027-01-14" } }),
  );
  clock.setTime("2027-01-15T08:00:00Z");
  await store.dispatch(completeEndedGoals());
  expect((await readRecords()).goals).toMatchObject([
    { status: "completed", updatedAt: "2027-01-14T12:00:00.000Z" },
  ]);
});

test("a deleted goal that an edit restores has its entries again", async () => {
  const records = buildGoalRecords({ amounts: { 13: 10, 14: 10 } });
  const { store } = await createPhone(records);
  await store.dispatch(deleteGoal(GOAL_ID));
  await store.dispatch(saveRecords(() => ({ goals: records.goals })));
  expect(selectGoalSummary(store.getState(), GOAL_ID).stats.currentStreak).toBe(2);
});

test("a goal whose schedule is missing is not listed", async () => {
  const { store } = await createPhone({ goals: buildGoalRecords().goals });
  expect(selectGoalSummaries(store.getState())).toEqual([]);
});

test("milestones stay after their entries are deleted", async () => {
  const records = buildGoalRecords({ amounts: { 14: 100 } });
  const { store, readRecords } = await createPhone(records);
  await store.dispatch(deleteEntry(records.entries[0]));
  expect((await readRecords()).milestones).toMatchObject([
    { type: "firstLog", deletedAt: null },
    { type: "total", deletedAt: null },
  ]);
});

test("backdating earns a streak milestone", async () => {
  const { store, readRecords } = await createPhone(buildGoalRecords({ amounts: { 4: 10, 6: 10 } }));
  await store.dispatch(saveEntry(buildEntry({ date: "2027-01-05" })));
  expect((await readRecords()).milestones.at(-1)).toMatchObject({ type: "streak", threshold: 3 });
});

test("recent entries include an old entry that was moved to a recent date", async () => {
  const { store } = await createPhone(buildGoalRecords({ amounts: { 11: 1, 12: 2, 14: 4 } }));
  await store.dispatch(
    saveEntry(buildEntry({ date: "2027-01-13", amount: 3, createdAt: "2026-05-01T00:00:00.000Z" })),
  );
  expect(selectRecentEntries(store.getState(), GOAL_ID, 3)).toMatchObject({
    entries: [{ amount: 4 }, { amount: 3 }, { amount: 2 }],
    hasMore: true,
  });
});

test("memoized stats equal stats from raw entries after any sequence of edits", async () => {
  const editArbitrary = fc.record({
    index: fc.nat(23),
    day: fc.integer({ min: 4, max: 16 }),
    isDeletion: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(editArbitrary, { minLength: 30 }), async (edits) => {
    const { store, readRecords } = await createPhone(buildGoalRecords());
    const entries = Array.from({ length: 24 }, (_, index) =>
      buildEntry({ createdAt: `2026-1${index % 3}-01T00:00:00.000Z` }),
    );
    for (const { index, day, isDeletion } of edits) {
      await store.dispatch(
        (isDeletion ? deleteEntry : saveEntry)({ ...entries[index], date: toJanuaryDate(day) }),
      );
      const summary = selectGoalSummary(store.getState(), GOAL_ID);
      const dailyTotals = sumEntriesByDay((await readRecords()).entries);
      expect(summary.stats).toEqual(calculateGoalStats({ ...summary, dailyTotals }));
    }
  });
  await fc.assert(property, { seed: 20270114, numRuns: 20 });
});
