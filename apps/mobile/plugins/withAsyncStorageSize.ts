import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

/** Raises the limit of AsyncStorage's Android database, which is 6 MB by default. */
export default function withAsyncStorageSize(
  config: ExpoConfig,
  { megabytes }: { megabytes: number },
): ExpoConfig {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    );
    return modConfig;
  });
}
