import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Text } from "../Text";

type ChipProps = {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** The fill when selected. Defaults to the text colour. */
  color?: string;
  className?: string;
};

export function Chip({ label, onPress, isSelected, color, className = "" }: ChipProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={isSelected && color ? { backgroundColor: color } : undefined}
      className={`min-h-touch items-center justify-center rounded-full px-4 py-1 active:opacity-60 ${isSelected ? "bg-text" : "bg-control"} ${className}`}
    >
      <Text variant="label" tone={isSelected ? "inverse" : "text"}>
        {label}
      </Text>
    </Pressable>
  );
}
