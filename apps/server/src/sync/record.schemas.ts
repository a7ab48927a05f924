import { z } from "zod";
import {
  createAmountSchema,
  createFailFastListSchema,
  createNonBlankTextSchema,
  createTextSchema,
  idSchema,
  localDateSchema,
  localTimeSchema,
  timestampSchema,
  weekdaysSchema,
} from "./field.schemas.js";
import { scheduleRuleSchema } from "./schedule-rule.schemas.js";

const MAX_TARGET = 99_999_999;
const MAX_MILESTONE_THRESHOLD = 1000;
const MAX_GOAL_HISTORY_LENGTH = 2000;

const targetSchema = createAmountSchema(MAX_TARGET);
const entryAmountSchema = createAmountSchema(100_000);
const unitSchema = createNonBlankTextSchema(20);

const syncedFields = {
  id: idSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
};

function areDatesInOrder(first: string | null, last: string | null): boolean {
  return first === null || last === null || first <= last;
}

const dateRangeSchema = z
  .object({ startDate: localDateSchema, endDate: localDateSchema.nullable() })
  .refine(({ startDate, endDate }) => areDatesInOrder(startDate, endDate), {
    path: ["endDate"],
    error: "must be on or after startDate",
  });

const inactiveRangeSchema = dateRangeSchema.meta({ id: "InactiveRange" });

const goalRevisionSchema = z
  .object({ validThrough: localDateSchema, target: targetSchema, schedule: scheduleRuleSchema })
  .meta({ id: "GoalRevision" });

export const goalSchema = dateRangeSchema
  .safeExtend({
    ...syncedFields,
    name: createNonBlankTextSchema(60),
    icon: createNonBlankTextSchema(40),
    color: z.string().regex(/^#[0-9a-fA-F]{6}$/, "must be a color, as #rrggbb"),
    category: z.enum(["fitness", "learning", "health", "creativity", "other"]),
    customCategory: createNonBlankTextSchema(30).nullable(),
    unit: unitSchema,
    target: targetSchema,
    step: entryAmountSchema,
    scheduleId: idSchema,
    status: z.enum(["active", "completed", "archived"]),
    revisions: createFailFastListSchema(goalRevisionSchema, MAX_GOAL_HISTORY_LENGTH),
    inactiveRanges: createFailFastListSchema(inactiveRangeSchema, MAX_GOAL_HISTORY_LENGTH),
    createdAt: timestampSchema,
  })
  .meta({ id: "Goal" });

export const scheduleSchema = scheduleRuleSchema.safeExtend(syncedFields).meta({ id: "Schedule" });

export const progressEntrySchema = z
  .object({
    ...syncedFields,
    goalId: idSchema,
    date: localDateSchema,
    amount: entryAmountSchema,
    note: createTextSchema(200).nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: "ProgressEntry" });

export const reminderSchema = z
  .object({
    ...syncedFields,
    ownerType: z.enum(["goal", "task"]),
    ownerId: idSchema,
    time: localTimeSchema,
    weekdays: weekdaysSchema,
    enabled: z.boolean(),
  })
  .meta({ id: "Reminder" });

export const taskSchema = z
  .object({
    ...syncedFields,
    title: createNonBlankTextSchema(100),
    dueDate: localDateSchema.nullable(),
    dueTime: localTimeSchema.nullable(),
    recurrence: z.enum(["none", "daily", "weekly", "monthly", "yearly"]),
    recurWeekdays: weekdaysSchema,
    recurrenceEndDate: localDateSchema.nullable(),
    createdAt: timestampSchema,
  })
  .refine((task) => task.recurrence === "none" || task.dueDate !== null, {
    path: ["dueDate"],
    error: "is required for a recurring task",
  })
  .refine((task) => task.recurrence !== "weekly" || task.recurWeekdays.length > 0, {
    path: ["recurWeekdays"],
    error: "is required for a weekly task",
  })
  .refine((task) => areDatesInOrder(task.dueDate, task.recurrenceEndDate), {
    path: ["recurrenceEndDate"],
    error: "must be on or after dueDate",
  })
  .meta({ id: "Task" });

export const taskCompletionSchema = z
  .object({
    ...syncedFields,
    taskId: idSchema,
    occurrenceDate: localDateSchema,
    completedAt: timestampSchema,
  })
  .meta({ id: "TaskCompletion", description: "A `completedAt` at the epoch marks a skip." });

export const milestoneSchema = z
  .object({
    ...syncedFields,
    goalId: idSchema,
    type: z.enum(["streak", "total", "firstLog", "goalCompleted"]),
    threshold: z.int().min(1).max(MAX_MILESTONE_THRESHOLD),
    achievedAt: timestampSchema,
    seen: z.boolean(),
    totalAmount: createAmountSchema(MAX_MILESTONE_THRESHOLD * MAX_TARGET).optional(),
    totalUnit: unitSchema.optional(),
  })
  .meta({ id: "Milestone" });

export const settingsSchema = z
  .object({ tasksEnabled: z.boolean(), weekStart: z.literal([0, 1]), updatedAt: timestampSchema })
  .meta({ id: "Settings" });
