import { expect, test } from "vitest";
import { MAX_AMOUNT } from "./hundredths";
import { parseAmount } from "./parseAmount";

const parseInput = (input, groupingSeparator = ",") =>
  parseAmount(input, { groupingSeparator, maximum: MAX_AMOUNT });

test.each([
  ["1.5", 1.5],
  ["1,5", 1.5],
  ["1,50", 1.5],
  [" 1.50 ", 1.5],
  [".5", 0.5],
  ["5.", 5],
  ["007", 7],
  ["５", 5],
  ["１．５", 1.5],
  ["١٢٫٥", 12.5],
  ["10,000", 10_000],
  ["1,234.56", 1234.56],
  ["1,00,000", 100_000],
  ["10 000", 10_000],
  ["0.01", 0.01],
])("with comma grouping, %j is %d", (input, expected) => {
  expect(parseInput(input).amount).toBe(expected);
});

test.each([
  ["10.000", 10_000],
  ["1.234,5", 1234.5],
  ["1.5", 1.5],
  ["1,5", 1.5],
])("with period grouping, %j is %d", (input, expected) => {
  expect(parseInput(input, ".").amount).toBe(expected);
});

test.each([
  ["10\u202f000,5", "\u202f"],
  ["10’000.5", "’"],
])("%j is 10000.5 in a locale that groups with %j", (input, separator) => {
  expect(parseInput(input, separator).amount).toBe(10_000.5);
});

test.each([
  ["", "empty"],
  ["  ", "empty"],
  ["1.005", "tooManyDecimals"],
  ["10.000", "tooManyDecimals"],
  ["0,500", "tooManyDecimals"],
  ["1e3", "notANumber"],
  ["5 pages", "notANumber"],
  ["1,000,5", "notANumber"],
  ["1 5", "notANumber"],
  [".", "notANumber"],
  ["-3", "tooSmall"],
  ["0", "tooSmall"],
  ["100000.01", "tooLarge"],
])("%j is refused as %s", (input, expected) => {
  expect(parseInput(input).error).toBe(expected);
});
