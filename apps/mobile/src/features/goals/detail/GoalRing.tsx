import {
  calculateLifetimeCompletion,
  fromHundredths,
  getDayTotal,
  type Hundredths,
  toDayIndex,
} from "@inchstone/domain";
import type { ReactNode } from "react";
import { useFormatter } from "../../../components/appContexts";
import { ProgressRing } from "../../../components/charts/ProgressRing";
import { Text } from "../../../components/Text";
import type { Formatter } from "../../../format/createFormatter";
import type { GoalSummary } from "../../../store/goals/goalSummary";
import { useGoalPalette } from "../../../theme/goalPalette";
import { useThemeColors } from "../../../theme/useThemeColors";
import { getPeriodUnit } from "../progressText";

type RingContent = { fraction: number; value: string; caption: string };

function getRingContent(formatter: Formatter, summary: GoalSummary): RingContent {
  const { goal, currentPeriod } = summary;
  const formatTotal = (total: Hundredths): string =>
    formatter.formatCompactAmount(fromHundredths(total));
  if (summary.status !== "active") {
    const { rate } = calculateLifetimeCompletion(summary.stats);
    return { fraction: rate ?? 0, value: formatter.formatPercent(rate), caption: "met" };
  }
  if (!currentPeriod) {
    const total = getDayTotal(summary.dailyTotals, toDayIndex(summary.today));
    return total > 0
      ? { fraction: 0, value: `+${formatTotal(total)}`, caption: "extra today" }
      : { fraction: 0, value: "Not due", caption: "today" };
  }
  const { total, segment } = currentPeriod;
  return {
    fraction: total / segment.target,
    value: `${formatTotal(total)}/${formatTotal(segment.target)}`,
    caption: getPeriodUnit(currentPeriod, goal.unit),
  };
}

function getValueVariant(value: string): "title" | "heading" | "caption" {
  if (value.length <= 6) return "title";
  return value.length <= 9 ? "heading" : "caption";
}

export function GoalRing({ summary }: { summary: GoalSummary }): ReactNode {
  const { surface } = useThemeColors();
  const { solid } = useGoalPalette(summary.goal.color);
  const { fraction, value, caption } = getRingContent(useFormatter(), summary);
  return (
    <ProgressRing
      fraction={fraction}
      size={116}
      strokeWidth={12}
      color={solid}
      trackColor={surface}
    >
      <Text
        variant={getValueVariant(value)}
        weight="bold"
        isConstrained
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      <Text variant="caption" tone="muted" isConstrained numberOfLines={1} className="max-w-[72px]">
        {caption}
      </Text>
    </ProgressRing>
  );
}
