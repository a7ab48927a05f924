import {
  type Completion,
  calculateRecentCompletion,
  calculateWeekCompletion,
  type DayCompletion,
  type DayRange,
  getWeekRange,
  listDayCompletions,
  listUnitTotals,
  toDayIndex,
  type UnitTotal,
} from "@inchstone/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectToday } from "../../store/clockSlice";
import { selectGoalSummaries } from "../../store/goals/goalSelectors";
import type { GoalSummary } from "../../store/goals/goalSummary";
import { selectWeekStart } from "../../store/settings";
import type { RootState } from "../../store/storeTypes";

export type WeekStats = {
  week: DayRange;
  hasEarlierWeek: boolean;
  completion: Completion;
  previousRate: number | null;
  days: DayCompletion[];
  unitTotals: UnitTotal[];
};

type GoalRate = { summary: GoalSummary; rate: number | null };

/** `weekOffset` is 0 for this week and negative for earlier ones. */
export const selectWeekStats = createSelector(
  [
    selectGoalSummaries,
    selectToday,
    selectWeekStart,
    (_state: RootState, weekOffset: number) => weekOffset,
  ],
  (summaries, today, weekStart, weekOffset): WeekStats => {
    const week = getWeekRange(toDayIndex(today) + weekOffset * 7, weekStart);
    return {
      week,
      hasEarlierWeek: summaries.some(
        ({ goal, dailyTotals }) =>
          Math.min(toDayIndex(goal.startDate), dailyTotals.startDay) < week.startDay,
      ),
      completion: calculateWeekCompletion(summaries, week),
      previousRate: calculateWeekCompletion(summaries, getWeekRange(week.startDay - 1, weekStart))
        .rate,
      days: listDayCompletions(summaries, week),
      unitTotals: listUnitTotals(summaries, week),
    };
  },
);

/** Highest rate first. An inactive goal is listed only while the window has one of its periods. */
export const selectGoalRates = createSelector(
  [selectGoalSummaries, (_state: RootState, dayCount: number) => dayCount],
  (summaries, dayCount): GoalRate[] =>
    summaries
      .map((summary) => ({ summary, rate: calculateRecentCompletion(summary, dayCount).rate }))
      .filter(({ summary, rate }) => summary.status === "active" || rate !== null)
      .sort((first, second) => (second.rate ?? -1) - (first.rate ?? -1)),
);

export const selectLongestStreaks = createSelector(
  [selectGoalSummaries],
  (summaries): GoalSummary[] =>
    summaries
      .filter(({ stats }) => stats.bestStreak > 0)
      .sort((first, second) => second.stats.bestStreak - first.stats.bestStreak),
);
