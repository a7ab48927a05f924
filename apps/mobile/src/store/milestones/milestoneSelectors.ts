import { compareMilestonePriority, compareStrings, type Milestone } from "@inchstone/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectGoalSummaries } from "../goals/goalSelectors";
import type { GoalSummary } from "../goals/goalSummary";
import type { RootState } from "../storeTypes";

export type GoalMilestone = { milestone: Milestone; summary: GoalSummary };

/** Newest first. */
const selectSortedMilestones = createSelector(
  [(state: RootState) => state.data.core.milestones],
  (milestones): Milestone[] =>
    milestones
      .filter((milestone) => !milestone.deletedAt)
      .sort(
        (first, second) =>
          compareStrings(second.achievedAt, first.achievedAt) ||
          compareMilestonePriority(first, second),
      ),
);

const selectUnseenMilestones = createSelector([selectSortedMilestones], (milestones): Milestone[] =>
  milestones.filter((milestone) => !milestone.seen).sort(compareMilestonePriority),
);

/** Omits the milestones of goals that are not visible. */
function joinGoals(milestones: Milestone[], summaries: GoalSummary[]): GoalMilestone[] {
  const summariesById = new Map(summaries.map((summary) => [summary.goal.id, summary]));
  return milestones.flatMap((milestone) => {
    const summary = summariesById.get(milestone.goalId);
    return summary ? [{ milestone, summary }] : [];
  });
}

export const selectMilestoneHistory = createSelector(
  [selectSortedMilestones, selectGoalSummaries],
  joinGoals,
);

export const selectGoalMilestones = createSelector(
  [selectSortedMilestones, (_state: RootState, goalId: string) => goalId],
  (milestones, goalId): Milestone[] =>
    milestones.filter((milestone) => milestone.goalId === goalId),
);

/** The milestone that titles the next celebration. */
export const selectNextCelebration = createSelector(
  [selectUnseenMilestones, selectGoalSummaries],
  (milestones, summaries): GoalMilestone | undefined => joinGoals(milestones, summaries)[0],
);
