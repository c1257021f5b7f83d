import { useState } from "react";
import { StyleSheet } from "react-native";
import { shallowEqual } from "react-redux";
import { useDrawer } from "core/drawer";
import { spacing } from "core/theme";
import { PersonRow } from "shared/components/PersonRow";
import { SearchField } from "shared/components/SearchField";
import { Text } from "shared/components/Text";
import { foldText } from "shared/utils/fold-text";
import {
  selectConversationAvatar,
  selectConversationTitle,
  selectListedConversations
} from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";

/** A drawer cannot hold a virtualized list, so the search reaches the chats beyond these. */
const MAX_ROW_COUNT = 20;

const ChatRow = ({ id, onPress }: { id: string; onPress: () => void }) => {
  const avatar = useAppSelector((state) => selectConversationAvatar(state, id));
  return <PersonRow {...avatar} onPress={onPress} />;
};

const EmptyText = ({ text }: { text: string }) => (
  <Text color="textMuted" align="center" style={styles.empty}>
    {text}
  </Text>
);

export const ChatPicker = ({ onChoose }: { onChoose: (conversationId: string) => void }) => {
  const { closeDrawer } = useDrawer();
  const [query, setQuery] = useState("");
  const ids = useAppSelector(
    (state) =>
      selectListedConversations(state)
        .map(({ id }) => id)
        .filter((id) =>
          foldText(selectConversationTitle(state, id)).includes(foldText(query.trim()))
        )
        .slice(0, MAX_ROW_COUNT),
    shallowEqual
  );

  const chooseChat = (id: string) => {
    closeDrawer();
    onChoose(id);
  };

  if (ids.length === 0 && query === "")
    return <EmptyText text="Start a chat first, then link it here." />;

  return (
    <>
      <SearchField
        placeholder="Search chats"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {ids.map((id) => (
        <ChatRow key={id} id={id} onPress={() => chooseChat(id)} />
      ))}
      {ids.length === 0 && <EmptyText text="No chat has that name." />}
    </>
  );
};

const styles = StyleSheet.create({
  search: { marginBottom: spacing.md },
  empty: { padding: spacing.xxxl }
});
