import {
  findNextTaskDay,
  isRecurring,
  type LocalDate,
  type Recurrence,
  resolveStartDate,
  type Task,
  type TaskRule,
  TEXT_LIMITS,
  toDayIndex,
  toLocalDate,
} from "@inchstone/domain";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { createTextSchema } from "../../../components/form/fieldSchemas";
import type { Formatter } from "../../../format/createFormatter";
import type { TaskReminder } from "../../../store/tasks/taskReminder";
import type { TaskInput } from "../../../store/tasks/taskThunks";

export type TaskForm = UseFormReturn<TaskInput>;

/** A new task needs only a title. */
export function createBlankInput(id: string, dueDate: LocalDate): TaskInput {
  return {
    id,
    title: "",
    dueDate,
    dueTime: null,
    recurrence: "none",
    recurWeekdays: [],
    recurrenceEndDate: null,
    reminder: null,
  };
}

export function toTaskInput(task: Task, reminder: TaskReminder | null): TaskInput {
  const { id, title, dueDate, dueTime, recurrence, recurWeekdays, recurrenceEndDate } = task;
  return { id, title, dueDate, dueTime, recurrence, recurWeekdays, recurrenceEndDate, reminder };
}

/** The first due date of the series that saving `rule` gives, whatever its end date. */
export function findFirstDate(
  previous: TaskRule | undefined,
  rule: TaskRule,
  today: LocalDate,
): LocalDate | null {
  const dueDate = resolveStartDate(previous, rule, today);
  if (!isRecurring(rule) || dueDate === null) return null;
  const day = findNextTaskDay({ ...rule, dueDate, recurrenceEndDate: null }, toDayIndex(dueDate));
  return day === null ? null : toLocalDate(day);
}

/** Rules that span fields read `values`, so that every error is reported in one pass. */
export function createTaskSchema(
  { formatDate }: Formatter,
  values: TaskInput,
  firstDate: LocalDate | null,
): z.ZodType<TaskInput, TaskInput> {
  const endDateSchema = firstDate
    ? z
        .string()
        .refine(
          (endDate) => endDate >= firstDate,
          `Choose an end date on or after ${formatDate(firstDate)}, when it is first due`,
        )
    : z.string();
  return z.object({
    id: z.string(),
    // Pasted text can hold line breaks.
    title: z
      .string()
      .overwrite((title) => title.replace(/\s*[\r\n]\s*/g, " "))
      .pipe(createTextSchema(TEXT_LIMITS.taskTitle).min(1, "Give your task a title")),
    dueDate: z.string().nullable(),
    dueTime: z.string().nullable(),
    recurrence: z.custom<Recurrence>(),
    recurWeekdays: z
      .array(z.number())
      .min(values.recurrence === "weekly" ? 1 : 0, "Choose at least one day"),
    recurrenceEndDate: endDateSchema.nullable(),
    reminder: z
      .custom<TaskReminder | null>()
      .refine(
        (reminder) => !reminder?.enabled || values.dueDate !== null,
        "Choose a date, or turn the reminder off",
      ),
  });
}
