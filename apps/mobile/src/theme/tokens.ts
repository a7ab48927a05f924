export type ColorSchemeName = "light" | "dark";

const lightColors = {
  background: "#f5f5f4",
  surface: "#ffffff",
  control: "#f0eeec",
  border: "#e7e5e4",
  text: "#1c1917",
  muted: "#6b645f",
  faint: "#a8a29e",
  accent: "#f59e0b",
  accentText: "#a94d08",
  accentTint: "#fef3e2",
  onAccent: "#1c1917",
  success: "#047857",
  successTint: "#e1f2ed",
  danger: "#c81e1e",
  dangerTint: "#fbeaea",
  inverse: "#ffffff",
  switchThumb: "#ffffff",
  backdrop: "#0000006b",
};

export type ColorToken = keyof typeof lightColors;
export type ThemeColors = Record<ColorToken, string>;

export const COLORS: Record<ColorSchemeName, ThemeColors> = {
  light: lightColors,
  dark: {
    background: "#141210",
    surface: "#24211f",
    control: "#35302d",
    border: "#3a3532",
    text: "#fafaf9",
    muted: "#aaa39e",
    faint: "#78716c",
    accent: "#f59e0b",
    accentText: "#fbbf24",
    accentTint: "#3d2b0f",
    onAccent: "#1c1917",
    success: "#34d399",
    successTint: "#274135",
    danger: "#f87171",
    dangerTint: "#402624",
    inverse: "#1c1917",
    switchThumb: "#ffffff",
    backdrop: "#0000008c",
  },
};

/**
 * `light` is the value stored in `Goal.color`. `lightText` is the same hue, dark enough for a
 * contrast ratio of 4.5 against the goal's tint and against white.
 */
export const GOAL_COLORS = {
  rose: { light: "#e11d48", lightText: "#c8143f", dark: "#fb7185" },
  orange: { light: "#ea580c", lightText: "#bb3e0b", dark: "#fb923c" },
  amber: { light: "#d97706", lightText: "#a94d08", dark: "#fbbf24" },
  emerald: { light: "#059669", lightText: "#047857", dark: "#34d399" },
  teal: { light: "#0d9488", lightText: "#0f766e", dark: "#2dd4bf" },
  sky: { light: "#0284c7", lightText: "#036fa9", dark: "#38bdf8" },
  indigo: { light: "#4f46e5", lightText: "#4f46e5", dark: "#909af9" },
  violet: { light: "#9333ea", lightText: "#8a2bdf", dark: "#c084fc" },
};

export const GOAL_TINT_OPACITY: Record<ColorSchemeName, number> = { light: 0.12, dark: 0.15 };

/** One family per weight, because Android does not select a weight of a font loaded at run time. */
export const FONT_FAMILIES = {
  regular: "Outfit_400Regular",
  medium: "Outfit_500Medium",
  semibold: "Outfit_600SemiBold",
  bold: "Outfit_700Bold",
};

/** Font size and line height, in points. */
export const FONT_SIZES = {
  display: [34, 42],
  title: [24, 30],
  heading: [17, 22],
  body: [16, 21],
  label: [14, 18],
  caption: [13, 17],
  micro: [11, 14],
} as const;

export const RADII = { field: 14, button: 16, card: 20, sheet: 28 };

export const HEIGHTS = { touch: 44, field: 50, button: 54, row: 54 };

export const CARD_SHADOW = { boxShadow: "0 1px 2px #0000000f" };
