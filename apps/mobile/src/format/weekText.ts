import { type DayRange, type LocalDate, toDayIndex, toLocalDate } from "@inchstone/domain";
import type { Formatter } from "./createFormatter";

/** "Jan 4 – Jan 10". A year that both ends share is named at most once. */
export function formatDayRange(
  { formatDate, formatDateFields }: Formatter,
  { startDay, endDay }: DayRange,
  endText: string = formatDate(endDay),
): string {
  if (startDay === endDay) return formatDate(startDay);
  const isWithinYear = toLocalDate(startDay).slice(0, 4) === toLocalDate(endDay).slice(0, 4);
  const startText = isWithinYear
    ? formatDateFields(startDay, { month: "short", day: "numeric" })
    : formatDate(startDay);
  return `${startText} – ${endText}`;
}

/** "This week", "Last week", "3 weeks ago" */
export function describeWeek(week: DayRange, today: LocalDate): string {
  const weeksAgo = Math.floor((toDayIndex(today) - week.startDay) / 7);
  return ["This week", "Last week"][weeksAgo] ?? `${weeksAgo} weeks ago`;
}
