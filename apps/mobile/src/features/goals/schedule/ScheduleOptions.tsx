import {
  getMaxMonthLength,
  type IntervalUnit,
  LAST_DAY_OF_MONTH,
  MAX_INTERVAL,
  type ScheduleRule,
} from "@inchstone/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useFormatter } from "../../../components/appContexts";
import { Chip } from "../../../components/form/Chip";
import { SegmentedControl } from "../../../components/form/SegmentedControl";
import { Stepper } from "../../../components/form/Stepper";
import { toggleNumber } from "../../../components/form/toggleNumber";
import { WeekdayPicker } from "../../../components/form/WeekdayPicker";
import { Text } from "../../../components/Text";
import { formatMonthDay, formatYearDay } from "../../../format/scheduleText";
import { formatCount } from "../../../format/units";
import { useAppSelector } from "../../../store/hooks";
import { selectWeekStart } from "../../../store/settings";
import { NumberGrid } from "./NumberGrid";

type OptionsProps = {
  draft: ScheduleRule;
  color: string;
  onChange(changes: Partial<ScheduleRule>): void;
};

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

const INTERVAL_UNITS: { value: IntervalUnit; label: string }[] = [
  { value: "day", label: "Days" },
  { value: "week", label: "Weeks" },
  { value: "month", label: "Months" },
];

function MonthlyOptions({ draft: { monthDays }, color, onChange }: OptionsProps): ReactNode {
  const toggleDay = (day: number): void => onChange({ monthDays: toggleNumber(monthDays, day) });
  return (
    <NumberGrid
      count={31}
      selection={monthDays}
      color={color}
      getLabel={formatMonthDay}
      onPress={toggleDay}
    >
      <Chip
        label="Last day"
        className="mx-0.5 flex-1"
        color={color}
        isSelected={monthDays.includes(LAST_DAY_OF_MONTH)}
        onPress={() => toggleDay(LAST_DAY_OF_MONTH)}
      />
    </NumberGrid>
  );
}

function YearlyOptions({
  draft: { yearMonth, yearDay },
  color,
  onChange,
}: OptionsProps): ReactNode {
  const formatter = useFormatter();
  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-x-1 gap-y-1.5">
        {MONTHS.map((month) => (
          <Chip
            key={month}
            label={formatYearDay(formatter, month, 1, { month: "short" })}
            className="min-w-[23.5%]"
            color={color}
            isSelected={month === yearMonth}
            onPress={() =>
              onChange({
                yearMonth: month,
                yearDay: Math.min(yearDay ?? 1, getMaxMonthLength(month)),
              })
            }
          />
        ))}
      </View>
      <NumberGrid
        count={getMaxMonthLength(yearMonth ?? 1)}
        selection={[yearDay]}
        color={color}
        getLabel={formatMonthDay}
        onPress={(day) => onChange({ yearDay: day })}
      />
    </>
  );
}

function IntervalOptions({ draft, onChange }: OptionsProps): ReactNode {
  return (
    <>
      <View className="flex-row items-center justify-between">
        <Text tone="muted">Repeat every</Text>
        <Stepper
          label="Repeat every"
          value={draft.intervalN}
          maximum={MAX_INTERVAL}
          onChange={(intervalN) => onChange({ intervalN })}
        />
      </View>
      <SegmentedControl
        label="Interval unit"
        options={INTERVAL_UNITS}
        value={draft.intervalUnit ?? "day"}
        onChange={(intervalUnit) => onChange({ intervalUnit })}
      />
    </>
  );
}

/** The controls for the selected schedule kind. */
export function ScheduleOptions(props: OptionsProps): ReactNode {
  const { draft, color, onChange } = props;
  const weekStart = useAppSelector(selectWeekStart);
  switch (draft.kind) {
    case "daily":
      return null;
    case "weeklyCount":
      return (
        <NumberGrid
          count={7}
          selection={[draft.timesPerWeek]}
          color={color}
          getLabel={(count) => `${formatCount(count, "day")} a week`}
          onPress={(timesPerWeek) => onChange({ timesPerWeek })}
        />
      );
    case "weekdays":
      return (
        <WeekdayPicker
          weekdays={draft.weekdays}
          weekStart={weekStart}
          color={color}
          onChange={(weekdays) => onChange({ weekdays })}
        />
      );
    case "monthly":
      return <MonthlyOptions {...props} />;
    case "yearly":
      return <YearlyOptions {...props} />;
    case "interval":
      return <IntervalOptions {...props} />;
  }
}
