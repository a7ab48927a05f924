import {
  addDays,
  COMPLETION_ACHIEVEMENT,
  createMissingMilestones,
  EPOCH,
  listEntryAchievements,
  type Milestone,
  type Timestamp,
  toInstant,
} from "@inchstone/domain";
import { weakMapMemoize } from "@reduxjs/toolkit";
import type { DataState } from "../data/dataState";
import { mergeRecords } from "../data/mergeRecords";
import type { RecordResolver } from "../data/partitions";
import { groupBy } from "../groupBy";
import type { ClockState } from "../storeTypes";
import { type GoalSummary, listGoalSummaries } from "./goalSummary";

type ReconcileOptions = ClockState & {
  now: Timestamp;
  /** The goals whose entries changed. */
  changedGoalIds: string[];
};

/** Keeps `updatedAt`, so what the app derives never wins over a user's edit on another device. */
const resolveDerivedRecord: RecordResolver = (incoming, stored) => ({
  ...incoming,
  isDirty: stored?.isDirty ?? true,
});

/** Memoized, because every save looks up the milestones of every completed goal. */
const groupMilestones = weakMapMemoize(
  (milestones: readonly Milestone[]): Map<string, Milestone[]> =>
    groupBy(milestones, ({ goalId }) => goalId),
);

/** Signed in, this waits for a sync after the end date: another device may have extended the goal. */
function findCompletionTime(
  { account }: DataState,
  { goal, status }: GoalSummary,
  timeZone: string,
): Timestamp | null {
  if (status !== "completed" || goal.endDate === null) return null;
  const completedAt = new Date(
    toInstant(addDays(goal.endDate, 1), "00:00", timeZone),
  ).toISOString();
  return account.email === null || (account.lastSyncAt ?? EPOCH) >= completedAt
    ? completedAt
    : null;
}

function listNewMilestones(
  data: DataState,
  summary: GoalSummary,
  { now, timeZone, changedGoalIds }: ReconcileOptions,
): Milestone[] {
  const goalId = summary.goal.id;
  const achievements = changedGoalIds.includes(goalId)
    ? listEntryAchievements(summary, summary.stats)
    : [];
  const completedAt = findCompletionTime(data, summary, timeZone);
  if (achievements.length === 0 && !completedAt) return [];
  const existing = groupMilestones(data.core.milestones).get(goalId) ?? [];
  return [
    ...createMissingMilestones(goalId, achievements, existing, now),
    ...(completedAt
      ? createMissingMilestones(goalId, [COMPLETION_ACHIEVEMENT], existing, completedAt)
      : []),
  ];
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
