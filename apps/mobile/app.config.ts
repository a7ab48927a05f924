import type { ExpoConfig } from "expo/config";
import packageJson from "./package.json";

export default {
  name: "Inchstone",
  slug: "inchstone",
  version: packageJson.version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
} satisfies ExpoConfig;
