import MessageSquare from "lucide-react-native/icons/message-square";
import { memo, useMemo, type PropsWithChildren } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { EmptyState } from "shared/components/EmptyState";
import { ErrorState } from "shared/components/ErrorState";
import { SkeletonRows } from "shared/components/SkeletonRows";
import { useAppSelector } from "store/hooks";
import { selectTimeline } from "store/messages/selectors";
import { selectMessageEntries } from "store/outbox/selectors";
import { selectAccountId } from "store/session/selectors";
import type { ScrollTarget } from "../hooks/use-scroll-target";
import { buildThreadItems, type UnreadMarker } from "../utils/thread-items";
import { MessageList } from "./MessageList";

const FALLBACK_TARGET: ScrollTarget = { listKey: 0 };

/** Scrolls, because the keyboard may leave less room than the placeholder needs. */
const Placeholder = ({ children }: PropsWithChildren) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
    {children}
  </ScrollView>
);

type Props = {
  conversationId: string;
  target: ScrollTarget | null;
  hasFailed: boolean;
  unreadMarker: UnreadMarker | null;
  searchQuery: string;
  onRetry: () => void;
  onShowNewest: () => void;
};

export const ThreadMessages = memo(function ThreadMessages(props: Props) {
  const { conversationId, target, hasFailed, unreadMarker, onRetry } = props;
  const accountId = useAppSelector(selectAccountId);
  const timeline = useAppSelector((state) => selectTimeline(state, conversationId));
  const entries = useAppSelector((state) => selectMessageEntries(state, conversationId));
  const items = useMemo(
    () => buildThreadItems({ timeline, entries, accountId, unreadMarker }),
    [timeline, entries, accountId, unreadMarker]
  );

  // Unsent messages are listed even when the history could not be loaded.
  if (items.length > 0 && (target || !timeline.isLoaded)) {
    return (
      <MessageList
        key={(target ?? FALLBACK_TARGET).listKey}
        conversationId={conversationId}
        items={items}
        hasOlder={timeline.hasOlder}
        hasNewer={timeline.hasNewer}
        target={target ?? FALLBACK_TARGET}
        searchQuery={props.searchQuery}
        onShowNewest={props.onShowNewest}
      />
    );
  }

  return (
    <Placeholder>
      {target ? (
        <EmptyState
          icon={MessageSquare}
          title="No messages yet"
          message="What you send here starts the conversation."
        />
      ) : hasFailed ? (
        <ErrorState title="Couldn’t load messages" onRetry={onRetry} />
      ) : (
        <SkeletonRows rowCount={5} />
      )}
    </Placeholder>
  );
});

const styles = StyleSheet.create({ placeholder: { flexGrow: 1, justifyContent: "flex-end" } });
