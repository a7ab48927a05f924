import { type AmountError, countCodePoints, MIN_AMOUNT, parseAmount } from "@inchstone/domain";
import { z } from "zod";
import type { NumberFormatter } from "../../format/createNumberFormatter";

/** White space, and the zero-width spaces that pasted text can carry. */
const EDGE_SPACE = /^[\s\u200b\u2060]+|(?<![\s\u200b\u2060])[\s\u200b\u2060]+$/g;
/** Half of an emoji, which the server refuses. With the `u` flag a whole pair does not match. */
const LONE_SURROGATE = /[\ud800-\udfff]/u;

/** Trimmed text of at most `maxLength` code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(EDGE_SPACE, ""))
    .refine((text) => !LONE_SURROGATE.test(text), "Remove the broken character")
    .refine((text) => countCodePoints(text) <= maxLength, `Use ${maxLength} characters or fewer`);
}

/** Converts an amount as typed to a number. */
export function createAmountSchema(
  { formatAmount, groupingSeparator }: NumberFormatter,
  maximum: number,
): z.ZodType<number, string> {
  const messages: Record<AmountError, string> = {
    empty: "Enter an amount",
    notANumber: `Enter a number, such as 5 or ${formatAmount(1.5)}`,
    tooManyDecimals: "Use at most 2 decimal places",
    tooSmall: `Enter at least ${formatAmount(MIN_AMOUNT)}`,
    tooLarge: `Enter at most ${formatAmount(maximum)}`,
  };
  return z.string().transform((input, context) => {
    const { amount, error } = parseAmount(input, { groupingSeparator, maximum });
    if (error === null) return amount;
    context.addIssue(messages[error]);
    return z.NEVER;
  });
}
