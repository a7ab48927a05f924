import {
  addDays,
  DAILY_RULE,
  type Goal,
  type GoalContext,
  type Milestone,
  type ProgressEntry,
  type Reminder,
  type Schedule,
  type ScheduleRule,
  sumEntriesByDay,
  type Task,
  type TaskCompletion,
  toDayIndex,
} from "../src";

const CREATED_AT = "2027-01-04T08:00:00.000Z";
const RECORD_DEFAULTS = { updatedAt: CREATED_AT, deletedAt: null };

/** A valid UUID that ends in `number`. */
export const buildId = (number: number) =>
  `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;

export const GOAL_ID = buildId(1);
const SCHEDULE_ID = buildId(2);
export const TASK_ID = buildId(3);

let idCounter = 1000;
export const buildUniqueId = () => buildId(idCounter++);

/** A date in January 2027, in which the 4th is a Monday. */
export const toJanuaryDate = (dayOfMonth: number) => addDays("2027-01-01", dayOfMonth - 1);

export const buildRange = (startDate: string, endDate: string) => ({
  startDay: toDayIndex(startDate),
  endDay: toDayIndex(endDate),
});

export const buildRule = (overrides: Partial<ScheduleRule> = {}): ScheduleRule => ({
  ...DAILY_RULE,
  ...overrides,
});

export const buildSchedule = (overrides: Partial<Schedule> = {}): Schedule => ({
  id: SCHEDULE_ID,
  ...DAILY_RULE,
  ...RECORD_DEFAULTS,
  ...overrides,
});

export const buildGoal = (overrides: Partial<Goal> = {}): Goal => ({
  id: GOAL_ID,
  name: "Read",
  icon: "book-open",
  color: "#4f46e5",
  category: "learning",
  customCategory: null,
  unit: "pages",
  target: 10,
  step: 5,
  scheduleId: SCHEDULE_ID,
  startDate: "2027-01-04",
  endDate: null,
  status: "active",
  revisions: [],
  inactiveRanges: [],
  createdAt: CREATED_AT,
  ...RECORD_DEFAULTS,
  ...overrides,
});

export const buildEntry = (overrides: Partial<ProgressEntry> = {}): ProgressEntry => ({
  id: buildUniqueId(),
  goalId: GOAL_ID,
  date: "2027-01-04",
  amount: 10,
  note: null,
  createdAt: CREATED_AT,
  ...RECORD_DEFAULTS,
  ...overrides,
});

/** One entry for each `{ dayOfJanuary: amount }`. Day 32 is February 1. */
export const buildEntries = (amounts: Record<number, number>, goalId = GOAL_ID) =>
  Object.entries(amounts).map(([day, amount]) =>
    buildEntry({ goalId, date: toJanuaryDate(Number(day)), amount }),
  );

export const buildReminder = (overrides: Partial<Reminder> = {}): Reminder => ({
  id: buildUniqueId(),
  ownerType: "goal",
  ownerId: GOAL_ID,
  time: "18:00",
  weekdays: [],
  enabled: true,
  ...RECORD_DEFAULTS,
  ...overrides,
});

export const buildMilestone = (overrides: Partial<Milestone> = {}): Milestone => ({
  id: buildUniqueId(),
  goalId: GOAL_ID,
  type: "firstLog",
  threshold: 1,
  achievedAt: CREATED_AT,
  seen: true,
  ...RECORD_DEFAULTS,
  ...overrides,
});

export const buildTask = (overrides: Partial<Task> = {}): Task => ({
  id: TASK_ID,
  title: "Water the plants",
  dueDate: "2027-01-04",
  dueTime: null,
  recurrence: "none",
  recurWeekdays: [],
  recurrenceEndDate: null,
  createdAt: CREATED_AT,
  ...RECORD_DEFAULTS,
  ...overrides,
});

export const buildCompletion = (overrides: Partial<TaskCompletion> = {}): TaskCompletion => ({
  id: buildUniqueId(),
  taskId: TASK_ID,
  occurrenceDate: "2027-01-04",
  completedAt: CREATED_AT,
  ...RECORD_DEFAULTS,
  ...overrides,
});

type ContextOptions = {
  goal?: Partial<Goal>;
  rule?: Partial<ScheduleRule>;
  amounts?: Record<number, number>;
  entries?: ProgressEntry[];
  today?: string;
  weekStart?: 0 | 1;
};

export const buildContext = (options: ContextOptions = {}): GoalContext => ({
  goal: buildGoal(options.goal),
  schedule: buildRule(options.rule),
  dailyTotals: sumEntriesByDay(options.entries ?? buildEntries(options.amounts ?? {})),
  today: options.today ?? "2027-01-14",
  weekStart: options.weekStart ?? 1,
});
