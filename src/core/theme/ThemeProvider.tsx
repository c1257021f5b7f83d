import { StatusBar } from "expo-status-bar";
import { useEffect, type PropsWithChildren } from "react";
import { useColorScheme } from "react-native";
import { useServices } from "core/services";
import type { ThemePreference } from "core/services/device";
import { darkTheme, lightTheme, ThemeContext } from "./theme";

type Props = PropsWithChildren<{ preference: ThemePreference }>;

export const ThemeProvider = ({ preference, children }: Props) => {
  const { appearance } = useServices();
  const systemScheme = useColorScheme();
  const isDark = (preference === "system" ? systemScheme : preference) === "dark";
  const theme = isDark ? darkTheme : lightTheme;

  useEffect(() => {
    appearance.applyTheme(preference, theme.colors.background);
  }, [appearance, preference, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
};

/** Draws its children dark whatever the preference is, as calls and the photo viewer need. */
export const DarkThemeProvider = ({ children }: PropsWithChildren) => (
  <ThemeContext value={darkTheme}>
    <StatusBar style="light" />
    {children}
  </ThemeContext>
);
