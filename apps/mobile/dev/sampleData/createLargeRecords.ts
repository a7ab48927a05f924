import { addDays, type ChangeSet, type LocalDate, type ScheduleRule } from "@inchstone/domain";
import { GOAL_COLORS } from "../../src/theme/tokens";
import { createRecordFactory, type SampleGoal } from "./createRecordFactory";

export type DataSize = { goalCount: number; dayCount: number; entriesPerDay: number };

const ACTIVITIES = [
  { name: "Read", icon: "book-open", unit: "pages" },
  { name: "Walk", icon: "footprints", unit: "steps" },
  { name: "Stretch", icon: "flower-2", unit: "minutes" },
  { name: "Push-ups", icon: "dumbbell", unit: "reps" },
  { name: "Cycle", icon: "bike", unit: "km" },
  { name: "Journal", icon: "notebook-pen", unit: "words" },
  { name: "Swim", icon: "waves-ladder", unit: "laps" },
  { name: "Save", icon: "piggy-bank", unit: "euros" },
  { name: "Vocabulary", icon: "languages", unit: "cards" },
  { name: "Photography", icon: "camera", unit: "photos" },
];

/** A day's entries add up to about 12, so each target is met in most periods but not all. */
const SCHEDULES: { rule: Partial<ScheduleRule>; target: number }[] = [
  { rule: { kind: "daily" }, target: 10 },
  { rule: { kind: "weeklyCount", timesPerWeek: 5 }, target: 55 },
  { rule: { kind: "daily" }, target: 9 },
  { rule: { kind: "weekdays", weekdays: [1, 2, 3, 4, 5] }, target: 10 },
  { rule: { kind: "monthly", monthDays: [15, -1] }, target: 175 },
  { rule: { kind: "daily" }, target: 11 },
  { rule: { kind: "interval", intervalN: 3, intervalUnit: "day" }, target: 10 },
  { rule: { kind: "daily" }, target: 10 },
  { rule: { kind: "yearly", yearMonth: 12, yearDay: 31 }, target: 4300 },
];

function getCyclicItem<T>(items: T[], index: number): T {
  return items[index % items.length] as T;
}

/** The fields of the goal at `index`, cycling through 10 units and all six schedule kinds. */
export function getGoalTemplate(index: number): Omit<SampleGoal, "ageInDays" | "listAmounts"> {
  const activity = getCyclicItem(ACTIVITIES, index);
  const cycle = Math.floor(index / ACTIVITIES.length);
  return {
    ...activity,
    ...getCyclicItem(SCHEDULES, index),
    name: cycle === 0 ? activity.name : `${activity.name} ${cycle + 1}`,
    color: getCyclicItem(Object.values(GOAL_COLORS), index).light,
    step: 1,
  };
}

/** Every goal has a reminder and `entriesPerDay` entries on every day. */
export function createLargeRecords(
  today: LocalDate,
  { goalCount, dayCount, entriesPerDay }: DataSize,
  seed: number,
): ChangeSet {
  const { records, addGoal, addTask, generateRandomNumber } = createRecordFactory(today, seed);
  for (let index = 0; index < goalCount; index++) {
    addGoal({
      ...getGoalTemplate(index),
      ageInDays: dayCount - 1,
      reminderTime: `${10 + (index % 12)}:00`,
      listAmounts: () =>
        Array(entriesPerDay).fill((9 + Math.floor(generateRandomNumber() * 7)) / entriesPerDay),
    });
  }
  addTask({ title: "Take vitamins", dueDate: addDays(today, 1 - dayCount), recurrence: "daily" });
  addTask({ title: "Pay rent", dueDate: addDays(today, 1 - dayCount), recurrence: "monthly" });
  return records;
}
