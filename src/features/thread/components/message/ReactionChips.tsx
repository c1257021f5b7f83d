import { View } from "react-native";
import { createThemedStyles, radius, spacing } from "core/theme";
import type { Message } from "shared/api/models";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { formatCount } from "shared/utils/text";
import { useAppSelector } from "store/hooks";
import { selectAccountId } from "store/session/selectors";
import { useMessageActions } from "../../hooks/use-message-actions";
import { getOwnReaction } from "../../utils/message-rules";

const HIT_SLOP = { top: 8, bottom: 8 };

type Props = { message: Message; isWritable: boolean };

export const ReactionChips = ({ message, isWritable }: Props) => {
  const styles = useStyles();
  const { toggleReaction, showReactions } = useMessageActions();
  const ownEmoji = getOwnReaction(message, useAppSelector(selectAccountId));

  return (
    <View style={styles.chips}>
      {message.reactions.map(({ emoji, user_ids }) => {
        const isOwn = emoji === ownEmoji;
        const count = formatCount(user_ids.length, "reaction");
        return (
          <Touchable
            key={emoji}
            aria-label={`${emoji} ${count}${isOwn ? ", including yours" : ""}`}
            hitSlop={HIT_SLOP}
            onPress={() => (isWritable ? toggleReaction(message, emoji) : showReactions(message))}
            onLongPress={() => showReactions(message)}
            style={[styles.chip, isOwn && styles.ownChip]}
          >
            <Text
              variant="label"
              weight={isOwn ? "semibold" : "medium"}
              color={isOwn ? "accent" : "textSecondary"}
            >
              {emoji} {user_ids.length}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, paddingVertical: spacing.xs },
  chip: {
    minWidth: 44,
    minHeight: 28,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control
  },
  ownChip: { borderColor: colors.accentSurface, backgroundColor: colors.accentSurface }
}));
