import type { DeviceServices } from "core/services/device";
import { appearance } from "./appearance";
import { getAppInfo } from "./app-info";
import { biometrics } from "./biometrics";
import { haptics } from "./haptics";
import { imagePicker } from "./image-picker";
import { locale } from "./locale";
import { screenPrivacy } from "./screen-privacy";
import { clipboard, links, sharing } from "./sharing";

export const createNativeDeviceServices = (): DeviceServices => ({
  appearance,
  appInfo: getAppInfo(),
  biometrics,
  clipboard,
  haptics,
  imagePicker,
  links,
  locale,
  screenPrivacy,
  sharing
});
