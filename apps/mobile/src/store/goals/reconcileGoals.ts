import {
  COMPLETION_ACHIEVEMENT,
  createMissingMilestones,
  type LocalDate,
  listEntryAchievements,
  type Milestone,
  type Timestamp,
} from "@inchstone/domain";
import type { DataState } from "../data/dataState";
import { mergeRecords } from "../data/mergeRecords";
import type { RecordResolver } from "../data/partitions";
import { type GoalSummary, listGoalSummaries } from "./goalSummary";

type ReconcileOptions = {
  today: LocalDate;
  now: Timestamp;
  /** The goals whose entries changed. */
  changedGoalIds: string[];
};

/** Keeps `updatedAt`, so what the app derives never wins over a user's edit on another device. */
const resolveDerivedRecord: RecordResolver = (incoming, stored) => ({
  ...incoming,
  isDirty: stored?.isDirty ?? true,
});

function listNewMilestones(
  data: DataState,
  summary: GoalSummary,
  options: ReconcileOptions,
): Milestone[] {
  const goalId = summary.goal.id;
  const achievements = options.changedGoalIds.includes(goalId)
    ? listEntryAchievements(summary, summary.stats)
    : [];
  if (summary.status === "completed") achievements.push(COMPLETION_ACHIEVEMENT);
  if (achievements.length === 0) return [];
  const existing = data.core.milestones.filter((milestone) => milestone.goalId === goalId);
  return createMissingMilestones(goalId, achievements, existing, options.now);
}

/** Refreshes each goal's stored `status` and grants the milestones that are due. */
export function reconcileGoals(data: DataState, options: ReconcileOptions): DataState {
  // The pages still to come may hold these milestones, already seen on another device.
  if (data.account.isPullIncomplete) return data;

  const summaries = listGoalSummaries(data.core, data.entries, options.today);
  const goals = summaries
    .filter(({ goal, status }) => goal.status !== status)
    .map(({ goal, status }) => ({ ...goal, status }));
  const milestones = summaries.flatMap((summary) => listNewMilestones(data, summary, options));
  return mergeRecords(data, { goals, milestones }, resolveDerivedRecord);
}
