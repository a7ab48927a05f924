import {
  type DayIndex,
  type LocalDate,
  type LocalTime,
  MILLISECONDS_PER_DAY,
  toDayIndex,
  toLocalDate,
} from "@inchstone/domain";
import type { Locale } from "../platform/services";

const DATE_STYLES = {
  /** "Jan 14" */
  short: { month: "short", day: "numeric" },
  /** "Thu, Jan 14" */
  medium: { weekday: "short", month: "short", day: "numeric" },
  /** "January 14" */
  long: { month: "long", day: "numeric" },
  /** "Thursday, January 14" */
  full: { weekday: "long", month: "long", day: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;
type DateValue = LocalDate | DayIndex;

export type DateFormatter = {
  /** Adds the year when it is not the current one. */
  formatDate(date: DateValue, style?: DateStyle): string;
  /** "Yesterday", "Today" or "Tomorrow", else as `formatDate`. */
  formatRelativeDate(date: DateValue, style?: DateStyle): string;
  /** For the middle of a sentence: "tomorrow", else `preposition` and the date, as in "on Jan 20". */
  formatInlineDate(date: DateValue, preposition?: string): string;
  /** Exactly the fields of `options`. */
  formatDateFields(date: DateValue, options: Intl.DateTimeFormatOptions): string;
  /** `weekday` 0 is Sunday. */
  formatWeekday(weekday: number, width: "narrow" | "short" | "long"): string;
  formatTime(time: LocalTime): string;
};

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };
const REFERENCE_SUNDAY = toDayIndex("2000-01-02");

function toDay(date: DateValue): DayIndex {
  return typeof date === "number" ? date : toDayIndex(date);
}

export function createDateFormatter(
  { languageTag, uses24HourClock }: Locale,
  today: LocalDate,
): DateFormatter {
  // Hermes on iOS passes the `calendar` option to Foundation unmapped, so the tag carries it.
  const [baseTag, extensions] = languageTag.split("-u-");
  const gregorianTag = [baseTag, "u-ca-gregory", extensions].filter(Boolean).join("-");
  const formats = new Map<string, Intl.DateTimeFormat>();

  /** Local dates and times carry no zone, so they are formatted as UTC. */
  function formatUtc(time: number, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const format =
      formats.get(key) ?? new Intl.DateTimeFormat(gregorianTag, { ...options, timeZone: "UTC" });
    formats.set(key, format);
    return format.format(time);
  }

  function formatDateFields(date: DateValue, options: Intl.DateTimeFormatOptions): string {
    return formatUtc(toDay(date) * MILLISECONDS_PER_DAY, options);
  }

  function formatDate(date: DateValue, style: DateStyle = "short"): string {
    const isCurrentYear = toLocalDate(toDay(date)).startsWith(today.slice(0, 4));
    return formatDateFields(
      date,
      isCurrentYear ? DATE_STYLES[style] : { ...DATE_STYLES[style], year: "numeric" },
    );
  }

  function findRelativeName(date: DateValue): string | undefined {
    return RELATIVE_DAY_NAMES[toDay(date) - toDayIndex(today)];
  }

  return {
    formatDate,
    formatDateFields,
    formatRelativeDate: (date, style) => findRelativeName(date) ?? formatDate(date, style),
    formatInlineDate: (date, preposition = "") =>
      findRelativeName(date)?.toLowerCase() ?? `${preposition} ${formatDate(date)}`.trim(),
    formatWeekday: (weekday, width) =>
      formatDateFields(REFERENCE_SUNDAY + weekday, { weekday: width }),
    formatTime: (time) =>
      formatUtc(Date.parse(`2000-01-01T${time}:00Z`), {
        hour: "numeric",
        minute: "2-digit",
        hourCycle: uses24HourClock ? "h23" : "h12",
      }),
  };
}
