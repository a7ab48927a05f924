import { normalizeDigits } from "@inchstone/domain";
import { inflectNoun, inflectUnit } from "./units";

export type NumberFormatter = {
  groupingSeparator: string;
  /** "10,400.5" */
  formatAmount(amount: number): string;
  /** "10400.5", for a text field. */
  formatAmountInput(amount: number): string;
  /** "10.4k", rounded down so that an unmet total never reads as its target. */
  formatCompactAmount(amount: number): string;
  /** In full up to "9,999", and compact above. */
  formatShortAmount(amount: number): string;
  /** "1 page", "5 pages" */
  formatQuantity(amount: number, unit: string): string;
  /** "1 change", "1,200 changes" */
  formatLargeCount(count: number, singular: string): string;
  /** "88%", or "–" for null. Only 0 gives "0%" and only 1 gives "100%". */
  formatPercent(rate: number | null): string;
};

const COMPACT_SUFFIXES = [
  { divisor: 1e9, suffix: "B" },
  { divisor: 1e6, suffix: "M" },
  { divisor: 1e3, suffix: "k" },
];

export function createNumberFormatter(languageTag: string): NumberFormatter {
  const amountFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 2 });
  const inputFormat = new Intl.NumberFormat(languageTag, {
    maximumFractionDigits: 2,
    useGrouping: false,
  });
  const percentFormat = new Intl.NumberFormat(languageTag, { style: "percent" });

  function formatCompactAmount(amount: number): string {
    const scale = COMPACT_SUFFIXES.find(({ divisor }) => amount >= divisor);
    if (!scale) return amountFormat.format(amount);
    return amountFormat.format(Math.floor((amount * 10) / scale.divisor) / 10) + scale.suffix;
  }

  return {
    groupingSeparator: normalizeDigits(amountFormat.format(10_000)).replace(/\d/g, ""),
    formatAmount: (amount) => amountFormat.format(amount),
    formatAmountInput: (amount) => inputFormat.format(amount),
    formatCompactAmount,
    formatShortAmount: (amount) =>
      amount < 10_000 ? amountFormat.format(amount) : formatCompactAmount(amount),
    formatQuantity: (amount, unit) => `${amountFormat.format(amount)} ${inflectUnit(unit, amount)}`,
    formatLargeCount: (count, singular) =>
      `${amountFormat.format(count)} ${inflectNoun(singular, count)}`,
    formatPercent(rate) {
      if (rate === null) return "–";
      return percentFormat.format(
        Number.isInteger(rate) ? rate : Math.min(Math.max(rate, 0.01), 0.99),
      );
    },
  };
}
