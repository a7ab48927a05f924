import { COLORS, type ColorSchemeName, GOAL_COLORS, GOAL_TINT_OPACITY } from "./tokens";
import { useColorSchemeName } from "./useThemeColors";

export type GoalPalette = {
  /** Bars, rings, dots and icons. */
  solid: string;
  /** Text in the goal's colour, and fills behind inverse text. */
  strong: string;
  /** Progress below the target. */
  partial: string;
  tint: string;
};

const PARTIAL_OPACITY = 0.38;

/** Blends two `#rrggbb` colours. */
function blendColors(foreground: string, background: string, opacity: number): string {
  const channels = [1, 3, 5].map((index) => {
    const parseChannel = (color: string): number =>
      Number.parseInt(color.slice(index, index + 2), 16);
    const value = parseChannel(foreground) * opacity + parseChannel(background) * (1 - opacity);
    return Math.round(value).toString(16).padStart(2, "0");
  });
  return `#${channels.join("")}`;
}

export function getGoalPalette(color: string, scheme: ColorSchemeName): GoalPalette {
  const shades =
    Object.values(GOAL_COLORS).find(({ light }) => light === color) ?? GOAL_COLORS.indigo;
  const solid = shades[scheme];
  return {
    solid,
    strong: scheme === "light" ? shades.lightText : solid,
    partial: blendColors(solid, COLORS[scheme].surface, PARTIAL_OPACITY),
    tint: blendColors(solid, COLORS[scheme].surface, GOAL_TINT_OPACITY[scheme]),
  };
}

export function useGoalPalette(color: string): GoalPalette {
  return getGoalPalette(color, useColorSchemeName());
}
