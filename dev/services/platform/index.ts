import type { PlatformServices } from "core/services/platform";

export const createPreviewPlatformServices = (): PlatformServices => ({});
