export type { ColorName, Colors } from "./colors";
export { createThemedStyles } from "./create-themed-styles";
export { COMPACT_FONT_SCALE, MAX_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from "./metrics";
export { darkTheme, useTheme, type Theme } from "./theme";
export { DarkThemeProvider, ThemeProvider } from "./ThemeProvider";
export { fontFamily, typography, type FontWeight, type TextVariant } from "./typography";
export { useNavigationTheme } from "./use-navigation-theme";
export { useThemeFonts } from "./use-theme-fonts";
