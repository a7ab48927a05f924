import { addDays, type LocalDate } from "@inchstone/domain";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { useFormatter } from "../../components/appContexts";
import { FieldError } from "../../components/form/FieldError";
import { SegmentedControl } from "../../components/form/SegmentedControl";
import { useDateTimePicker } from "../../components/overlay/useDateTimePicker";
import type { LogForm } from "./useLogForm";

export function EntryDateField({ form, today }: { form: LogForm; today: LocalDate }): ReactNode {
  const { formatDate } = useFormatter();
  const pickValue = useDateTimePicker();
  const { field, fieldState } = useController({ control: form.control, name: "date" });
  const date = field.value ?? today;
  const yesterday = addDays(today, -1);
  const isOtherDate = date !== today && date !== yesterday;

  async function selectOption(option: LocalDate | "other"): Promise<void> {
    const nextDate =
      option === "other"
        ? await pickValue({ mode: "date", title: "Date", initialValue: date })
        : option;
    if (nextDate) field.onChange(nextDate === today ? null : nextDate);
  }

  return (
    <View className="gap-1.5">
      <SegmentedControl
        label="Day"
        options={[
          { value: today, label: "Today" },
          { value: yesterday, label: "Yesterday" },
          { value: "other", label: isOtherDate ? formatDate(date) : "Pick a date" },
        ]}
        value={isOtherDate ? "other" : date}
        onChange={selectOption}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
