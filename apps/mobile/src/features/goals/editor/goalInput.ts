import { isSameRule, type LocalDate, normalizeRule } from "@inchstone/domain";
import type { GoalSummary } from "../../../store/goals/goalSummary";
import type { GoalInput } from "../../../store/goals/goalThunks";
import { mergeEdits, mergeListEdits, type Versions } from "../../../store/mergeEdits";
import { listOwnerReminders, toReminderInput } from "../../../store/reminders/reminderRecords";
import type { RootState } from "../../../store/storeTypes";
import type { GoalTemplate } from "../goalTemplates";

export function createGoalInput(
  { rule, ...template }: GoalTemplate,
  startDate: LocalDate,
  generateId: () => string,
): GoalInput {
  const ids = { id: generateId(), scheduleId: generateId() };
  const fields = { ...template, ...ids, customCategory: null, startDate, endDate: null };
  return { fields, rule, reminders: [], appliesToPast: false };
}

export function readGoalInput(state: RootState, { goal, schedule }: GoalSummary): GoalInput {
  const reminders = listOwnerReminders(state, goal.id).map(toReminderInput);
  return { fields: goal, rule: normalizeRule(schedule), reminders, appliesToPast: false };
}

export function mergeGoalEdits({ initial, edited, latest }: Versions<GoalInput>): GoalInput {
  const pickVersions = <Key extends keyof GoalInput>(key: Key): Versions<GoalInput[Key]> => ({
    initial: initial[key],
    edited: edited[key],
    latest: latest[key],
  });
  return {
    fields: mergeEdits(pickVersions("fields"), [
      ["startDate", "endDate"],
      ["category", "customCategory"],
    ]),
    rule: isSameRule(initial.rule, edited.rule) ? latest.rule : edited.rule,
    reminders: mergeListEdits(pickVersions("reminders")),
    appliesToPast: edited.appliesToPast,
  };
}
