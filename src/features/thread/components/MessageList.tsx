import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { useCallback, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useAppSelector } from "store/hooks";
import { loadNewer, loadOlder } from "store/messages/paging";
import type { Timeline } from "store/messages/selectors";
import { useFollowLastRow } from "../hooks/use-follow-last-row";
import { useHighlightedSequence } from "../hooks/use-highlighted-sequence";
import { BOTTOM_THRESHOLD, useListPosition } from "../hooks/use-list-position";
import { useMarkRead } from "../hooks/use-mark-read";
import { usePageLoader } from "../hooks/use-page-loader";
import type { ScrollTarget } from "../hooks/use-scroll-target";
import { useStagedDrawDistance } from "../hooks/use-staged-draw-distance";
import { getItemSequence, type ThreadItem } from "../utils/thread-items";
import { selectIsWritable } from "../utils/thread-selectors";
import { JumpToNewestButton } from "./JumpToNewestButton";
import { MessageRow } from "./message/MessageRow";
import { PagingIndicator } from "./PagingIndicator";
import { DaySeparator, UnreadSeparator } from "./Separator";
import { SystemLine } from "./SystemLine";

const getItemKey = (item: ThreadItem) => item.key;
const getItemType = (item: ThreadItem) => item.type;

type Props = Pick<Timeline, "hasOlder" | "hasNewer"> & {
  conversationId: string;
  items: ThreadItem[];
  target: ScrollTarget;
  searchQuery: string;
  onShowNewest: () => void;
};

export const MessageList = (props: Props) => {
  const { conversationId, items, hasOlder, hasNewer, target, searchQuery, onShowNewest } = props;
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const isWritable = useAppSelector((state) => selectIsWritable(state, conversationId));
  const older = usePageLoader(() => loadOlder(conversationId));
  const newer = usePageLoader(() => loadNewer(conversationId));
  const { initialScrollIndex, isAtBottom, updateIsAtBottom } = useListPosition(
    listRef,
    items,
    target
  );
  const highlightedSequence = useHighlightedSequence(target, searchQuery !== "");
  const isAtNewest = isAtBottom && !hasNewer;
  useMarkRead(conversationId, isAtNewest);

  const staging = useStagedDrawDistance();
  const handleLoad = () => {
    staging.onLoad();
    updateIsAtBottom();
  };
  const followLastRow = useFollowLastRow(listRef, items, isAtNewest);

  const anchoring = useMemo(
    () => ({
      startRenderingFromBottom: true,
      // The end of an older window must stay in place when the next page is appended.
      autoscrollToBottomThreshold: hasNewer ? undefined : BOTTOM_THRESHOLD,
      // The list also follows the keyboard, frame by frame.
      animateAutoScrollToBottom: false
    }),
    [hasNewer]
  );

  const renderItem = useCallback<ListRenderItem<ThreadItem>>(
    ({ item }) => {
      switch (item.type) {
        case "day":
          return <DaySeparator epochMs={item.epochMs} />;
        case "unread":
          return <UnreadSeparator count={item.count} />;
        case "system":
          return <SystemLine message={item.message} isWritable={isWritable} />;
        case "message":
          return (
            <MessageRow
              message={item.message}
              isGroupStart={item.isGroupStart}
              isHighlighted={!!highlightedSequence && getItemSequence(item) === highlightedSequence}
              isWritable={isWritable}
              searchQuery={searchQuery}
            />
          );
      }
    },
    [highlightedSequence, isWritable, searchQuery]
  );

  return (
    <View style={styles.list}>
      <FlashList
        ref={listRef}
        role="region"
        aria-label="Messages"
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        initialScrollIndex={initialScrollIndex}
        maintainVisibleContentPosition={anchoring}
        drawDistance={staging.drawDistance}
        onCommitLayoutEffect={staging.onCommitLayoutEffect ?? followLastRow}
        onLoad={handleLoad}
        onScroll={updateIsAtBottom}
        onStartReached={hasOlder ? older.loadPage : undefined}
        onStartReachedThreshold={0.5}
        onEndReached={hasNewer ? newer.loadPage : undefined}
        ListHeaderComponent={<PagingIndicator hasMore={hasOlder} {...older} />}
        ListFooterComponent={hasNewer ? <PagingIndicator hasMore {...newer} /> : null}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {!isAtNewest && <JumpToNewestButton conversationId={conversationId} onPress={onShowNewest} />}
    </View>
  );
};

const styles = StyleSheet.create({ list: { flex: 1 } });
