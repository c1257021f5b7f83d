import { StyleSheet } from "react-native";
import { darkTheme, lightTheme, useTheme, type Theme } from "./theme";

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export const createThemedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles
): (() => Styles) => {
  const stylesByScheme = {
    light: StyleSheet.create<Styles>(createStyles(lightTheme)),
    dark: StyleSheet.create<Styles>(createStyles(darkTheme))
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
};
