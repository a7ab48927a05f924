import { toDayIndex, toLocalDate } from "../date/dayIndex";
import { getDayOfMonth } from "../date/month";
import type { LocalDate } from "../records";
import { findNextTaskDay, isRecurring, type TaskRule } from "./recurrence";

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

/** The first due date from `today` on that has the day of the month of `dueDate`. */
function findNextAnchorDate(rule: TaskRule, dueDate: LocalDate, today: LocalDate): LocalDate {
  const endlessRule = { ...rule, recurrenceEndDate: null };
  const dayOfMonth = getDayOfMonth(toDayIndex(dueDate));
  let day = findNextTaskDay(endlessRule, toDayIndex(today));
  while (day !== null && getDayOfMonth(day) !== dayOfMonth) {
    day = findNextTaskDay(endlessRule, day + 1);
  }
  return day === null ? today : toLocalDate(day);
}

/**
 * The `dueDate` to store when `previous` is edited into `next`. A new recurrence rule starts today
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
  const followsDueDate = next.recurrence === "monthly" || next.recurrence === "yearly";
  return followsDueDate ? findNextAnchorDate(next, dueDate, today) : today;
}
