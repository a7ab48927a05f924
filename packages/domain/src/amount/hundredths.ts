/** An amount multiplied by 100. Sums and comparisons of these integers are exact. */
export type Hundredths = number;

export const MIN_AMOUNT = 0.01;
export const MAX_AMOUNT = 100_000;
export const MAX_TARGET = 99_999_999;

export function toHundredths(amount: number): Hundredths {
  return Math.round(amount * 100);
}

export function fromHundredths(hundredths: Hundredths): number {
  return hundredths / 100;
}

/** 1, 2 and 5 times `step`, without the multiples that one entry cannot hold. */
export function listPresetAmounts(step: number): number[] {
  return [1, 2, 5]
    .map((multiple) => fromHundredths(toHundredths(step) * multiple))
    .filter((amount) => amount <= MAX_AMOUNT);
}
