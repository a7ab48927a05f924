import { getTaskReminderId, type Reminder, type Timestamp } from "@inchstone/domain";
import { buildReminderChanges, listOwnerReminders } from "../reminders/reminderRecords";
import type { RootState } from "../storeTypes";

export type TaskReminder = Pick<Reminder, "time" | "enabled">;

export function findTaskReminder(state: RootState, taskId: string): TaskReminder | null {
  const [reminder] = listOwnerReminders(state, taskId);
  return reminder ? { time: reminder.time, enabled: reminder.enabled } : null;
}

/** The records to save so that the task has `reminder`, or none if it is null. */
export function planTaskReminder(
  state: RootState,
  taskId: string,
  reminder: TaskReminder | null,
  now: Timestamp,
): Reminder[] {
  const inputs = reminder ? [{ ...reminder, id: getTaskReminderId(taskId), weekdays: [] }] : [];
  return buildReminderChanges(state, { ownerType: "task", ownerId: taskId }, inputs, now);
}
