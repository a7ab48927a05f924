import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { CARD_SHADOW } from "../theme/tokens";

export function Card({ className = "p-4", style, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={`rounded-card bg-surface ${className}`}
      style={[CARD_SHADOW, style]}
      {...props}
    />
  );
}
