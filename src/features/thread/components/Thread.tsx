import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import type { RootRoutes } from "core/navigation/routes";
import type { Message } from "shared/api/models";
import { Screen } from "shared/components/Screen";
import { showToast } from "shared/utils/toast";
import { setDraft } from "store/drafts/slice";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { toQuote } from "store/messages/sending";
import { useScrollTarget } from "../hooks/use-scroll-target";
import { useUnreadMarker } from "../hooks/use-unread-marker";
import { selectIsWritable } from "../utils/thread-selectors";
import { MessageActionsProvider } from "./MessageActionsProvider";
import { SearchHeader } from "./SearchHeader";
import { SearchNavigator } from "./SearchNavigator";
import { ThreadBars } from "./ThreadBars";
import { ThreadFooter } from "./ThreadFooter";
import { ThreadHeader } from "./ThreadHeader";
import { ThreadMessages } from "./ThreadMessages";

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
  const openSearch = useCallback(() => setSearchQuery(""), []);

  /** Reveals the footer. Returns false when an edit occupies it, whose text would be lost. */
  const claimFooter = () => {
    setSearchQuery(null);
    if (editedMessage) showToast("Save or cancel your edit first.");
    return !editedMessage;
  };

  const handleReply = (message: Message) => {
    if (claimFooter()) dispatch(setDraft({ conversationId, replyTo: toQuote(message) }));
  };

  const handleEdit = (message: Message) => {
    if (claimFooter()) setEditedMessage(message);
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
          onSearch={openSearch}
        />
      )}
      <ThreadBars conversationId={conversationId} isSearching={isSearching} />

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

        <ThreadFooter
          conversationId={conversationId}
          isWritable={isWritable}
          isHidden={isSearching}
          editedMessage={editedMessage}
          onCloseEditor={() => setEditedMessage(null)}
          onSend={handleSend}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
};

const styles = StyleSheet.create({ body: { flex: 1 } });
