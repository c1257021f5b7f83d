import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync
} from "expo-screen-capture";
import { Platform } from "react-native";
import type { ScreenPrivacy } from "core/services/device";

const MAX_BLUR_INTENSITY = 1;

export const screenPrivacy: ScreenPrivacy = {
  setEnabled: (isEnabled) => {
    if (Platform.OS === "ios") {
      return isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    // Android blanks the app switcher's image only through FLAG_SECURE.
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  }
};
