import { existsSync, readFileSync } from "node:fs";
import { beforeAll, expect, test } from "vitest";
import { runExpo } from "../support/expo";

let config;
let ios;
let android;

beforeAll(async () => {
  const { stdout } = await runExpo([
    "config",
    "--type",
    "introspect",
    "--json",
  ]);
  config = JSON.parse(stdout);
  ({ ios, android } = config._internal.modResults);
});

test("the app has its own name, identifiers and link scheme", () => {
  expect(config).toMatchObject({
    name: "Rafta",
    scheme: "rafta",
    ios: { bundleIdentifier: "app.rafta.mobile" },
    android: { package: "app.rafta.mobile" },
  });
});

test("the icon, adaptive icon and splash image exist", () => {
  const [, splash] = config.plugins.find(
    ([name]) => name === "expo-splash-screen",
  );
  const imagePaths = [
    config.icon,
    config.android.adaptiveIcon.foregroundImage,
    splash.image,
  ];
  expect(imagePaths.filter((path) => !existsSync(path))).toEqual([]);
});

test("Android requests only the permissions that the app uses", () => {
  const permissions = android.manifest.manifest["uses-permission"]
    .filter((element) => element.$["tools:node"] !== "remove")
    .map((element) =>
      element.$["android:name"].replace("android.permission.", ""),
    );
  expect(permissions.sort()).toEqual([
    "CAMERA",
    "INTERNET",
    // expo-image-picker needs the storage permissions before Android 10.
    "READ_EXTERNAL_STORAGE",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("iOS describes only the permissions that the app uses", () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) =>
    key.endsWith("UsageDescription"),
  );
  expect(usageKeys.sort()).toEqual([
    "NSCameraUsageDescription",
    // expo-dev-client adds this key and strips it from release builds.
    "NSLocalNetworkUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

test.each(["en", "tr"])("the iOS permission texts exist in %s", (language) => {
  const locale = JSON.parse(readFileSync(config.locales[language], "utf8"));
  expect(locale.ios).toEqual({
    NSCameraUsageDescription: expect.stringContaining("Rafta"),
    NSPhotoLibraryUsageDescription: expect.stringContaining("Rafta"),
  });
});

test("iOS has no push entitlement", () => {
  expect(ios.entitlements).not.toHaveProperty("aps-environment");
});

test("iOS backups include the collection", () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test("Android backups include the collection", () => {
  const attributes = android.manifest.manifest.application[0].$;
  expect(attributes["android:allowBackup"]).toBe("true");
  // The default rules of expo-secure-store back up shared preferences only.
  expect(attributes).not.toHaveProperty("android:fullBackupContent");
  expect(attributes).not.toHaveProperty("android:dataExtractionRules");
});

test("the Android storage limit is raised", () => {
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "1024",
  });
});

test.each(["", "http://rafta.example"])(
  "a release export fails when the API URL is %j",
  async (apiUrl) => {
    const exportResult = runExpo(
      ["export", "--output-dir", ".cache/rejected"],
      { env: { EXPO_PUBLIC_API_URL: apiUrl } },
    );
    await expect(exportResult).rejects.toThrow(
      "A release build requires EXPO_PUBLIC_API_URL to be the https URL",
    );
  },
);
