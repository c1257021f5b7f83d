import { Camera } from "expo-camera";
import type { MediaPermissions } from "core/services/calls/media-permissions";
import { trackSystemDialog } from "../device/system-dialogs";

export const mediaPermissions: MediaPermissions = {
  request: async (device) => {
    const [getPermission, requestPermission] =
      device === "camera"
        ? [Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync]
        : [Camera.getMicrophonePermissionsAsync, Camera.requestMicrophonePermissionsAsync];
    // A request needs an activity on Android, and a call answered from a headset has none.
    return (await getPermission()).granted || (await trackSystemDialog(requestPermission)).granted;
  }
};
