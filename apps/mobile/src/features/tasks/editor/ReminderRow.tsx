import { getDefaultReminderTime } from "@inchstone/domain";
import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useFormatter } from "../../../components/appContexts";
import { Chip } from "../../../components/form/Chip";
import { Switch } from "../../../components/form/Switch";
import { ListRow } from "../../../components/list/ListRow";
import { useDateTimePicker } from "../../../components/overlay/useDateTimePicker";
import type { TaskReminder } from "../../../store/tasks/taskReminder";
import { useNotificationPermission } from "../../reminders/useNotificationPermission";
import type { TaskFieldProps } from "./useTaskForm";

/** In a narrower window, or with larger text, the time is shown below the title. */
const CHIP_MIN_WIDTH = 350;

export function ReminderRow({
  values: { reminder, dueTime },
  errors,
  onChange,
}: TaskFieldProps): ReactNode {
  const { formatTime } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const pickValue = useDateTimePicker();
  const { requestPermission } = useNotificationPermission();

  async function toggleReminder(isOn: boolean): Promise<void> {
    const time = reminder?.time ?? getDefaultReminderTime(dueTime);
    onChange({ reminder: isOn ? { time, enabled: await requestPermission() } : null });
  }

  async function pickTime(current: TaskReminder): Promise<void> {
    const time = await pickValue({
      mode: "time",
      title: "Reminder time",
      initialValue: current.time,
      clearLabel: "No reminder",
    });
    if (time !== undefined) onChange({ reminder: time === null ? null : { ...current, time } });
  }

  const timeButton = reminder && {
    label: formatTime(reminder.time),
    onPress: () => pickTime(reminder),
  };
  const isChipVisible = width / fontScale >= CHIP_MIN_WIDTH;
  return (
    <ListRow
      icon={Bell}
      title="Reminder"
      subtitle={isChipVisible ? undefined : timeButton?.label}
      onPress={isChipVisible ? undefined : timeButton?.onPress}
      error={errors.reminder?.message}
      control={
        <>
          {isChipVisible && timeButton && <Chip {...timeButton} />}
          <Switch label="Reminder" isOn={reminder?.enabled ?? false} onChange={toggleReminder} />
        </>
      }
    />
  );
}
