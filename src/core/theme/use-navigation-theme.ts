import type { Theme as NavigationTheme } from "@react-navigation/native";
import { useMemo } from "react";
import { useTheme } from "./theme";
import { fontFamily } from "./typography";

// Each weight is a font family of its own, so `fontWeight` must not embolden it again.
const FONTS: NavigationTheme["fonts"] = {
  regular: { fontFamily: fontFamily.regular, fontWeight: "normal" },
  medium: { fontFamily: fontFamily.medium, fontWeight: "normal" },
  bold: { fontFamily: fontFamily.semibold, fontWeight: "normal" },
  heavy: { fontFamily: fontFamily.bold, fontWeight: "normal" }
};

export const useNavigationTheme = (): NavigationTheme => {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      dark: scheme === "dark",
      fonts: FONTS,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.divider,
        notification: colors.badge
      }
    }),
    [scheme, colors]
  );
};
