import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";
import reasonsByLanguage from "./src/i18n/permission-reasons.json";

const APP_ID = process.env.APP_ID ?? "org.huntinggroupmap.app";
const GREEN = "#15803d";

const REASONS = reasonsByLanguage.en;

/** iOS shows these in its own permission dialogs. */
const locales = Object.fromEntries(
  Object.entries(reasonsByLanguage).map(([language, reasons]) => [
    language,
    {
      ios: {
        NSLocationWhenInUseUsageDescription: reasons.location,
        NSLocationAlwaysAndWhenInUseUsageDescription: reasons.backgroundLocation,
        NSMicrophoneUsageDescription: reasons.microphone,
        NSCameraUsageDescription: reasons.camera,
        NSPhotoLibraryUsageDescription: reasons.photos,
        NSMotionUsageDescription: reasons.motion,
      },
    },
  ]),
);

const config: ExpoConfig = {
  name: "Hunting Group Map",
  slug: "hunting-group-map",
  version: "1.1.0",
  scheme: "huntinggroupmap",
  icon: "./assets/icon.png",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  locales,
  updates: { enabled: false },
  // The server that a fresh install signs in to. Without one, the sign-in screen asks.
  extra: { serverUrl: process.env.SERVER_URL },
  experiments: { baseUrl: "/app" },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: GREEN },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // Lets a safety alert through a Focus mode.
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // Positions and messages cached on the phone stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: GREEN,
    },
    permissions: ["VIBRATE", "WAKE_LOCK", "POST_NOTIFICATIONS", "RECEIVE_BOOT_COMPLETED"],
    blockedPermissions: ["android.permission.ACTIVITY_RECOGNITION"],
  },
  plugins: [
    ["expo-router", { sitemap: false, asyncRoutes: { web: true, default: false } }],
    "@rnmapbox/maps",
    [
      "expo-location",
      {
        locationWhenInUsePermission: REASONS.location,
        locationAlwaysPermission: REASONS.backgroundLocation,
        locationAlwaysAndWhenInUsePermission: REASONS.backgroundLocation,
        motionUsagePermission: REASONS.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ["expo-audio", { microphonePermission: REASONS.microphone, enableBackgroundRecording: true }],
    ["expo-camera", { cameraPermission: REASONS.camera, microphonePermission: REASONS.microphone }],
    [
      "expo-image-picker",
      {
        photosPermission: REASONS.photos,
        cameraPermission: REASONS.camera,
        microphonePermission: REASONS.microphone,
      },
    ],
    ["expo-sensors", { motionPermission: REASONS.motion }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: GREEN }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: ["en", "sv", "nb", "da", "fi"] }],
    "expo-video",
    "expo-font",
    "expo-asset",
  ],
};

/** The watch companion: one screen, from app-wear/, which needs only the network and a position. */
function wearVariant(phone: ExpoConfig): ExpoConfig {
  if (!process.env.SERVER_URL) throw new Error("A watch has no keyboard: set SERVER_URL.");
  const watch: ExpoConfig = {
    ...phone,
    platforms: ["android"],
    userInterfaceStyle: "dark",
    android: {
      ...phone.android,
      permissions: ["VIBRATE"],
      blockedPermissions: [
        "android.permission.CAMERA",
        "android.permission.RECORD_AUDIO",
        "android.permission.ACTIVITY_RECOGNITION",
      ],
    },
    plugins: [
      ["expo-router", { root: "./app-wear", sitemap: false }],
      "@rnmapbox/maps",
      "expo-location",
      "expo-secure-store",
      "expo-font",
    ],
  };
  return withAndroidManifest(watch, (mod) => {
    const { manifest } = mod.modResults;
    manifest["uses-feature"] = [
      { $: { "android:name": "android.hardware.type.watch", "android:required": "true" } },
    ];
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults),
      "com.google.android.wearable.standalone",
      "false",
    );
    return mod;
  });
}

export default process.env.APP_VARIANT === "wear" ? wearVariant(config) : config;
