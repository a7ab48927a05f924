import { getCalendars, getLocales } from "expo-localization";
import type { Locale } from "../services";

export function getLocale(): Locale {
  return {
    languageTag: getLocales()[0].languageTag,
    uses24HourClock: getCalendars()[0].uses24hourClock === true,
  };
}
