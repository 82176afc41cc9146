import { readFileSync } from "node:fs";

import { LANGUAGES } from "@data/vocabulary";

import { runExpoCli } from "../scripts/runExpoCli";

type ManifestElement = { $: Record<string, string> };

// Runs every config plugin as `expo prebuild` does, without writing the native projects.
const config = JSON.parse(runExpoCli(["config", "--type", "introspect", "--json"]));
const { android, ios } = config._internal.modResults;

function getElementNames(elements: ManifestElement[], state: "kept" | "removed"): string[] {
  return elements
    .filter(({ $ }) => ($["tools:node"] === "remove") === (state === "removed"))
    .map(({ $ }) => $["android:name"]!)
    .sort();
}

describe("Android", () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  it("builds SQLite with SQLCipher", () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: "expo.sqlite.useSQLCipher", value: "true" }),
    );
  });

  it("turns backup off", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
  });

  it("keeps the database and its key out of device-to-device transfers", () => {
    expect(application.$["android:dataExtractionRules"]).toBe(
      "@xml/secure_store_data_extraction_rules",
    );
  });

  it("declares only the camera, network and vibration permissions", () => {
    expect(getElementNames(manifest["uses-permission"], "kept")).toEqual([
      "android.permission.CAMERA",
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
    ]);
  });

  it("removes the storage, microphone, overlay and push permissions of libraries", () => {
    expect(getElementNames(manifest["uses-permission"], "removed")).toEqual([
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "com.google.android.c2dm.permission.RECEIVE",
    ]);
  });

  it("removes ML Kit's telemetry backend", () => {
    expect(getElementNames(application.service, "removed")).toEqual([
      "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery",
    ]);
  });
});

describe("iOS", () => {
  it("builds SQLite with SQLCipher", () => {
    expect(ios.podfileProperties["expo.sqlite.useSQLCipher"]).toBe("true");
  });

  it("has no entitlement, so no push", () => {
    expect(ios.entitlements).toEqual({});
  });

  it("asks for the camera only, outside development builds", () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

    // expo-dev-client adds the local network key, and a build phase that strips it from releases.
    expect(usageKeys.sort()).toEqual([
      "NSCameraUsageDescription",
      "NSLocalNetworkUsageDescription",
    ]);
  });

  it("allows the background recall sync", () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain("processing");
  });

  it("declares each of the app's languages", () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  // A key outside "ios" would also reach Android's strings.xml and fail its release lint.
  it.each(LANGUAGES)("explains the camera permission in %s", (language) => {
    expect(JSON.parse(readFileSync(config.locales[language], "utf8"))).toEqual({
      ios: { NSCameraUsageDescription: expect.stringContaining("Cellier") },
    });
  });
});
