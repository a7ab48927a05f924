import { type DayRange, type LocalDate, toDayIndex } from "@inchstone/domain";
import type { Formatter } from "./createFormatter";

/** "Jan 4 – Jan 10" */
export function formatDayRange({ formatDate }: Formatter, { startDay, endDay }: DayRange): string {
  return startDay === endDay
    ? formatDate(startDay)
    : `${formatDate(startDay)} – ${formatDate(endDay)}`;
}

/** "This week", "Last week", "3 weeks ago" */
export function describeWeek(week: DayRange, today: LocalDate): string {
  const weeksAgo = Math.floor((toDayIndex(today) - week.startDay) / 7);
  return ["This week", "Last week"][weeksAgo] ?? `${weeksAgo} weeks ago`;
}
