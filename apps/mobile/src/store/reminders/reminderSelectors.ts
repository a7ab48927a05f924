import { findNextTaskDay, type Reminder, type Task, toDayIndex } from "@inchstone/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectGoalsByStatus } from "../goals/goalSelectors";
import { selectTasksEnabled } from "../settings";
import type { RootState } from "../storeTypes";
import { selectTaskContext } from "../tasks/taskContext";

/** The tasks with a due day from today on. Empty while tasks mode is off. */
const selectRemindableTasks = createSelector(
  [selectTaskContext, selectTasksEnabled],
  ({ tasksById, today }, isTasksModeOn): Task[] =>
    isTasksModeOn
      ? [...tasksById.values()].filter((task) => findNextTaskDay(task, toDayIndex(today)) !== null)
      : [],
);

/** The reminders, enabled or not, whose goal or task can still fall due. */
export const selectActiveReminders = createSelector(
  [
    (state: RootState) => state.data.core.reminders,
    (state: RootState) => selectGoalsByStatus(state, "active"),
    selectRemindableTasks,
  ],
  (reminders, summaries, tasks): Reminder[] => {
    const ownerIds = new Set([
      ...summaries.map(({ goal }) => goal.id),
      ...tasks.map(({ id }) => id),
    ]);
    return reminders.filter((reminder) => !reminder.deletedAt && ownerIds.has(reminder.ownerId));
  },
);

export function selectHasEnabledReminder(state: RootState): boolean {
  return selectActiveReminders(state).some((reminder) => reminder.enabled);
}

export function listDisabledReminders(state: RootState): Reminder[] {
  return selectActiveReminders(state).filter((reminder) => !reminder.enabled);
}
