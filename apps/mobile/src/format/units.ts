export const PRESET_UNITS = ["minutes", "hours", "steps", "pages", "reps", "sessions"];

/** Preset units have a singular. A custom unit stays as the user typed it. */
export function inflectUnit(unit: string, amount: number): string {
  return amount === 1 && PRESET_UNITS.includes(unit) ? unit.slice(0, -1) : unit;
}

export function inflectNoun(singular: string, count: number): string {
  return count === 1 ? singular : `${singular}s`;
}

/** "1 day", "2 days". */
export function formatCount(count: number, singular: string): string {
  return `${count} ${inflectNoun(singular, count)}`;
}
