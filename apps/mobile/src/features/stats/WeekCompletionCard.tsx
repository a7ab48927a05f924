import { toDayIndex } from "@inchstone/domain";
import Minus from "lucide-react-native/icons/minus";
import Sprout from "lucide-react-native/icons/sprout";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useFormatter } from "../../components/appContexts";
import { Card } from "../../components/Card";
import { ProgressRing } from "../../components/charts/ProgressRing";
import { WeekBarChart } from "../../components/charts/WeekBarChart";
import { Icon, type IconComponent } from "../../components/Icon";
import { Text } from "../../components/Text";
import type { Formatter } from "../../format/createFormatter";
import { formatCount } from "../../format/units";
import { selectToday } from "../../store/clockSlice";
import { useAppSelector } from "../../store/hooks";
import { useThemeColors } from "../../theme/useThemeColors";
import type { WeekStats } from "./statsSelectors";

type Comparison = { icon: IconComponent; tone: "success" | "muted"; message: string };

function compareWeeks(
  { formatPercent }: Formatter,
  { completion: { rate }, previousRate, hasEarlierWeek }: WeekStats,
): Comparison {
  if (!hasEarlierWeek) return { icon: Sprout, tone: "success", message: "Your first week" };
  if (rate === null || previousRate === null)
    return { icon: Minus, tone: "muted", message: "Nothing to compare" };
  const previous = `${formatPercent(previousRate)} the week before`;
  if (formatPercent(rate) === formatPercent(previousRate))
    return { icon: Minus, tone: "muted", message: "Same as the week before" };
  return rate > previousRate
    ? { icon: TrendingUp, tone: "success", message: `Up from ${previous}` }
    : { icon: TrendingDown, tone: "muted", message: `Down from ${previous}` };
}

export function WeekCompletionCard({ stats }: { stats: WeekStats }): ReactNode {
  const colors = useThemeColors();
  const formatter = useFormatter();
  const today = toDayIndex(useAppSelector(selectToday));
  const { metCount, totalCount, rate } = stats.completion;
  const comparison = compareWeeks(formatter, stats);
  const bars = stats.days.map((completion) => ({
    day: completion.day,
    value: completion.rate ?? 0,
    valueText:
      completion.rate === null || (completion.rate === 0 && completion.day > today)
        ? ""
        : formatter.formatPercent(completion.rate),
    color: colors.accent,
  }));

  return (
    <Card className="gap-2.5 p-4">
      <View className="flex-row items-center gap-3">
        <ProgressRing
          fraction={rate ?? 0}
          size={90}
          strokeWidth={10}
          color={colors.accent}
          trackColor={colors.control}
        >
          <Text variant="title" isConstrained numberOfLines={1} adjustsFontSizeToFit>
            {formatter.formatPercent(rate)}
          </Text>
        </ProgressRing>
        <View className="flex-1 gap-0.5">
          <Text variant="heading">
            {totalCount === 0
              ? "No targets due"
              : `${metCount} of ${formatCount(totalCount, "target")} met`}
          </Text>
          <View className="flex-row gap-1">
            <Icon icon={comparison.icon} size={16} tone={comparison.tone} />
            <Text variant="caption" weight="medium" tone={comparison.tone} className="flex-1">
              {comparison.message}
            </Text>
          </View>
        </View>
      </View>
      <WeekBarChart bars={bars} minimumScale={1} />
    </Card>
  );
}
