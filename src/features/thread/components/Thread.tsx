import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import type { RootRoutes } from "core/navigation/routes";
import { JoinCallBar } from "features/calls/components/JoinCallBar";
import type { Message } from "shared/api/models";
import { Screen } from "shared/components/Screen";
import { setDraft } from "store/drafts/slice";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { toQuote } from "store/messages/sending";
import { useScrollTarget } from "../hooks/use-scroll-target";
import { useUnreadMarker } from "../hooks/use-unread-marker";
import { selectIsWritable } from "../utils/thread-selectors";
import { Composer } from "./composer/Composer";
import { MessageEditor } from "./composer/MessageEditor";
import { MessageActionsProvider } from "./MessageActionsProvider";
import { ReadOnlyNotice } from "./ReadOnlyNotice";
import { SearchHeader } from "./SearchHeader";
import { SearchNavigator } from "./SearchNavigator";
import { StrangerBar } from "./StrangerBar";
import { ThreadHeader } from "./ThreadHeader";
import { ThreadMessages } from "./ThreadMessages";
import { TypingIndicator } from "./TypingIndicator";

export const Thread = ({ conversationId, messageId, sequence }: RootRoutes["Thread"]) => {
  const dispatch = useAppDispatch();
  const isWritable = useAppSelector((state) => selectIsWritable(state, conversationId));
  const [searchQuery, setSearchQuery] = useState<string | null>(null);
  const [editedMessage, setEditedMessage] = useState<Message | null>(null);
  const { unreadMarker, clearUnreadMarker } = useUnreadMarker(conversationId);
  const scroll = useScrollTarget(
    conversationId,
    messageId || sequence !== undefined
      ? { messageId, sequence, isHighlighted: true }
      : { sequence: unreadMarker ? unreadMarker.afterSequence + 1 : undefined }
  );
  const isSearching = searchQuery !== null;

  const handleReply = (message: Message) => {
    setSearchQuery(null);
    setEditedMessage(null);
    dispatch(setDraft({ conversationId, replyTo: toQuote(message) }));
  };

  const handleEdit = (message: Message) => {
    setSearchQuery(null);
    setEditedMessage(message);
  };

  const handleSend = () => {
    clearUnreadMarker();
    scroll.showNewest();
  };

  return (
    <Screen>
      {isSearching ? (
        <SearchHeader
          query={searchQuery}
          onChangeQuery={setSearchQuery}
          onClose={() => setSearchQuery(null)}
        />
      ) : (
        <ThreadHeader
          conversationId={conversationId}
          isWritable={isWritable}
          onSearch={() => setSearchQuery("")}
        />
      )}
      <JoinCallBar conversationId={conversationId} />
      <StrangerBar conversationId={conversationId} />

      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <MessageActionsProvider
          onReply={handleReply}
          onEdit={handleEdit}
          onShowMessage={scroll.showMessage}
        >
          <View style={styles.body}>
            <ThreadMessages
              conversationId={conversationId}
              target={scroll.target}
              hasFailed={scroll.hasFailed}
              unreadMarker={unreadMarker}
              searchQuery={searchQuery ?? ""}
              onRetry={scroll.retry}
              onShowNewest={scroll.showNewest}
            />
          </View>
          {isSearching && <SearchNavigator conversationId={conversationId} query={searchQuery} />}
        </MessageActionsProvider>

        {/* Hidden, not unmounted, so that picked photos and an edit in progress are kept. */}
        <View style={[styles.footer, isSearching && styles.hidden]}>
          <TypingIndicator conversationId={conversationId} />
          {editedMessage && (
            <MessageEditor
              key={editedMessage.id}
              message={editedMessage}
              onClose={() => setEditedMessage(null)}
            />
          )}
          <View style={[styles.footer, editedMessage && styles.hidden]}>
            {isWritable ? (
              <Composer conversationId={conversationId} onSend={handleSend} />
            ) : (
              <ReadOnlyNotice conversationId={conversationId} />
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1 },
  footer: { flexShrink: 1 },
  hidden: { display: "none" }
});
