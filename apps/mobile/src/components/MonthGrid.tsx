import {
  type DayIndex,
  listMonthWeeks,
  listWeekdays,
  type MonthIndex,
  type WeekStart,
} from "@inchstone/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useFormatter } from "./appContexts";
import { Text } from "./Text";

type MonthGridProps = {
  month: MonthIndex;
  weekStart: WeekStart;
  renderDay(day: DayIndex): ReactNode;
};

export function MonthGrid({ month, weekStart, renderDay }: MonthGridProps): ReactNode {
  const { formatWeekday } = useFormatter();
  const weekdays = listWeekdays(weekStart);
  return (
    <View>
      <View aria-hidden className="mb-1 flex-row">
        {weekdays.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            tone="muted"
            isConstrained
            className="flex-1 text-center"
          >
            {formatWeekday(weekday, "narrow")}
          </Text>
        ))}
      </View>
      {listMonthWeeks(month, weekStart).map((week) => (
        <View key={week.join()} className="flex-row">
          {week.map((day, column) => (
            <View key={weekdays[column]} className="flex-1">
              {day !== null && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
