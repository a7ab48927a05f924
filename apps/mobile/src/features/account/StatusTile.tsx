import type { ReactNode } from "react";
import type { IconComponent } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { useThemeColors } from "../../theme/useThemeColors";

const TONES = {
  neutral: { foreground: "muted", background: "control" },
  accent: { foreground: "accentText", background: "accentTint" },
  success: { foreground: "success", background: "successTint" },
} as const;

export type StatusTileProps = { icon: IconComponent; tone: keyof typeof TONES; size?: number };

export function StatusTile({ icon, tone, size }: StatusTileProps): ReactNode {
  const colors = useThemeColors();
  const { foreground, background } = TONES[tone];
  return (
    <IconTile
      icon={icon}
      size={size}
      color={colors[foreground]}
      backgroundColor={colors[background]}
    />
  );
}
