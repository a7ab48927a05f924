import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";
import type { WeekStart } from "../records";
import {
  type DayIndex,
  type DayRange,
  getWeekRange,
  listDays,
  MILLISECONDS_PER_DAY,
} from "./dayIndex";

dayjs.extend(utc);

/** Months since January 1970. */
export type MonthIndex = number;

/** The `monthDays` value for the last day of a month. */
export const LAST_DAY_OF_MONTH = -1;

const rangesByMonth = new Map<MonthIndex, DayRange>();

export function toMonthIndex(day: DayIndex): MonthIndex {
  const date = new Date(day * MILLISECONDS_PER_DAY);
  return (date.getUTCFullYear() - 1970) * 12 + date.getUTCMonth();
}

export function getMonthRange(month: MonthIndex): DayRange {
  let range = rangesByMonth.get(month);
  if (!range) {
    const firstDate = dayjs.utc(0).add(month, "month");
    const startDay = firstDate.valueOf() / MILLISECONDS_PER_DAY;
    range = { startDay, endDay: startDay + firstDate.daysInMonth() - 1 };
    rangesByMonth.set(month, range);
  }
  return range;
}

export function getDayOfMonth(day: DayIndex): number {
  return new Date(day * MILLISECONDS_PER_DAY).getUTCDate();
}

/** A `dayOfMonth` that the month lacks resolves to its last day. */
export function resolveDayOfMonth(month: MonthIndex, dayOfMonth: number): DayIndex {
  const { startDay, endDay } = getMonthRange(month);
  return dayOfMonth === LAST_DAY_OF_MONTH ? endDay : Math.min(startDay + dayOfMonth - 1, endDay);
}

/** The length of `yearMonth` (1 to 12) in a leap year. */
export function getMaxMonthLength(yearMonth: number): number {
  return dayjs
    .utc("2000-01-01")
    .month(yearMonth - 1)
    .daysInMonth();
}

/** The rows of a month grid. A cell outside the month is null. */
export function listMonthWeeks(month: MonthIndex, weekStart: WeekStart): (DayIndex | null)[][] {
  const { startDay, endDay } = getMonthRange(month);
  const weeks: (DayIndex | null)[][] = [];
  for (let first = getWeekRange(startDay, weekStart).startDay; first <= endDay; first += 7) {
    const days = listDays({ startDay: first, endDay: first + 6 });
    weeks.push(days.map((day) => (day >= startDay && day <= endDay ? day : null)));
  }
  return weeks;
}
