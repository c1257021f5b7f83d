import type { ExpoConfig } from "expo/config";

/** Every config plugin that calls need, in the order in which they must be listed. */
export const callPlugins: NonNullable<ExpoConfig["plugins"]>;
