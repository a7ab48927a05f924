import { useColorScheme } from "react-native";
import { COLORS, type ColorSchemeName, type ThemeColors } from "./tokens";

export function useColorSchemeName(): ColorSchemeName {
  return useColorScheme() === "dark" ? "dark" : "light";
}

/** For SVG, icons and navigation. Views use the Tailwind classes of the same names. */
export function useThemeColors(): ThemeColors {
  return COLORS[useColorSchemeName()];
}
