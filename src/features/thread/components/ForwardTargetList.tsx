import { FlashList } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import { shallowEqual } from "react-redux";
import { EmptyState } from "shared/components/EmptyState";
import { PersonRow } from "shared/components/PersonRow";
import { formatCount } from "shared/utils/text";
import {
  selectConversation,
  selectConversationAvatar,
  selectConversationTitle,
  selectListedConversations
} from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import type { RootState } from "store/types";
import { hasAllTerms } from "../utils/text-matches";
import { selectIsWritable } from "../utils/thread-selectors";

const selectTargetIds = (state: RootState, query: string) =>
  selectListedConversations(state)
    .map(({ id }) => id)
    .filter(
      (id) => selectIsWritable(state, id) && hasAllTerms(selectConversationTitle(state, id), query)
    );

const TargetRow = (props: { id: string; isSelected: boolean; onPress: () => void }) => {
  const avatar = useAppSelector((state) => selectConversationAvatar(state, props.id));
  const conversation = useAppSelector((state) => selectConversation(state, props.id));
  const subtitle =
    conversation?.kind === "group" ? formatCount(conversation.member_count, "member") : undefined;
  return <PersonRow {...props} {...avatar} subtitle={subtitle} />;
};

type Props = { query: string; selectedIds: string[]; onToggle: (id: string) => void };

export const ForwardTargetList = ({ query, selectedIds, onToggle }: Props) => {
  const ids = useAppSelector((state) => selectTargetIds(state, query), shallowEqual);
  return (
    <FlashList
      data={ids}
      keyExtractor={(id) => id}
      renderItem={({ item: id }) => (
        <TargetRow id={id} isSelected={selectedIds.includes(id)} onPress={() => onToggle(id)} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title="No chats found"
          message="Try another name, or start a new chat first."
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
};
