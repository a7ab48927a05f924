import type { Settings, WeekStart } from "@inchstone/domain";
import { saveRecords } from "./data/saveRecords";
import type { AppThunk, RootState } from "./storeTypes";

export const selectWeekStart = (state: RootState): WeekStart => state.data.core.settings.weekStart;
export const selectTasksEnabled = (state: RootState): boolean =>
  state.data.core.settings.tasksEnabled;

export function updateSettings(
  changes: Partial<Omit<Settings, "updatedAt">>,
): AppThunk<Promise<void>> {
  return saveRecords((state) => ({ settings: { ...state.data.core.settings, ...changes } }));
}
