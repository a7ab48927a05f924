import { type Hundredths, toHundredths } from "../amount/hundredths";
import { type DayRange, MAX_DATE, toDayIndex } from "../date/dayIndex";
import type { ScheduleRule } from "../records";
import { getRequiredDayCount } from "../schedule/scheduleRule";
import type { GoalPlan } from "./goalContext";

/** Consecutive days of a goal that one target and one schedule judge. */
export type RuleSegment = DayRange & {
  rule: ScheduleRule;
  target: Hundredths;
  /** What one day must reach to count toward a `weeklyCount` week. */
  dailyTarget: Hundredths;
};

export function calculateDailyTarget(target: number, rule: ScheduleRule): Hundredths {
  return Math.ceil(toHundredths(target) / getRequiredDayCount(rule));
}

/** Splits the days from `startDate` to `endDate` at the goal's revisions, oldest first. */
export function listRuleSegments({ goal, schedule }: GoalPlan): RuleSegment[] {
  const lastDay = toDayIndex(goal.endDate ?? MAX_DATE);
  const currentValues = { validThrough: MAX_DATE, target: goal.target, schedule };
  const segments: RuleSegment[] = [];
  let startDay = toDayIndex(goal.startDate);
  for (const revision of [...goal.revisions, currentValues]) {
    const endDay = Math.min(toDayIndex(revision.validThrough), lastDay);
    if (endDay < startDay) continue;
    segments.push({
      startDay,
      endDay,
      rule: revision.schedule,
      target: toHundredths(revision.target),
      dailyTarget: calculateDailyTarget(revision.target, revision.schedule),
    });
    startDay = endDay + 1;
  }
  return segments;
}
