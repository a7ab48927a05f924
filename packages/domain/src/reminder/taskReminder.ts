import { deriveId } from "../deriveId";
import type { LocalTime } from "../records";

export function getTaskReminderId(taskId: string): string {
  return deriveId(taskId, "reminder");
}

export function getDefaultReminderTime(dueTime: LocalTime | null): LocalTime {
  return dueTime ?? "09:00";
}
