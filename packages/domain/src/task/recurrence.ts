import { type DayIndex, type DayRange, MAX_DATE, toDayIndex } from "../date/dayIndex";
import type { LocalDate, Recurrence, ScheduleRule, Task } from "../records";
import { findNextDueDay } from "../schedule/findNextDueDay";
import { DAILY_RULE } from "../schedule/scheduleRule";

/** The fields that decide the days on which a task is due. */
export type TaskRule = Pick<Task, "dueDate" | "recurrence" | "recurWeekdays" | "recurrenceEndDate">;

/** The longest distance, in days, between two consecutive due days. */
const MAX_GAPS: Record<Recurrence, number> = {
  none: 0,
  daily: 1,
  weekly: 7,
  monthly: 31,
  yearly: 366,
};

export function isRecurring({ recurrence }: Pick<Task, "recurrence">): boolean {
  return recurrence !== "none";
}

function toScheduleRule({ recurrence, recurWeekdays }: TaskRule): ScheduleRule {
  switch (recurrence) {
    case "none":
    case "daily":
      return DAILY_RULE;
    case "weekly":
      return { ...DAILY_RULE, kind: "weekdays", weekdays: recurWeekdays };
    case "monthly":
      return { ...DAILY_RULE, kind: "interval", intervalN: 1, intervalUnit: "month" };
    case "yearly":
      return { ...DAILY_RULE, kind: "interval", intervalN: 12, intervalUnit: "month" };
  }
}

/** The first due day on or after `fromDay`, or null if the task has none left. */
export function findNextTaskDay(task: TaskRule, fromDay: DayIndex): DayIndex | null {
  if (task.dueDate === null) return null;
  const firstDay = toDayIndex(task.dueDate);
  const lastDay = isRecurring(task) ? toDayIndex(task.recurrenceEndDate ?? MAX_DATE) : firstDay;
  const day = findNextDueDay(toScheduleRule(task), firstDay, Math.max(fromDay, firstDay));
  return day <= lastDay ? day : null;
}

/** Applies the recurrence rule only: completions, skips and `deletedAt` are ignored. */
export function listTaskDueDays(task: TaskRule, range: DayRange): DayIndex[] {
  const dueDays: DayIndex[] = [];
  let day = findNextTaskDay(task, range.startDay);
  while (day !== null && day <= range.endDay) {
    dueDays.push(day);
    day = findNextTaskDay(task, day + 1);
  }
  return dueDays;
}

/** The last due day of a recurring task on or before `toDay`, or null if it has had none. */
export function findPreviousTaskDay(task: TaskRule, toDay: DayIndex): DayIndex | null {
  const endDay = Math.min(toDay, toDayIndex(task.recurrenceEndDate ?? MAX_DATE));
  const startDay = endDay - MAX_GAPS[task.recurrence];
  return listTaskDueDays(task, { startDay, endDay }).pop() ?? null;
}

export function isTaskDueOn({ task, date }: { task: TaskRule; date: LocalDate }): boolean {
  const day = toDayIndex(date);
  return findNextTaskDay(task, day) === day;
}
