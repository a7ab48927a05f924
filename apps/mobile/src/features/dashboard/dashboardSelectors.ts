import {
  type DayCompletion,
  getWeekRange,
  isCumulativeRule,
  listDayCompletions,
  toDayIndex,
} from "@inchstone/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectToday } from "../../store/clockSlice";
import { selectGoalSummaries } from "../../store/goals/goalSelectors";
import type { GoalSummary } from "../../store/goals/goalSummary";
import { selectWeekStart } from "../../store/settings";

type DashboardGoals = {
  goalCount: number;
  dueToday: GoalSummary[];
  /** Monthly and yearly goals whose due day is still ahead. */
  comingUp: GoalSummary[];
};

function isComingUp({ status, isDueToday, currentPeriod }: GoalSummary): boolean {
  return (
    status === "active" &&
    !isDueToday &&
    currentPeriod !== null &&
    isCumulativeRule(currentPeriod.segment.rule)
  );
}

export const selectDashboardGoals = createSelector(
  [selectGoalSummaries],
  (summaries): DashboardGoals => ({
    goalCount: summaries.length,
    dueToday: summaries.filter(({ status, isDueToday }) => status === "active" && isDueToday),
    comingUp: summaries.filter(isComingUp),
  }),
);

export const selectWeekStrip = createSelector(
  [selectGoalSummaries, selectToday, selectWeekStart],
  (summaries, today, weekStart): DayCompletion[] =>
    listDayCompletions(summaries, getWeekRange(toDayIndex(today), weekStart)),
);
