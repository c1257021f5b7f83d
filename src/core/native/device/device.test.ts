import { setStringAsync } from "expo-clipboard";
import { digestStringAsync } from "expo-crypto";
import { File } from "expo-file-system";
import { impactAsync } from "expo-haptics";
import * as LocalAuthentication from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { shareAsync } from "expo-sharing";
import { Appearance, Linking, Platform, Share } from "react-native";
import { createNativeDeviceServices } from ".";
import { trackSystemDialog } from "./system-dialogs";

jest.mock("expo-application", () => ({
  nativeApplicationVersion: "1.2.0",
  nativeBuildVersion: "7"
}));
jest.mock("expo-clipboard");
jest.mock("expo-crypto");
jest.mock("expo-device", () => ({ modelName: "Pixel 9" }));
jest.mock("expo-haptics");
jest.mock("expo-local-authentication");
jest.mock("expo-screen-capture");
jest.mock("expo-sharing");
jest.mock("expo-system-ui");
jest.mock("./image-picker", () => ({}));

const services = createNativeDeviceServices();

it("reports the version with its build number, and the phone's model", () => {
  expect(services.appInfo).toEqual({ version: "1.2.0 (7)", deviceName: "Pixel 9" });
});

it.each([
  ["dark", "dark"],
  ["system", "unspecified"]
] as const)("applies the %s theme as color scheme %s", (preference, expected) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation();
  services.appearance.applyTheme(preference, "#131316");
  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

it("plays an impact for a long press", () => {
  services.haptics.play("longPress");
  expect(impactAsync).toHaveBeenCalledWith("medium");
});

it("hashes the PIN together with its salt", async () => {
  await services.pinHasher.hashPin("2580", "salt");
  expect(digestStringAsync).toHaveBeenCalledWith("SHA-256", "salt:2580");
});

it("protects the app switcher's image with the platform's own mechanism", async () => {
  await services.screenPrivacy.setEnabled(true);
  const expected = Platform.select<unknown>({
    ios: ScreenCapture.enableAppSwitcherProtectionAsync,
    android: ScreenCapture.preventScreenCaptureAsync
  });
  expect(expected).toHaveBeenCalled();
});

it("copies text to the clipboard", async () => {
  await services.clipboard.copyText("See you at 6");
  expect(setStringAsync).toHaveBeenCalledWith("See you at 6");
});

it("opens a URL with the system's handler", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await services.links.openUrl("https://example.com/menu");
  expect(openUrl).toHaveBeenCalledWith("https://example.com/menu");
});

it("opens the app's page in the system settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await services.links.openSystemSettings();
  expect(openSettings).toHaveBeenCalled();
});

it("passes text to the share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
  await services.sharing.shareText("Join me on Kithline");
  expect(share).toHaveBeenCalledWith({ message: "Join me on Kithline" });
});

it("shares an image from a file that it downloaded with the given headers", async () => {
  const headers = { Authorization: "Bearer token" };
  const download = jest
    .spyOn(File, "downloadFileAsync")
    .mockResolvedValue(new File("file:///cache/photo.jpg"));
  await services.sharing.shareImage({ url: "https://api.test/media/a.jpg", headers });
  expect(download.mock.lastCall?.[2]).toMatchObject({ headers });
  expect(shareAsync).toHaveBeenCalledWith("file:///cache/photo.jpg", expect.anything());
});

describe("biometrics", () => {
  it("are unavailable when nothing is enrolled", async () => {
    jest.mocked(LocalAuthentication.isEnrolledAsync).mockResolvedValue(false);
    expect(await services.biometrics.getEnrolledKind()).toBeNull();
  });

  it("never accept the phone's passcode", async () => {
    jest.mocked(LocalAuthentication.authenticateAsync).mockResolvedValue({ success: true });
    await services.biometrics.authenticate();
    expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith(
      expect.objectContaining({ disableDeviceFallback: true })
    );
  });
});

describe("system dialogs", () => {
  it("count as open on Android only", async () => {
    const isOpen = await trackSystemDialog(async () => services.systemDialogs.isOpen());
    expect(isOpen).toBe(Platform.OS === "android");
  });

  it("count as closed after one has failed", async () => {
    await expect(
      trackSystemDialog(() => Promise.reject(new Error("no activity")))
    ).rejects.toThrow();
    expect(services.systemDialogs.isOpen()).toBe(false);
  });
});
