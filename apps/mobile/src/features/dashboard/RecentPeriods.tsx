import { type GoalPeriod, listRecentPeriods } from "@inchstone/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { GoalSummary } from "../../store/goals/goalSummary";
import { useGoalPalette } from "../../theme/goalPalette";

/** Indexes from the end of the period list, oldest first. */
const CELL_INDEXES = [-7, -6, -5, -4, -3, -2, -1];

export function RecentPeriods({ summary }: { summary: GoalSummary }): ReactNode {
  const { solid } = useGoalPalette(summary.goal.color);
  const periods = listRecentPeriods(summary, CELL_INDEXES.length);
  const isMet = (period: GoalPeriod): boolean => period.status === "met";
  return (
    <View
      role="img"
      collapsable={false}
      aria-label={`${periods.filter(isMet).length} of the last ${periods.length} met`}
      className="flex-row gap-0.5"
    >
      {CELL_INDEXES.map((index) => {
        const period = periods.at(index);
        return (
          <View
            key={index}
            className="size-2 rounded-[3px]"
            style={{ backgroundColor: solid, opacity: period && isMet(period) ? 0.85 : 0.2 }}
          />
        );
      })}
    </View>
  );
}
