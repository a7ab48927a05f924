import {
  addDays,
  type ChangeSet,
  COMPLETION_ACHIEVEMENT,
  calculateGoalStats,
  createMissingMilestones,
  DAILY_RULE,
  deriveGoalStatus,
  type Goal,
  isGoalDueOn,
  type LocalDate,
  listEntryAchievements,
  type Milestone,
  type ProgressEntry,
  type ScheduleRule,
  sumEntriesByDay,
  type Task,
} from "@inchstone/domain";

export type SampleGoal = Pick<Goal, "name" | "icon" | "color" | "unit" | "target" | "step"> &
  Partial<Goal> & {
    rule?: Partial<ScheduleRule>;
    /** Negative for a goal that has not started. */
    ageInDays: number;
    reminderTime?: string;
    notes?: string[];
    /** The amounts to log on one day. */
    listAmounts(day: { daysAgo: number; isDue: boolean }): number[];
  };

export type RecordFactory = {
  records: ChangeSet;
  /** A seeded random number from 0 up to 1. */
  generateRandomNumber(): number;
  addGoal(sample: SampleGoal): void;
  addTask(task: Pick<Task, "title"> & Partial<Task>): Task;
};

/** Replays a goal's history, so that each milestone has about the date on which it was reached. */
function replayMilestones(
  goal: Goal,
  schedule: ScheduleRule,
  entries: ProgressEntry[],
  today: LocalDate,
): Milestone[] {
  const dailyTotals = sumEntriesByDay(entries);
  const loggedDates = [...new Set(entries.map((entry) => entry.date))];
  const milestones: Milestone[] = [];
  for (const date of [
    ...loggedDates.filter((_, index) => index < 200 || index % 60 === 0),
    today,
  ]) {
    const context = { goal, schedule, dailyTotals, today: date, weekStart: 1 } as const;
    const achievements = listEntryAchievements(context, calculateGoalStats(context));
    milestones.push(
      ...createMissingMilestones(goal.id, achievements, milestones, `${date}T12:00:00.000Z`),
    );
  }
  if (goal.status === "completed") {
    milestones.push(
      ...createMissingMilestones(
        goal.id,
        [COMPLETION_ACHIEVEMENT],
        [],
        `${goal.endDate}T12:00:00.000Z`,
      ),
    );
  }
  return milestones.map((milestone) => ({
    ...milestone,
    seen: true,
    updatedAt: milestone.achievedAt,
  }));
}

/** The same `today` and `seed` give the same records. */
export function createRecordFactory(today: LocalDate, seed: number): RecordFactory {
  const settings = {
    tasksEnabled: true,
    weekStart: 1,
    updatedAt: `${today}T00:00:00.000Z`,
  } as const;
  const records: ChangeSet = {
    goals: [],
    schedules: [],
    entries: [],
    reminders: [],
    tasks: [],
    completions: [],
    milestones: [],
    settings,
  };
  let randomState = seed;
  let recordCount = 0;

  /** The Park-Miller generator. */
  function generateRandomNumber(): number {
    randomState = (randomState * 48_271) % 2_147_483_647;
    return randomState / 2_147_483_647;
  }

  function createBaseFields(date: LocalDate): { id: string; updatedAt: string; deletedAt: null } {
    recordCount++;
    const id = `${String(seed).padStart(8, "0")}-0000-4000-8000-${String(recordCount).padStart(12, "0")}`;
    return {
      id,
      updatedAt: new Date(Date.parse(date) + recordCount).toISOString(),
      deletedAt: null,
    };
  }

  function addGoal({
    rule,
    ageInDays,
    reminderTime,
    notes = [],
    listAmounts,
    ...fields
  }: SampleGoal): void {
    const startDate = addDays(today, -ageInDays);
    const creationDate = ageInDays > 0 ? startDate : today;
    const schedule = { ...createBaseFields(creationDate), ...DAILY_RULE, ...rule };
    const goal: Goal = {
      ...createBaseFields(creationDate),
      category: "other",
      customCategory: null,
      scheduleId: schedule.id,
      startDate,
      endDate: null,
      status: "active",
      revisions: [],
      inactiveRanges: [],
      createdAt: schedule.updatedAt,
      updatedAt: schedule.updatedAt,
      ...fields,
    };
    goal.status = deriveGoalStatus(goal, today);

    const entries: ProgressEntry[] = [];
    for (let daysAgo = ageInDays; daysAgo >= 0; daysAgo--) {
      const date = addDays(today, -daysAgo);
      for (const amount of listAmounts({ daysAgo, isDue: isGoalDueOn({ goal, schedule, date }) })) {
        const { id, updatedAt, deletedAt } = createBaseFields(date);
        const note = notes[daysAgo % (notes.length * 3)] ?? null;
        entries.push({
          id,
          goalId: goal.id,
          date,
          amount,
          note,
          createdAt: updatedAt,
          updatedAt,
          deletedAt,
        });
      }
    }

    records.goals.push(goal);
    records.schedules.push(schedule);
    records.entries = records.entries.concat(entries);
    records.milestones.push(...replayMilestones(goal, schedule, entries, today));
    if (reminderTime) {
      records.reminders.push({
        ...createBaseFields(creationDate),
        ownerType: "goal",
        ownerId: goal.id,
        time: reminderTime,
        weekdays: [],
        enabled: true,
      });
    }
  }

  function addTask(fields: Pick<Task, "title"> & Partial<Task>): Task {
    const baseFields = createBaseFields(addDays(today, -30));
    const task: Task = {
      ...baseFields,
      dueDate: null,
      dueTime: null,
      recurrence: "none",
      recurWeekdays: [],
      recurrenceEndDate: null,
      createdAt: baseFields.updatedAt,
      ...fields,
    };
    records.tasks.push(task);
    return task;
  }

  return { records, generateRandomNumber, addGoal, addTask };
}
