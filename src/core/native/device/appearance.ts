import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance as SystemAppearance } from "react-native";
import type { Appearance } from "core/services/device";

export const appearance: Appearance = {
  applyTheme: (preference, backgroundColor) => {
    SystemAppearance.setColorScheme(preference === "system" ? "unspecified" : preference);
    void setBackgroundColorAsync(backgroundColor);
  }
};
