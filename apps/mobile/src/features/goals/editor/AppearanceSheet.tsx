import Check from "lucide-react-native/icons/check";
import { type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";
import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { IconTile } from "../../../components/IconTile";
import { Sheet } from "../../../components/overlay/Sheet";
import { useGoalPalette } from "../../../theme/goalPalette";
import { GOAL_COLORS } from "../../../theme/tokens";
import { useColorSchemeName, useThemeColors } from "../../../theme/useThemeColors";
import type { GoalAppearance } from "../GoalIconTile";
import { GOAL_ICONS } from "../goalIcons";

type AppearanceSheetProps = {
  initialAppearance: GoalAppearance;
  onChange(appearance: GoalAppearance): void;
  onClose(): void;
};

export function AppearanceSheet({
  initialAppearance,
  onChange,
  onClose,
}: AppearanceSheetProps): ReactNode {
  const [appearance, setAppearance] = useState(initialAppearance);
  const scheme = useColorSchemeName();
  const colors = useThemeColors();
  const palette = useGoalPalette(appearance.color);

  function updateAppearance(changes: Partial<GoalAppearance>): void {
    setAppearance({ ...appearance, ...changes });
    onChange({ ...appearance, ...changes });
  }

  return (
    <Sheet
      header="Icon and colour"
      onDismiss={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <View role="radiogroup" aria-label="Colour" className="-mx-1 mt-1 flex-row flex-wrap">
        {Object.entries(GOAL_COLORS).map(([name, shades]) => (
          <Pressable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={shades.light === appearance.color}
            onPress={() => updateAppearance({ color: shades.light })}
            className="h-touch w-1/4 p-1 active:opacity-70"
          >
            <View
              className="flex-1 items-center justify-center rounded-full"
              style={{ backgroundColor: shades[scheme] }}
            >
              {shades.light === appearance.color && (
                <Icon icon={Check} tone="inverse" strokeWidth={3} />
              )}
            </View>
          </Pressable>
        ))}
      </View>
      <View role="radiogroup" aria-label="Icon" className="flex-row flex-wrap">
        {GOAL_ICONS.map(({ name, label, icon }) => {
          const isSelected = name === appearance.icon;
          return (
            <Pressable
              key={name}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => updateAppearance({ icon: name })}
              className="w-1/5 items-center py-1 active:opacity-70"
            >
              <IconTile
                icon={icon}
                size={48}
                color={isSelected ? colors.inverse : palette.solid}
                backgroundColor={isSelected ? palette.solid : palette.tint}
              />
            </Pressable>
          );
        })}
      </View>
    </Sheet>
  );
}
