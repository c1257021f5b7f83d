import { resolveValue, useToaster } from "@backpackapp-io/react-native-toast";
import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "core/theme";

/** Clears the tab bar, the composer and the call controls. */
const BOTTOM_OFFSET = 120;

/**
 * Draws the current toast. The library's own `Toasts` wraps each in one pressable, which would
 * hide the action from a screen reader and swallow touches meant for the screen below.
 */
export const ToastHost = () => {
  const insets = useSafeAreaInsets();
  const current = useToaster().toasts.find(({ visible }) => visible);
  if (!current) return null;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      {resolveValue(current.message, current)}
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  host: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: "center",
    pointerEvents: "box-none"
  }
});
