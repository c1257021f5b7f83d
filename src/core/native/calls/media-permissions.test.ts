import { Camera } from "expo-camera";
import { mediaPermissions } from "./media-permissions";

jest.mock("expo-camera", () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ granted: true }),
    requestCameraPermissionsAsync: jest.fn(),
    getMicrophonePermissionsAsync: async () => ({ granted: false }),
    requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: false }))
  }
}));

it("does not prompt for a granted permission", async () => {
  expect(await mediaPermissions.request("camera")).toBe(true);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it("prompts for a missing permission and reports the refusal", async () => {
  expect(await mediaPermissions.request("microphone")).toBe(false);
  expect(Camera.requestMicrophonePermissionsAsync).toHaveBeenCalled();
});
