import type { Locale } from "../../src/platform/services";

/** A browser does not expose the 24-hour setting, so this uses the language's default. */
export function getBrowserLocale(): Locale {
  const formatter = new Intl.DateTimeFormat(undefined, { hour: "numeric" });
  const { locale, hour12 } = formatter.resolvedOptions();
  return { languageTag: locale, uses24HourClock: !hour12 };
}
