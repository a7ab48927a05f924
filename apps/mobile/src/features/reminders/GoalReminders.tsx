import type { ScheduleRule } from "@inchstone/domain";
import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { useFormatter, useServices } from "../../components/appContexts";
import { Switch } from "../../components/form/Switch";
import { ListCard } from "../../components/list/ListCard";
import { ListRow } from "../../components/list/ListRow";
import { MessageCard } from "../../components/MessageCard";
import { useOverlay } from "../../components/overlay/OverlayProvider";
import { useDateTimePicker } from "../../components/overlay/useDateTimePicker";
import { SectionHeader } from "../../components/SectionHeader";
import { formatWeekdays } from "../../format/scheduleText";
import { useAppSelector } from "../../store/hooks";
import type { ReminderInput } from "../../store/reminders/reminderRecords";
import { selectWeekStart } from "../../store/settings";
import { PermissionBanner } from "./PermissionBanner";
import { ReminderSheet } from "./ReminderSheet";
import { useNotificationPermission } from "./useNotificationPermission";

const DEFAULT_TIME = "19:00";

type GoalRemindersProps = {
  reminders: ReminderInput[];
  rule: ScheduleRule;
  onChange(reminders: ReminderInput[]): void;
};

/** The Reminders section of the goal editor. */
export function GoalReminders({ reminders, rule, onChange }: GoalRemindersProps): ReactNode {
  const formatter = useFormatter();
  const { generateId } = useServices();
  const openOverlay = useOverlay();
  const pickValue = useDateTimePicker();
  const { requestPermission } = useNotificationPermission();
  const weekStart = useAppSelector(selectWeekStart);

  function replaceReminder(next: ReminderInput): void {
    onChange(reminders.map((reminder) => (reminder.id === next.id ? next : reminder)));
  }

  async function addReminder(): Promise<void> {
    const time = await pickValue({
      mode: "time",
      title: "Reminder time",
      initialValue: DEFAULT_TIME,
    });
    if (time)
      onChange([
        ...reminders,
        { id: generateId(), time, weekdays: [], enabled: await requestPermission() },
      ]);
  }

  async function toggleReminder(reminder: ReminderInput, isOn: boolean): Promise<void> {
    replaceReminder({ ...reminder, enabled: isOn && (await requestPermission()) });
  }

  async function editReminder(reminder: ReminderInput): Promise<void> {
    const result = await openOverlay<"remove">((close) => (
      <ReminderSheet
        initialReminder={reminder}
        onChange={replaceReminder}
        onRemove={() => close("remove")}
        onClose={close}
      />
    ));
    if (result === "remove") onChange(reminders.filter(({ id }) => id !== reminder.id));
  }

  function describeDays({ weekdays }: ReminderInput): string {
    if (weekdays.length === 0) return "Every due day";
    const dueWeekdays = weekdays.filter(
      (weekday) => rule.kind !== "weekdays" || rule.weekdays.includes(weekday),
    );
    return dueWeekdays.length > 0
      ? formatWeekdays(formatter, dueWeekdays, weekStart)
      : "Never: the goal isn't due on its days";
  }

  return (
    <>
      <SectionHeader title="Reminders" action={{ label: "Add reminder", onPress: addReminder }} />
      {reminders.length > 0 && <PermissionBanner />}
      {reminders.length === 0 ? (
        <MessageCard
          icon={Bell}
          title="No reminders"
          message="Get a nudge on due days, until you meet the target."
        />
      ) : (
        <ListCard>
          {reminders.map((reminder) => (
            <ListRow
              key={reminder.id}
              icon={Bell}
              title={formatter.formatTime(reminder.time)}
              subtitle={describeDays(reminder)}
              onPress={() => editReminder(reminder)}
              control={
                <Switch
                  label={`Reminder at ${formatter.formatTime(reminder.time)}`}
                  isOn={reminder.enabled}
                  onChange={(isOn) => toggleReminder(reminder, isOn)}
                />
              }
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
