import type { ReactNode } from "react";
import { View } from "react-native";
import { DayToggle } from "../../../components/form/DayToggle";

type NumberGridProps = {
  /** The grid shows 1 to `count`. */
  count: number;
  selection: (number | null)[];
  color: string;
  getLabel(number: number): string;
  onPress(number: number): void;
  /** Fills the rest of the last row. */
  children?: ReactNode;
};

export function NumberGrid({
  count,
  selection,
  color,
  getLabel,
  onPress,
  children,
}: NumberGridProps): ReactNode {
  const numbers = Array.from({ length: count }, (_, index) => index + 1);
  return (
    <View className="-mx-0.5 flex-row flex-wrap items-center">
      {numbers.map((number) => (
        <DayToggle
          key={number}
          label={getLabel(number)}
          text={String(number)}
          color={color}
          isSelected={selection.includes(number)}
          onPress={() => onPress(number)}
        />
      ))}
      {children}
    </View>
  );
}
