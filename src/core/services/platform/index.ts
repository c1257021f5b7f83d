export type PlatformServices = object;
