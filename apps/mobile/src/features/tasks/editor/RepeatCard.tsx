import {
  getDayOfMonth,
  type Recurrence,
  resolveStartDate,
  type Task,
  toDayIndex,
} from "@inchstone/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useFormatter } from "../../../components/appContexts";
import { Card } from "../../../components/Card";
import { FieldError } from "../../../components/form/FieldError";
import { SegmentedControl } from "../../../components/form/SegmentedControl";
import { WeekdayPicker } from "../../../components/form/WeekdayPicker";
import { Text } from "../../../components/Text";
import { selectToday } from "../../../store/clockSlice";
import { useAppSelector } from "../../../store/hooks";
import { selectWeekStart } from "../../../store/settings";
import { describeRecurrence, RECURRENCE_LABELS } from "../taskText";
import { findFirstDate } from "./taskForm";
import type { TaskFieldProps } from "./useTaskForm";

const RECURRENCES: Recurrence[] = ["none", "daily", "weekly", "monthly", "yearly"];
const OPTIONS = RECURRENCES.map((value) => ({ value, label: RECURRENCE_LABELS[value] }));
const MIN_MONTH_LENGTH = 28;

type RepeatCardProps = TaskFieldProps & { storedTask: Task | undefined };

export function RepeatCard({ values, errors, onChange, storedTask }: RepeatCardProps): ReactNode {
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  const weekStart = useAppSelector(selectWeekStart);
  const firstDate = findFirstDate(storedTask, values, today);
  const isStartPostponed = resolveStartDate(storedTask, values, today) !== values.dueDate;
  const exceedsShortMonths =
    values.recurrence === "monthly" &&
    getDayOfMonth(toDayIndex(values.dueDate ?? today)) > MIN_MONTH_LENGTH;

  return (
    <Card className="gap-3 p-4">
      <SegmentedControl
        label="Repeat"
        options={OPTIONS}
        value={values.recurrence}
        onChange={(recurrence) => onChange({ recurrence })}
      />
      {values.recurrence === "weekly" && (
        <View className="gap-1.5">
          <Text variant="caption" weight="medium" tone="muted">
            On
          </Text>
          <WeekdayPicker
            weekdays={values.recurWeekdays}
            weekStart={weekStart}
            onChange={(recurWeekdays) => onChange({ recurWeekdays })}
          />
          <FieldError message={errors.recurWeekdays?.message} />
        </View>
      )}
      {firstDate !== null && (
        <Text variant="caption" tone="muted">
          Repeats {describeRecurrence(formatter, values, weekStart)}
          {exceedsShortMonths && ", or on the last day of a shorter one"}.
          {isStartPostponed &&
            `\nThe change starts ${formatter.formatInlineDate(firstDate, "on")}. Days you completed stay on the calendar.`}
        </Text>
      )}
    </Card>
  );
}
