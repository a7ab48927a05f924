import { addDays, type DayIndex, type DayRange, MAX_DATE, toDayIndex } from "../date/dayIndex";
import type { Goal, GoalStatus, LocalDate } from "../records";

export function deriveGoalStatus(goal: Goal, today: LocalDate): GoalStatus {
  if (goal.inactiveRanges.some((range) => range.endDate === null)) return "archived";
  return goal.endDate !== null && today > goal.endDate ? "completed" : "active";
}

/** Archives the goal from `today` on. */
export function openInactiveRange(goal: Goal, today: LocalDate): Goal {
  if (deriveGoalStatus(goal, today) === "archived") return goal;
  return { ...goal, inactiveRanges: [...goal.inactiveRanges, { startDate: today, endDate: null }] };
}

/** Restores the goal from `today` on. A range that would cover no day is removed. */
export function closeInactiveRange(goal: Goal, today: LocalDate): Goal {
  const inactiveRanges = goal.inactiveRanges
    .map((range) => ({ ...range, endDate: range.endDate ?? addDays(today, -1) }))
    .filter((range) => range.startDate <= range.endDate);
  return { ...goal, inactiveRanges };
}

export function listInactiveRanges(goal: Pick<Goal, "inactiveRanges">): DayRange[] {
  return goal.inactiveRanges.map(({ startDate, endDate }) => ({
    startDay: toDayIndex(startDate),
    endDay: toDayIndex(endDate ?? MAX_DATE),
  }));
}

export function overlapsAnyRange(
  ranges: DayRange[],
  startDay: DayIndex,
  endDay: DayIndex,
): boolean {
  return ranges.some((range) => range.startDay <= endDay && range.endDay >= startDay);
}
