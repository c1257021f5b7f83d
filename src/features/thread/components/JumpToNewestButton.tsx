import ChevronDown from "lucide-react-native/icons/chevron-down";
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing } from "core/theme";
import { CountBadge } from "shared/components/CountBadge";
import { Icon } from "shared/components/Icon";
import { Touchable } from "shared/components/Touchable";
import { selectConversation } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";

type Props = { conversationId: string; onPress: () => void };

export const JumpToNewestButton = ({ conversationId, onPress }: Props) => {
  const styles = useStyles();
  const unreadCount = useAppSelector(
    (state) => selectConversation(state, conversationId)?.unread_count ?? 0
  );
  return (
    <Touchable
      aria-label={`Jump to newest${unreadCount > 0 ? `, ${unreadCount} unread` : ""}`}
      feedback="highlight"
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={ChevronDown} size={22} />
      <CountBadge count={unreadCount} style={styles.badge} />
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.md,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceRaised
  },
  badge: { position: "absolute", top: -spacing.lg }
}));
