import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APPLICATION_ID = "app.inchstone.mobile";

// Expo's config loader cannot import src/theme/tokens.ts on Node 20. A test keeps these equal to it.
const BACKGROUND_COLORS = { light: "#f5f5f4", dark: "#141210" };
const ACCENT_TEXT_COLORS = { light: "#a94d08", dark: "#fbbf24" };

export default {
  name: "Inchstone",
  slug: "inchstone",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: "./assets/icon.png", dark: "./assets/icon-dark.png" },
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
      backgroundColor: BACKGROUND_COLORS.light,
    },
    allowBackup: true,
    // Without this permission, Android 12 and later can delay a reminder.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    // Expo's template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  plugins: [
    ["./plugins/withAndroidAccentColor", ACCENT_TEXT_COLORS],
    "./plugins/withAndroidBackupRules",
    ["./plugins/withAsyncStorageSize", { megabytes: 256 }],
    // Must precede expo-notifications: changes to one file are applied in reverse order.
    "./plugins/withoutPushEntitlement",
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: ACCENT_TEXT_COLORS.light },
    ],
    // The text is in English, so a right-to-left system language must not mirror the layout.
    ["expo-localization", { supportsRTL: false }],
    ["expo-secure-store", { configureAndroidBackup: false, faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 144,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { image: "./assets/splash-dark.png", backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
  ],
} satisfies ExpoConfig;
