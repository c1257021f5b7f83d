import { useFonts } from "expo-font";
import { fontFamily } from "./typography";

const FONT_FILES = {
  [fontFamily.regular]: require("../../../assets/fonts/Inter_400Regular.ttf"),
  [fontFamily.medium]: require("../../../assets/fonts/Inter_500Medium.ttf"),
  [fontFamily.semibold]: require("../../../assets/fonts/Inter_600SemiBold.ttf"),
  [fontFamily.bold]: require("../../../assets/fonts/Inter_700Bold.ttf")
};

/** Returns true once text can be drawn. After a load error, the system font is used. */
export const useThemeFonts = (): boolean => {
  const [isLoaded, error] = useFonts(FONT_FILES);
  return isLoaded || error !== null;
};
