import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync
} from "expo-local-authentication";
import type { Biometrics } from "core/services/device";

export const biometrics: Biometrics = {
  getEnrolledKind: async () => {
    if (!(await isEnrolledAsync())) return null;
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FINGERPRINT) ? "fingerprint" : "face";
  },

  authenticate: async () => {
    const { success } = await authenticateAsync({
      promptMessage: "Unlock Kithline",
      cancelLabel: "Use PIN",
      // The phone's passcode must not open the lock: whoever borrows the phone may know it.
      disableDeviceFallback: true,
      fallbackLabel: ""
    });
    return success;
  }
};
