import type { Services } from "core/services";
import { createPreviewCalendarServices } from "./calendar";
import { createPreviewCallServices } from "./calls";
import { createPreviewContactServices } from "./contacts";
import { createPreviewDeviceServices } from "./device";
import { createPreviewPlatformServices } from "./platform";

export const createPreviewServices = (): Services => ({
  ...createPreviewCalendarServices(),
  ...createPreviewCallServices(),
  ...createPreviewContactServices(),
  ...createPreviewDeviceServices(),
  ...createPreviewPlatformServices()
});
