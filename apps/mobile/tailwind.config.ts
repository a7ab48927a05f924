import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";
import {
  COLORS,
  FONT_FAMILIES,
  FONT_SIZES,
  HEIGHTS,
  RADII,
  type ThemeColors,
} from "./src/theme/tokens";

function mapValues<Input, Output>(
  values: Record<string, Input>,
  mapValue: (value: Input, name: string) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, mapValue(value, name)]),
  );
}

function toCssVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [`--color-${name}`, color]),
  );
}

const toPixels = (points: number): string => `${points}px`;

export default {
  content: ["./src/**/*.{ts,tsx}", "./dev/**/*.tsx"],
  // The colour variables follow the system theme, so the `dark:` variant is not used. With the
  // default, "media", NativeWind's browser runtime throws when the development server injects CSS.
  darkMode: "class",
  presets: [require("nativewind/preset")],
  theme: {
    colors: {
      transparent: "transparent",
      ...mapValues(COLORS.light, (_color, name) => `var(--color-${name})`),
    },
    fontSize: mapValues(FONT_SIZES, ([size, lineHeight]): [string, string] => [
      toPixels(size),
      toPixels(lineHeight),
    ]),
    // `font-bold` and the like select a font family instead.
    fontWeight: {},
    extend: {
      fontFamily: FONT_FAMILIES,
      borderRadius: mapValues(RADII, toPixels),
      spacing: mapValues(HEIGHTS, toPixels),
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": toCssVariables(COLORS.light),
        "@media (prefers-color-scheme: dark)": { ":root": toCssVariables(COLORS.dark) },
      }),
    ),
  ],
} satisfies Config;
