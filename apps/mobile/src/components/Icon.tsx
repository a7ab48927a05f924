import type { ComponentType, ReactNode } from "react";
import { View } from "react-native";
import type { ColorToken } from "../theme/tokens";
import { useThemeColors } from "../theme/useThemeColors";

export type IconComponent = ComponentType<{
  size?: number;
  color?: string;
  strokeWidth?: number;
  fill?: string;
}>;

type IconProps = {
  icon: IconComponent;
  size?: number;
  tone?: ColorToken;
  /** A goal's colour. It overrides `tone`. */
  color?: string;
  strokeWidth?: number;
  isFilled?: boolean;
};

/** Decorative: the control or row around it carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  tone = "text",
  color,
  strokeWidth = 2,
  isFilled = false,
}: IconProps): ReactNode {
  const colors = useThemeColors();
  const glyphColor = color ?? colors[tone];
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={glyphColor}
        strokeWidth={strokeWidth}
        fill={isFilled ? glyphColor : "none"}
      />
    </View>
  );
}
