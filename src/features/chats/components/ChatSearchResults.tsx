import { useIsFocused } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import { ScrollView, StyleSheet } from "react-native";
import { shallowEqual } from "react-redux";
import { spacing } from "core/theme";
import { useMessageSearch } from "features/thread/hooks/use-message-search";
import { hasAllTerms } from "features/thread/utils/text-matches";
import type { SearchResult } from "shared/api/generated";
import { EmptyState } from "shared/components/EmptyState";
import { Notice } from "shared/components/Notice";
import { SectionHeader } from "shared/components/SectionHeader";
import { SkeletonRows } from "shared/components/SkeletonRows";
import { useBackHandler } from "shared/hooks/use-back-handler";
import { selectConversationTitle, selectListedConversations } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import type { RootState } from "store/types";
import { ChatRow } from "./ChatRow";
import { MessageResultRow } from "./MessageResultRow";

type Item =
  | { type: "header"; id: "Chats" | "Messages" }
  | { type: "chat"; id: string }
  | { type: "message"; id: string; result: SearchResult };

const selectMatchingIds = (state: RootState, query: string): string[] =>
  selectListedConversations(state)
    .map(({ id }) => id)
    .filter((id) => hasAllTerms(selectConversationTitle(state, id), query));

const createSection = (id: "Chats" | "Messages", items: Item[]): Item[] =>
  items.length > 0 ? [{ type: "header", id }, ...items] : [];

type Props = { query: string; onClose: () => void };

export const ChatSearchResults = ({ query, onClose }: Props) => {
  const conversationIds = useAppSelector((state) => selectMatchingIds(state, query), shallowEqual);
  const search = useMessageSearch({ query });
  useBackHandler(useIsFocused(), onClose);

  const items = [
    ...createSection(
      "Chats",
      conversationIds.map((id) => ({ type: "chat", id }))
    ),
    ...createSection(
      "Messages",
      search.results.map((result) => ({ type: "message", id: result.message.id, result }))
    )
  ];

  if (items.length === 0 && !search.isLoading && !search.error) {
    return (
      <ScrollView keyboardDismissMode="on-drag">
        <EmptyState
          icon={SearchX}
          title="No results"
          message="Check the spelling, or try fewer words."
        />
      </ScrollView>
    );
  }

  const renderItem = ({ item }: { item: Item }) => {
    if (item.type === "header") return <SectionHeader title={item.id} />;
    if (item.type === "chat") return <ChatRow conversationId={item.id} query={query} />;
    return <MessageResultRow result={item.result} />;
  };

  return (
    <FlashList
      key={query}
      data={items}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      onEndReached={search.loadMore}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={
        <>
          {search.isLoading && <SkeletonRows rowCount={2} avatarSize={48} />}
          {!!search.error && (
            <Notice
              message="Messages can’t be searched right now."
              action={{ label: "Try again", onPress: search.retry }}
              style={styles.notice}
            />
          )}
        </>
      }
    />
  );
};

const styles = StyleSheet.create({ notice: { margin: spacing.gutter } });
