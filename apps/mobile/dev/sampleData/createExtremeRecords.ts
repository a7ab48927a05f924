import { addDays, type ChangeSet, type LocalDate } from "@inchstone/domain";
import { getGoalTemplate } from "./createLargeRecords";
import { createRecordFactory } from "./createRecordFactory";

/** The longest text and largest amounts that the forms accept, among 30 goals and 10 tasks. */
export function createExtremeRecords(today: LocalDate): ChangeSet {
  const { records, addGoal, addTask, generateRandomNumber } = createRecordFactory(today, 31);
  addGoal({
    ...getGoalTemplate(0),
    name: "Walk the whole long-distance coastal path before next summer",
    customCategory: "Outdoor adventures with family",
    unit: "steps on rough trail",
    target: 1_000_000,
    step: 100_000,
    ageInDays: 40,
    endDate: addDays(today, 324),
    notes: ["Steep, windy and worth it. ".repeat(7).trim()],
    listAmounts: ({ daysAgo }) => Array(daysAgo === 0 ? 1 : 10).fill(100_000),
  });
  addGoal({
    ...getGoalTemplate(3),
    name: "Marathon training",
    ageInDays: -6,
    listAmounts: () => [],
  });
  for (let index = 0; index < 28; index++) {
    addGoal({
      ...getGoalTemplate(index),
      ageInDays: 30,
      listAmounts: () => [6 + Math.floor(generateRandomNumber() * 12)],
    });
  }
  addTask({
    title:
      "Ask the building manager about the radiator, the bike room key and the parcel that never turned up",
    dueDate: addDays(today, -400),
    dueTime: "23:45",
  });
  for (let hour = 10; hour < 20; hour++) {
    addTask({ title: `Pack box ${hour - 9}`, dueDate: today, dueTime: `${hour}:30` });
  }
  return records;
}
