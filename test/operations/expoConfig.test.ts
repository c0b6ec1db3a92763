import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { promisify } from "node:util";
import { beforeAll, expect, test } from "vitest";

const mobileDirectory = new URL("../../mobile/", import.meta.url);
const expectedPermissionTextKeys = [
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  // Never requested. expo-location links CoreMotion, so App Store Connect rejects a build without it (ITMS-90683).
  "NSMotionUsageDescription",
  "NSPhotoLibraryUsageDescription"
];

let config;
let ios;
let manifest;

beforeAll(async () => {
  const { stdout } = await promisify(execFile)("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: mobileDirectory,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" }
  });
  config = JSON.parse(stdout);
  ios = config._internal.modResults.ios;
  manifest = config._internal.modResults.android.manifest.manifest;
});

test("both platforms have the app's identifier and link scheme", () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    "com.crewpost.app",
    "com.crewpost.app"
  ]);
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("crewpost");
  expect(manifest.application[0].activity[0]["intent-filter"]).toContainEqual(
    expect.objectContaining({ data: [{ $: { "android:scheme": "crewpost" } }] })
  );
});

test("the icons and the splash image exist", () => {
  const getPluginOptions = (pluginName) => config.plugins.find(([name]) => name === pluginName)[1];
  const imagePaths = [
    config.icon,
    config.android.adaptiveIcon.foregroundImage,
    getPluginOptions("expo-notifications").icon,
    getPluginOptions("expo-splash-screen").image
  ];
  expect(imagePaths.filter((path) => !existsSync(new URL(path, mobileDirectory)))).toEqual([]);
});

test("iOS explains each permission in our own words, in English and Spanish", async () => {
  const spanishTexts = JSON.parse(await readFile(new URL(config.locales.es, mobileDirectory), "utf8")).ios;
  for (const texts of [ios.infoPlist, spanishTexts]) {
    const keys = Object.keys(texts).filter((key) => key.endsWith("UsageDescription"));
    expect(keys.sort()).toEqual(expectedPermissionTextKeys);
    for (const key of keys) expect(texts[key]).toMatch(/^Crewpost /);
  }
});

test("iOS requires TLS, and has no entitlement or background mode", () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true
  });
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

// Gradle merges in the libraries' own manifests, such as those for the camera and for notifications.
test("Android's manifest declares the permissions in use, removes the others and disables backups", () => {
  const statesByPermission = Object.fromEntries(
    manifest["uses-permission"].map(({ $: attributes }) => [
      attributes["android:name"].replace("android.permission.", ""),
      attributes["tools:node"] ?? attributes["android:maxSdkVersion"] ?? "declared"
    ])
  );
  expect(statesByPermission).toEqual({
    ACCESS_COARSE_LOCATION: "declared",
    ACCESS_FINE_LOCATION: "declared",
    INTERNET: "declared",
    SCHEDULE_EXACT_ALARM: "declared",
    VIBRATE: "declared",
    WRITE_EXTERNAL_STORAGE: "28",
    READ_EXTERNAL_STORAGE: "remove",
    RECORD_AUDIO: "remove",
    SYSTEM_ALERT_WINDOW: "remove"
  });
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
});
