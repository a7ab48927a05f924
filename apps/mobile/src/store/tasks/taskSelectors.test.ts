import { toDayIndex, toLocalDate, toMonthIndex } from "@inchstone/domain";
import { buildEntry } from "@inchstone/domain/test/builders";
import { buildSkip, buildTaskOn, buildWeeklyTask } from "@inchstone/domain/test/taskBuilders";
import { expect, test } from "vitest";
import { buildGoalRecords } from "../../../test/goalRecords";
import { openTaskStore } from "../../../test/taskStore";
import { saveEntry } from "../entries/entryThunks";
import { updateSettings } from "../settings";
import { selectDayOccurrences, selectTaskDays, selectTodayOccurrences } from "./taskSelectors";

const JANUARY = toMonthIndex(toDayIndex("2027-01-01"));
const task = buildWeeklyTask();

const SELECTORS = [
  ["today's list", selectTodayOccurrences],
  ["a day's list", (state) => selectDayOccurrences(state, "2027-01-14")],
  ["a month's dots", (state) => selectTaskDays(state, JANUARY)],
];

test("every day with an occurrence has a task dot", async () => {
  const { store } = await openTaskStore([task], { completions: [buildSkip(task, 21)] });
  expect([...selectTaskDays(store.getState(), JANUARY)].map(toLocalDate)).toEqual([
    "2027-01-07",
    "2027-01-14",
    "2027-01-28",
  ]);
});

test("no day has a task dot while tasks mode is off", async () => {
  const { store } = await openTaskStore([task]);
  await store.dispatch(updateSettings({ tasksEnabled: false }));
  expect(selectTaskDays(store.getState(), JANUARY).size).toBe(0);
});

test.each(SELECTORS)("logging a goal does not recompute %s", async (_name, selectValue) => {
  const { store } = await openTaskStore([task], buildGoalRecords());
  const expected = selectValue(store.getState());
  await store.dispatch(saveEntry(buildEntry()));
  expect(selectValue(store.getState())).toBe(expected);
});

test.each(SELECTORS)(
  "computing %s for an old series reads one month of completions",
  async (_name, selectValue) => {
    const { store } = await openTaskStore([
      buildTaskOn(null, { dueDate: "2020-01-01", recurrence: "daily" }),
    ]);
    const readKeys = new Set();
    const completions = new Proxy(
      { "2020-01.000": [], "2026-12.000": [], "2027-01.000": [] },
      {
        get(partitions, key) {
          readKeys.add(key);
          return partitions[key];
        },
      },
    );
    const state = store.getState();
    selectValue({ ...state, data: { ...state.data, completions } });
    expect([...readKeys]).toEqual(["2027-01.000"]);
  },
);
