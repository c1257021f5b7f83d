import type { CallServices } from "core/services/calls";

export const createNativeCallServices = (): CallServices => ({});
