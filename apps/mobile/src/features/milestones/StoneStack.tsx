import type { Milestone } from "@inchstone/domain";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { COLORS } from "../../theme/tokens";
import { MILESTONE_ICONS } from "./milestoneText";

const DROP_HEIGHT = 360;

/** The logo's stack. Its top stone drops into position with the streak length or the milestone's icon. */
export function StoneStack({
  milestone,
  color,
}: {
  milestone: Milestone;
  color: string;
}): ReactNode {
  const progress = useSharedValue(0);
  const dropStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (progress.get() - 1) * DROP_HEIGHT },
      { rotate: `${progress.get() * 7}deg` },
    ],
  }));

  useEffect(
    () => progress.set(withTiming(1, { duration: 900, easing: Easing.bounce })),
    [progress],
  );

  return (
    <View aria-hidden className="items-center gap-2">
      <Animated.View style={dropStyle}>
        <View
          className="h-[86px] w-[140px] items-center justify-center rounded-full"
          style={{ backgroundColor: color }}
        >
          {milestone.type === "streak" ? (
            <Text
              weight="bold"
              tone="onAccent"
              allowFontScaling={false}
              style={{ fontSize: 54, lineHeight: 68 }}
            >
              {milestone.threshold}
            </Text>
          ) : (
            <Icon icon={MILESTONE_ICONS[milestone.type]} size={46} tone="onAccent" />
          )}
        </View>
      </Animated.View>
      <View
        className="ml-3 h-[60px] w-[188px] rounded-full"
        style={{ backgroundColor: COLORS.dark.faint, transform: [{ rotate: "-4deg" }] }}
      />
      <View
        className="h-[66px] w-[242px] rounded-full"
        style={{ backgroundColor: COLORS.dark.border }}
      />
    </View>
  );
}
