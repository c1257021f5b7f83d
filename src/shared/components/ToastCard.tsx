import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";
import { createThemedStyles, radius, spacing } from "core/theme";
import { useAnnouncement } from "shared/hooks/use-announcement";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

const ICONS = { success: CircleCheck, error: CircleAlert };

export type ToastCardProps = {
  message: string;
  tone?: keyof typeof ICONS;
  action?: { label: string; onPress: () => void };
};

export const ToastCard = ({ message, tone, action }: ToastCardProps) => {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={styles.card}>
      <View role="alert" style={styles.content}>
        {tone && (
          <View>
            <Icon icon={ICONS[tone]} size={18} color="onPrimary" />
          </View>
        )}
        <Text variant="label" weight="medium" color="onPrimary" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <TextButton size="small" color="accentOnPrimary" {...action} />}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    // The edge sets a light-theme toast off from the call screen, which is always dark.
    borderWidth: 1,
    borderColor: colors.textSecondary,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    pointerEvents: "box-none"
  },
  content: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.lg,
    pointerEvents: "none"
  },
  message: { flexShrink: 1 }
}));
