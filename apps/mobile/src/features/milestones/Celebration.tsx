import { StackActions, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFormatter } from "../../components/appContexts";
import { Icon } from "../../components/Icon";
import { useBackButton } from "../../components/overlay/useBackButton";
import { Text } from "../../components/Text";
import { useToast } from "../../components/toast/ToastProvider";
import { useAppSelector } from "../../store/hooks";
import {
  type GoalMilestone,
  selectGoalMilestones,
} from "../../store/milestones/milestoneSelectors";
import { getGoalPalette } from "../../theme/goalPalette";
import { COLORS } from "../../theme/tokens";
import { getGoalIcon } from "../goals/goalIcons";
import { CelebrationBackground } from "./CelebrationBackground";
import { describeMilestone, listCelebrationLines } from "./milestoneText";
import { StoneStack } from "./StoneStack";

/** The celebration is dark in both themes. */
const { text: TEXT_COLOR, muted: MUTED_COLOR } = COLORS.dark;

export function Celebration({
  milestone,
  summary,
  onClose,
}: GoalMilestone & { onClose(): void }): ReactNode {
  const { goal } = summary;
  const insets = useSafeAreaInsets();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { suspendToasts } = useToast();
  const earned = useAppSelector((state) => selectGoalMilestones(state, goal.id));
  const color = getGoalPalette(goal.color, "dark").solid;
  const otherTitles = earned
    .filter(({ id, seen }) => !seen && id !== milestone.id)
    .map((other) => describeMilestone(formatter, summary, other).title);
  const lines = listCelebrationLines(formatter, summary, earned);
  if (otherTitles.length > 0) lines.push(`Also earned: ${otherTitles.join(", ")}.`);

  useEffect(() => suspendToasts(), [suspendToasts]);
  useBackButton(onClose);

  function extendGoal(): void {
    onClose();
    navigation.dispatch(StackActions.push("GoalEditor", { goalId: goal.id, isExtension: true }));
  }

  return (
    <Animated.View
      role="dialog"
      entering={FadeIn}
      exiting={FadeOut.duration(160)}
      style={StyleSheet.absoluteFill}
    >
      <StatusBar style="light" />
      <CelebrationBackground color={color} />
      <ScrollView contentContainerClassName="grow" alwaysBounceVertical={false}>
        <Pressable
          accessible={false}
          onPress={() => onClose()}
          className="grow items-center justify-center gap-2 px-6"
          style={{ paddingTop: insets.top + 24 }}
        >
          <StoneStack milestone={milestone} color={color} />
          <Text
            role="heading"
            variant="display"
            className="mt-6 text-center"
            style={{ color: TEXT_COLOR }}
          >
            {describeMilestone(formatter, summary, milestone).title}
          </Text>
          <View className="flex-row items-center gap-2">
            <Icon icon={getGoalIcon(goal.icon)} color={color} />
            <Text variant="heading" className="shrink" style={{ color }}>
              {goal.name}
            </Text>
          </View>
          <Text className="mt-4 text-center" style={{ color: MUTED_COLOR }}>
            {lines.join("\n")}
          </Text>
          {milestone.type === "goalCompleted" && summary.status === "completed" && (
            <Pressable
              role="button"
              onPress={extendGoal}
              className="mt-4 min-h-field justify-center rounded-full px-7 active:opacity-70"
              style={{ backgroundColor: color }}
            >
              <Text variant="heading" tone="onAccent">
                Extend goal
              </Text>
            </Pressable>
          )}
        </Pressable>
      </ScrollView>
      <Pressable
        role="button"
        onPress={() => onClose()}
        className="items-center pt-6 active:opacity-60"
        style={{ paddingBottom: insets.bottom + 32 }}
      >
        <Text variant="label" style={{ color: MUTED_COLOR }}>
          Tap to continue
        </Text>
      </Pressable>
    </Animated.View>
  );
}
