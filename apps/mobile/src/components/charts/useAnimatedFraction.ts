import { type DerivedValue, Easing, useDerivedValue, withTiming } from "react-native-reanimated";

const TIMING = { duration: 420, easing: Easing.out(Easing.cubic) };

/** Follows `fraction`, capped at 1. Reanimated skips the animation when motion is reduced. */
export function useAnimatedFraction(fraction: number): DerivedValue<number> {
  return useDerivedValue(() => withTiming(Math.min(fraction, 1), TIMING));
}
