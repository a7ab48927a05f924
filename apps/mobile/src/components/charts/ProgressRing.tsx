import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle, G } from "react-native-svg";
import { useAnimatedFraction } from "./useAnimatedFraction";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type ProgressRingProps = {
  fraction: number;
  size: number;
  strokeWidth: number;
  color: string;
  trackColor: string;
  fillColor?: string;
  children: ReactNode;
};

export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  color,
  trackColor,
  fillColor = "none",
  children,
}: ProgressRingProps): ReactNode {
  const center = size / 2;
  const geometry = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth };
  const circumference = 2 * Math.PI * geometry.r;
  const animatedFraction = useAnimatedFraction(fraction);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
    // An arc of length 0 would still draw its round caps.
    strokeOpacity: animatedFraction.get() > 0 ? 1 : 0,
  }));
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, padding: strokeWidth + 2 }}
    >
      <View aria-hidden className="absolute inset-0">
        <Svg width={size} height={size}>
          <Circle {...geometry} stroke={trackColor} fill={fillColor} />
          <G transform={`rotate(-90 ${center} ${center})`}>
            <AnimatedCircle
              {...geometry}
              stroke={color}
              fill="none"
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          </G>
        </Svg>
      </View>
      {children}
    </View>
  );
}
