import type { Goal, LocalDate } from "../records";

export type EntryDateError = "future" | "beforeStart" | "afterEnd";

/** Why progress cannot be logged for `goal` on `date`, or null if it can. */
export function findEntryDateError(
  goal: Goal,
  date: LocalDate,
  today: LocalDate,
): EntryDateError | null {
  if (date > today) return "future";
  if (date < goal.startDate) return "beforeStart";
  return goal.endDate !== null && date > goal.endDate ? "afterEnd" : null;
}
