import { execSync } from "node:child_process";
import { expect, test } from "vitest";
import withoutCloudBackup from "@/plugins/withoutCloudBackup";

const resolved = JSON.parse(execSync("npx expo config --type introspect --json", { encoding: "utf8" }));
const { manifest } = resolved._internal.modResults.android.manifest;

const namesOf = (elements, removed) =>
  elements
    .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
    .map(({ $ }) => $["android:name"].split(".").at(-1))
    .sort();

test("Android has no network, no backup and no usage metrics", () => {
  const [application] = manifest.application;
  expect(namesOf(manifest["uses-permission"], true)).toEqual(expect.arrayContaining(["INTERNET", "RECORD_AUDIO"]));
  expect(application.$["android:allowBackup"]).toBe("false");
  expect(namesOf(application.service, true)).toEqual(["JobInfoSchedulerService", "TransportBackendDiscovery"]);
});

test("the app asks only for what it uses", () => {
  // Before Android 10 the picker needs storage to take a photo.
  expect(namesOf(manifest["uses-permission"], false)).toEqual(["CAMERA", "VIBRATE", "WRITE_EXTERNAL_STORAGE"]);
  const texts = Object.entries(resolved.ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
  expect(Object.fromEntries(texts)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Stowlight/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Stowlight/),
  });
});

test("iOS leaves the document folder out of its backup", async () => {
  const config = withoutCloudBackup({});
  const { modResults } = await config.mods.ios.appDelegate({
    ...config,
    modRequest: {},
    modResults: { contents: "    let delegate = ReactNativeDelegate()" },
  });
  expect(resolved.plugins).toContain("./plugins/withoutCloudBackup");
  expect(modResults.contents).toMatch(/isExcludedFromBackup = true[^]*let delegate/);
});
