import type { Reminder } from "@inchstone/domain";
import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "../storeTypes";

export const selectActiveReminders = createSelector(
  [(state: RootState) => state.data.core.reminders],
  (reminders): Reminder[] => reminders.filter((reminder) => !reminder.deletedAt),
);

export function selectHasEnabledReminder(state: RootState): boolean {
  return selectActiveReminders(state).some((reminder) => reminder.enabled);
}
