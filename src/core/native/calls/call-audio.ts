import { Platform } from "react-native";
import RNCallKeep, { type AudioRoute } from "react-native-callkeep";
import InCallManager from "react-native-incall-manager";
import { RTCAudioSession } from "react-native-webrtc";
import type { CallAudio } from "core/services/calls/call-audio";

const HEADSET_ROUTE_TYPES = ["Bluetooth", "Headset", "CarAudio"];

// The library declares Promise<void>; both native modules resolve a list of routes.
const getAudioRoutes = () =>
  RNCallKeep.getAudioRoutes() as Promise<unknown> as Promise<AudioRoute[]>;

export const createCallAudio = (): CallAudio => {
  let activeCallId: string | null = null;
  let isSpeakerForced = false;

  const routeAudio = async (callId: string): Promise<void> => {
    if (Platform.OS === "ios") return InCallManager.setForceSpeakerphoneOn(isSpeakerForced);
    // Telecom owns the route of a self-managed call. Its fallback is the wired device or earpiece.
    const hasBluetooth = (await getAudioRoutes()).some(({ type }) => type === "Bluetooth");
    const privateRoute = hasBluetooth ? "Bluetooth" : "Phone";
    if (isSpeakerForced || !hasBluetooth) InCallManager.setForceSpeakerphoneOn(isSpeakerForced);
    await RNCallKeep.setAudioRoute(callId, isSpeakerForced ? "Speaker" : privateRoute);
  };

  const applyRoute = (): void => {
    // When routing fails, audio continues on the previous route.
    if (activeCallId) routeAudio(activeCallId).catch(() => undefined);
  };

  RNCallKeep.addEventListener("didActivateAudioSession", () => {
    RTCAudioSession.audioSessionDidActivate();
    // Activation resets the route, and can come after the speaker was chosen.
    if (isSpeakerForced) applyRoute();
  });
  RNCallKeep.addEventListener("didDeactivateAudioSession", () =>
    RTCAudioSession.audioSessionDidDeactivate()
  );

  return {
    start: (callId, media) => {
      activeCallId = callId;
      // For "video" the library turns the speaker on unless it sees a headset, and on Android it
      // sees no Bluetooth one without BLUETOOTH_CONNECT. The store chooses the speaker instead.
      InCallManager.start({ media: Platform.OS === "ios" ? media : "audio" });
    },
    hasHeadset: async () =>
      (await getAudioRoutes().catch(() => [])).some(({ type }) =>
        HEADSET_ROUTE_TYPES.includes(type)
      ),
    setSpeakerOn: (isSpeakerOn) => {
      // Left alone, the system picks a connected headset by itself.
      if (isSpeakerOn === isSpeakerForced) return;
      isSpeakerForced = isSpeakerOn;
      applyRoute();
    },
    setRingbackOn: (isRingbackOn) =>
      isRingbackOn ? InCallManager.startRingback("_BUNDLE_") : InCallManager.stopRingback(),
    setVideoShown: (isVideoShown) => {
      if (isVideoShown) InCallManager.stopProximitySensor();
      else InCallManager.startProximitySensor();
      InCallManager.setKeepScreenOn(isVideoShown);
    },
    stop: () => {
      activeCallId = null;
      isSpeakerForced = false;
      InCallManager.stop();
    }
  };
};
