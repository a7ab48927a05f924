import type { LocalDate, WeekStart } from "../records";

/** Days since 1970-01-01. Arithmetic on it is exact, whatever the time zone or DST. */
export type DayIndex = number;

/** Both ends inclusive. */
export type DayRange = { startDay: DayIndex; endDay: DayIndex };

/** Every entry's date is parsed at start, and a history has few distinct dates. */
const daysByDate = new Map<LocalDate, DayIndex>();

export const MILLISECONDS_PER_DAY = 86_400_000;
export const MIN_DATE: LocalDate = "2000-01-01";
export const MAX_DATE: LocalDate = "2100-12-31";
export const MAX_DAY: DayIndex = toDayIndex(MAX_DATE);

const WEEKDAY_OF_DAY_ZERO = 4;

export function toDayIndex(date: LocalDate): DayIndex {
  let day = daysByDate.get(date);
  if (day === undefined) {
    // ECMAScript parses a date-only ISO string as UTC. Rounding stores the result as an integer.
    day = Math.round(Date.parse(date) / MILLISECONDS_PER_DAY);
    daysByDate.set(date, day);
  }
  return day;
}

export function toLocalDate(day: DayIndex): LocalDate {
  return new Date(day * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** True for an existing `YYYY-MM-DD` date from `MIN_DATE` to `MAX_DATE`. */
export function isValidDate(date: string): boolean {
  const day = toDayIndex(date);
  return Number.isInteger(day) && toLocalDate(day) === date && date >= MIN_DATE && date <= MAX_DATE;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(toDayIndex(date) + dayCount);
}

/** 0 is Sunday. */
export function getWeekday(day: DayIndex): number {
  return (day + WEEKDAY_OF_DAY_ZERO) % 7;
}

export function getWeekRange(day: DayIndex, weekStart: WeekStart): DayRange {
  const startDay = day - ((getWeekday(day) - weekStart + 7) % 7);
  return { startDay, endDay: startDay + 6 };
}

/** The seven weekday numbers in display order. */
export function listWeekdays(weekStart: WeekStart): number[] {
  return Array.from({ length: 7 }, (_, index) => (weekStart + index) % 7);
}

export function listDays({ startDay, endDay }: DayRange): DayIndex[] {
  return Array.from({ length: endDay - startDay + 1 }, (_, index) => startDay + index);
}
