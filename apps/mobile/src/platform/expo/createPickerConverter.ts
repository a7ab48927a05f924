import { getDateInZone, toInstant } from "@inchstone/domain";
import type { DateTimePickerProps } from "../services";

/**
 * Converts between a `LocalDate` or `LocalTime` and the instant that a native picker displays in
 * `timeZoneName`. It reads no local field of `Date`, whose time zone can be stale on Hermes.
 */
type PickerConverter = {
  timeZoneName: string;
  toPickerDate(value: string): Date;
  fromPickerDate(date: Date): string;
};

/** UTC has no DST change, so every time can be selected. The date is arbitrary. */
const TIME_CONVERTER: PickerConverter = {
  timeZoneName: "UTC",
  toPickerDate: (time) => new Date(`2020-01-01T${time}:00Z`),
  fromPickerDate: (date) => date.toISOString().slice(11, 16),
};

export function createPickerConverter(
  mode: DateTimePickerProps["mode"],
  deviceTimeZone: string,
): PickerConverter {
  if (mode === "time") return TIME_CONVERTER;
  // In UTC the iOS calendar would mark the wrong day as today for part of each day.
  return {
    timeZoneName: deviceTimeZone,
    toPickerDate: (localDate) => new Date(toInstant(localDate, "12:00", deviceTimeZone)),
    fromPickerDate: (date) => getDateInZone(date.getTime(), deviceTimeZone),
  };
}
