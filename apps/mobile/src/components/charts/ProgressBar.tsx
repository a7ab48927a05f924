import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useAnimatedFraction } from "./useAnimatedFraction";

/** Decorative: the figures that it draws stand beside it as text. */
export function ProgressBar({ fraction, color }: { fraction: number; color: string }): ReactNode {
  const animatedFraction = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-control">
      <Animated.View style={widthStyle}>
        <View className="h-2 rounded-full" style={{ backgroundColor: color }} />
      </Animated.View>
    </View>
  );
}
