import {
  EPOCH,
  type Goal,
  type Milestone,
  type ProgressEntry,
  type Reminder,
  type Schedule,
  type Settings,
  type Task,
  type TaskCompletion,
  type Timestamp,
} from "@inchstone/domain";

/** `isDirty` is true while the server lacks this version of the record. */
export type Stored<T> = T & { isDirty: boolean };

/** Records that share one storage key, tombstones included. */
export type Partition<T> = readonly Stored<T>[];

/** Keyed by `YYYY-MM.NNN`: the month, then a sequence number that grows as partitions fill. */
export type Partitions<T> = Readonly<Record<string, Partition<T>>>;

export type AccountState = {
  /** The account that the records belong to. It is kept after sign-out. */
  userId: string | null;
  /** Null while signed out. */
  email: string | null;
  /** The email of a session that ended without a sign-out, until the next sign-in. */
  expiredEmail: string | null;
  /** The `since` of the next pull. It stays a string, because `Date` drops its microseconds. */
  cursor: string | null;
  lastSyncAt: Timestamp | null;
  /** True between the pages of a pull, when a goal's history may be partial. */
  isPullIncomplete: boolean;
};

/** Everything that is persisted on the phone. */
export type DataState = {
  core: {
    goals: Partition<Goal>;
    schedules: Partition<Schedule>;
    reminders: Partition<Reminder>;
    milestones: Partition<Milestone>;
    settings: Stored<Settings>;
  };
  /** By goal id, then by the month of `createdAt`. */
  entries: Readonly<Record<string, Partitions<ProgressEntry>>>;
  /** By the month of `createdAt`. */
  tasks: Partitions<Task>;
  /** By the month of `occurrenceDate`. */
  completions: Partitions<TaskCompletion>;
  account: AccountState;
  /** Belongs to this phone and is never synced. */
  device: {
    /** True from a denied permission request until the offer to turn reminders on is made. */
    isReminderOfferPending: boolean;
  };
};

export const INITIAL_DATA: DataState = {
  core: {
    goals: [],
    schedules: [],
    reminders: [],
    milestones: [],
    settings: { tasksEnabled: false, weekStart: 1, updatedAt: EPOCH, isDirty: false },
  },
  entries: {},
  tasks: {},
  completions: {},
  account: {
    userId: null,
    email: null,
    expiredEmail: null,
    cursor: null,
    lastSyncAt: null,
    isPullIncomplete: false,
  },
  device: { isReminderOfferPending: false },
};

export function omitDirtyFlag<T extends { isDirty: boolean }>({
  isDirty,
  ...record
}: T): Omit<T, "isDirty"> {
  return record;
}
