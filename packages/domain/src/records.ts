/** A local calendar date, `YYYY-MM-DD`. */
export type LocalDate = string;
/** A local wall-clock time, `HH:mm`. */
export type LocalTime = string;
/** An ISO 8601 UTC datetime with milliseconds. String order equals time order. */
export type Timestamp = string;
/** 0 is Sunday, 1 is Monday. */
export type WeekStart = 0 | 1;

export const EPOCH: Timestamp = "1970-01-01T00:00:00.000Z";

export type SyncedRecord = {
  id: string;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
};

export type ScheduleKind = "daily" | "weeklyCount" | "weekdays" | "monthly" | "yearly" | "interval";
export type IntervalUnit = "day" | "week" | "month";

/** Fields that `kind` does not use are null or empty. */
export type ScheduleRule = {
  kind: ScheduleKind;
  timesPerWeek: number | null;
  /** 0 is Sunday. */
  weekdays: number[];
  /** 1 to 31, or -1 for the last day of the month. */
  monthDays: number[];
  /** 1 to 12. */
  yearMonth: number | null;
  yearDay: number | null;
  intervalN: number | null;
  intervalUnit: IntervalUnit | null;
};

export type Schedule = SyncedRecord & ScheduleRule;

export type GoalCategory = "fitness" | "learning" | "health" | "creativity" | "other";
export type GoalStatus = "active" | "completed" | "archived";

/** The target and schedule that judge every date up to and including `validThrough`. */
export type GoalRevision = { validThrough: LocalDate; target: number; schedule: ScheduleRule };

/** Archived days, both ends inclusive. `endDate` is null while the goal is archived. */
export type InactiveRange = { startDate: LocalDate; endDate: LocalDate | null };

export type Goal = SyncedRecord & {
  name: string;
  icon: string;
  color: string;
  category: GoalCategory;
  customCategory: string | null;
  unit: string;
  target: number;
  step: number;
  scheduleId: string;
  startDate: LocalDate;
  endDate: LocalDate | null;
  status: GoalStatus;
  /** Oldest first. */
  revisions: GoalRevision[];
  inactiveRanges: InactiveRange[];
  createdAt: Timestamp;
};

export type ProgressEntry = SyncedRecord & {
  goalId: string;
  date: LocalDate;
  amount: number;
  note: string | null;
  createdAt: Timestamp;
};

export type ReminderOwner = { ownerType: "goal" | "task"; ownerId: string };

export type Reminder = SyncedRecord &
  ReminderOwner & {
    time: LocalTime;
    /** Empty means every due day. */
    weekdays: number[];
    enabled: boolean;
  };

export type Recurrence = "none" | "daily" | "weekly" | "monthly" | "yearly";

export type Task = SyncedRecord & {
  title: string;
  /** For a recurring task, the first possible day. */
  dueDate: LocalDate | null;
  dueTime: LocalTime | null;
  recurrence: Recurrence;
  recurWeekdays: number[];
  recurrenceEndDate: LocalDate | null;
  createdAt: Timestamp;
};

export type TaskCompletion = SyncedRecord & {
  taskId: string;
  occurrenceDate: LocalDate;
  /** `EPOCH` marks a skipped occurrence. */
  completedAt: Timestamp;
};

export type MilestoneType = "streak" | "total" | "firstLog" | "goalCompleted";

export type Milestone = SyncedRecord & {
  goalId: string;
  type: MilestoneType;
  /** The streak length, the multiple of the target, or 1. */
  threshold: number;
  achievedAt: Timestamp;
  seen: boolean;
  /** The amount that a total milestone stood for when earned, so a new target cannot relabel it. */
  totalAmount?: number;
  totalUnit?: string;
};

export type Settings = {
  tasksEnabled: boolean;
  weekStart: WeekStart;
  /** `EPOCH` until the user changes a setting. */
  updatedAt: Timestamp;
};

export type RecordsByCollection = {
  goals: Goal;
  schedules: Schedule;
  entries: ProgressEntry;
  reminders: Reminder;
  tasks: Task;
  completions: TaskCompletion;
  milestones: Milestone;
};

export type CollectionName = keyof RecordsByCollection;

/** The shape of a sync payload and of an export. */
export type ChangeSet = { [Name in CollectionName]: RecordsByCollection[Name][] } & {
  settings: Settings | null;
};

/** Maximum lengths of user text, in code points. */
export const TEXT_LIMITS = { goalName: 60, category: 30, unit: 20, note: 200, taskTitle: 100 };
