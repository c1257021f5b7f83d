import Plus from "lucide-react-native/icons/plus";
import { useWindowDimensions, View } from "react-native";
import { useDrawer } from "core/drawer";
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing } from "core/theme";
import type { Message } from "shared/api/models";
import { Icon } from "shared/components/Icon";
import { SectionHeader } from "shared/components/SectionHeader";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { useAppSelector } from "store/hooks";
import { selectAccountId } from "store/session/selectors";
import { useMessageCommands } from "../../hooks/use-message-commands";
import { QUICK_REACTIONS, REACTION_CATEGORIES } from "../../utils/emoji";
import { getOwnReaction } from "../../utils/message-rules";

type Props = { message: Message };

const EmojiButton = ({ message, emoji }: Props & { emoji: string }) => {
  const styles = useStyles();
  const { closeDrawer } = useDrawer();
  const { toggleReaction } = useMessageCommands();
  const isOwn = getOwnReaction(message, useAppSelector(selectAccountId)) === emoji;

  const handlePress = () => {
    closeDrawer();
    toggleReaction(message, emoji);
  };

  return (
    <Touchable
      aria-label={isOwn ? `Remove ${emoji}` : `React with ${emoji}`}
      onPress={handlePress}
      style={[styles.button, isOwn && styles.ownButton]}
    >
      <Text allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </Text>
    </Touchable>
  );
};

const AllReactions = ({ message }: Props) => {
  const styles = useStyles();
  return REACTION_CATEGORIES.map(({ title, emoji: categoryEmoji }) => (
    <View key={title}>
      <SectionHeader title={title} />
      <View style={styles.grid}>
        {categoryEmoji.map((emoji) => (
          <View key={emoji} style={styles.cell}>
            <EmojiButton message={message} emoji={emoji} />
          </View>
        ))}
      </View>
    </View>
  ));
};

export const ReactionPicker = ({ message }: Props) => {
  const styles = useStyles();
  const { openDrawer } = useDrawer();
  const { width } = useWindowDimensions();
  const buttonCount = Math.floor((width - 2 * spacing.gutter) / (MIN_TOUCH_SIZE + spacing.xxs));
  return (
    <View style={styles.row}>
      {QUICK_REACTIONS.slice(0, buttonCount - 1).map((emoji) => (
        <EmojiButton key={emoji} message={message} emoji={emoji} />
      ))}
      <Touchable
        aria-label="More reactions"
        onPress={() => openDrawer({ title: "React", content: <AllReactions message={message} /> })}
        style={styles.button}
      >
        <Icon icon={Plus} color="textSecondary" />
      </Touchable>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg
  },
  grid: { flexDirection: "row", flexWrap: "wrap", paddingHorizontal: spacing.md },
  cell: { width: "16.66%", alignItems: "center", paddingVertical: spacing.xs },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.surfaceStrong
  },
  ownButton: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentSurface },
  emoji: { fontSize: 22, lineHeight: 30 }
}));
