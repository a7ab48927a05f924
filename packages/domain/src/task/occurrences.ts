import { type DayIndex, type DayRange, listDays, toDayIndex, toLocalDate } from "../date/dayIndex";
import { EPOCH, type LocalDate, type Task, type TaskCompletion, type Timestamp } from "../records";
import {
  findNextTaskDay,
  findPreviousTaskDay,
  isRecurring,
  isTaskDueOn,
  listTaskDueDays,
} from "./recurrence";

/** What the task rules read. It holds no tombstones. */
export type TaskContext = {
  tasksById: ReadonlyMap<string, Task>;
  /** The completions and skips whose `occurrenceDate` is `date`, by task id. */
  getCompletionsOn(date: LocalDate): ReadonlyMap<string, TaskCompletion>;
  today: LocalDate;
  timeZone: string;
};

export type TaskOccurrence = {
  task: Task;
  /** The `occurrenceDate` of its completion. */
  date: LocalDate;
  /** Null while it is open. */
  completedAt: Timestamp | null;
};

/** The `occurrenceDate` of a one-time task: its `dueDate`, or else the UTC date of `createdAt`. */
export function getOneTimeDate(task: Task): LocalDate {
  return task.dueDate ?? task.createdAt.slice(0, 10);
}

/** Also true for a completed occurrence that a task kept when it became a one-time task. */
export function isSeriesOccurrence({ task, date }: TaskOccurrence): boolean {
  return isRecurring(task) || date !== getOneTimeDate(task);
}

/** False for an occurrence that exists only through its completion. */
export function isScheduled({ task, date }: Pick<TaskOccurrence, "task" | "date">): boolean {
  return isRecurring(task) ? isTaskDueOn({ task, date }) : date === getOneTimeDate(task);
}

/** Only a one-time task can be overdue. */
export function isOverdue({ task, completedAt }: TaskOccurrence, today: LocalDate): boolean {
  return !isRecurring(task) && completedAt === null && (task.dueDate ?? today) < today;
}

/** Null if `task` has no occurrence on `date`, or a skipped one. A one-time task ignores skips. */
export function findOccurrence(
  context: TaskContext,
  task: Task,
  date: LocalDate,
): TaskOccurrence | null {
  const completedAt = context.getCompletionsOn(date).get(task.id)?.completedAt;
  if (completedAt && completedAt !== EPOCH) return { task, date, completedAt };
  const isSkipped = completedAt === EPOCH && isRecurring(task);
  return !isSkipped && isScheduled({ task, date }) ? { task, date, completedAt: null } : null;
}

/** The first occurrence on or after `fromDay` that is neither done nor skipped. */
export function findNextOpenOccurrence(
  context: TaskContext,
  task: Task,
  fromDay: DayIndex,
): TaskOccurrence | null {
  let day = findNextTaskDay(task, fromDay);
  while (day !== null) {
    const occurrence = findOccurrence(context, task, toLocalDate(day));
    if (occurrence?.completedAt === null) return occurrence;
    day = findNextTaskDay(task, day + 1);
  }
  return null;
}

/** The occurrence on the last due day of a recurring task up to today. Null if that was skipped. */
export function findLatestOccurrence(context: TaskContext, task: Task): TaskOccurrence | null {
  const day = findPreviousTaskDay(task, toDayIndex(context.today));
  return day === null ? null : findOccurrence(context, task, toLocalDate(day));
}

/** The last occurrence of a series that was not skipped. */
function findFinalOccurrence(context: TaskContext, task: Task): TaskOccurrence | null {
  let day = findPreviousTaskDay(task, Number.POSITIVE_INFINITY);
  while (day !== null) {
    const occurrence = findOccurrence(context, task, toLocalDate(day));
    if (occurrence) return occurrence;
    day = findPreviousTaskDay(task, day - 1);
  }
  return null;
}

/**
 * The occurrence that stands for `task` where no date is given. For a series it is today's, else
 * the latest if still open, else the next open one, else the final one.
 */
export function findCurrentOccurrence(context: TaskContext, task: Task): TaskOccurrence | null {
  if (!isRecurring(task)) return findOccurrence(context, task, getOneTimeDate(task));
  const latest = findLatestOccurrence(context, task);
  if (latest && (latest.date === context.today || latest.completedAt === null)) return latest;
  return (
    findNextOpenOccurrence(context, task, toDayIndex(context.today)) ??
    findFinalOccurrence(context, task)
  );
}

/** Completed occurrences on `date` that their task's current rule omits. */
export function listUnscheduledOccurrences(
  context: TaskContext,
  date: LocalDate,
): TaskOccurrence[] {
  return [...context.getCompletionsOn(date).keys()].flatMap((taskId) => {
    const task = context.tasksById.get(taskId);
    return task && !isScheduled({ task, date }) ? (findOccurrence(context, task, date) ?? []) : [];
  });
}

/** What the calendar shows in `range`, unordered. A task without a date is not on it. */
export function listOccurrences(context: TaskContext, range: DayRange): TaskOccurrence[] {
  const scheduled = [...context.tasksById.values()].flatMap((task) =>
    listTaskDueDays(task, range).flatMap(
      (day) => findOccurrence(context, task, toLocalDate(day)) ?? [],
    ),
  );
  const unscheduled = listDays(range).flatMap((day) =>
    listUnscheduledOccurrences(context, toLocalDate(day)),
  );
  return [...scheduled, ...unscheduled];
}
