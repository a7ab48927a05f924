import {
  findPendingDate,
  fromHundredths,
  type GoalPeriod,
  getRequiredDayCount,
  isPartialWeek,
  toDayIndex,
} from "@inchstone/domain";
import type { Formatter } from "../../format/createFormatter";
import { formatCount } from "../../format/units";
import type { GoalSummary } from "../../store/goals/goalSummary";
import { describeDeadline, describeNextDueDay, describeResult } from "./progressText";

function describeRemainder(
  formatter: Formatter,
  { goal, today }: GoalSummary,
  period: GoalPeriod,
): string {
  const { rule, target } = period.segment;
  if (period.status === "met") return "Target met";
  const remainder =
    rule.kind === "weeklyCount"
      ? formatCount(getRequiredDayCount(rule) - period.qualifyingDayCount, "day")
      : formatter.formatQuantity(fromHundredths(target - period.total), goal.unit);
  return `${remainder} to go ${describeDeadline(formatter, period, today)}`;
}

/** Where the goal stands now, in one line. */
export function describeStatus(formatter: Formatter, summary: GoalSummary): string {
  if (summary.status === "archived") return "Archived";
  if (summary.status === "completed") return `Completed · ${describeResult(summary)}`;
  return summary.currentPeriod
    ? describeRemainder(formatter, summary, summary.currentPeriod)
    : describeNextDueDay(formatter, summary);
}

/** Facts that apply to only some active goals. */
export function listStatusNotes(formatter: Formatter, summary: GoalSummary): string[] {
  const { goal, status, currentPeriod, today } = summary;
  if (status !== "active" || goal.startDate > today) return [];
  const notes: string[] = [];
  if (goal.endDate) {
    const countDaysThrough = (date: string): number =>
      toDayIndex(date) - toDayIndex(goal.startDate) + 1;
    notes.push(`Day ${countDaysThrough(today)} of ${countDaysThrough(goal.endDate)}`);
  }
  if (currentPeriod && isPartialWeek(currentPeriod))
    notes.push("Short week: it won't break your streak");
  const pendingDate = findPendingDate(summary);
  if (pendingDate)
    notes.push(`Your change applies from ${formatter.formatInlineDate(pendingDate)}`);
  return notes;
}
