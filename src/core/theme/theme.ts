import { createContext, useContext } from "react";
import {
  darkAvatarTints,
  darkColors,
  lightAvatarTints,
  lightColors,
  type AvatarTints,
  type Colors
} from "./colors";

export type Theme = { scheme: "light" | "dark"; colors: Colors; avatarTints: AvatarTints };

export const lightTheme: Theme = {
  scheme: "light",
  colors: lightColors,
  avatarTints: lightAvatarTints
};

export const darkTheme: Theme = {
  scheme: "dark",
  colors: darkColors,
  avatarTints: darkAvatarTints
};

export const ThemeContext = createContext(lightTheme);

export const useTheme = (): Theme => useContext(ThemeContext);
