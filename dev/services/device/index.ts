import type { DeviceServices } from "core/services/device";

export const createPreviewDeviceServices = (): DeviceServices => ({});
