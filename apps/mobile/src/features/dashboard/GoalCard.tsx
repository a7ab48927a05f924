import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useFormatter } from "../../components/appContexts";
import { Card } from "../../components/Card";
import { ProgressBar } from "../../components/charts/ProgressBar";
import { Text } from "../../components/Text";
import { useIsNarrowWindow } from "../../components/useIsNarrowWindow";
import { joinDetails } from "../../format/joinDetails";
import type { GoalSummary } from "../../store/goals/goalSummary";
import { useGoalPalette } from "../../theme/goalPalette";
import { QuickAddButton } from "../entries/QuickAddButton";
import { GoalIconTile } from "../goals/GoalIconTile";
import { describeQualifyingDays, formatRatio, getPeriodUnit } from "../goals/progressText";
import { getCurrentStreak, StreakBadge } from "../goals/StreakBadge";
import { listStatusNotes } from "../goals/statusText";
import { RecentPeriods } from "./RecentPeriods";

/** Memoized: logging one goal leaves every other goal's `summary`, and so its card, untouched. */
export const GoalCard = memo(function GoalCard({ summary }: { summary: GoalSummary }): ReactNode {
  const { goal, currentPeriod: period } = summary;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const palette = useGoalPalette(goal.color);
  const isNarrow = useIsNarrowWindow();
  if (!period) return null;

  const isMet = period.status === "met";
  const notes = listStatusNotes(formatter, summary);
  return (
    <Card
      className="flex-row items-center pr-3.5"
      style={isMet && { backgroundColor: palette.tint }}
    >
      <Pressable
        role="button"
        onPress={() => navigation.navigate("GoalDetail", { goalId: goal.id })}
        className="flex-1 flex-row items-center gap-3 py-3 pr-3 pl-3.5 active:opacity-60"
      >
        <GoalIconTile goal={goal} badge={isMet ? Check : undefined} />
        <View className="flex-1 gap-[5px]">
          <View className="flex-row items-center gap-2">
            <Text variant="heading" numberOfLines={2} className="flex-1">
              {goal.name}
            </Text>
            <StreakBadge {...getCurrentStreak(summary)} />
          </View>
          <ProgressBar fraction={period.total / period.segment.target} color={palette.solid} />
          <View
            // Narrow cards give the cells their own line, so the height is the same when met.
            className={`gap-1 ${isNarrow ? "pb-1" : "flex-row flex-wrap items-center justify-between"}`}
          >
            <Text variant="caption" tone="muted" className="max-w-full">
              <Text variant="caption" weight="semibold">
                {formatRatio(formatter, period.total, period.segment.target)}
              </Text>{" "}
              {joinDetails(
                getPeriodUnit(period, goal.unit),
                !isMet && describeQualifyingDays(period),
              )}
              {isMet && " · "}
              {isMet && (
                <Text variant="caption" weight="semibold" tone="success">
                  Met
                </Text>
              )}
            </Text>
            <RecentPeriods summary={summary} />
          </View>
          {notes.length > 0 && (
            <Text variant="caption" tone="muted">
              {joinDetails(...notes)}
            </Text>
          )}
        </View>
      </Pressable>
      <QuickAddButton goal={goal} isOnTint={isMet} />
    </Card>
  );
});
