import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { Button, type ButtonProps } from "shared/components/Button";
import type { LinkedChat } from "../../hooks/use-linked-chat";

export const ChatButtons = ({ chat, size }: { chat: LinkedChat } & Pick<ButtonProps, "size">) => (
  <View style={styles.buttons}>
    <Button
      size={size}
      variant="secondary"
      label="Open chat"
      onPress={chat.open}
      style={styles.button}
    />
    {chat.isReachable && (
      <Button size={size} label="Start call" onPress={chat.startCall} style={styles.button} />
    )}
  </View>
);

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spacing.md },
  button: { flex: 1 }
});
