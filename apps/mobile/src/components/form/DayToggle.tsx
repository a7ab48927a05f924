import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { useThemeColors } from "../../theme/useThemeColors";
import { Text } from "../Text";

type DayToggleProps = {
  label: string;
  text: string;
  isSelected: boolean;
  /** The fill when selected. Defaults to the text colour. */
  color?: string;
  onPress(): void;
};

/** A round toggle that is one seventh of its row wide. */
export function DayToggle({ label, text, isSelected, color, onPress }: DayToggleProps): ReactNode {
  const colors = useThemeColors();
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-touch w-[14.28%] items-center justify-center py-[3px] active:opacity-60"
    >
      <View
        className="aspect-square w-[88%] items-center justify-center rounded-full"
        style={{ backgroundColor: isSelected ? (color ?? colors.text) : colors.control }}
      >
        <Text
          variant="label"
          weight="semibold"
          tone={isSelected ? "inverse" : "text"}
          isConstrained
        >
          {text}
        </Text>
      </View>
    </Pressable>
  );
}
