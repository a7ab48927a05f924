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
  const liveEntries = entries.filter((entry) => !entry.deletedAt);
  if (liveEntries.length === 0) return EMPTY_TOTALS;

  const days = liveEntries.map((entry) => toDayIndex(entry.date));
  let { startDay, endDay } = EMPTY_TOTALS;
  for (const day of days) {
    if (day < startDay) startDay = day;
    if (day > endDay) endDay = day;
  }

  const amounts = new Float64Array(endDay - startDay + 1);
  let sum = 0;
  liveEntries.forEach((entry, entryIndex) => {
    const index = (days[entryIndex] ?? startDay) - startDay;
    const amount = toHundredths(entry.amount);
    amounts[index] = (amounts[index] ?? 0) + amount;
    sum += amount;
  });
  return { startDay, endDay, amounts, sum };
}

/** The first part is copied in one block, so merging is fastest with the longest part first. */
export function mergeDailyTotals(allParts: DailyTotals[]): DailyTotals {
  const parts = allParts.filter((part) => part.sum > 0);
  const [firstPart, ...otherParts] = parts;
  if (!firstPart) return EMPTY_TOTALS;

  const startDay = Math.min(...parts.map((part) => part.startDay));
  const endDay = Math.max(...parts.map((part) => part.endDay));
  const amounts = new Float64Array(endDay - startDay + 1);
  amounts.set(firstPart.amounts, firstPart.startDay - startDay);
  for (const part of otherParts) {
    let index = part.startDay - startDay;
    for (const amount of part.amounts) {
      amounts[index] = (amounts[index] ?? 0) + amount;
      index++;
    }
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
