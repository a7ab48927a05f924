import { type DayIndex, type DayRange, toDayIndex } from "../date/dayIndex";
import type { LocalDate } from "../records";
import { findNextDueDay } from "../schedule/findNextDueDay";
import type { GoalPlan } from "./goalContext";
import { listInactiveRanges } from "./goalStatus";
import { listRuleSegments } from "./ruleSegments";

/** The first `limit` due days in `range`. Archived days are not due. */
export function listDueDays(plan: GoalPlan, range: DayRange, limit: number): DayIndex[] {
  const originDay = toDayIndex(plan.goal.startDate);
  const inactiveRanges = listInactiveRanges(plan.goal);
  const dueDays: DayIndex[] = [];
  for (const segment of listRuleSegments(plan)) {
    let fromDay = Math.max(range.startDay, segment.startDay);
    while (dueDays.length < limit) {
      const day = findNextDueDay(segment.rule, originDay, fromDay);
      if (day > Math.min(range.endDay, segment.endDay)) break;
      const inactiveRange = inactiveRanges.find(
        ({ startDay, endDay }) => startDay <= day && day <= endDay,
      );
      if (!inactiveRange) dueDays.push(day);
      fromDay = (inactiveRange?.endDay ?? day) + 1;
    }
  }
  return dueDays;
}

export function isGoalDueOn({ date, ...plan }: GoalPlan & { date: LocalDate }): boolean {
  const day = toDayIndex(date);
  return listDueDays(plan, { startDay: day, endDay: day }, 1).length > 0;
}
