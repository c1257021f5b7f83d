import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync
} from "expo-local-authentication";
import type { Biometrics } from "core/services/device";
import { trackSystemDialog } from "./system-dialogs";

export const biometrics: Biometrics = {
  getEnrolledKind: async () => {
    if (!(await isEnrolledAsync())) return null;
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FINGERPRINT) ? "fingerprint" : "face";
  },

  authenticate: async () => {
    const { success } = await trackSystemDialog(() =>
      authenticateAsync({
        promptMessage: "Unlock Kithline",
        cancelLabel: "Use PIN",
        // The phone's passcode must not open the lock: whoever borrows the phone may know it.
        disableDeviceFallback: true,
        fallbackLabel: ""
      })
    );
    return success;
  }
};
