import { nativeApplicationVersion, nativeBuildVersion } from "expo-application";
import { modelName } from "expo-device";
import type { AppInfo } from "core/services/device";

export const getAppInfo = (): AppInfo => ({
  version: `${nativeApplicationVersion} (${nativeBuildVersion})`,
  deviceName: modelName ?? "Phone"
});
