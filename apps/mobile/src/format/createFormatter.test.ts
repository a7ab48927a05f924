import { MAX_TARGET, parseAmount } from "@inchstone/domain";
import { expect, test } from "vitest";
import { createFormatter } from "./createFormatter";

const buildFormatter = (languageTag = "en-US", uses24HourClock = false) =>
  createFormatter({ languageTag, uses24HourClock }, "2027-01-14");

test.each([
  "en-US",
  "de-DE",
  "fr-FR",
  "de-CH",
  "en-IN",
  "es-ES",
  "ar-EG",
  "fa-IR",
  "bn-BD",
  "my-MM",
  "dz-BT",
  "th-TH-u-nu-thai",
  "ja-JP",
])("an amount formatted in %s parses back unchanged", (languageTag) => {
  const { formatAmount, groupingSeparator } = buildFormatter(languageTag);
  expect(
    parseAmount(formatAmount(1_234_567.89), { groupingSeparator, maximum: MAX_TARGET }).amount,
  ).toBe(1_234_567.89);
});

test.each([
  [1, "pages", "1 page"],
  [1.5, "pages", "1.5 pages"],
  [1, "glasses", "1 glasses"],
])("%d of %s reads %j", (amount, unit, expected) => {
  expect(buildFormatter().formatQuantity(amount, unit)).toBe(expected);
});

test.each([
  [999.5, "999.5"],
  [9_999, "9.9k"],
  [10_400, "10.4k"],
  [1_000_000, "1M"],
])("%d abbreviates to %s", (amount, expected) => {
  expect(buildFormatter().formatCompactAmount(amount)).toBe(expected);
});

test.each([
  [null, "–"],
  [0, "0%"],
  [0.001, "1%"],
  [0.999, "99%"],
  [1, "100%"],
])("the rate %s reads %s", (rate, expected) => {
  expect(buildFormatter().formatPercent(rate)).toBe(expected);
});

test.each([
  ["2027-01-13", "Yesterday"],
  ["2027-01-20", "Jan 20"],
  ["2026-12-31", "Dec 31, 2026"],
])("on January 14, %s reads %j", (date, expected) => {
  expect(buildFormatter().formatRelativeDate(date)).toBe(expected);
});

test.each([
  [false, /^2:30\sPM$/],
  [true, /^14:30$/],
])("with uses24HourClock %s, 14:30 matches %s", (uses24HourClock, expected) => {
  expect(buildFormatter("en-US", uses24HourClock).formatTime("14:30")).toMatch(expected);
});

test.each(["th-TH", "en-US-u-ca-buddhist"])(
  "dates in %s use the Gregorian calendar",
  (languageTag) => {
    expect(
      buildFormatter(languageTag).formatDateFields("2027-01-14", { year: "numeric" }),
    ).toContain("2027");
  },
);
