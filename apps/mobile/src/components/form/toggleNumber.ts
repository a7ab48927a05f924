/** Adds `value` to `values` or removes it. The result is in ascending order. */
export function toggleNumber(values: number[], value: number): number[] {
  const toggled = values.includes(value)
    ? values.filter((other) => other !== value)
    : [...values, value];
  return toggled.sort((first, second) => first - second);
}
