import {
  addDays,
  type ChangeSet,
  deriveId,
  getWeekday,
  type LocalDate,
  type Task,
  toDayIndex,
} from "@inchstone/domain";
import { GOAL_COLORS } from "../../src/theme/tokens";
import { createRecordFactory, type RecordFactory } from "./createRecordFactory";

function addSampleGoals({ addGoal, generateRandomNumber }: RecordFactory, today: LocalDate): void {
  const pickAmount = (...amounts: number[]): number[] =>
    amounts.splice(Math.floor(generateRandomNumber() * amounts.length), 1);

  addGoal({
    name: "Read",
    icon: "book-open",
    color: GOAL_COLORS.indigo.light,
    category: "learning",
    unit: "pages",
    target: 20,
    step: 5,
    ageInDays: 182,
    reminderTime: "20:30",
    notes: ["On the train", "Finished part two"],
    listAmounts({ daysAgo }) {
      if (daysAgo === 0 || daysAgo === 13) return [15];
      return daysAgo < 13 || generateRandomNumber() < 0.88 ? pickAmount(20, 20, 25, 30) : [];
    },
  });
  addGoal({
    name: "Drink water",
    icon: "droplet",
    color: GOAL_COLORS.sky.light,
    category: "health",
    unit: "glasses",
    target: 8,
    step: 1,
    ageInDays: 175,
    listAmounts: ({ daysAgo }) => (daysAgo === 0 ? [3] : pickAmount(8, 8, 8, 9, 6)),
  });
  addGoal({
    name: "Meditate",
    icon: "flower-2",
    color: GOAL_COLORS.emerald.light,
    category: "health",
    unit: "minutes",
    target: 10,
    step: 5,
    ageInDays: 160,
    listAmounts: ({ daysAgo }) => (daysAgo >= 30 && daysAgo % 15 === 0 ? [] : pickAmount(10, 15)),
  });
  addGoal({
    name: "Run",
    icon: "footprints",
    color: GOAL_COLORS.orange.light,
    category: "fitness",
    unit: "km",
    target: 15,
    step: 1,
    ageInDays: 150,
    rule: { kind: "weeklyCount", timesPerWeek: 3 },
    listAmounts: ({ daysAgo }) =>
      [1, 3, 5].includes(daysAgo % 7) && daysAgo !== 50 ? pickAmount(5, 5, 6.5) : [],
  });
  addGoal({
    name: "Guitar",
    icon: "guitar",
    color: GOAL_COLORS.rose.light,
    category: "creativity",
    unit: "minutes",
    target: 20,
    step: 10,
    ageInDays: 140,
    rule: { kind: "weekdays", weekdays: [1, 3, 5] },
    reminderTime: "19:00",
    listAmounts: ({ isDue }) => (isDue ? pickAmount(20, 20, 25, 30, 40, 10) : []),
  });
  addGoal({
    name: "Save money",
    icon: "wallet",
    color: GOAL_COLORS.teal.light,
    customCategory: "Money",
    unit: "euros",
    target: 200,
    step: 20,
    ageInDays: 130,
    rule: { kind: "monthly", monthDays: [-1] },
    listAmounts: ({ daysAgo }) => (daysAgo % 7 === 2 ? [60] : []),
  });
  addGoal({
    name: "Write a novel draft",
    icon: "pencil-line",
    color: GOAL_COLORS.violet.light,
    category: "creativity",
    unit: "words",
    target: 1500,
    step: 250,
    ageInDays: 74,
    endDate: addDays(today, -45),
    listAmounts: ({ daysAgo, isDue }) =>
      isDue && daysAgo % 10 !== 0 ? pickAmount(1500, 1750, 2100) : [],
  });
  addGoal({
    name: "Spanish",
    icon: "languages",
    color: GOAL_COLORS.amber.light,
    category: "learning",
    unit: "sessions",
    target: 1,
    step: 1,
    ageInDays: 70,
    inactiveRanges: [{ startDate: addDays(today, -40), endDate: null }],
    listAmounts: ({ daysAgo, isDue }) => (isDue && daysAgo !== 52 ? [1] : []),
  });
}

function addSampleTasks({ addTask, records }: RecordFactory, today: LocalDate): void {
  function completeTask({ id: taskId }: Task, occurrenceDate: LocalDate): void {
    const completedAt = `${occurrenceDate}T12:00:00.000Z`;
    records.completions.push({
      id: deriveId(taskId, occurrenceDate),
      taskId,
      occurrenceDate,
      completedAt,
      updatedAt: completedAt,
      deletedAt: null,
    });
  }

  addTask({ title: "Renew passport", dueDate: addDays(today, -2) });
  addTask({ title: "Call the dentist", dueDate: today, dueTime: "14:30" });
  addTask({ title: "Book train tickets", dueDate: addDays(today, 5) });
  const weeklyTask = addTask({
    title: "Water the plants",
    dueDate: addDays(today, -21),
    recurrence: "weekly",
    recurWeekdays: [getWeekday(toDayIndex(today))],
  });
  const monthlyTask = addTask({
    title: "Pay rent",
    dueDate: addDays(today, -3),
    recurrence: "monthly",
  });
  for (const daysAgo of [21, 14, 7, 0]) completeTask(weeklyTask, addDays(today, -daysAgo));
  completeTask(monthlyTask, addDays(today, -3));
}

/** Half a year of one person's goals and tasks. */
export function createSampleRecords(today: LocalDate): ChangeSet {
  const factory = createRecordFactory(today, 2027);
  addSampleGoals(factory, today);
  addSampleTasks(factory, today);
  return factory.records;
}
