import { listWeekdays, type WeekStart } from "@inchstone/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useFormatter } from "../appContexts";
import { DayToggle } from "./DayToggle";
import { toggleNumber } from "./toggleNumber";

type WeekdayPickerProps = {
  weekdays: number[];
  weekStart: WeekStart;
  color?: string;
  onChange(weekdays: number[]): void;
};

export function WeekdayPicker({
  weekdays,
  weekStart,
  color,
  onChange,
}: WeekdayPickerProps): ReactNode {
  const { formatWeekday } = useFormatter();
  return (
    <View className="-mx-0.5 flex-row">
      {listWeekdays(weekStart).map((weekday) => (
        <DayToggle
          key={weekday}
          label={formatWeekday(weekday, "long")}
          text={formatWeekday(weekday, "narrow")}
          color={color}
          isSelected={weekdays.includes(weekday)}
          onPress={() => onChange(toggleNumber(weekdays, weekday))}
        />
      ))}
    </View>
  );
}
