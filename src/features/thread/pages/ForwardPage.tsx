import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import type { PageProps } from "core/navigation/routes";
import { useServices } from "core/services";
import { createThemedStyles, spacing } from "core/theme";
import { Button } from "shared/components/Button";
import { DetailHeader } from "shared/components/DetailHeader";
import { Screen } from "shared/components/Screen";
import { SearchField } from "shared/components/SearchField";
import { formatCount } from "shared/utils/text";
import { showToast } from "shared/utils/toast";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { forwardMessage } from "store/messages/sending";
import { MessagePreview } from "../components/drawers/MessagePreview";
import { ForwardTargetList } from "../components/ForwardTargetList";
import { MissingMessage } from "../components/MissingMessage";
import { MAX_FORWARD_TARGET_COUNT } from "../utils/message-rules";
import { selectListedMessage } from "../utils/thread-selectors";

export const ForwardPage = ({ route }: Pick<PageProps<"Forward">, "route">) => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const message = useAppSelector((state) => selectListedMessage(state, route.params));
  const [query, setQuery] = useState("");
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  if (!message) return <MissingMessage title="Forward" />;

  const toggleTarget = (id: string) => {
    haptics.play("selection");
    if (selectedIds.includes(id)) setSelectedIds(selectedIds.filter((other) => other !== id));
    else if (selectedIds.length < MAX_FORWARD_TARGET_COUNT) setSelectedIds([...selectedIds, id]);
    else showToast(`You can forward to up to ${MAX_FORWARD_TARGET_COUNT} chats at a time.`);
  };

  const chatCount = formatCount(selectedIds.length, "chat");
  const handleForward = () => {
    void dispatch(forwardMessage({ message, conversationIds: selectedIds }));
    showToast(`Forwarding to ${chatCount}`);
    navigation.goBack();
  };

  return (
    <Screen>
      <DetailHeader title="Forward" />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <MessagePreview message={message} />
        <SearchField
          placeholder="Search chats"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
        <ForwardTargetList query={query} selectedIds={selectedIds} onToggle={toggleTarget} />
        <View style={styles.footer}>
          <Button
            label={
              selectedIds.length > 0
                ? `Forward to ${chatCount}`
                : `Choose up to ${MAX_FORWARD_TARGET_COUNT} chats`
            }
            disabled={selectedIds.length === 0}
            onPress={handleForward}
          />
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  body: { flex: 1, paddingTop: spacing.lg },
  search: { marginBottom: spacing.md },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider
  }
}));
