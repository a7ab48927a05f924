import type { ReactNode } from "react";
import Svg, { Rect } from "react-native-svg";
import { useThemeColors } from "../theme/useThemeColors";

export function Logo({ size }: { size: number }): ReactNode {
  const colors = useThemeColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect x={12} y={62} width={72} height={22} rx={11} fill={colors.text} />
      <Rect
        x={24}
        y={38}
        width={52}
        height={20}
        rx={10}
        fill={colors.faint}
        transform="rotate(-4 50 48)"
      />
      <Rect
        x={32}
        y={15}
        width={30}
        height={18}
        rx={9}
        fill={colors.accent}
        transform="rotate(7 47 24)"
      />
    </Svg>
  );
}
