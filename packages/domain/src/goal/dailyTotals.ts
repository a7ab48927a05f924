import { type Hundredths, toHundredths } from "../amount/hundredths";
import { type DayIndex, type DayRange, MAX_DAY, toDayIndex } from "../date/dayIndex";
import type { ProgressEntry } from "../records";

/** Logged amounts from the first day with an entry to the last. Treat it as immutable. */
export type DailyTotals = DayRange & {
  /** Hundredths, indexed by `day - startDay`. */
  amounts: Float64Array;
  sum: Hundredths;
};

/** Its range is inverted, so it contains no day and does not widen a merged range. */
const EMPTY_TOTALS: DailyTotals = {
  startDay: MAX_DAY + 1,
  endDay: -1,
  amounts: new Float64Array(0),
  sum: 0,
};

export function sumEntriesByDay(entries: readonly ProgressEntry[]): DailyTotals {
  // This runs over every entry at start. Without a JIT, `forEach` is faster than `for...of`.
  let { startDay, endDay } = EMPTY_TOTALS;
  entries.forEach(({ date, deletedAt }) => {
    if (deletedAt) return;
    const day = toDayIndex(date);
    if (day < startDay) startDay = day;
    if (day > endDay) endDay = day;
  });
  if (startDay > endDay) return EMPTY_TOTALS;

  const amounts = new Float64Array(endDay - startDay + 1);
  let sum = 0;
  entries.forEach(({ date, amount, deletedAt }) => {
    if (deletedAt) return;
    const index = toDayIndex(date) - startDay;
    const hundredths = toHundredths(amount);
    amounts[index] = (amounts[index] ?? 0) + hundredths;
    sum += hundredths;
  });
  return { startDay, endDay, amounts, sum };
}

/** A part that starts after all earlier parts is copied in one block, so pass the oldest first. */
export function mergeDailyTotals(allParts: DailyTotals[]): DailyTotals {
  const parts = allParts.filter((part) => part.sum > 0);
  if (parts.length === 0) return EMPTY_TOTALS;

  const startDay = Math.min(...parts.map((part) => part.startDay));
  const endDay = Math.max(...parts.map((part) => part.endDay));
  const amounts = new Float64Array(endDay - startDay + 1);
  let lastWrittenDay = -1;
  for (const part of parts) {
    const offset = part.startDay - startDay;
    const addWritten = (amount: number, index: number): number =>
      amount + (amounts[offset + index] ?? 0);
    amounts.set(
      part.startDay > lastWrittenDay ? part.amounts : part.amounts.map(addWritten),
      offset,
    );
    lastWrittenDay = Math.max(lastWrittenDay, part.endDay);
  }
  return { startDay, endDay, amounts, sum: parts.reduce((sum, part) => sum + part.sum, 0) };
}

export function getDayTotal(totals: DailyTotals, day: DayIndex): Hundredths {
  return totals.amounts[day - totals.startDay] ?? 0;
}

export function sumDayRange(totals: DailyTotals, startDay: DayIndex, endDay: DayIndex): Hundredths {
  let sum = 0;
  for (let day = startDay; day <= endDay; day++) sum += getDayTotal(totals, day);
  return sum;
}

/** The total of all entries dated on or before `day`. */
export function sumThroughDay(totals: DailyTotals, day: DayIndex): Hundredths {
  return totals.sum - sumDayRange(totals, day + 1, totals.endDay);
}

/** The first of the latest `dayCount` days that have an entry. */
export function findRecentDaysStart(totals: DailyTotals, dayCount: number): DayIndex {
  let remainingCount = dayCount;
  for (let day = totals.endDay; day > totals.startDay; day--) {
    if (getDayTotal(totals, day) > 0) remainingCount--;
    if (remainingCount === 0) return day;
  }
  return totals.startDay;
}
