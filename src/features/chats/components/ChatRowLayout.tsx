import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { Avatar } from "shared/components/Avatar";
import { Text } from "shared/components/Text";
import { Touchable, type TouchableProps } from "shared/components/Touchable";
import { HighlightedText } from "features/thread/components/HighlightedText";
import { selectConversationAvatar } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";

type Props = Omit<TouchableProps, "children"> & {
  conversationId: string;
  time: string;
  /** Highlighted in the title. */
  query?: string;
  isOnline?: boolean;
  isUnread?: boolean;
  /** The second line. */
  children: ReactNode;
};

export const ChatRowLayout = ({
  conversationId,
  time,
  query,
  isOnline,
  isUnread,
  children,
  ...props
}: Props) => {
  const avatar = useAppSelector((state) => selectConversationAvatar(state, conversationId));
  return (
    <Touchable feedback="highlight" {...props} style={styles.row}>
      <Avatar {...avatar} size={48} isOnline={isOnline} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <HighlightedText
            text={avatar.name}
            query={query}
            weight={isUnread ? "bold" : "medium"}
            align="left"
            numberOfLines={1}
            style={styles.title}
          />
          <Text
            variant="caption"
            weight={isUnread ? "semibold" : "regular"}
            color={isUnread ? "text" : "textMuted"}
          >
            {time}
          </Text>
        </View>
        <View style={styles.line}>{children}</View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    minHeight: 72,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md
  },
  lines: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 }
});
