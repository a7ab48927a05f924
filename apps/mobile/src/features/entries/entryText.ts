import {
  findEntryDateError,
  findPeriodOn,
  type Goal,
  getDayTotal,
  type LocalDate,
  type ProgressEntry,
  toDayIndex,
  toHundredths,
} from "@inchstone/domain";
import type { Formatter } from "../../format/createFormatter";
import type { GoalSummary } from "../../store/goals/goalSummary";
import { formatRatio } from "../goals/progressText";

type EntryEffect = { message: string; meetsTarget: boolean };

/** Why progress cannot be logged on `date`, or undefined if it can. */
export function describeEntryDateError(
  { formatDate }: Formatter,
  goal: Goal,
  date: LocalDate,
  today: LocalDate,
): string | undefined {
  switch (findEntryDateError(goal, date, today)) {
    case "future":
      return "You can't log a future date. Choose today or earlier";
    case "beforeStart":
      return `This goal starts on ${formatDate(goal.startDate)}. Choose that day or later`;
    case "afterEnd":
      return `This goal ended on ${formatDate(goal.endDate ?? date)}. Choose that day or earlier`;
    case null:
      return undefined;
  }
}

/** What saving `amount` on `date` does. `replacedEntry` is the stored entry that is being edited. */
export function describeEntryEffect(
  formatter: Formatter,
  summary: GoalSummary,
  { date, amount }: Pick<ProgressEntry, "date" | "amount">,
  replacedEntry: ProgressEntry | null,
): EntryEffect {
  const day = toDayIndex(date);
  const today = toDayIndex(summary.today);
  const period = findPeriodOn(summary, day);
  if (!period)
    return { message: "Not a due day: adds to your totals, not your streak", meetsTarget: false };

  const isWeek = period.segment.rule.kind === "weeklyCount";
  const scope = isWeek
    ? { startDay: day, endDay: day, total: getDayTotal(summary.dailyTotals, day) }
    : period;
  const isCounted = (entry: ProgressEntry): boolean =>
    toDayIndex(entry.date) >= scope.startDay &&
    toDayIndex(entry.date) <= Math.min(scope.endDay, today);
  const replacedAmount = replacedEntry && isCounted(replacedEntry) ? replacedEntry.amount : 0;
  const total = scope.total - toHundredths(replacedAmount) + toHundredths(amount);
  const target = isWeek ? period.segment.dailyTarget : period.segment.target;
  const progress = `Makes ${formatRatio(formatter, total, target)}${isWeek ? " for the day" : ""}`;

  if (total < target) return { message: progress, meetsTarget: false };
  if (isWeek) return { message: `${progress} and counts toward the week`, meetsTarget: true };
  return {
    message: `${progress} and meets ${period.endDay === today ? "today's" : "the"} target`,
    meetsTarget: true,
  };
}
