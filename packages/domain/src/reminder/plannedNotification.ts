import type { ReminderOwner } from "../records";

export type PlannedNotification = ReminderOwner & {
  /** Unique per reminder and date. */
  id: string;
  /** Milliseconds since the epoch. */
  triggerTime: number;
  title: string;
  body: string;
};
