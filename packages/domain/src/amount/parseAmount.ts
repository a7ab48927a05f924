import { normalizeDigits } from "../text/text";
import { MIN_AMOUNT } from "./hundredths";

export type AmountError = "empty" | "notANumber" | "tooManyDecimals" | "tooSmall" | "tooLarge";

export type ParsedAmount = { amount: number; error: null } | { amount: null; error: AmountError };

type ParseOptions = {
  /** The locale's digit grouping character, such as "," in en-US and "." in de-DE. */
  groupingSeparator: string;
  maximum: number;
};

/** Groups of three digits, or the Indian pattern 1,00,000, with one separator throughout. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?=([ .,'’]))(?:(?:\1\d{3})+|(?:\1\d{2})+\1\d{3})(?!\d|\1)/;
const DECIMAL_NUMBER = /^-?(\d+\.?\d*|\.\d+)$/;

function removeDigitGrouping(text: string, groupingSeparator: string): string {
  return text.replace(GROUPED_INTEGER, (integer: string, separator: string) => {
    const isDecimalMark = ".,".includes(separator) && separator !== groupingSeparator;
    return isDecimalMark ? integer : integer.replaceAll(separator, "");
  });
}

/** Parses an amount as typed. "." and "," are both decimal marks; nothing is rounded. */
export function parseAmount(
  input: string,
  { groupingSeparator, maximum }: ParseOptions,
): ParsedAmount {
  const text = removeDigitGrouping(normalizeDigits(input).trim(), groupingSeparator).replace(
    ",",
    ".",
  );
  const amount = Number(text);
  if (text === "") return { amount: null, error: "empty" };
  if (!DECIMAL_NUMBER.test(text)) return { amount: null, error: "notANumber" };
  if (/\.\d{3}/.test(text)) return { amount: null, error: "tooManyDecimals" };
  if (amount < MIN_AMOUNT) return { amount: null, error: "tooSmall" };
  if (amount > maximum) return { amount: null, error: "tooLarge" };
  return { amount, error: null };
}
