import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { Platform } from "react-native";
import romanian from "@incotro/locales/ro/permissions.json";
import english from "@incotro/locales/en/permissions.json";
import { describeApp } from "../app.config";

const config = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: join(__dirname, ".."),
    encoding: "utf8",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_URL: "https://app.incotro.test",
      GOOGLE_MAPS_ANDROID_KEY: "android-key",
      GOOGLE_MAPS_IOS_KEY: "ios-key",
    },
  }),
);
const { android, ios } = config._internal.modResults;

type Element = { $: Record<string, string> };

test("a build without maps keys still hands Google's map a key, since it crashes with none", () => {
  jest.replaceProperty(process, "env", { GOOGLE_MAPS_IOS_KEY: "" });
  const key = expect.stringMatching(/./);
  expect(describeApp("./assets").plugins).toContainEqual([
    "react-native-maps",
    { androidGoogleMapsApiKey: key, iosGoogleMapsApiKey: key },
  ]);
});

if (Platform.OS === "android") {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  test("the manifest opens request links on the server's host, and the app's own scheme", () => {
    const filters = application.activity[0]["intent-filter"];
    const links = { "android:scheme": "https", "android:host": "app.incotro.test" };
    expect(filters).toContainEqual(
      expect.objectContaining({
        $: expect.objectContaining({ "android:autoVerify": "true" }),
        data: [{ $: { ...links, "android:pathPrefix": "/r/" } }],
      }),
    );
    expect(filters.flatMap((filter: { data?: Element[] }) => filter.data ?? [])).toContainEqual({
      $: { "android:scheme": "incotro" },
    });
  });

  test("the manifest asks only for permissions that the app uses", () => {
    const asked = manifest["uses-permission"]
      .filter(({ $ }: Element) => $["tools:node"] !== "remove")
      .map(({ $ }: Element) => $["android:name"]?.replace("android.permission.", ""));
    expect(asked.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "INTERNET",
      // The photo picker needs these two up to Android 12.
      "READ_EXTERNAL_STORAGE",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("the manifest takes the maps key from the environment", () => {
    expect(application["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "android-key" },
    });
  });
} else {
  test("the app is tied to the server's host for links and passkeys", () => {
    expect(ios.entitlements["com.apple.developer.associated-domains"]).toEqual([
      "applinks:app.incotro.test",
      "webcredentials:app.incotro.test",
    ]);
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("incotro");
  });

  test("Info.plist asks only for permissions that the app uses, in the user's language", () => {
    // Expo adds this one for the development client, and strips it again from release builds.
    const { NSLocalNetworkUsageDescription, ...released } = ios.infoPlist;
    const prompts = Object.entries(released).filter(([key]) => /UsageDescription/.test(key));
    expect(Object.fromEntries(prompts)).toEqual({
      NSCameraUsageDescription: english.camera,
      NSPhotoLibraryUsageDescription: english.photos,
      NSLocationWhenInUseUsageDescription: english.location,
    });
    expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
    expect(config.locales.ro.ios.NSCameraUsageDescription).toBe(romanian.camera);
  });

  test("Info.plist takes the maps key from the environment", () => {
    expect(ios.infoPlist.GMSApiKey).toBe("ios-key");
  });
}
