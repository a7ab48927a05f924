import {
  getDayOfMonth,
  hasSeriesEnded,
  isOverdue,
  isRecurring,
  isUndated,
  type LocalDate,
  type Recurrence,
  type Task,
  type TaskOccurrence,
  type TaskRule,
  toDayIndex,
  type WeekStart,
} from "@inchstone/domain";
import type { Formatter } from "../../format/createFormatter";
import { joinDetails } from "../../format/joinDetails";
import { formatMonthDay, formatWeekdays } from "../../format/scheduleText";

export const RECURRENCE_LABELS: Record<Recurrence, string> = {
  none: "Never",
  daily: "Daily",
  weekly: "Weekly",
  monthly: "Monthly",
  yearly: "Yearly",
};

/** Follows "repeats": "every Thursday", "on the 1st of each month". */
export function describeRecurrence(
  formatter: Formatter,
  { recurrence, recurWeekdays, dueDate }: TaskRule,
  weekStart: WeekStart,
): string {
  if (recurrence === "none" || dueDate === null) return "never";
  switch (recurrence) {
    case "daily":
      return "every day";
    case "weekly": {
      const [weekday, ...otherWeekdays] = recurWeekdays;
      return weekday !== undefined && otherWeekdays.length === 0
        ? `every ${formatter.formatWeekday(weekday, "long")}`
        : `every ${formatWeekdays(formatter, recurWeekdays, weekStart)}`;
    }
    case "monthly":
      return `on the ${formatMonthDay(getDayOfMonth(toDayIndex(dueDate)))} of each month`;
    case "yearly":
      return `every ${formatter.formatDateFields(dueDate, { month: "long", day: "numeric" })}`;
  }
}

/** "Every Thursday · until Mar 4". Undefined for a one-time task. */
export function describeSeries(
  formatter: Formatter,
  task: Task,
  weekStart: WeekStart,
  today: LocalDate,
): string | undefined {
  if (!isRecurring(task)) return undefined;
  const phrase = describeRecurrence(formatter, task, weekStart);
  const endWord = hasSeriesEnded(task, today) ? "ended" : "until";
  return joinDetails(
    phrase.charAt(0).toUpperCase() + phrase.slice(1),
    task.recurrenceEndDate && `${endWord} ${formatter.formatInlineDate(task.recurrenceEndDate)}`,
  );
}

/** For a row under its own day: "2:30 PM · Weekly". */
export function describeOnDay(
  { formatTime }: Formatter,
  occurrence: TaskOccurrence,
  today: LocalDate,
): string {
  const { task } = occurrence;
  return joinDetails(
    isOverdue(occurrence, today) && "Overdue",
    task.dueTime && formatTime(task.dueTime),
    isRecurring(task) && RECURRENCE_LABELS[task.recurrence],
  );
}

/** For a row of today's list, which names the date of an earlier day: "Overdue · Jan 12". */
export function describeOnToday(
  formatter: Formatter,
  occurrence: TaskOccurrence,
  today: LocalDate,
): string {
  const { task, date } = occurrence;
  if (date === today || isUndated(occurrence)) return describeOnDay(formatter, occurrence, today);
  return joinDetails(
    isOverdue(occurrence, today) && "Overdue",
    isRecurring(task) && RECURRENCE_LABELS[task.recurrence],
    formatter.formatDate(date),
  );
}

/** "Tomorrow · 2:30 PM" */
export function describeDueDate(
  { formatRelativeDate, formatTime }: Formatter,
  occurrence: TaskOccurrence,
): string {
  const { task, date } = occurrence;
  return joinDetails(
    !isUndated(occurrence) && formatRelativeDate(date),
    task.dueTime && formatTime(task.dueTime),
  );
}
