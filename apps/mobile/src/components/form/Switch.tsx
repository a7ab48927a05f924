import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

const THUMB_TRAVEL = 20;

type SwitchProps = { label: string; isOn: boolean; onChange(isOn: boolean): void };

export function Switch({ label, isOn, onChange }: SwitchProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-touch justify-center active:opacity-70"
    >
      <View
        className={`w-[52px] items-start rounded-full p-0.5 ${isOn ? "bg-accent" : "bg-faint"}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="size-7 rounded-full bg-switchThumb" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
