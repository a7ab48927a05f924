import type { ExpoConfig } from "expo/config";
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from "expo/config-plugins";

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = "colorAccent";

/** Replaces AppCompat's teal in the date and time dialogs and in the text selection handles. */
export default function withAndroidAccentColor(
  config: ExpoConfig,
  { light, dark }: { light: string; dark: string },
): ExpoConfig {
  const configWithLightColor = withAndroidColors(config, (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value: light });
    return modConfig;
  });
  const configWithBothColors = withAndroidColorsNight(configWithLightColor, (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value: dark });
    return modConfig;
  });
  return withAndroidStyles(configWithBothColors, (modConfig) => {
    Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return modConfig;
  });
}
