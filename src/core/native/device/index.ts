import type { DeviceServices } from "core/services/device";
import { appearance } from "./appearance";
import { getAppInfo } from "./app-info";
import { biometrics } from "./biometrics";
import { haptics } from "./haptics";
import { imagePicker } from "./image-picker";
import { createLocale } from "./locale";
import { pinHasher } from "./pin-hasher";
import { screenPrivacy } from "./screen-privacy";
import { clipboard, links, sharing } from "./sharing";
import { systemDialogs } from "./system-dialogs";

export const createNativeDeviceServices = (): DeviceServices => ({
  appearance,
  appInfo: getAppInfo(),
  biometrics,
  clipboard,
  haptics,
  imagePicker,
  links,
  locale: createLocale(),
  pinHasher,
  screenPrivacy,
  sharing,
  systemDialogs
});
