import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { Button } from "shared/components/Button";
import { Text } from "shared/components/Text";
import { useDrawer, type ConfirmOptions } from "./drawer-context";

type Props = Omit<ConfirmOptions, "title"> & { onConfirm: () => void };

export const Confirmation = ({
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  onConfirm
}: Props) => {
  const { closeDrawer } = useDrawer();

  const handleConfirm = () => {
    onConfirm();
    closeDrawer();
  };

  return (
    <View style={styles.content}>
      {!!message && <Text color="textMuted">{message}</Text>}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? "destructive" : "primary"}
          onPress={handleConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={closeDrawer} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, gap: spacing.lg },
  buttons: { gap: spacing.lg, paddingTop: spacing.md }
});
