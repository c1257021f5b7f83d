import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";
import { callPlugins } from "./plugins";

const APPLICATION_ID = "app.kithline";
const HTTPS_URL = /^https:\/\/[^/\s]\S*$/;

const config: ExpoConfig = {
  name: "Kithline",
  slug: "kithline",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      // iOS asks when WebRTC tries a peer's address on the same network.
      NSLocalNetworkUsageDescription:
        "Kithline connects your calls directly when you and the other person are on the same Wi-Fi.",
      NSPhotoLibraryUsageDescription:
        "Kithline opens your photos so you can send one or set it as a profile or group picture.",
      NSPhotoLibraryAddUsageDescription: "Kithline saves the photos you choose to keep."
    }
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy cached messages off the phone, and could not restore the tokens.
    allowBackup: false,
    // The operator's own push credentials. Without them the app runs and receives no push.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
      backgroundColor: "#1A1A1E"
    },
    // Without exact alarms, calendar alerts can be an hour late. Android 12 grants the first
    // permission at install; Android 13 and later grant the second, which users cannot revoke.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM", "android.permission.USE_EXACT_ALARM"],
    blockedPermissions: [
      "android.permission.WRITE_CONTACTS",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES"
    ]
  },
  plugins: [
    ...callPlugins,
    "@react-native-community/datetimepicker",
    // An app that is built with Xcode 27 terminates at launch without the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-contacts",
      {
        contactsPermission:
          "Kithline lists your contacts and finds who you can chat with. Names stay on your phone, and numbers are scrambled before they are checked."
      }
    ],
    ["expo-local-authentication", { faceIDPermission: "Kithline uses Face ID to unlock the app." }],
    // The app is in English, and Android would mirror it on a phone set to Arabic or Hebrew.
    ["expo-localization", { supportsRTL: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#004EEB" }],
    ["expo-secure-store", { configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 96,
        backgroundColor: "#FFFFFF",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#131316" }
      }
    ]
  ]
};

// Expo CLI sets NODE_ENV to "production" when it bundles a release, also under Xcode and Gradle.
// `expo export` does so after it has loaded this module, so the check runs at every call.
export default function getConfig(): ExpoConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  if (process.env.NODE_ENV === "production" && !HTTPS_URL.test(apiUrl)) {
    throw new Error(
      `A release build requires an https:// EXPO_PUBLIC_API_URL, but it is "${apiUrl}"`
    );
  }
  return config;
}
