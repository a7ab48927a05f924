import {
  getRequiredDayCount,
  LAST_DAY_OF_MONTH,
  listWeekdays,
  resolveDayOfMonth,
  type ScheduleRule,
  toDayIndex,
  toMonthIndex,
  type WeekStart,
} from "@inchstone/domain";
import type { Formatter } from "./createFormatter";
import { formatCount } from "./units";

const LEAP_YEAR_JANUARY = toMonthIndex(toDayIndex("2000-01-01"));
const ORDINAL_SUFFIXES: Record<number, string> = {
  1: "st",
  2: "nd",
  3: "rd",
  21: "st",
  22: "nd",
  23: "rd",
  31: "st",
};

/** "1st", "22nd", "last day" */
export function formatMonthDay(monthDay: number): string {
  return monthDay === LAST_DAY_OF_MONTH
    ? "last day"
    : `${monthDay}${ORDINAL_SUFFIXES[monthDay] ?? "th"}`;
}

/** Formats a date that has no year. `yearMonth` is 1 to 12. */
export function formatYearDay(
  formatter: Formatter,
  yearMonth: number,
  yearDay: number,
  options: Intl.DateTimeFormatOptions,
): string {
  return formatter.formatDateFields(
    resolveDayOfMonth(LEAP_YEAR_JANUARY + yearMonth - 1, yearDay),
    options,
  );
}

/** "Mon, Wed, Fri" */
export function formatWeekdays(
  formatter: Formatter,
  weekdays: number[],
  weekStart: WeekStart,
): string {
  return listWeekdays(weekStart)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatter.formatWeekday(weekday, "short"))
    .join(", ");
}

type ScheduleText = {
  /** Stands alone: "3 days a week". */
  label: string;
  /** Follows a quantity: "over 3 days a week". */
  phrase: string;
};

function describeMonthDays(monthDays: number[]): ScheduleText {
  if (monthDays.length > 3) {
    return {
      label: `${monthDays.length} days a month`,
      phrase: `by each of ${monthDays.length} days a month`,
    };
  }
  const days = [...monthDays]
    .sort(
      (first, second) => Number(first === LAST_DAY_OF_MONTH) - Number(second === LAST_DAY_OF_MONTH),
    )
    .map(formatMonthDay)
    .join(monthDays.length === 2 ? " and " : ", ");
  return { label: `Monthly, ${days}`, phrase: `by the ${days} of each month` };
}

export function describeSchedule(
  formatter: Formatter,
  rule: ScheduleRule,
  weekStart: WeekStart,
): ScheduleText {
  switch (rule.kind) {
    case "daily":
      return { label: "Every day", phrase: "every day" };
    case "weeklyCount": {
      const label = `${formatCount(getRequiredDayCount(rule), "day")} a week`;
      return { label, phrase: rule.timesPerWeek === 1 ? "once a week" : `over ${label}` };
    }
    case "weekdays": {
      const label = formatWeekdays(formatter, rule.weekdays, weekStart);
      return { label, phrase: `on ${label}` };
    }
    case "monthly":
      return describeMonthDays(rule.monthDays);
    case "yearly": {
      const date = formatYearDay(formatter, rule.yearMonth ?? 1, rule.yearDay ?? 1, {
        month: "short",
        day: "numeric",
      });
      return { label: `Yearly, ${date}`, phrase: `by ${date} each year` };
    }
    case "interval": {
      const interval =
        rule.intervalN === 1 ? rule.intervalUnit : `${rule.intervalN} ${rule.intervalUnit}s`;
      return { label: `Every ${interval}`, phrase: `every ${interval}` };
    }
  }
}
