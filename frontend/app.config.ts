/// <reference types="node" />
import type { ExpoConfig } from "expo/config";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const APP_ID = "ro.incotro.app";
const BRAND_GREEN = "#0F3D26";
/** Google's map stays blank with a wrong key, but crashes the app with none. */
const NO_MAPS_KEY = "missing";
const LOCALES = join(__dirname, "../locales");

function promptsFile(language: string): string {
  return join(LOCALES, language, "permissions.json");
}

function prompts(language: string): Record<"camera" | "photos" | "location", string> {
  return JSON.parse(readFileSync(promptsFile(language), "utf8"));
}

function iosPrompts(language: string): Record<string, string> {
  const { camera, photos, location } = prompts(language);
  return {
    NSCameraUsageDescription: camera,
    NSPhotoLibraryUsageDescription: photos,
    NSLocationWhenInUseUsageDescription: location,
  };
}

/** `assets` is the way to `frontend/assets` from the project that is being built. */
export function describeApp(assets: string): ExpoConfig {
  const server = new URL(process.env.EXPO_PUBLIC_API_URL ?? "https://incotro.example");
  const languages = readdirSync(LOCALES).filter((folder) => existsSync(promptsFile(folder)));
  const english = prompts("en");

  return {
    name: "Incotro",
    slug: "incotro",
    version: "0.1.0",
    scheme: "incotro",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${assets}/icon.png`,
    locales: Object.fromEntries(languages.map((each) => [each, { ios: iosPrompts(each) }])),
    extra: { serverUrl: server.origin },
    experiments: { reactCompiler: true },
    ios: {
      bundleIdentifier: APP_ID,
      associatedDomains: [`applinks:${server.hostname}`, `webcredentials:${server.hostname}`],
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assets}/adaptive-icon.png`,
        backgroundColor: BRAND_GREEN,
      },
      intentFilters: [
        {
          action: "VIEW",
          autoVerify: true,
          category: ["BROWSABLE", "DEFAULT"],
          data: [{ scheme: "https", host: server.hostname, pathPrefix: "/r/" }],
        },
      ],
      blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    },
    plugins: [
      [
        "expo-splash-screen",
        { image: `${assets}/splash-icon.png`, imageWidth: 160, backgroundColor: BRAND_GREEN },
      ],
      [
        "expo-image-picker",
        {
          cameraPermission: english.camera,
          photosPermission: english.photos,
          microphonePermission: false,
        },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission: english.location,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ["expo-secure-store", { faceIDPermission: false }],
      ["expo-localization", { supportedLocales: languages }],
      [
        "react-native-maps",
        {
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY || NO_MAPS_KEY,
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY || NO_MAPS_KEY,
        },
      ],
      "@react-native-community/datetimepicker",
    ],
  };
}

export default describeApp("./assets");
