import appConfig from "../../app.config";
import { COLORS } from "../theme/tokens";

function getPluginOptions(pluginName) {
  return appConfig.plugins.find(([name]) => name === pluginName)[1];
}

test("the splash screen has the background colour of each theme", () => {
  expect(getPluginOptions("expo-splash-screen")).toMatchObject({
    backgroundColor: COLORS.light.background,
    dark: { backgroundColor: COLORS.dark.background },
  });
});

test("Android's dialogs have the accent text colour of each theme", () => {
  expect(getPluginOptions("./plugins/withAndroidAccentColor")).toEqual({
    light: COLORS.light.accentText,
    dark: COLORS.dark.accentText,
  });
});
