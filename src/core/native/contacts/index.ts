import type { ContactServices } from "core/services/contacts";

export const createNativeContactServices = (): ContactServices => ({});
