import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { type ReactNode, useMemo } from "react";
import { COLORS, type ColorSchemeName } from "../theme/tokens";
import { useColorSchemeName } from "../theme/useThemeColors";

function createTheme(scheme: ColorSchemeName): Theme {
  const { accentText, background, surface, text, border, danger } = COLORS[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === "dark",
    colors: { primary: accentText, background, card: surface, text, border, notification: danger },
  };
}

export function NavigationProvider({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorSchemeName();
  const theme = useMemo(() => createTheme(scheme), [scheme]);
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
