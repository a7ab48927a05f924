import type { LocalDate } from "@inchstone/domain";
import type { Locale } from "../platform/services";
import { createDateFormatter, type DateFormatter } from "./createDateFormatter";
import { createNumberFormatter, type NumberFormatter } from "./createNumberFormatter";

/** Formats numbers, dates and times in the phone's locale. */
export type Formatter = NumberFormatter & DateFormatter;

export function createFormatter(locale: Locale, today: LocalDate): Formatter {
  return { ...createNumberFormatter(locale.languageTag), ...createDateFormatter(locale, today) };
}
