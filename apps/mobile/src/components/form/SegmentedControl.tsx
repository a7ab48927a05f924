import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { CARD_SHADOW } from "../../theme/tokens";
import { Text } from "../Text";

type SegmentedControlProps<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  /** Also called when the selected option is pressed again. */
  onChange(value: NoInfer<Value>): void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-field bg-control px-[3px]"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-touch shrink grow py-[3px] active:opacity-60"
          >
            <View
              // Android loses the radius of a flattened view that gains a background.
              collapsable={false}
              className={`grow items-center justify-center rounded-[11px] ${options.length > 3 ? "" : "px-2.5"} ${isSelected ? "bg-surface" : ""}`}
              style={isSelected ? CARD_SHADOW : undefined}
            >
              <Text
                variant="label"
                weight={isSelected ? "semibold" : "medium"}
                tone={isSelected ? "text" : "muted"}
                isConstrained
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
