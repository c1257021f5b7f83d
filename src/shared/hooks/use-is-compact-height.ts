import { useWindowDimensions } from "react-native";

const COMPACT_HEIGHT = 700;

/** True on phones so short that a screen should drop decoration to fit without scrolling. */
export const useIsCompactHeight = (): boolean => useWindowDimensions().height < COMPACT_HEIGHT;
