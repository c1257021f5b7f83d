import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { createThemedStyles, spacing } from "core/theme";
import { Icon, type IconComponent } from "shared/components/Icon";
import { IconButton } from "shared/components/IconButton";
import { Text } from "shared/components/Text";

type Props = {
  icon: IconComponent;
  title: string;
  summary: string;
  cancelLabel: string;
  onCancel: () => void;
};

/** Names the message that is being answered or edited. */
export const ComposerBanner = ({ icon, title, summary, cancelLabel, onCancel }: Props) => {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Icon icon={icon} size={18} color="accent" />
      <View accessible style={styles.texts}>
        <Text variant="caption" weight="semibold" color="accent" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="label" color="textMuted" numberOfLines={1}>
          {summary}
        </Text>
      </View>
      <IconButton icon={X} label={cancelLabel} iconSize={18} color="textMuted" onPress={onCancel} />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider
  },
  texts: { flex: 1 }
}));
