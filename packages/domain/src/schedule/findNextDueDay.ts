import { type DayIndex, getWeekday } from "../date/dayIndex";
import { getDayOfMonth, type MonthIndex, resolveDayOfMonth, toMonthIndex } from "../date/month";
import type { ScheduleRule } from "../records";

/** The smallest `origin + k * step` that is at least `value`. */
function roundUpToStep(value: number, origin: number, step: number): number {
  return origin + Math.ceil((value - origin) / step) * step;
}

function findNextWeekday(weekdays: number[], fromDay: DayIndex): DayIndex {
  for (let day = fromDay; day < fromDay + 7; day++) {
    if (weekdays.includes(getWeekday(day))) return day;
  }
  return Number.POSITIVE_INFINITY;
}

/** The next `dayOfMonth` in a month that is a multiple of `monthStep` from `originMonth`. */
function findNextMonthDay(
  fromDay: DayIndex,
  dayOfMonth: number,
  originMonth: MonthIndex,
  monthStep: number,
): DayIndex {
  const month = roundUpToStep(toMonthIndex(fromDay), originMonth, monthStep);
  const day = resolveDayOfMonth(month, dayOfMonth);
  return day >= fromDay ? day : resolveDayOfMonth(month + monthStep, dayOfMonth);
}

function findNextIntervalDay(rule: ScheduleRule, originDay: DayIndex, fromDay: DayIndex): DayIndex {
  const count = rule.intervalN ?? 1;
  if (rule.intervalUnit === "month") {
    return findNextMonthDay(fromDay, getDayOfMonth(originDay), toMonthIndex(originDay), count);
  }
  return roundUpToStep(fromDay, originDay, rule.intervalUnit === "week" ? count * 7 : count);
}

/**
 * The one due-day rule: the first day on or after `fromDay` that `rule` makes due, or infinity if
 * it lists no day. Intervals count from `originDay`, which must not be after `fromDay`.
 */
export function findNextDueDay(
  rule: ScheduleRule,
  originDay: DayIndex,
  fromDay: DayIndex,
): DayIndex {
  switch (rule.kind) {
    case "daily":
    case "weeklyCount":
      return fromDay;
    case "weekdays":
      return findNextWeekday(rule.weekdays, fromDay);
    case "monthly":
      return Math.min(
        ...rule.monthDays.map((monthDay) => findNextMonthDay(fromDay, monthDay, 0, 1)),
      );
    case "yearly":
      return findNextMonthDay(fromDay, rule.yearDay ?? 1, (rule.yearMonth ?? 1) - 1, 12);
    case "interval":
      return findNextIntervalDay(rule, originDay, fromDay);
  }
}
