import type { Hundredths } from "../amount/hundredths";
import { type DayIndex, type DayRange, toDayIndex } from "../date/dayIndex";
import { getDayTotal } from "../goal/dailyTotals";
import type { GoalContext } from "../goal/goalContext";
import { listInactiveRanges, overlapsAnyRange } from "../goal/goalStatus";
import { type GoalPeriod, listGoalPeriods, type PeriodStatus } from "../goal/periods";

export type GoalDot = "filled" | "hollow";

export type GoalDay = {
  day: DayIndex;
  /** The amount logged on this day. */
  total: Hundredths;
  period: GoalPeriod | null;
  isDue: boolean;
  /** How the goal counts in this day's completion. Null if it does not count. */
  status: PeriodStatus | null;
  dot: GoalDot | null;
};

function getDayStatus(
  period: GoalPeriod,
  day: DayIndex,
  countedTotal: Hundredths,
): PeriodStatus | null {
  if (period.segment.rule.kind === "weeklyCount") {
    return countedTotal >= period.segment.dailyTarget ? "met" : null;
  }
  return period.endDay === day ? period.status : null;
}

function getDot(
  period: GoalPeriod,
  status: PeriodStatus | null,
  hasProgress: boolean,
  isToday: boolean,
): GoalDot | null {
  if (status === "met") return "filled";
  if (period.segment.rule.kind !== "weeklyCount") return "hollow";
  return hasProgress || (isToday && period.status !== "met") ? "hollow" : null;
}

/** One item for each day of `range`. */
export function listGoalDays(context: GoalContext, range: DayRange): GoalDay[] {
  const today = toDayIndex(context.today);
  const inactiveRanges = listInactiveRanges(context.goal);
  const periods = listGoalPeriods(context, range);
  const goalDays: GoalDay[] = [];
  let periodIndex = 0;
  for (let day = range.startDay; day <= range.endDay; day++) {
    const total = getDayTotal(context.dailyTotals, day);
    const period = periods[periodIndex];
    if (!period || period.startDay > day) {
      goalDays.push({ day, total, period: null, isDue: false, status: null, dot: null });
      continue;
    }
    const countedTotal = day <= today ? total : 0;
    const isScheduled = period.segment.rule.kind === "weeklyCount" || period.endDay === day;
    const isDue = isScheduled && !overlapsAnyRange(inactiveRanges, day, day);
    const status = getDayStatus(period, day, countedTotal);
    const dot = isDue ? getDot(period, status, countedTotal > 0, day === today) : null;
    goalDays.push({ day, total, period, isDue, status, dot });
    if (period.endDay === day) periodIndex++;
  }
  return goalDays;
}
