import { randomUUID } from "node:crypto";

export const EPOCH = "1970-01-01T00:00:00.000Z";
export const EARLIER = "2027-01-04T08:59:59.999Z";
const DEFAULT_TIME = "2027-01-04T09:00:00.000Z";
export const LATER = "2027-01-04T09:00:00.001Z";

function createBuilder<Fields>(fields: Fields) {
  return (overrides = {}) => ({
    id: randomUUID(),
    updatedAt: DEFAULT_TIME,
    deletedAt: null,
    ...fields,
    ...overrides,
  });
}

export function buildScheduleRule(overrides = {}) {
  return {
    kind: "daily",
    timesPerWeek: null,
    weekdays: [],
    monthDays: [],
    yearMonth: null,
    yearDay: null,
    intervalN: null,
    intervalUnit: null,
    ...overrides,
  };
}

export const buildSchedule = createBuilder(buildScheduleRule());

export const buildGoal = createBuilder({
  name: "Read",
  icon: "book-open",
  color: "#0284c7",
  category: "learning",
  customCategory: null,
  unit: "pages",
  target: 10,
  step: 5,
  scheduleId: randomUUID(),
  startDate: "2027-01-04",
  endDate: null,
  status: "active",
  revisions: [],
  inactiveRanges: [],
  createdAt: DEFAULT_TIME,
});

export const buildEntry = createBuilder({
  goalId: randomUUID(),
  date: "2027-01-04",
  amount: 5,
  note: null,
  createdAt: DEFAULT_TIME,
});

export const buildReminder = createBuilder({
  ownerType: "goal",
  ownerId: randomUUID(),
  time: "18:00",
  weekdays: [],
  enabled: true,
});

export const buildTask = createBuilder({
  title: "Water the plants",
  dueDate: null,
  dueTime: null,
  recurrence: "none",
  recurWeekdays: [],
  recurrenceEndDate: null,
  createdAt: DEFAULT_TIME,
});

export const buildCompletion = createBuilder({
  taskId: randomUUID(),
  occurrenceDate: "2027-01-04",
  completedAt: DEFAULT_TIME,
});

export const buildMilestone = createBuilder({
  goalId: randomUUID(),
  type: "streak",
  threshold: 7,
  achievedAt: DEFAULT_TIME,
  seen: false,
});

export const BUILDERS = {
  goals: buildGoal,
  schedules: buildSchedule,
  entries: buildEntry,
  reminders: buildReminder,
  tasks: buildTask,
  completions: buildCompletion,
  milestones: buildMilestone,
};

export function buildSettings(overrides = {}) {
  return { tasksEnabled: false, weekStart: 1, updatedAt: DEFAULT_TIME, ...overrides };
}

export function buildList<Item>(length: number, buildItem: () => Item) {
  return Array.from({ length }, () => buildItem());
}

export function buildChangeSet(overrides = {}) {
  const emptyCollections = Object.keys(BUILDERS).map((name) => [name, []]);
  return { ...Object.fromEntries(emptyCollections), settings: null, ...overrides };
}

/** One record of each of the eight types. */
export function buildFullChangeSet(recordOverrides = {}, settingsOverrides = {}) {
  const collections = Object.entries(BUILDERS).map(([name, buildRecord]) => [
    name,
    [buildRecord(recordOverrides)],
  ]);
  return { ...Object.fromEntries(collections), settings: buildSettings(settingsOverrides) };
}
