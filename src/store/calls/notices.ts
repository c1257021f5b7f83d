import type { MediaDevice } from "core/services/calls/media-permissions";
import { toastRequested } from "../toast";
import type { AppThunk } from "../types";

export const NOTICES = {
  microphoneUnavailable: "The microphone isn’t available, so you’re muted.",
  cameraUnavailable: "The camera isn’t available right now.",
  videoFull: "Video is limited to 8 people, so you’re on audio only."
};

const REFUSAL_MESSAGES = {
  microphone: "Microphone access is off, so you’re muted.",
  camera: "Camera access is off, so you’re on audio only.",
  both: "Microphone and camera access are off, so you’re muted and not on video."
};

export const explainRefusal =
  ([device, ...otherDevices]: MediaDevice[]): AppThunk<void> =>
  (dispatch, _getState, { links }) => {
    if (!device) return;
    const message = REFUSAL_MESSAGES[otherDevices.length > 0 ? "both" : device];
    const action = { label: "Settings", onPress: () => void links.openSystemSettings() };
    dispatch(toastRequested({ message, action }));
  };
