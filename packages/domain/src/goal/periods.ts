import type { Hundredths } from "../amount/hundredths";
import { type DayIndex, type DayRange, getWeekRange, toDayIndex } from "../date/dayIndex";
import { findNextDueDay } from "../schedule/findNextDueDay";
import { getRequiredDayCount, isCumulativeRule } from "../schedule/scheduleRule";
import { getDayTotal } from "./dailyTotals";
import type { GoalContext } from "./goalContext";
import { listInactiveRanges, overlapsAnyRange } from "./goalStatus";
import { listRuleSegments, type RuleSegment } from "./ruleSegments";

/** `met` extends a streak and `missed` resets it. An `upcoming` period has not begun. */
export type PeriodStatus = "met" | "exempt" | "open" | "missed" | "upcoming";

export type GoalPeriod = DayRange & {
  segment: RuleSegment;
  status: PeriodStatus;
  /** The amount logged in the period up to today. */
  total: Hundredths;
  /** The days up to today that reach `segment.dailyTarget`. */
  qualifyingDayCount: number;
};

type PeriodVisitor = (startDay: DayIndex, endDay: DayIndex) => void;

/** Calls `visit` with the bounds of each period of `segment` that overlaps `range`. */
function visitPeriodBounds(
  context: GoalContext,
  segment: RuleSegment,
  range: DayRange,
  visit: PeriodVisitor,
): void {
  const { rule } = segment;
  const originDay = toDayIndex(context.goal.startDate);
  const firstDay = Math.max(range.startDay, segment.startDay);
  const lastDay = Math.min(range.endDay, segment.endDay);
  if (firstDay > lastDay) return;

  if (rule.kind === "weeklyCount") {
    for (let day = getWeekRange(firstDay, context.weekStart).startDay; day <= lastDay; day += 7) {
      visit(Math.max(day, segment.startDay), Math.min(day + 6, segment.endDay));
    }
  } else if (isCumulativeRule(rule)) {
    // The period that contains `firstDay` began at most one month or year earlier.
    let startDay = Math.max(firstDay - (rule.kind === "monthly" ? 31 : 366), segment.startDay);
    while (startDay <= lastDay) {
      const dueDay = findNextDueDay(rule, originDay, startDay);
      if (dueDay >= firstDay && dueDay <= segment.endDay) visit(startDay, dueDay);
      startDay = dueDay + 1;
    }
  } else {
    let dueDay = findNextDueDay(rule, originDay, firstDay);
    while (dueDay <= lastDay) {
      visit(dueDay, dueDay);
      dueDay = findNextDueDay(rule, originDay, dueDay + 1);
    }
  }
}

/** True for a week cut short by the start date, the end date or a revision. */
export function isPartialWeek({ segment, startDay, endDay }: GoalPeriod): boolean {
  return segment.rule.kind === "weeklyCount" && endDay - startDay < 6;
}

function getPeriodStatus(
  period: GoalPeriod,
  inactiveRanges: DayRange[],
  today: DayIndex,
): PeriodStatus {
  const { rule, target } = period.segment;
  const isMet =
    rule.kind === "weeklyCount"
      ? period.qualifyingDayCount >= getRequiredDayCount(rule)
      : period.total >= target;
  if (isMet) return "met";
  if (period.startDay > today) return "upcoming";
  if (overlapsAnyRange(inactiveRanges, period.startDay, period.endDay)) return "exempt";
  if (period.endDay >= today) return "open";
  return isPartialWeek(period) ? "exempt" : "missed";
}

/**
 * The goal's periods that overlap `range`, oldest first. Streaks, rates, dots, milestones and
 * reminders all read this list, so they cannot disagree.
 */
export function listGoalPeriods(context: GoalContext, range: DayRange): GoalPeriod[] {
  const { dailyTotals } = context;
  const today = toDayIndex(context.today);
  const inactiveRanges = listInactiveRanges(context.goal);
  const periods: GoalPeriod[] = [];
  for (const segment of listRuleSegments(context)) {
    visitPeriodBounds(context, segment, range, (startDay, endDay) => {
      let total = 0;
      let qualifyingDayCount = 0;
      for (let day = startDay; day <= endDay && day <= today; day++) {
        const dayTotal = getDayTotal(dailyTotals, day);
        total += dayTotal;
        if (dayTotal >= segment.dailyTarget) qualifyingDayCount++;
      }
      const period: GoalPeriod = {
        startDay,
        endDay,
        segment,
        status: "open",
        total,
        qualifyingDayCount,
      };
      period.status = getPeriodStatus(period, inactiveRanges, today);
      periods.push(period);
    });
  }
  return periods;
}

export function findPeriodOn(context: GoalContext, day: DayIndex): GoalPeriod | null {
  return listGoalPeriods(context, { startDay: day, endDay: day })[0] ?? null;
}

/** The last `count` periods that have begun, oldest first, without reading the whole history. */
export function listRecentPeriods(context: GoalContext, count: number): GoalPeriod[] {
  const endDay = toDayIndex(context.today);
  const originDay = toDayIndex(context.goal.startDate);
  for (let dayCount = count; ; dayCount *= 4) {
    const startDay = endDay - dayCount;
    const periods = listGoalPeriods(context, { startDay, endDay });
    if (periods.length >= count || startDay <= originDay) return periods.slice(-count);
  }
}
