import type { Services } from "core/services";
import { createNativeCalendarServices } from "./calendar";
import { createNativeCallServices } from "./calls";
import { createNativeContactServices } from "./contacts";
import { createNativeDeviceServices } from "./device";
import { createNativePlatformServices } from "./platform";

export const createNativeServices = (): Services => ({
  ...createNativeCalendarServices(),
  ...createNativeCallServices(),
  ...createNativeContactServices(),
  ...createNativeDeviceServices(),
  ...createNativePlatformServices()
});
