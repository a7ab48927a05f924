import { toDayIndex, toLocalDate } from "../date/dayIndex";
import { getDateInZone } from "../date/timeZone";
import { deriveId } from "../deriveId";
import {
  type ChangeSet,
  EPOCH,
  type LocalDate,
  type Task,
  type TaskCompletion,
  type Timestamp,
} from "../records";
import {
  findOccurrence,
  getOneTimeDate,
  type TaskContext,
  type TaskOccurrence,
} from "./occurrences";
import { isRecurring, listTaskDueDays, type TaskRule } from "./recurrence";
import { findAnchorDate, hasSeriesEnded, resolveStartDate } from "./ruleStart";

/** The fields of a task that the user edits. */
export type TaskFields = TaskRule & Pick<Task, "id" | "title" | "dueTime">;

type TaskChanges = Pick<ChangeSet, "tasks" | "completions">;

/** The record, if one is needed, that gives an occurrence its `completedAt`. `EPOCH` skips it. */
export function planCompletion(
  context: TaskContext,
  { task, date, completedAt }: TaskOccurrence,
  now: Timestamp,
): TaskCompletion[] {
  if (completedAt === null) {
    const stored = context.getCompletionsOn(date).get(task.id);
    return stored ? [{ ...stored, deletedAt: now }] : [];
  }
  const id = deriveId(task.id, date);
  return [
    { id, taskId: task.id, occurrenceDate: date, completedAt, updatedAt: now, deletedAt: null },
  ];
}

/** Clears what the recurrence does not use, and resolves the start of a series. */
function normalizeFields(
  previous: Task | undefined,
  fields: TaskFields,
  today: LocalDate,
): TaskFields {
  if (!isRecurring(fields)) return { ...fields, recurWeekdays: [], recurrenceEndDate: null };
  const startDate = resolveStartDate(previous, fields, today) ?? today;
  return {
    ...fields,
    // Midnight can pass between validation and the save, and move the start past the end.
    dueDate: hasSeriesEnded(fields, startDate)
      ? fields.recurrenceEndDate
      : findAnchorDate(fields, startDate),
    recurWeekdays: fields.recurrence === "weekly" ? fields.recurWeekdays : [],
  };
}

/** The occurrences whose `completedAt` must change when `previous` becomes `task`. */
function listAffectedOccurrences(
  context: TaskContext,
  previous: Task,
  task: Task,
): TaskOccurrence[] {
  const date = getOneTimeDate(task);
  if (isRecurring(previous)) {
    if (isRecurring(task)) return [];
    // The remaining occurrence is done only if the series was completed on the chosen day.
    const isDone = task.dueDate !== null && findOccurrence(context, task, date)?.completedAt;
    return isDone ? [] : [{ task, date, completedAt: null }];
  }

  const previousDate = getOneTimeDate(previous);
  const completedAt = findOccurrence(context, previous, previousDate)?.completedAt ?? null;
  const moveCompletion = (nextDate: LocalDate): TaskOccurrence[] =>
    nextDate === previousDate
      ? []
      : [
          { task, date: previousDate, completedAt: null },
          { task, date: nextDate, completedAt },
        ];
  if (!isRecurring(task)) return moveCompletion(date);
  // The completion of an undated task joins the series on the day on which it was checked.
  return previous.dueDate === null && completedAt !== null
    ? moveCompletion(getDateInZone(Date.parse(completedAt), context.timeZone))
    : [];
}

/** Skips for the open occurrences between the stored `dueDate` and the start of the series. */
function listSkipsBeforeStart(
  context: TaskContext,
  task: Task,
  startDate: LocalDate,
): TaskOccurrence[] {
  return listTaskDueDays(task, { startDay: 0, endDay: toDayIndex(startDate) - 1 })
    .flatMap((day) => findOccurrence(context, task, toLocalDate(day)) ?? [])
    .filter(({ completedAt }) => completedAt === null)
    .map((occurrence) => ({ ...occurrence, completedAt: EPOCH }));
}

/** Creates a task, or edits `previous`. A one-time task stays done or open when its date changes. */
export function planTaskEdit(
  context: TaskContext,
  previous: Task | undefined,
  fields: TaskFields,
  now: Timestamp,
): TaskChanges {
  const task: Task = {
    ...normalizeFields(previous, fields, context.today),
    createdAt: previous?.createdAt ?? now,
    updatedAt: now,
    deletedAt: null,
  };
  const startDate = resolveStartDate(previous, fields, context.today);
  const affected = previous ? listAffectedOccurrences(context, previous, task) : [];
  if (startDate && !hasSeriesEnded(task, startDate))
    affected.push(...listSkipsBeforeStart(context, task, startDate));
  return {
    tasks: [task],
    completions: affected.flatMap((occurrence) => planCompletion(context, occurrence, now)),
  };
}

/** The id of the one-time copy that moving `occurrence` creates. Every device derives the same. */
export function getMovedCopyId(context: TaskContext, { task, date }: TaskOccurrence): string {
  let id = deriveId(task.id, date, "moved");
  // Rule changes can bring a moved occurrence back, and its first copy must not be overwritten.
  while (context.tasksById.has(id)) id = deriveId(id, "moved");
  return id;
}

/** Skips an occurrence of a series, and creates a one-time copy of it on `dueDate`. */
export function planSeriesMove(
  context: TaskContext,
  occurrence: TaskOccurrence,
  dueDate: LocalDate,
  now: Timestamp,
): TaskChanges {
  // The copy keeps the `createdAt` of the series, so every device stores it in the same partition.
  const copy: Task = {
    ...occurrence.task,
    id: getMovedCopyId(context, occurrence),
    dueDate,
    recurrence: "none",
    recurWeekdays: [],
    recurrenceEndDate: null,
  };
  return {
    tasks: [copy],
    completions: [
      ...planCompletion(context, { ...occurrence, completedAt: EPOCH }, now),
      ...planCompletion(context, { ...occurrence, task: copy, date: dueDate }, now),
    ],
  };
}

/** The completion of the copy is deleted with it, because another move would reuse `copyId`. */
export function planSeriesMoveUndo(
  context: TaskContext,
  occurrence: TaskOccurrence,
  copyId: string,
  now: Timestamp,
): TaskChanges {
  const restored = planCompletion(context, occurrence, now);
  const copy = context.tasksById.get(copyId);
  if (!copy) return { tasks: [], completions: restored };
  const openCopy = { task: copy, date: getOneTimeDate(copy), completedAt: null };
  return {
    tasks: [{ ...copy, deletedAt: now }],
    completions: [...restored, ...planCompletion(context, openCopy, now)],
  };
}
