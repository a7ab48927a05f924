import {
  calculateLifetimeCompletion,
  fromHundredths,
  type GoalPeriod,
  getRequiredDayCount,
  getStreakUnit,
  getValuesOn,
  type Hundredths,
  listDueDays,
  MAX_DAY,
  type StreakUnit,
  toDayIndex,
} from "@inchstone/domain";
import type { Formatter } from "../../format/createFormatter";
import { describeSchedule } from "../../format/scheduleText";
import { formatCount, inflectUnit } from "../../format/units";
import type { GoalSummary } from "../../store/goals/goalSummary";

/** "20 pages every day", from the values that judge today. */
export function describeTarget(formatter: Formatter, summary: GoalSummary): string {
  const { target, schedule } = getValuesOn(summary, summary.today);
  const { phrase } = describeSchedule(formatter, schedule, summary.weekStart);
  return `${formatter.formatQuantity(target, summary.goal.unit)} ${phrase}`;
}

/** "15/20" */
export function formatRatio(
  { formatAmount }: Formatter,
  total: Hundredths,
  target: Hundredths,
): string {
  return `${formatAmount(fromHundredths(total))}/${formatAmount(fromHundredths(target))}`;
}

export function getPeriodUnit(period: GoalPeriod, unit: string): string {
  return inflectUnit(unit, fromHundredths(period.segment.target));
}

/** "15/20 pages" */
export function describeProgress(formatter: Formatter, period: GoalPeriod, unit: string): string {
  return `${formatRatio(formatter, period.total, period.segment.target)} ${getPeriodUnit(period, unit)}`;
}

/** "2 of 3 days" for a week, otherwise null. */
export function describeQualifyingDays({ segment, qualifyingDayCount }: GoalPeriod): string | null {
  return segment.rule.kind === "weeklyCount"
    ? `${qualifyingDayCount} of ${formatCount(getRequiredDayCount(segment.rule), "day")}`
    : null;
}

/** "today", "this week" or "by Jan 31", for the period that contains `today`. */
export function describeDeadline(formatter: Formatter, period: GoalPeriod, today: string): string {
  if (period.segment.rule.kind === "weeklyCount") return "this week";
  return period.endDay === toDayIndex(today)
    ? "today"
    : `by ${formatter.formatInlineDate(period.endDay)}`;
}

export function describeStreak(length: number, unit: StreakUnit): string {
  return unit === "period" ? `${length} in a row` : `${length}-${unit} streak`;
}

/** "27 of 30 days met" */
export function describeResult(summary: GoalSummary): string {
  const { metCount, totalCount } = calculateLifetimeCompletion(summary.stats);
  const unit = getStreakUnit(summary, { startDay: 0, endDay: MAX_DAY });
  return `${metCount} of ${formatCount(totalCount, unit === "period" ? "target" : unit)} met`;
}

/** "Starts tomorrow", "Next due Jan 20" */
export function describeNextDueDay(formatter: Formatter, summary: GoalSummary): string {
  const { goal, today } = summary;
  if (goal.startDate > today) return `Starts ${formatter.formatInlineDate(goal.startDate)}`;
  const [dueDay] = listDueDays(summary, { startDay: toDayIndex(today), endDay: MAX_DAY }, 1);
  return dueDay === undefined
    ? "No due days left"
    : `Next due ${formatter.formatInlineDate(dueDay)}`;
}
