import { cp } from "node:fs/promises";
import { join } from "node:path";
import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest, withDangerousMod } from "expo/config-plugins";

function withRuleFiles(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        join(projectRoot, "plugins/androidBackupRules"),
        join(platformProjectRoot, "app/src/main/res/xml"),
        { recursive: true },
      );
      return modConfig;
    },
  ]);
}

/**
 * Backs up only the databases, where AsyncStorage keeps the user's data. That leaves out the shared
 * preferences, where SecureStore keeps the session token.
 */
export default function withAndroidBackupRules(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(withRuleFiles(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:fullBackupContent"] = "@xml/backup_rules";
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });
}
