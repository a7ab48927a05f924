import { type DayIndex, toDayIndex, toLocalDate } from "../date/dayIndex";
import { getDayOfMonth } from "../date/month";
import type { LocalDate } from "../records";
import { findNextTaskDay, findPreviousTaskDay, isRecurring, type TaskRule } from "./recurrence";

function hasSameWeekdays(first: TaskRule, second: TaskRule): boolean {
  return (
    first.recurWeekdays.length === second.recurWeekdays.length &&
    first.recurWeekdays.every((weekday) => second.recurWeekdays.includes(weekday))
  );
}

export function hasSeriesEnded({ recurrenceEndDate }: TaskRule, today: LocalDate): boolean {
  return recurrenceEndDate !== null && recurrenceEndDate < today;
}

/** Resuming an ended series counts as a new rule, because the days since its end were not due. */
function isNewRule(previous: TaskRule, next: TaskRule, today: LocalDate): boolean {
  return (
    previous.recurrence !== next.recurrence ||
    previous.dueDate !== next.dueDate ||
    (next.recurrence === "weekly" && !hasSameWeekdays(previous, next)) ||
    (hasSeriesEnded(previous, today) && !hasSeriesEnded(next, today))
  );
}

function followsDueDate({ recurrence }: TaskRule): boolean {
  return recurrence === "monthly" || recurrence === "yearly";
}

/**
 * The `dueDate` to store for a series that starts on `startDate`. If a short month moved that
 * occurrence to its last day, this is the latest earlier one on the rule's own day of the month.
 */
export function findAnchorDate(rule: TaskRule, startDate: LocalDate): LocalDate {
  if (!followsDueDate(rule) || rule.dueDate === null) return startDate;
  const dayOfMonth = getDayOfMonth(toDayIndex(rule.dueDate));
  let day: DayIndex | null = toDayIndex(startDate);
  while (day !== null && getDayOfMonth(day) !== dayOfMonth) {
    day = findPreviousTaskDay({ ...rule, recurrenceEndDate: null }, day - 1);
  }
  return day === null ? startDate : toLocalDate(day);
}

/**
 * The first possible date when `previous` is edited into `next`. A new recurrence rule starts today
 * at the earliest, so it adds no missed days. `previous` is undefined for a new task.
 */
export function resolveStartDate(
  previous: TaskRule | undefined,
  next: TaskRule,
  today: LocalDate,
): LocalDate | null {
  if (!isRecurring(next)) return next.dueDate;
  const dueDate = next.dueDate ?? today;
  if (!previous || dueDate >= today || !isNewRule(previous, next, today)) return dueDate;
  const day = followsDueDate(next)
    ? findNextTaskDay({ ...next, recurrenceEndDate: null }, toDayIndex(today))
    : null;
  return day === null ? today : toLocalDate(day);
}
