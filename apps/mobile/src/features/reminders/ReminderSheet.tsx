import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useFormatter } from "../../components/appContexts";
import { Button } from "../../components/Button";
import { Chip } from "../../components/form/Chip";
import { WeekdayPicker } from "../../components/form/WeekdayPicker";
import { Sheet } from "../../components/overlay/Sheet";
import { useDateTimePicker } from "../../components/overlay/useDateTimePicker";
import { Text } from "../../components/Text";
import { useAppSelector } from "../../store/hooks";
import type { ReminderInput } from "../../store/reminders/reminderRecords";
import { selectWeekStart } from "../../store/settings";

type ReminderSheetProps = {
  initialReminder: ReminderInput;
  onChange(reminder: ReminderInput): void;
  onRemove(): void;
  onClose(): void;
};

export function ReminderSheet({
  initialReminder,
  onChange,
  onRemove,
  onClose,
}: ReminderSheetProps): ReactNode {
  const { formatTime } = useFormatter();
  const pickValue = useDateTimePicker();
  const weekStart = useAppSelector(selectWeekStart);
  const [reminder, setReminder] = useState(initialReminder);

  function updateReminder(changes: Partial<ReminderInput>): void {
    setReminder({ ...reminder, ...changes });
    onChange({ ...reminder, ...changes });
  }

  async function pickTime(): Promise<void> {
    const time = await pickValue({
      mode: "time",
      title: "Reminder time",
      initialValue: reminder.time,
    });
    if (time) updateReminder({ time });
  }

  const footer = (
    <>
      <Button label="Done" onPress={onClose} />
      <Button label="Remove reminder" variant="plainDanger" onPress={onRemove} />
    </>
  );

  return (
    <Sheet header="Reminder" footer={footer} onDismiss={onClose}>
      <View className="flex-row items-center justify-between pl-1">
        <Text weight="medium">Time</Text>
        <Chip label={formatTime(reminder.time)} onPress={pickTime} />
      </View>
      <Text weight="medium" className="pl-1">
        Only on
      </Text>
      <WeekdayPicker
        weekdays={reminder.weekdays}
        weekStart={weekStart}
        onChange={(weekdays) => updateReminder({ weekdays })}
      />
      <Text variant="caption" tone="muted" className="mb-1 pl-1">
        With no day chosen, you're reminded on every due day.
      </Text>
    </Sheet>
  );
}
