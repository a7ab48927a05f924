import {
  type DayIndex,
  type GoalDay,
  getMonthRange,
  listDays,
  listGoalDays,
  type MonthIndex,
} from "@inchstone/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectGoalSummaries } from "../../store/goals/goalSelectors";
import type { GoalSummary } from "../../store/goals/goalSummary";
import type { RootState } from "../../store/storeTypes";

export type DayGoal = { summary: GoalSummary; goalDay: GoalDay };

/** For each day of `month`, the goals that are due on it or have an entry on it. */
export const selectMonthGoals = createSelector(
  [selectGoalSummaries, (_state: RootState, month: MonthIndex) => month],
  (summaries, month): Map<DayIndex, DayGoal[]> => {
    const range = getMonthRange(month);
    const goalsByDay = new Map<DayIndex, DayGoal[]>(listDays(range).map((day) => [day, []]));
    for (const summary of summaries) {
      for (const goalDay of listGoalDays(summary, range)) {
        if (goalDay.isDue || goalDay.total > 0)
          goalsByDay.get(goalDay.day)?.push({ summary, goalDay });
      }
    }
    return goalsByDay;
  },
);
