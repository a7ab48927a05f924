import {
  type ChangeSet,
  closeInactiveRange,
  type Goal,
  type GoalContext,
  normalizeRule,
  openInactiveRange,
  planRuleChange,
  type ScheduleRule,
  type Timestamp,
} from "@inchstone/domain";
import { saveRecords } from "../data/saveRecords";
import { buildReminderChanges, type ReminderInput } from "../reminders/reminderRecords";
import type { AppThunk, RootState } from "../storeTypes";
import { selectGoalSummary } from "./goalSelectors";
import type { GoalSummary, ScheduledGoal } from "./goalSummary";

/** What the goal editor saves. */
export type GoalInput = {
  fields: Omit<
    Goal,
    "status" | "revisions" | "inactiveRanges" | "createdAt" | "updatedAt" | "deletedAt"
  >;
  rule: ScheduleRule;
  reminders: ReminderInput[];
  /** Rescores the whole history with the new target and schedule. */
  appliesToPast: boolean;
};

/** Saves both records from one `updatedAt`, so they win or lose a sync conflict together. */
function pairRecords({ goal, schedule }: ScheduledGoal): Partial<ChangeSet> {
  const { updatedAt } = goal.updatedAt > schedule.updatedAt ? goal : schedule;
  return { goals: [{ ...goal, updatedAt }], schedules: [{ ...schedule, updatedAt }] };
}

function createRecords({ fields, rule }: GoalInput, now: Timestamp): ScheduledGoal {
  const timestamps = { updatedAt: now, deletedAt: null };
  return {
    goal: {
      ...fields,
      status: "active",
      revisions: [],
      inactiveRanges: [],
      createdAt: now,
      ...timestamps,
    },
    schedule: { id: fields.scheduleId, ...normalizeRule(rule), ...timestamps },
  };
}

/** The goal as it would be after saving `input`. */
export function applyGoalInput(
  summary: GoalSummary,
  { fields, rule, appliesToPast }: GoalInput,
): GoalContext & ScheduledGoal {
  const plan = planRuleChange(summary, fields.target, rule);
  const revisions = appliesToPast && plan.effectiveDate ? [] : plan.revisions;
  return {
    ...summary,
    goal: { ...summary.goal, ...fields, revisions },
    schedule: { ...summary.schedule, ...normalizeRule(rule) },
  };
}

/** `original` is the goal as the editor loaded it. It is restored if another device deleted it since. */
export function saveGoal(input: GoalInput, original?: GoalSummary): AppThunk<Promise<void>> {
  return saveRecords((state, now) => {
    const summary = selectGoalSummary(state, input.fields.id) ?? original;
    const owner = { ownerType: "goal", ownerId: input.fields.id } as const;
    return {
      ...pairRecords(summary ? applyGoalInput(summary, input) : createRecords(input, now)),
      reminders: buildReminderChanges(state, owner, input.reminders, now),
    };
  });
}

function updateGoal(
  goalId: string,
  editGoal: (goal: Goal, state: RootState, now: Timestamp) => Goal,
): AppThunk<Promise<void>> {
  return saveRecords((state, now) => {
    const summary = selectGoalSummary(state, goalId);
    return summary
      ? pairRecords({ goal: editGoal(summary.goal, state, now), schedule: summary.schedule })
      : {};
  });
}

export function archiveGoal(goalId: string): AppThunk<Promise<void>> {
  return updateGoal(goalId, (goal, state) => openInactiveRange(goal, state.clock.today));
}

export function restoreGoal(goalId: string): AppThunk<Promise<void>> {
  return updateGoal(goalId, (goal, state) => closeInactiveRange(goal, state.clock.today));
}

/** Only the goal becomes a tombstone. Its other records are hidden through it. */
export function deleteGoal(goalId: string): AppThunk<Promise<void>> {
  return updateGoal(goalId, (goal, _state, now) => ({ ...goal, deletedAt: now }));
}

/** Completes the goals whose end date has passed. Every save does this; here nothing else is saved. */
export function completeEndedGoals(): AppThunk<Promise<void>> {
  return saveRecords(() => ({}));
}
