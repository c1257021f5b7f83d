export type ContactServices = object;
