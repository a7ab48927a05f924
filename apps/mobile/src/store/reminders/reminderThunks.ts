import { commitChange } from "../data/commitChange";
import { saveRecords } from "../data/saveRecords";
import type { AppThunk } from "../storeTypes";
import { listDisabledReminders } from "./reminderSelectors";

export function setReminderOfferPending(isReminderOfferPending: boolean): AppThunk<Promise<void>> {
  return commitChange(({ data }) => ({
    ...data,
    device: { ...data.device, isReminderOfferPending },
  }));
}

export function enableAllReminders(): AppThunk<Promise<void>> {
  return saveRecords((state) => ({
    reminders: listDisabledReminders(state).map((reminder) => ({ ...reminder, enabled: true })),
  }));
}
