import {
  getDefaultReminderTime,
  getWeekday,
  isRecurring,
  type LocalDate,
  toDayIndex,
} from "@inchstone/domain";
import type { TaskInput } from "../../../store/tasks/taskThunks";

/** The dates that the editor of an existing series was opened with. */
export type SeriesDates = { startDate: LocalDate | null; occurrenceDate: LocalDate };

/** A series that stops repeating falls on the opened occurrence, and gets its start back if it resumes. */
function deriveDueDate(
  previous: TaskInput,
  next: TaskInput,
  series: SeriesDates | null,
): LocalDate | null {
  if (!series || isRecurring(previous) === isRecurring(next)) return next.dueDate;
  const { startDate, occurrenceDate } = series;
  if (isRecurring(next)) return next.dueDate === occurrenceDate ? startDate : next.dueDate;
  return next.dueDate === startDate ? occurrenceDate : next.dueDate;
}

/** The default is the weekday of the date, and follows the date until other days are chosen. */
function deriveWeekdays(previous: TaskInput, next: TaskInput, today: LocalDate): number[] {
  if (next.recurWeekdays !== previous.recurWeekdays) return next.recurWeekdays;
  const getDueWeekday = ({ dueDate }: TaskInput): number =>
    getWeekday(toDayIndex(dueDate ?? today));
  const isDefault = previous.recurWeekdays.every((weekday) => weekday === getDueWeekday(previous));
  if (!isDefault) return next.recurWeekdays;
  return next.recurrence === "weekly" ? [getDueWeekday(next)] : [];
}

/** A reminder at its default time follows the due time. */
function deriveReminder(
  previous: TaskInput,
  { reminder, dueTime }: TaskInput,
): TaskInput["reminder"] {
  const isDefault = reminder?.time === getDefaultReminderTime(previous.dueTime);
  return reminder && isDefault ? { ...reminder, time: getDefaultReminderTime(dueTime) } : reminder;
}

/** The form's values after `change`, with the defaults that depend on the changed field. */
export function applyFieldChange(
  previous: TaskInput,
  change: Partial<TaskInput>,
  today: LocalDate,
  series: SeriesDates | null,
): TaskInput {
  const changed = { ...previous, ...change };
  const dueDate = deriveDueDate(previous, changed, series) ?? (isRecurring(changed) ? today : null);
  const next = { ...changed, dueDate };
  const hasSavedWeekdays = series !== null && previous.recurWeekdays.length > 0;
  return {
    ...next,
    recurWeekdays: hasSavedWeekdays ? next.recurWeekdays : deriveWeekdays(previous, next, today),
    reminder: deriveReminder(previous, next),
  };
}
