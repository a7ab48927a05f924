import type { Goal } from "@inchstone/domain";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { useFormatter } from "../../components/appContexts";
import { Text } from "../../components/Text";
import { useGoalPalette } from "../../theme/goalPalette";
import { useThemeColors } from "../../theme/useThemeColors";
import { useLogSheet } from "./useLogSheet";
import { useQuickAdd } from "./useQuickAdd";

export function QuickAddButton({
  goal,
  isOnTint = false,
}: {
  goal: Goal;
  isOnTint?: boolean;
}): ReactNode {
  const { formatQuantity, formatCompactAmount } = useFormatter();
  const { surface } = useThemeColors();
  const palette = useGoalPalette(goal.color);
  const addStep = useQuickAdd();
  const { addEntry } = useLogSheet();
  const text = `+${formatCompactAmount(goal.step)}`;
  return (
    <Pressable
      role="button"
      aria-label={`Add ${formatQuantity(goal.step, goal.unit)} to ${goal.name}`}
      accessibilityActions={[{ name: "longpress", label: "Log another amount" }]}
      onAccessibilityAction={() => addEntry(goal)}
      onPress={() => addStep(goal)}
      onLongPress={() => addEntry(goal)}
      className="min-h-12 min-w-12 items-center justify-center rounded-full px-1.5 active:opacity-60"
      style={{ backgroundColor: isOnTint ? surface : palette.tint }}
    >
      <Text
        variant={text.length > 3 ? "label" : "heading"}
        weight="semibold"
        isConstrained
        style={{ color: palette.strong }}
      >
        {text}
      </Text>
    </Pressable>
  );
}
