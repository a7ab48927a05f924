import type { GoalStatus } from "@inchstone/domain";
import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "../storeTypes";
import { type GoalSummary, listGoalSummaries } from "./goalSummary";

/** Every visible goal, archived and completed ones included, oldest first. */
export function selectGoalSummaries({ data, clock }: RootState): GoalSummary[] {
  return listGoalSummaries(data.core, data.entries, clock.today);
}

export function selectGoalSummary(
  state: RootState,
  goalId: string | undefined,
): GoalSummary | undefined {
  return selectGoalSummaries(state).find((summary) => summary.goal.id === goalId);
}

export const selectGoalsByStatus = createSelector(
  [selectGoalSummaries, (_state: RootState, status: GoalStatus) => status],
  (summaries, status): GoalSummary[] => summaries.filter((summary) => summary.status === status),
);
