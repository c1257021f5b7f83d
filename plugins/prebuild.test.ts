import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const ROOT_DIRECTORY = path.join(__dirname, "..");
const PREBUILD_TIMEOUT_MS = 180_000;

let projectDirectory: string;

const readGenerated = (file: string) => readFileSync(path.join(projectDirectory, file), "utf8");
const readInfoPlist = () => readGenerated("ios/Kithline/Info.plist").replace(/>\s+</g, "><");
const readManifest = () => readGenerated("android/app/src/main/AndroidManifest.xml");
const findManifestTag = (name: string) => readManifest().match(`<[^<]*${name}"[^>]*>`)?.[0];

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), "kithline-prebuild-"));
  const modulesDirectory = path.join(ROOT_DIRECTORY, "node_modules");
  for (const name of ["app.config.ts", "assets", "package.json", "plugins"]) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(modulesDirectory, path.join(projectDirectory, "node_modules"));
  execFileSync(path.join(modulesDirectory, ".bin/expo"), ["prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: "1", CI: "1" },
    stdio: "pipe"
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe("the iOS project", () => {
  it("adopts the scene life cycle", () => {
    expect(readInfoPlist()).toContain("<string>EXExpoAppSceneDelegate</string>");
  });

  it("starts JavaScript after it has reported a VoIP push", () => {
    expect(readGenerated("ios/Kithline/AppDelegate.swift")).toMatch(
      /reportNewIncomingCall[^}]*startJavaScript\(\)/
    );
  });

  it("sets calls up at launch", () => {
    expect(readGenerated("ios/Kithline/AppDelegate.swift")).toMatch(
      /didFinishLaunchingWithOptions[^}]*setUpCalls\(\)/
    );
  });

  it("reports VoIP pushes to CallKit from the AppDelegate", () => {
    expect(readGenerated("ios/Kithline/AppDelegate.swift")).toMatch(
      /import PushKit.*extension AppDelegate: PKPushRegistryDelegate.*reportNewIncomingCall/s
    );
  });

  it("exposes callkeep and the VoIP push manager to Swift", () => {
    expect(readGenerated("ios/Kithline/Kithline-Bridging-Header.h")).toMatch(
      /RNCallKeep\.h.*RNVoipPushNotificationManager\.h/s
    );
  });

  it("has only the background modes audio and voip", () => {
    expect(readInfoPlist()).toContain(
      "<key>UIBackgroundModes</key><array><string>audio</string><string>voip</string></array>"
    );
  });

  it.each([
    "Camera",
    "Contacts",
    "FaceID",
    "LocalNetwork",
    "Microphone",
    "PhotoLibrary",
    "PhotoLibraryAdd"
  ])("has its own usage description for %s", (name) => {
    expect(readInfoPlist()).toContain(`<key>NS${name}UsageDescription</key><string>Kithline `);
  });

  it("bundles the ringback tone", () => {
    expect(readGenerated("ios/Kithline.xcodeproj/project.pbxproj")).toContain(
      "incallmanager_ringback.mp3 in Resources"
    );
  });
});

describe("the Android resources", () => {
  const RESOURCE_DIRECTORY = "android/app/src/main/res";

  it.each(["drawable-xhdpi/notification_icon.png", "raw/incallmanager_ringback.mp3"])(
    "include %s, which the call adapters look up by name",
    (file) => {
      expect(existsSync(path.join(projectDirectory, RESOURCE_DIRECTORY, file))).toBe(true);
    }
  );

  it("turn right-to-left layout off", () => {
    expect(readGenerated(`${RESOURCE_DIRECTORY}/values/strings.xml`)).toMatch(
      /"ExpoLocalization_supportsRTL"[^>]*>false</
    );
  });
});

describe("the Android manifest", () => {
  it.each([
    'android:label="@string/app_name"',
    'android:foregroundServiceType="phoneCall|microphone|camera"',
    'android:permission="android.permission.BIND_TELECOM_CONNECTION_SERVICE"'
  ])("gives the connection service %s", (attribute) => {
    expect(findManifestTag("VoiceConnectionService")).toContain(attribute);
  });

  it("does not export callkeep's background service", () => {
    expect(findManifestTag("BackgroundMessagingService")).toContain('android:exported="false"');
  });

  it.each([
    "MANAGE_OWN_CALLS",
    "FOREGROUND_SERVICE_PHONE_CALL",
    "FOREGROUND_SERVICE_MICROPHONE",
    "FOREGROUND_SERVICE_CAMERA",
    "READ_CONTACTS",
    "RECORD_AUDIO",
    "SCHEDULE_EXACT_ALARM",
    "USE_EXACT_ALARM"
  ])("requests %s", (name) => {
    expect(readManifest()).toContain(
      `<uses-permission android:name="android.permission.${name}"/>`
    );
  });

  it.each([
    "CALL_PHONE",
    "READ_MEDIA_IMAGES",
    "READ_PHONE_NUMBERS",
    "READ_PHONE_STATE",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_CONTACTS"
  ])("removes %s", (name) => {
    expect(findManifestTag(`permission.${name}`)).toContain('tools:node="remove"');
  });
});
