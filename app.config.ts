import type { ExpoConfig } from "expo/config"

import packageJson from "./package.json"

const APPLICATION_ID = "app.heartsheet"

const HEALTH_PERMISSIONS = [
  "READ_HEART_RATE",
  "READ_RESTING_HEART_RATE",
  "READ_HEART_RATE_VARIABILITY",
  "READ_VO2_MAX",
  "READ_OXYGEN_SATURATION",
  "READ_BLOOD_PRESSURE",
  "READ_RESPIRATORY_RATE",
  "READ_SKIN_TEMPERATURE",
  "READ_HEALTH_DATA_HISTORY",
]

const STORAGE_PERMISSIONS = ["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"]
const METRO_PERMISSIONS = ["INTERNET", "SYSTEM_ALERT_WINDOW"]

/** Apple's codes for why the app and its libraries use each "required reason" API. */
const API_REASONS = {
  UserDefaults: ["CA92.1"],
  FileTimestamp: ["C617.1"],
  DiskSpace: ["E174.1"],
  SystemBootTime: ["35F9.1"],
}

// The default is the release configuration. A development build opts in to what Metro needs.
const isDevelopmentBuild = process.env.APP_VARIANT === "development"
const blockedPermissions = [
  ...STORAGE_PERMISSIONS,
  ...(isDevelopmentBuild ? [] : METRO_PERMISSIONS),
]

const config: ExpoConfig = {
  name: "Heartsheet",
  slug: "heartsheet",
  version: packageJson.version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon-light.png",
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: {
      light: "./assets/icon-light.png",
      dark: "./assets/icon-dark.png",
      tinted: "./assets/icon-tinted.png",
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopmentBuild,
      },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/icon-adaptive.png",
      monochromeImage: "./assets/icon-adaptive.png",
      backgroundColor: "#FFFFFF",
    },
    permissions: HEALTH_PERMISSIONS.map((name) => `android.permission.health.${name}`),
    blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      "@kingstinct/react-native-healthkit",
      {
        background: false,
        NSHealthShareUsageDescription:
          "Heartsheet reads your heart data to make files on this phone. They leave it only when you share them.",
        NSHealthUpdateUsageDescription: "Heartsheet never writes to or changes your health data.",
      },
    ],
    "react-native-health-connect",
    ["expo-build-properties", { android: { minSdkVersion: 26 } }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 200,
        backgroundColor: "#FFFFFF",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#121212" },
      },
    ],
  ],
}

export default config
