import { getStreakUnit, type StreakUnit, toDayIndex } from "@inchstone/domain";
import Flame from "lucide-react-native/icons/flame";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import type { GoalSummary } from "../../store/goals/goalSummary";
import { describeStreak } from "./progressText";

type Streak = { length: number; unit: StreakUnit; isHighlighted: boolean };

/** It is highlighted once the current period is met. */
export function getCurrentStreak(summary: GoalSummary): Streak {
  const { currentStreak, currentStreakStartDay } = summary.stats;
  const endDay = toDayIndex(summary.today);
  return {
    length: currentStreak,
    unit: getStreakUnit(summary, {
      startDay: currentStreak > 0 ? currentStreakStartDay : endDay,
      endDay,
    }),
    isHighlighted: summary.currentPeriod?.status === "met",
  };
}

export function StreakBadge({ length, unit, isHighlighted }: Streak): ReactNode {
  return (
    <View
      role="img"
      collapsable={false}
      aria-label={describeStreak(length, unit)}
      className="flex-row items-center gap-0.5"
    >
      <Icon
        icon={Flame}
        size={15}
        tone={isHighlighted ? "accent" : "muted"}
        isFilled={isHighlighted}
      />
      <Text variant="label" weight="semibold" tone={isHighlighted ? "accentText" : "muted"}>
        {unit === "week" ? `${length} wk` : length}
      </Text>
    </View>
  );
}
