import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { HighlightedText } from "features/thread/components/HighlightedText";
import type { SearchResult } from "shared/api/generated";
import { useDateFormat } from "shared/hooks/use-date-format";
import { selectConversationTitle } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import { selectShortName } from "store/profiles/selectors";
import { selectAccountId } from "store/session/selectors";
import { getSenderPrefix } from "../utils/chat-row-text";
import { ChatRowLayout } from "./ChatRowLayout";

export const MessageResultRow = ({
  result: { message, snippet, highlights }
}: {
  result: SearchResult;
}) => {
  const { conversation_id: conversationId, sender_id: senderId, id: messageId, sequence } = message;
  const navigation = useNavigation();
  const time = useDateFormat().formatTimestamp(message.created_at);
  const title = useAppSelector((state) => selectConversationTitle(state, conversationId));
  const prefix = useAppSelector((state) =>
    getSenderPrefix(senderId === selectAccountId(state) ? "You" : selectShortName(state, senderId))
  );

  return (
    <ChatRowLayout
      conversationId={conversationId}
      aria-label={`${title}, ${prefix}${snippet}, ${time}`}
      time={time}
      onPress={() => navigation.navigate("Thread", { conversationId, messageId, sequence })}
    >
      <HighlightedText
        text={prefix + snippet}
        matches={highlights.map(({ start, end }) => ({
          start: start + prefix.length,
          end: end + prefix.length
        }))}
        variant="label"
        color="textMuted"
        align="left"
        numberOfLines={2}
        style={styles.snippet}
      />
    </ChatRowLayout>
  );
};

const styles = StyleSheet.create({ snippet: { flex: 1 } });
