import type { MilestoneType } from "@inchstone/domain";
import type { ReactNode } from "react";
import { IconTile } from "../../components/IconTile";
import { useGoalPalette } from "../../theme/goalPalette";
import { useThemeColors } from "../../theme/useThemeColors";
import { MILESTONE_ICONS } from "./milestoneText";

type MilestoneBadgeProps = { type: MilestoneType; goalColor: string; size: number };

export function MilestoneBadge({ type, goalColor, size }: MilestoneBadgeProps): ReactNode {
  const colors = useThemeColors();
  const { solid } = useGoalPalette(goalColor);
  const backgroundColor = {
    firstLog: colors.success,
    streak: colors.accent,
    total: solid,
    goalCompleted: colors.text,
  }[type];
  return (
    <IconTile
      icon={MILESTONE_ICONS[type]}
      shape="circle"
      size={size}
      color={type === "streak" ? colors.onAccent : colors.inverse}
      backgroundColor={backgroundColor}
    />
  );
}
