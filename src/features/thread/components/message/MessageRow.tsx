import { useMemoizedFn } from "ahooks";
import { memo } from "react";
import { View } from "react-native";
import { createThemedStyles, spacing } from "core/theme";
import { Touchable } from "shared/components/Touchable";
import { useAppSelector } from "store/hooks";
import { selectAccountId } from "store/session/selectors";
import { useMessageActions } from "../../hooks/use-message-actions";
import { isStored, type ThreadMessage } from "../../utils/thread-items";
import { AuthorLine } from "./AuthorLine";
import { MessageContent } from "./MessageContent";
import { TEXT_INDENT } from "./metrics";
import { OwnMessageTick } from "./OwnMessageTick";
import { ReactionChips } from "./ReactionChips";
import { SendFailure } from "./SendFailure";
import { SwipeToReply } from "./SwipeToReply";

const LONG_PRESS_DELAY_MS = 350;
// Without a delay, the row would flash at the start of every scroll.
const PRESS_DELAY_MS = 120;

type Props = {
  message: ThreadMessage;
  isGroupStart: boolean;
  isHighlighted: boolean;
  isWritable: boolean;
  searchQuery: string;
};

export const MessageRow = memo(function MessageRow(props: Props) {
  const { message, isGroupStart, isHighlighted, isWritable, searchQuery } = props;
  const styles = useStyles();
  const accountId = useAppSelector(selectAccountId);
  const { openMenu, replyTo } = useMessageActions();
  const [stored, entry] = isStored(message) ? [message, undefined] : [undefined, message];
  const senderId = stored ? stored.sender_id : accountId;
  const isDeleted = stored?.deleted ?? false;
  // A new callback would rebuild the swipe gesture whenever the row is recycled.
  const handleReply = useMemoizedFn(() => stored && replyTo(stored));

  return (
    <SwipeToReply isEnabled={!!stored && !isDeleted && isWritable} onReply={handleReply}>
      <Touchable
        role="article"
        // The text, links and buttons inside are each reachable on their own.
        accessible={false}
        tabIndex={-1}
        feedback="highlight"
        delayLongPress={LONG_PRESS_DELAY_MS}
        unstable_pressDelay={PRESS_DELAY_MS}
        onLongPress={isDeleted ? undefined : () => openMenu(message)}
        style={[styles.row, isGroupStart && styles.groupStart, isHighlighted && styles.highlighted]}
      >
        {isGroupStart && (
          <AuthorLine
            senderId={senderId}
            createdAt={isStored(message) ? message.created_at : message.createdAt}
          />
        )}
        <View style={styles.body}>
          <MessageContent message={message} searchQuery={searchQuery} />
          {senderId === accountId && !isDeleted && <OwnMessageTick message={message} />}
        </View>
        {!!stored?.reactions.length && <ReactionChips message={stored} isWritable={isWritable} />}
        {entry?.status === "failed" && <SendFailure entry={entry} />}
      </Touchable>
    </SwipeToReply>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingLeft: TEXT_INDENT, paddingRight: spacing.gutter, paddingVertical: spacing.xxs },
  groupStart: { marginTop: spacing.md },
  highlighted: { backgroundColor: colors.accentSurface },
  body: { flexDirection: "row", alignItems: "flex-end", gap: spacing.md }
}));
