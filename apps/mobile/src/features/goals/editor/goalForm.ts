import {
  addDays,
  DAILY_RULE,
  type GoalCategory,
  type LocalDate,
  MAX_AMOUNT,
  MAX_TARGET,
  normalizeRule,
  type ScheduleRule,
  TEXT_LIMITS,
  toDayIndex,
} from "@inchstone/domain";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { createAmountSchema, createTextSchema } from "../../../components/form/fieldSchemas";
import type { Formatter } from "../../../format/createFormatter";
import { PRESET_UNITS } from "../../../format/units";
import type { GoalSummary } from "../../../store/goals/goalSummary";
import type { GoalInput } from "../../../store/goals/goalThunks";
import type { ReminderInput } from "../../../store/reminders/reminderRecords";
import { GOAL_COLORS } from "../../../theme/tokens";
import type { GoalTemplate } from "../goalTemplates";

export type GoalFormValues = {
  id: string;
  scheduleId: string;
  name: string;
  icon: string;
  color: string;
  /** Null until one is chosen. It is saved as `other`. */
  category: GoalCategory | null;
  customCategory: string;
  /** Null selects `customUnit`. */
  presetUnit: string | null;
  customUnit: string;
  target: string;
  step: string;
  rule: ScheduleRule;
  startDate: LocalDate;
  endDate: LocalDate | null;
  reminders: ReminderInput[];
  appliesToPast: boolean;
};

export type GoalForm = UseFormReturn<GoalFormValues, unknown, GoalInput>;

const { indigo, emerald, orange, sky, rose, violet, teal, amber } = GOAL_COLORS;
/** Consecutive colours are far apart in hue. */
const DEFAULT_COLORS = [indigo, emerald, orange, sky, rose, violet, teal, amber];

/** A new goal needs only a name: it is 1 session every day. */
export function createDefaultTemplate(goalCount: number): GoalTemplate {
  const color = (DEFAULT_COLORS[goalCount % DEFAULT_COLORS.length] ?? indigo).light;
  return {
    name: "",
    icon: "target",
    color,
    category: "other",
    unit: "sessions",
    target: 1,
    step: 1,
    rule: DAILY_RULE,
  };
}

/** Runs a completed goal for its original length again, from today. */
export function getExtendedEndDate({ goal, today }: GoalSummary): LocalDate {
  return addDays(today, toDayIndex(goal.endDate ?? today) - toDayIndex(goal.startDate));
}

export function toFormValues(
  formatter: Formatter,
  { fields, rule, reminders, appliesToPast }: GoalInput,
): GoalFormValues {
  const { id, scheduleId, name, icon, color, category, customCategory, unit, startDate, endDate } =
    fields;
  const isPresetUnit = PRESET_UNITS.includes(unit);
  return {
    id,
    scheduleId,
    name,
    icon,
    color,
    category: category === "other" && !customCategory ? null : category,
    customCategory: customCategory ?? "",
    presetUnit: isPresetUnit ? unit : null,
    customUnit: isPresetUnit ? "" : unit,
    target: formatter.formatAmountInput(fields.target),
    step: formatter.formatAmountInput(fields.step),
    rule: normalizeRule(rule),
    startDate,
    endDate,
    reminders,
    appliesToPast,
  };
}

/** Rules that span fields read `values`, so that every error is reported in one pass. */
export function createGoalSchema(
  formatter: Formatter,
  values: GoalFormValues,
): z.ZodType<GoalInput, GoalFormValues> {
  return z
    .object({
      id: z.string(),
      scheduleId: z.string(),
      name: createTextSchema(TEXT_LIMITS.goalName).min(1, "Give your goal a name"),
      icon: z.string(),
      color: z.string(),
      category: z.custom<GoalCategory | null>(),
      customCategory:
        values.category === "other" ? createTextSchema(TEXT_LIMITS.category) : z.string(),
      presetUnit: z.string().nullable(),
      customUnit: values.presetUnit
        ? z.string()
        : createTextSchema(TEXT_LIMITS.unit).min(1, "Enter a unit, such as km or glasses"),
      target: createAmountSchema(formatter, MAX_TARGET),
      step: createAmountSchema(formatter, MAX_AMOUNT),
      rule: z.custom<ScheduleRule>(),
      startDate: z.string(),
      endDate: z
        .string()
        .refine(
          (endDate) => endDate >= values.startDate,
          "Choose an end date on or after the start",
        )
        .nullable(),
      reminders: z.custom<ReminderInput[]>(),
      appliesToPast: z.boolean(),
    })
    .transform(
      ({
        category,
        customCategory,
        presetUnit,
        customUnit,
        rule,
        reminders,
        appliesToPast,
        ...fields
      }) => ({
        fields: {
          ...fields,
          category: category ?? "other",
          customCategory: category === "other" && customCategory ? customCategory : null,
          unit: presetUnit ?? customUnit,
        },
        rule,
        reminders,
        appliesToPast,
      }),
    );
}
