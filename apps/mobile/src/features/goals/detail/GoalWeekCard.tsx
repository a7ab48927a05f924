import {
  fromHundredths,
  getWeekRange,
  isCumulativeRule,
  listGoalDays,
  sumGoalRange,
  toDayIndex,
} from "@inchstone/domain";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useFormatter } from "../../../components/appContexts";
import { Card } from "../../../components/Card";
import { type DayBar, WeekBarChart } from "../../../components/charts/WeekBarChart";
import { Pager } from "../../../components/Pager";
import { Text } from "../../../components/Text";
import { describeWeek, formatDayRange } from "../../../format/weekText";
import type { GoalSummary } from "../../../store/goals/goalSummary";
import { useGoalPalette } from "../../../theme/goalPalette";
import { getHistoryRange } from "./getHistoryRange";

export function GoalWeekCard({ summary }: { summary: GoalSummary }): ReactNode {
  const { goal, today, weekStart } = summary;
  const formatter = useFormatter();
  const palette = useGoalPalette(goal.color);
  const [weekOffset, setWeekOffset] = useState(0);
  const history = getHistoryRange(summary);
  const week = getWeekRange(history.endDay + weekOffset * 7, weekStart);
  const goalDays = listGoalDays(summary, week);
  const segment = goalDays.flatMap(({ period }) => period?.segment ?? []).at(-1);
  const dailyTarget =
    segment && !isCumulativeRule(segment.rule) ? fromHundredths(segment.dailyTarget) : undefined;

  const bars = goalDays.map(({ day, total, status }): DayBar => {
    const value = day <= toDayIndex(today) ? fromHundredths(total) : 0;
    return {
      day,
      value,
      valueText: value > 0 ? formatter.formatCompactAmount(value) : "",
      color: status === "met" || dailyTarget === undefined ? palette.solid : palette.partial,
    };
  });

  return (
    <Card className="gap-1 px-4 pt-3 pb-3.5">
      <View className="flex-row items-center">
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {describeWeek(week, today)}
          </Text>
          <Text variant="caption" tone="muted">
            {formatDayRange(formatter, week)} ·{" "}
            {formatter.formatQuantity(fromHundredths(sumGoalRange(summary, week)), goal.unit)}
          </Text>
        </View>
        <Pager
          unit="week"
          variant="plain"
          hasPrevious={week.startDay > history.startDay}
          hasNext={weekOffset < 0}
          onStep={(step) => setWeekOffset(weekOffset + step)}
        />
      </View>
      <WeekBarChart bars={bars} target={dailyTarget} />
    </Card>
  );
}
