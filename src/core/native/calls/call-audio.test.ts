import { Platform } from "react-native";
import InCallManager from "react-native-incall-manager";
import { RTCAudioSession } from "react-native-webrtc";
import callKeep, { emitCallKeepEvent } from "testing/fake-callkeep";
import { createCallAudio } from "./call-audio";

jest.mock("react-native-callkeep", () => jest.requireActual("testing/fake-callkeep"));
jest.mock("react-native-incall-manager", () => ({
  setForceSpeakerphoneOn: jest.fn(),
  setKeepScreenOn: jest.fn(),
  start: jest.fn(),
  startProximitySensor: jest.fn(),
  startRingback: jest.fn(),
  stopProximitySensor: jest.fn()
}));
jest.mock("react-native-webrtc", () => ({
  RTCAudioSession: { audioSessionDidActivate: jest.fn() }
}));
jest.useFakeTimers();

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

const startAudio = (platform: "ios" | "android" = "ios") => {
  jest.replaceProperty(Platform, "OS", platform);
  const audio = createCallAudio();
  audio.start("id", "audio");
  return audio;
};

it("forwards CallKit's audio activation to WebRTC", () => {
  startAudio();

  emitCallKeepEvent("didActivateAudioSession");

  expect(RTCAudioSession.audioSessionDidActivate).toHaveBeenCalled();
});

it("forces the speaker again after an activation", () => {
  startAudio().setSpeakerOn(true);

  emitCallKeepEvent("didActivateAudioSession");

  expect(jest.mocked(InCallManager.setForceSpeakerphoneOn).mock.calls).toEqual([[true], [true]]);
});

it("leaves the route to the system until the speaker is chosen", () => {
  startAudio().setSpeakerOn(false);

  expect(InCallManager.setForceSpeakerphoneOn).not.toHaveBeenCalled();
});

it("returns from the speaker to a Bluetooth device on Android", async () => {
  const audio = startAudio("android");
  audio.setSpeakerOn(true);
  await jest.advanceTimersByTimeAsync(0);
  callKeep.getAudioRoutes.mockResolvedValueOnce([{ type: "Bluetooth" }]);

  audio.setSpeakerOn(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(callKeep.setAudioRoute).toHaveBeenLastCalledWith("id", "Bluetooth");
});

it.each([
  ["Headset", true],
  ["Speaker", false]
])("with route %p, hasHeadset is %p", async (type, expected) => {
  callKeep.getAudioRoutes.mockResolvedValueOnce([{ type }]);

  expect(await startAudio().hasHeadset()).toBe(expected);
});

it("plays the bundled ringback tone", () => {
  startAudio().setRingbackOn(true);

  expect(InCallManager.startRingback).toHaveBeenCalledWith("_BUNDLE_");
});

it("does not let the library choose the speaker for an Android video call", () => {
  jest.replaceProperty(Platform, "OS", "android");

  createCallAudio().start("id", "video");

  expect(InCallManager.start).toHaveBeenCalledWith({ media: "audio" });
});

it.each([true, false])("with isVideoShown %p, sets keep-screen-on to match", (isVideoShown) => {
  startAudio().setVideoShown(isVideoShown);

  expect(InCallManager.setKeepScreenOn).toHaveBeenCalledWith(isVideoShown);
});

it("stops the proximity sensor while video is shown", () => {
  startAudio().setVideoShown(true);

  expect(InCallManager.stopProximitySensor).toHaveBeenCalled();
});
