import type { Reminder, ReminderOwner, Timestamp } from "@inchstone/domain";
import { isSameValue } from "../mergeEdits";
import type { RootState } from "../storeTypes";

/** The fields of a reminder that an editor changes. */
export type ReminderInput = Pick<Reminder, "id" | "time" | "weekdays" | "enabled">;

export function listOwnerReminders(state: RootState, ownerId: string): Reminder[] {
  return state.data.core.reminders.filter(
    (reminder) => reminder.ownerId === ownerId && !reminder.deletedAt,
  );
}

export function toReminderInput({ id, time, weekdays, enabled }: ReminderInput): ReminderInput {
  return { id, time, weekdays, enabled };
}

/** The records to save so that `owner` has exactly the reminders of `inputs`. */
export function buildReminderChanges(
  state: RootState,
  owner: ReminderOwner,
  inputs: ReminderInput[],
  now: Timestamp,
): Reminder[] {
  const stored = listOwnerReminders(state, owner.ownerId);
  const edited = inputs
    .filter(
      (input) =>
        !stored.some((reminder) => isSameValue(toReminderInput(reminder), toReminderInput(input))),
    )
    .map((input) => ({ ...input, ...owner, updatedAt: now, deletedAt: null }));
  const removed = stored
    .filter((reminder) => !inputs.some((input) => input.id === reminder.id))
    .map((reminder) => ({ ...reminder, deletedAt: now }));
  return [...edited, ...removed];
}
