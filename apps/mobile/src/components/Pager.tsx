import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "./IconButton";

type PagerProps = {
  unit: "week" | "month";
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(step: -1 | 1): void;
  variant?: "surface" | "plain";
};

export function Pager({
  unit,
  hasPrevious,
  hasNext,
  onStep,
  variant = "surface",
}: PagerProps): ReactNode {
  return (
    <View className={`flex-row ${variant === "surface" ? "gap-2" : "-mr-3"}`}>
      <IconButton
        label={`Previous ${unit}`}
        icon={ChevronLeft}
        variant={variant}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <IconButton
        label={`Next ${unit}`}
        icon={ChevronRight}
        variant={variant}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
