import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { IconButton } from "shared/components/IconButton";

export const SourceButton = ({ title, onPress }: { title: string; onPress: () => void }) => (
  <IconButton
    icon={ArrowUpRight}
    iconSize={18}
    color="textMuted"
    label={`Open the message for ${title}`}
    onPress={onPress}
    style={styles.button}
  />
);

const styles = StyleSheet.create({ button: { marginLeft: -spacing.md, marginRight: -spacing.lg } });
