import {
  type DayIndex,
  getMonthRange,
  type LocalDate,
  listDayOccurrences,
  listOccurrences,
  listTodayOccurrences,
  type MonthIndex,
  toDayIndex,
} from "@inchstone/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectTasksEnabled } from "../settings";
import type { RootState } from "../storeTypes";
import { selectTaskContext } from "./taskContext";

export const selectTodayOccurrences = createSelector([selectTaskContext], listTodayOccurrences);

export const selectDayOccurrences = createSelector(
  [selectTaskContext, (_state: RootState, date: LocalDate) => date],
  listDayOccurrences,
);

/** The days of `month` that have a task dot. Empty while tasks mode is off. */
export const selectTaskDays = createSelector(
  [selectTaskContext, selectTasksEnabled, (_state: RootState, month: MonthIndex) => month],
  (context, tasksEnabled, month): ReadonlySet<DayIndex> => {
    const occurrences = tasksEnabled ? listOccurrences(context, getMonthRange(month)) : [];
    return new Set(occurrences.map(({ date }) => toDayIndex(date)));
  },
);
