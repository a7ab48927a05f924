import type { Goal } from "@inchstone/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconComponent } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { useGoalPalette } from "../../theme/goalPalette";
import { useThemeColors } from "../../theme/useThemeColors";
import { getGoalIcon } from "./goalIcons";

export type GoalAppearance = Pick<Goal, "icon" | "color">;

type GoalIconTileProps = {
  goal: GoalAppearance;
  /** A tile with a badge is filled with the goal's colour. */
  badge?: IconComponent;
  size?: number;
};

export function GoalIconTile({ goal, badge, size }: GoalIconTileProps): ReactNode {
  const { solid, tint } = useGoalPalette(goal.color);
  const { inverse } = useThemeColors();
  return (
    <View>
      <IconTile
        icon={getGoalIcon(goal.icon)}
        size={size}
        color={badge ? inverse : solid}
        backgroundColor={badge ? solid : tint}
      />
      {badge && (
        <View className="absolute -right-1.5 -bottom-1.5 size-5 items-center justify-center rounded-full bg-text">
          <Icon icon={badge} size={11} tone="inverse" strokeWidth={3} />
        </View>
      )}
    </View>
  );
}
