const { readdirSync } = require("node:fs");
const { join } = require("node:path");
const { version } = require("./package.json");

const LOCALES = join(__dirname, "src/i18n/locales");
const NIGHT = "#0A0B0D";

const permissionTexts = (file) => require(join(LOCALES, file)).permission;

function iosTexts(file) {
  const { camera, photos } = permissionTexts(file);
  return [
    file.replace(".json", ""),
    { ios: { NSCameraUsageDescription: camera, NSPhotoLibraryUsageDescription: photos } },
  ];
}

const android = (names) => names.map((name) => `android.permission.${name}`);
const english = permissionTexts("en.json");

module.exports = {
  name: "Stowlight",
  slug: "stowlight",
  version,
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: Object.fromEntries(readdirSync(LOCALES).map(iosTexts)),
  ios: {
    bundleIdentifier: "app.stowlight",
    buildNumber: "1",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: "app.stowlight",
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: NIGHT },
    permissions: android(["CAMERA", "VIBRATE"]),
    blockedPermissions: android(["INTERNET", "ACCESS_NETWORK_STATE", "SYSTEM_ALERT_WINDOW", "READ_EXTERNAL_STORAGE"]),
  },
  plugins: [
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 220, backgroundColor: NIGHT }],
    [
      "expo-image-picker",
      { cameraPermission: english.camera, photosPermission: english.photos, microphonePermission: false },
    ],
    // The app sets its own direction, so that a change of language needs no restart.
    ["expo-localization", { supportsRTL: false }],
    ["expo-mlkit-ocr", { iosEngine: "vision" }],
    "./plugins/withoutUsageMetrics",
    "./plugins/withoutCloudBackup",
  ],
};
