import { expect, test } from "vitest";
import { listPresetAmounts } from "./hundredths";

test("presets are exact multiples of a decimal step", () => {
  expect(listPresetAmounts(0.07)).toEqual([0.07, 0.14, 0.35]);
});

test("a preset above the largest amount is omitted", () => {
  expect(listPresetAmounts(50_000)).toEqual([50_000, 100_000]);
});
