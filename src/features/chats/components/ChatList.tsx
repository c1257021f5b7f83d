import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { useStagedDrawDistance } from "features/thread/hooks/use-staged-draw-distance";
import { SwipeableChatRow } from "./SwipeableChatRow";

type Props = { conversationIds: string[]; header?: ReactElement; emptyState: ReactElement };

// With FlashList's default, a chat that moves to the top would land above the viewport.
const KEEP_SCROLL_OFFSET = { disabled: true };

// One screenful. The default mounts two rows per layout pass.
const INITIAL_BATCH = { initialDrawBatchSize: 12 };

const renderRow = ({ item }: { item: string }) => <SwipeableChatRow conversationId={item} />;

export const ChatList = ({ conversationIds, header, emptyState }: Props) => {
  const listRef = useRef<FlashListRef<string>>(null);
  useScrollToTop(listRef);
  const staging = useStagedDrawDistance();

  if (conversationIds.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.empty]}>
        {header}
        {emptyState}
      </ScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={conversationIds}
      keyExtractor={String}
      renderItem={renderRow}
      overrideProps={INITIAL_BATCH}
      {...staging}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.md },
  empty: { flexGrow: 1 }
});
