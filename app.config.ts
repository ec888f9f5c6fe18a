import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "com.farpanel.app";
const DARK_BACKGROUND_COLOR = "#002b36";
const LIGHT_BACKGROUND_COLOR = "#eee8d5";
const ACCENT_COLOR = "#d9a514";

const androidGoogleServicesFile = process.env.GOOGLE_SERVICES_JSON;
const iosGoogleServicesFile = process.env.GOOGLE_SERVICES_PLIST;
const isFirebaseConfigured = Boolean(androidGoogleServicesFile || iosGoogleServicesFile);

const FIREBASE_PLUGINS: NonNullable<ExpoConfig["plugins"]> = [
  // With Swift Package Manager, the Crashlytics build script looks for the plist in the wrong directory.
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics",
];

// Without the plugins, Firebase is still linked, through Swift Package Manager, which needs dynamic frameworks.
const iosBuildProperties = isFirebaseConfigured
  ? { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"] }
  : { useFrameworks: "dynamic" };

const UNUSED_ANDROID_PERMISSIONS = [
  // From the project template and expo-file-system.
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // From expo-notifications, for scheduled local notifications.
  "android.permission.RECEIVE_BOOT_COMPLETED",
  // From the install referrer library of expo-application.
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // From ShortcutBadger, which expo-notifications calls only to set a badge count.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const config: ExpoConfig = {
  name: "Farpanel",
  slug: "farpanel",
  version: "1.0.0",
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  android: {
    package: APPLICATION_ID,
    googleServicesFile: androidGoogleServicesFile,
    // The session token is in AsyncStorage, which a backup would copy off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon-monochrome.png",
      backgroundColor: ACCENT_COLOR,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: iosGoogleServicesFile,
    config: { usesNonExemptEncryption: false },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
  },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/images/notification-icon.png", color: ACCENT_COLOR, defaultChannel: "alarms" },
    ],
    ["expo-build-properties", { android: { usesCleartextTraffic: false }, ios: iosBuildProperties }],
    "./plugins/withDataExtractionRules",
    "./plugins/withLeftToRightLayout",
    // The Firebase plugins fail the prebuild without the Google services files.
    ...(isFirebaseConfigured ? FIREBASE_PLUGINS : []),
  ],
};

export default config;
