import { type DayRange, toDayIndex } from "@inchstone/domain";
import type { GoalSummary } from "../../../store/goals/goalSummary";

/** The days that the charts can page through. They open on its last day. */
export function getHistoryRange({ goal, status, dailyTotals, today }: GoalSummary): DayRange {
  const lastDate = {
    active: today,
    completed: goal.endDate,
    archived: goal.inactiveRanges.at(-1)?.startDate,
  }[status];
  const endDay = Math.min(
    Math.max(toDayIndex(lastDate ?? today), dailyTotals.endDay),
    toDayIndex(today),
  );
  return { startDay: Math.min(toDayIndex(goal.startDate), dailyTotals.startDay, endDay), endDay };
}
