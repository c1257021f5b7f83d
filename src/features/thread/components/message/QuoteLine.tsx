import ImageIcon from "lucide-react-native/icons/image";
import { View } from "react-native";
import { createThemedStyles, spacing } from "core/theme";
import type { Quote } from "shared/api/models";
import { Icon } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { useAppSelector } from "store/hooks";
import { getMessageSummary } from "store/messages/text";
import { useMessageActions } from "../../hooks/use-message-actions";
import { selectAuthorName } from "../../utils/thread-selectors";

const HIT_SLOP = { top: 12, bottom: 12 };

type Props = {
  /** Null when the original was deleted, or was sent before the user joined. */
  quote: Quote | null;
  onOpenMenu: () => void;
};

export const QuoteLine = ({ quote, onOpenMenu }: Props) => {
  const styles = useStyles();
  const { showMessage } = useMessageActions();
  const name = useAppSelector((state) => quote && selectAuthorName(state, quote.sender_id));

  if (!quote) {
    return (
      <View style={styles.quote}>
        <Text variant="label" color="textMuted" numberOfLines={1}>
          Original message unavailable
        </Text>
      </View>
    );
  }

  const summary = getMessageSummary(quote);
  return (
    <Touchable
      aria-label={`Reply to ${name}: ${summary}`}
      hitSlop={HIT_SLOP}
      onPress={() => showMessage(quote.sequence)}
      onLongPress={onOpenMenu}
      style={styles.quote}
    >
      <Text
        variant="label"
        weight="semibold"
        color="textMuted"
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </Text>
      {quote.kind === "photo" && <Icon icon={ImageIcon} size={14} color="textMuted" />}
      <Text variant="label" color="textMuted" numberOfLines={1} style={styles.summary}>
        {summary}
      </Text>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  quote: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginVertical: spacing.xxs,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.border
  },
  name: { maxWidth: "45%", flexShrink: 0 },
  summary: { flexShrink: 1 }
}));
