import { createHash } from "node:crypto";
import type {
  BiometricKind,
  DeviceServices,
  HapticFeedback,
  ImagePickOptions,
  ImagePickResult,
  LocaleSettings
} from "core/services/device";

export const createFakeDeviceServices = () =>
  ({
    appearance: { applyTheme: jest.fn() },
    appInfo: { version: "1.2.3 (45)", deviceName: "Test phone" },
    biometrics: {
      getEnrolledKind: jest.fn(async (): Promise<BiometricKind | null> => null),
      authenticate: jest.fn(async () => false)
    },
    clipboard: { copyText: jest.fn(async (_text: string) => undefined) },
    haptics: { play: jest.fn((_feedback: HapticFeedback) => undefined) },
    imagePicker: {
      pickImages: jest.fn(async (_options: ImagePickOptions): Promise<ImagePickResult> => ({
        status: "picked",
        images: [{ uri: "file:///photo.jpg", width: 800, height: 600 }]
      }))
    },
    links: {
      openUrl: jest.fn(async (_url: string) => undefined),
      openSystemSettings: jest.fn(async () => undefined)
    },
    locale: {
      getSettings: jest.fn((): LocaleSettings => ({
        region: "US",
        uses24HourClock: true,
        firstWeekday: 1
      }))
    },
    pinHasher: {
      hashPin: async (pin: string, salt: string) =>
        createHash("sha256").update(`${salt}:${pin}`).digest("hex")
    },
    systemDialogs: { isOpen: jest.fn(() => false) },
    screenPrivacy: { setEnabled: jest.fn(async (_isEnabled: boolean) => undefined) },
    sharing: {
      shareText: jest.fn(async (_text: string) => undefined),
      shareImage: jest.fn(async (_image: { url: string }) => undefined)
    }
  }) satisfies DeviceServices;
