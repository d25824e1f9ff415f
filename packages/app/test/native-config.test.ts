import { nativeConfig, SERVER_URL } from "./support/native-config";

type Element = { $: Record<string, string> };

const config = nativeConfig();
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

it("gives iOS a reason of the app's own for every permission, and its background modes", () => {
  const reasons = Object.entries(infoPlist).filter(([key]) =>
    /^NS(Location|Microphone|Camera|Photo|Motion).*Description$/.test(key),
  );
  expect(reasons.map(([key]) => key.replace(/^NS|UsageDescription$/g, "")).sort()).toEqual([
    "Camera",
    "LocationAlways",
    "LocationAlwaysAndWhenInUse",
    "LocationWhenInUse",
    "Microphone",
    "Motion",
    "PhotoLibrary",
  ]);
  expect(reasons.filter(([, reason]) => String(reason).includes("$(PRODUCT_NAME)"))).toEqual([]);
  expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(["location", "audio"]));
});

it("lets Android share a position from the pocket, record and notify", () => {
  const asked = (manifest["uses-permission"] as Element[])
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"]!.replace("android.permission.", ""));
  expect(asked).toEqual(
    expect.arrayContaining([
      "ACCESS_FINE_LOCATION",
      "ACCESS_BACKGROUND_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "FOREGROUND_SERVICE_MICROPHONE",
      "RECORD_AUDIO",
      "CAMERA",
      "POST_NOTIFICATIONS",
      "VIBRATE",
    ]),
  );
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
});

it("opens the app's links on both platforms", () => {
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("huntinggroupmap");
  expect(JSON.stringify(manifest.application[0].activity[0]["intent-filter"])).toContain(
    '"android:scheme":"huntinggroupmap"',
  );
});

it("runs the native modules' plugins, carries the server's address, and calls no update service", () => {
  expect(Object.keys(config._internal.pluginHistory)).toEqual(
    expect.arrayContaining([
      "@rnmapbox/maps",
      "expo-location",
      "expo-audio",
      "expo-notifications",
      "expo-secure-store",
    ]),
  );
  expect(config.extra.serverUrl).toBe(SERVER_URL);
  expect(config._internal.modResults.ios.expoPlist.EXUpdatesEnabled).toBe(false);
});

it("generates a Wear OS app that opens on the watch screen", () => {
  const wear = nativeConfig({ APP_VARIANT: "wear" });
  const { manifest } = wear._internal.modResults.android.manifest;
  expect(manifest["uses-feature"]).toEqual([
    { $: { "android:name": "android.hardware.type.watch", "android:required": "true" } },
  ]);
  expect(JSON.stringify(manifest)).not.toContain("ACCESS_BACKGROUND_LOCATION");
  expect(wear.extra.router.root).toBe("./app-wear");
});
