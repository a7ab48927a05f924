import type { DayIndex, MonthIndex } from "@inchstone/domain";
import type { RootState } from "../storeTypes";

const NO_DAYS: ReadonlySet<DayIndex> = new Set();

export function selectTaskDays(_state: RootState, _month: MonthIndex): ReadonlySet<DayIndex> {
  return NO_DAYS;
}
