import { addDays, toDayIndex } from "../date/dayIndex";
import { toInstant } from "../date/timeZone";
import type { LocalDate, Task, Timestamp } from "../records";
import { compareStrings } from "../text/text";
import {
  findCurrentOccurrence,
  findLatestOccurrence,
  findNextOpenOccurrence,
  findOccurrence,
  isOverdue,
  isSeriesOccurrence,
  listOccurrences,
  listUnscheduledOccurrences,
  type TaskContext,
  type TaskOccurrence,
} from "./occurrences";
import { isRecurring } from "./recurrence";

export type TaskGroup = "overdue" | "upcoming" | "undated" | "repeating" | "done";

/** Sorts after every `LocalTime`. */
const END_OF_DAY = "24:00";

export function isUndated(occurrence: TaskOccurrence): boolean {
  return occurrence.task.dueDate === null && !isSeriesOccurrence(occurrence);
}

/** By date, time and creation, with undated tasks last. Checking a row never changes its position. */
function compareOccurrences(first: TaskOccurrence, second: TaskOccurrence): number {
  return (
    Number(isUndated(first)) - Number(isUndated(second)) ||
    compareStrings(first.date, second.date) ||
    compareStrings(first.task.dueTime ?? END_OF_DAY, second.task.dueTime ?? END_OF_DAY) ||
    compareStrings(first.task.createdAt, second.task.createdAt) ||
    compareStrings(first.task.id, second.task.id)
  );
}

export function listDayOccurrences(context: TaskContext, date: LocalDate): TaskOccurrence[] {
  const day = toDayIndex(date);
  return listOccurrences(context, { startDay: day, endDay: day }).sort(compareOccurrences);
}

function getStartOfDay(date: LocalDate, timeZone: string): Timestamp {
  return new Date(toInstant(date, "00:00", timeZone)).toISOString();
}

function findCandidateForToday(context: TaskContext, task: Task): TaskOccurrence | null {
  return isRecurring(task)
    ? findLatestOccurrence(context, task)
    : findCurrentOccurrence(context, task);
}

function isOverdueWhenOpen(occurrence: TaskOccurrence, today: LocalDate): boolean {
  return isOverdue({ ...occurrence, completedAt: null }, today);
}

/** Overdue tasks, the missed latest occurrence of each series, today's tasks, then undated ones. */
export function listTodayOccurrences(context: TaskContext): TaskOccurrence[] {
  const { today, timeZone } = context;
  const startOfToday = getStartOfDay(today, timeZone);
  const startOfTomorrow = getStartOfDay(addDays(today, 1), timeZone);

  function isListed(occurrence: TaskOccurrence): boolean {
    const { task, date, completedAt } = occurrence;
    const wasOpenToday =
      completedAt === null || (completedAt >= startOfToday && completedAt < startOfTomorrow);
    if (isUndated(occurrence)) return wasOpenToday;
    return date === today || (date < today && wasOpenToday && task.recurrence !== "daily");
  }

  const occurrences = [...context.tasksById.values()]
    .flatMap((task) => findCandidateForToday(context, task) ?? [])
    .filter(isListed)
    .concat(listUnscheduledOccurrences(context, today))
    .sort(compareOccurrences);
  return [
    ...occurrences.filter((occurrence) => isOverdueWhenOpen(occurrence, today)),
    ...occurrences.filter((occurrence) => !isOverdueWhenOpen(occurrence, today)),
  ];
}

function getTaskGroup(context: TaskContext, occurrence: TaskOccurrence): TaskGroup {
  const { task, completedAt } = occurrence;
  if (isRecurring(task)) {
    const hasOpenOccurrence =
      completedAt === null || findNextOpenOccurrence(context, task, toDayIndex(context.today));
    return hasOpenOccurrence ? "repeating" : "done";
  }
  if (completedAt !== null) return "done";
  if (isUndated(occurrence)) return "undated";
  return isOverdue(occurrence, context.today) ? "overdue" : "upcoming";
}

/**
 * One occurrence of every task, by group, with the latest completion first under `done`.
 * `pinned` holds occurrences, by task id, as they were before the user checked or unchecked them.
 * Such a row keeps its group and position until its task is edited.
 */
export function groupTasks(
  context: TaskContext,
  pinned: ReadonlyMap<string, TaskOccurrence>,
): Record<TaskGroup, TaskOccurrence[]> {
  const rows = [...context.tasksById.values()]
    .flatMap((task) => {
      const occurrence = pinned.get(task.id);
      const isPinned = occurrence?.task === task && findOccurrence(context, task, occurrence.date);
      return isPinned ? occurrence : (findCurrentOccurrence(context, task) ?? []);
    })
    .sort(compareOccurrences)
    .map((occurrence) => ({ ...occurrence, group: getTaskGroup(context, occurrence) }));

  function listGroup(group: TaskGroup): TaskOccurrence[] {
    const groupRows = rows.filter((row) => row.group === group);
    if (group === "done") {
      groupRows.sort((first, second) =>
        compareStrings(second.completedAt ?? "", first.completedAt ?? ""),
      );
    }
    return groupRows.flatMap(({ task, date }) => findOccurrence(context, task, date) ?? []);
  }

  return {
    overdue: listGroup("overdue"),
    upcoming: listGroup("upcoming"),
    undated: listGroup("undated"),
    repeating: listGroup("repeating"),
    done: listGroup("done"),
  };
}
