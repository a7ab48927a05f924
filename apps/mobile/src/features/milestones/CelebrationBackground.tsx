import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import { COLORS, GOAL_COLORS } from "../../theme/tokens";

const PIECES_PER_COLOR = 4;
const FALL_DISTANCE = 420;

type ConfettiPiece = {
  key: string;
  color: string;
  left: number;
  top: number;
  height: number;
  angle: number;
  duration: number;
};

function createConfetti(): ConfettiPiece[] {
  return Object.values(GOAL_COLORS).flatMap(({ dark: color }) =>
    Array.from({ length: PIECES_PER_COLOR }, (_, index) => ({
      key: color + index,
      color,
      left: 2 + Math.random() * 94,
      top: 4 + Math.random() * 36,
      height: index % 2 === 0 ? 7 : 14,
      angle: Math.random() * 720,
      duration: 1100 + Math.random() * 1300,
    })),
  );
}

function FallingPiece({ piece }: { piece: ConfettiPiece }): ReactNode {
  const { color, left, top, height, angle, duration } = piece;
  const progress = useSharedValue(0);
  const fallStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (progress.get() - 1) * FALL_DISTANCE },
      { rotate: `${progress.get() * angle}deg` },
    ],
  }));

  useEffect(
    () => progress.set(withTiming(1, { duration, easing: Easing.out(Easing.cubic) })),
    [progress, duration],
  );

  return (
    <Animated.View
      style={[
        {
          position: "absolute",
          left: `${left}%`,
          top: `${top}%`,
          width: 7,
          height,
          borderRadius: 4,
          backgroundColor: color,
        },
        fallStyle,
      ]}
    />
  );
}

/** A glow in the goal's colour, with confetti unless motion is reduced. */
export function CelebrationBackground({ color }: { color: string }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [confetti] = useState(createConfetti);
  return (
    <View
      aria-hidden
      className="absolute inset-0"
      style={{ backgroundColor: COLORS.dark.background }}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id="glow" cx="50%" cy="35%" r="60%">
            <Stop offset={0} stopColor={color} stopOpacity={0.24} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#glow)" />
      </Svg>
      {!isMotionReduced && confetti.map((piece) => <FallingPiece key={piece.key} piece={piece} />)}
    </View>
  );
}
