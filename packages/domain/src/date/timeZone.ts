import type { LocalDate, LocalTime } from "../records";
import { type DayIndex, MILLISECONDS_PER_DAY, toDayIndex, toLocalDate } from "./dayIndex";

// Hermes keeps the old zone in `Date` after the device's changes, so offsets come from `Intl`.
// `Intl` calls are slow there, hence the two caches.
const formattersByZone = new Map<string, Intl.DateTimeFormat>();
const midnightOffsets = new Map<string, number>();

export const MILLISECONDS_PER_MINUTE = 60_000;

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByZone.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      hourCycle: "h23",
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    });
  formattersByZone.set(timeZone, formatter);
  return formatter;
}

/** Local time minus UTC at `instant`, in milliseconds. */
function getUtcOffset(instant: number, timeZone: string): number {
  const parts = getFormatter(timeZone).formatToParts(instant);
  const getField = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  const wallClockTime = Date.UTC(
    getField("year"),
    getField("month") - 1,
    getField("day"),
    getField("hour"),
    getField("minute"),
  );
  return wallClockTime - (instant - (instant % MILLISECONDS_PER_MINUTE));
}

function getOffsetAtUtcMidnight(day: DayIndex, timeZone: string): number {
  const key = `${timeZone} ${day}`;
  const offset = midnightOffsets.get(key) ?? getUtcOffset(day * MILLISECONDS_PER_DAY, timeZone);
  midnightOffsets.set(key, offset);
  return offset;
}

export function getDateInZone(instant: number, timeZone: string): LocalDate {
  return toLocalDate(
    Math.floor((instant + getUtcOffset(instant, timeZone)) / MILLISECONDS_PER_DAY),
  );
}

/**
 * The instant at which clocks in `timeZone` show `date` and `time`. A time that a DST change
 * repeats gives its first instant; one that it skips is moved later by the length of the gap.
 */
export function toInstant(date: LocalDate, time: LocalTime, timeZone: string): number {
  const day = toDayIndex(date);
  const wallClockTime = Date.parse(`${date}T${time}:00Z`);
  const offsetBefore = getOffsetAtUtcMidnight(day - 1, timeZone);
  const offsetAfter = getOffsetAtUtcMidnight(day + 2, timeZone);
  const isValidOffset = (offset: number): boolean =>
    getUtcOffset(wallClockTime - offset, timeZone) === offset;
  const isAfterTransition =
    offsetBefore !== offsetAfter && !isValidOffset(offsetBefore) && isValidOffset(offsetAfter);
  return wallClockTime - (isAfterTransition ? offsetAfter : offsetBefore);
}
