import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Screen } from "./Screen";

/** A screen whose list shrinks to the space above the keyboard. */
export const KeyboardAvoidingScreen = ({ children }: PropsWithChildren) => {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Screen>{children}</Screen>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({ container: { flex: 1 } });
