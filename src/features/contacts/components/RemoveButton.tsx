import X from "lucide-react-native/icons/x";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { IconButton } from "shared/components/IconButton";

/** For a `PersonRow`'s actions. */
export const RemoveButton = ({ name, onPress }: { name: string; onPress: () => void }) => (
  <IconButton
    icon={X}
    label={`Remove ${name}`}
    color="textMuted"
    iconSize={20}
    onPress={onPress}
    style={styles.button}
  />
);

// The icon's edge meets the gutter; its touch target extends past it.
const styles = StyleSheet.create({ button: { marginHorizontal: -spacing.lg } });
