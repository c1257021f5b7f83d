import type { BiometricKind, DeviceServices, LocaleSettings } from "core/services/device";
import { imagePicker } from "./image-picker-fake";

/** What the stand-ins answer and what they recorded. Tests read and change it on `window`. */
type DeviceFakeState = {
  biometricKind: BiometricKind | null;
  isBiometricMatch: boolean;
  locale: LocaleSettings;
  copiedTexts: string[];
  sharedTexts: string[];
  sharedImageUrls: string[];
  openedUrls: string[];
  systemSettingsOpenCount: number;
};

declare global {
  interface Window {
    deviceFake: DeviceFakeState;
  }
}

const DEFAULT_STATE: DeviceFakeState = {
  biometricKind: null,
  isBiometricMatch: true,
  locale: { region: "US", uses24HourClock: true, firstWeekday: 1 },
  copiedTexts: [],
  sharedTexts: [],
  sharedImageUrls: [],
  openedUrls: [],
  systemSettingsOpenCount: 0
};

const hashPin = async (pin: string, salt: string) => {
  const digest = await crypto.subtle.digest("SHA-256", new TextEncoder().encode(`${salt}:${pin}`));
  return btoa(String.fromCharCode(...new Uint8Array(digest)));
};

export const createPreviewDeviceServices = (): DeviceServices => {
  // An init script may have set some fields before the app loaded.
  const state = { ...DEFAULT_STATE, ...window.deviceFake };
  window.deviceFake = state;

  return {
    appearance: {
      applyTheme: (preference, backgroundColor) => {
        const { style } = document.documentElement;
        style.colorScheme = preference === "system" ? "light dark" : preference;
        style.backgroundColor = backgroundColor;
      }
    },
    appInfo: { version: "0.1.0 (preview)", deviceName: "Browser preview" },
    biometrics: {
      getEnrolledKind: async () => state.biometricKind,
      authenticate: async () => state.isBiometricMatch
    },
    clipboard: { copyText: async (text) => void state.copiedTexts.push(text) },
    haptics: { play: () => undefined },
    imagePicker,
    links: {
      openUrl: async (url) => void state.openedUrls.push(url),
      openSystemSettings: async () => void (state.systemSettingsOpenCount += 1)
    },
    locale: { getSettings: () => state.locale },
    pinHasher: { hashPin },
    systemDialogs: { isOpen: () => false },
    screenPrivacy: { setEnabled: async () => undefined },
    sharing: {
      shareText: async (text) => void state.sharedTexts.push(text),
      shareImage: async ({ url }) => void state.sharedImageUrls.push(url)
    }
  };
};
