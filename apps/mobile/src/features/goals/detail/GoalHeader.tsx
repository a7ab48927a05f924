import type { ReactNode } from "react";
import { View } from "react-native";
import { useFormatter } from "../../../components/appContexts";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { useIsNarrowWindow } from "../../../components/useIsNarrowWindow";
import type { GoalSummary } from "../../../store/goals/goalSummary";
import { useGoalPalette } from "../../../theme/goalPalette";
import { CATEGORY_LABELS } from "../categories";
import { getGoalIcon } from "../goalIcons";
import { describeTarget } from "../progressText";
import { describeStatus, listStatusNotes } from "../statusText";
import { GoalRing } from "./GoalRing";

/** The longest names that fit beside the ring in the display size and in the title size. */
const MAX_DISPLAY_LENGTH = 6;
const MAX_TITLE_LENGTH = 30;

export function GoalHeader({ summary }: { summary: GoalSummary }): ReactNode {
  const { goal } = summary;
  const formatter = useFormatter();
  const palette = useGoalPalette(goal.color);
  const isNarrow = useIsNarrowWindow();
  const isLongName = goal.name.length > MAX_TITLE_LENGTH;
  return (
    <Card
      className={`gap-4 p-4 ${isLongName ? "" : "flex-row items-center"}`}
      style={{ backgroundColor: palette.tint }}
    >
      <GoalRing summary={summary} />
      <View className={`gap-0.5 ${isLongName ? "" : "flex-1"}`}>
        <View className="flex-row items-center gap-1.5">
          <Icon icon={getGoalIcon(goal.icon)} size={17} color={palette.strong} />
          <Text variant="label" className="flex-1" style={{ color: palette.strong }}>
            {goal.customCategory ?? CATEGORY_LABELS[goal.category]}
          </Text>
        </View>
        <Text role="heading" variant={goal.name.length <= MAX_DISPLAY_LENGTH ? "display" : "title"}>
          {goal.name}
        </Text>
        <Text variant={isNarrow ? "label" : "body"} weight="regular" tone="muted">
          {describeTarget(formatter, summary)}
        </Text>
        <Text variant="label" weight="semibold" className="mt-0.5">
          {describeStatus(formatter, summary)}
        </Text>
        {listStatusNotes(formatter, summary).map((note) => (
          <Text key={note} variant="caption" tone="muted">
            {note}
          </Text>
        ))}
      </View>
    </Card>
  );
}
