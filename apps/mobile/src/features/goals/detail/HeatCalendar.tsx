import {
  type DayIndex,
  findEntryDateError,
  fromHundredths,
  type GoalDay,
  getMonthRange,
  listGoalDays,
  toDayIndex,
  toLocalDate,
  toMonthIndex,
} from "@inchstone/domain";
import { type ReactNode, useState } from "react";
import { Pressable, View, type ViewStyle } from "react-native";
import { useFormatter } from "../../../components/appContexts";
import { Card } from "../../../components/Card";
import { MonthGrid } from "../../../components/MonthGrid";
import { Pager } from "../../../components/Pager";
import { Text, type TextTone } from "../../../components/Text";
import { joinDetails } from "../../../format/joinDetails";
import type { GoalSummary } from "../../../store/goals/goalSummary";
import { useGoalPalette } from "../../../theme/goalPalette";
import { useThemeColors } from "../../../theme/useThemeColors";
import { useLogSheet } from "../../entries/useLogSheet";
import { getHistoryRange } from "./getHistoryRange";

type HeatLevel = "Met" | "Partly" | "Missed";

const LEVEL_TONES: Record<HeatLevel, TextTone> = {
  Met: "inverse",
  Partly: "text",
  Missed: "muted",
};

function getHeatLevel({ status, total }: GoalDay): HeatLevel | null {
  if (status === "met") return "Met";
  if (total > 0) return "Partly";
  return status === "missed" ? "Missed" : null;
}

export function HeatCalendar({ summary }: { summary: GoalSummary }): ReactNode {
  const { goal, today, weekStart } = summary;
  const formatter = useFormatter();
  const colors = useThemeColors();
  const palette = useGoalPalette(goal.color);
  const { addEntry } = useLogSheet();
  const [monthOffset, setMonthOffset] = useState(0);
  const history = getHistoryRange(summary);
  const month = toMonthIndex(history.endDay) + monthOffset;
  const range = getMonthRange(month);
  const goalDays = listGoalDays(summary, range);
  const levelStyles: Record<HeatLevel, ViewStyle> = {
    Met: { backgroundColor: palette.strong },
    Partly: { backgroundColor: palette.partial },
    Missed: { borderWidth: 1, borderColor: colors.faint },
  };

  function renderDay(day: DayIndex): ReactNode {
    const goalDay = goalDays[day - range.startDay];
    if (!goalDay) return null;
    const date = toLocalDate(day);
    const level = getHeatLevel(goalDay);
    const quantity =
      goalDay.total > 0 && formatter.formatQuantity(fromHundredths(goalDay.total), goal.unit);
    return (
      <Pressable
        role="button"
        aria-label={joinDetails(formatter.formatDate(day, "full"), quantity, level)}
        disabled={findEntryDateError(goal, date, today) !== null}
        onPress={() => addEntry(goal, date)}
        className="min-h-touch p-0.5 active:opacity-60"
      >
        <View
          // Android loses the radius of a flattened view that gains a background.
          collapsable={false}
          className="grow items-center justify-center rounded-xl"
          style={[
            level && levelStyles[level],
            day === toDayIndex(today) && { borderWidth: 2, borderColor: colors.text },
          ]}
        >
          <Text variant="label" tone={level ? LEVEL_TONES[level] : "muted"} isConstrained>
            {day - range.startDay + 1}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <Card className="px-4 pt-1.5 pb-4">
      <View className="flex-row items-center">
        <Text role="heading" variant="heading" className="flex-1">
          {formatter.formatDateFields(range.startDay, { month: "long", year: "numeric" })}
        </Text>
        <Pager
          unit="month"
          variant="plain"
          hasPrevious={range.startDay > history.startDay}
          hasNext={monthOffset < 0}
          onStep={(step) => setMonthOffset(monthOffset + step)}
        />
      </View>
      <MonthGrid month={month} weekStart={weekStart} renderDay={renderDay} />
      <View aria-hidden className="mt-2 flex-row flex-wrap justify-center gap-x-4">
        {Object.entries(levelStyles).map(([level, style]) => (
          <View key={level} className="flex-row items-center gap-1.5">
            <View className="size-3 rounded" style={style} />
            <Text variant="caption" tone="muted">
              {level}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
