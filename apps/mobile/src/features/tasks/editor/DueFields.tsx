import { isRecurring } from "@inchstone/domain";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useFormatter } from "../../../components/appContexts";
import { DateRow } from "../../../components/form/DateRow";
import { ListCard } from "../../../components/list/ListCard";
import { ListRow } from "../../../components/list/ListRow";
import { useDateTimePicker } from "../../../components/overlay/useDateTimePicker";
import { selectToday } from "../../../store/clockSlice";
import { useAppSelector } from "../../../store/hooks";
import { PermissionBanner } from "../../reminders/PermissionBanner";
import { ReminderRow } from "./ReminderRow";
import type { TaskFieldProps } from "./useTaskForm";

const INITIAL_PICKER_TIME = "09:00";

export function DueFields(props: TaskFieldProps): ReactNode {
  const { values, onChange } = props;
  const { formatTime } = useFormatter();
  const pickValue = useDateTimePicker();
  const today = useAppSelector(selectToday);

  async function pickTime(): Promise<void> {
    const dueTime = await pickValue({
      mode: "time",
      title: "Time",
      initialValue: values.dueTime ?? INITIAL_PICKER_TIME,
      clearLabel: "Any time",
    });
    if (dueTime !== undefined) onChange({ dueTime });
  }

  return (
    <>
      <ListCard>
        <DateRow
          icon={Calendar}
          title={isRecurring(values) ? "Starts" : "Date"}
          date={values.dueDate}
          defaultDate={today}
          emptyLabel={isRecurring(values) ? undefined : "No date"}
          onChange={(dueDate) => onChange({ dueDate })}
        />
        <ListRow
          icon={Clock}
          title="Time"
          value={values.dueTime ? formatTime(values.dueTime) : "Any time"}
          onPress={pickTime}
        />
        <ReminderRow {...props} />
      </ListCard>
      {values.reminder && <PermissionBanner />}
    </>
  );
}
