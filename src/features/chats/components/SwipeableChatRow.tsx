import { useRecyclingState } from "@shopify/flash-list";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useDrawer } from "core/drawer";
import { COMPACT_FONT_SCALE, spacing } from "core/theme";
import { Icon } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { selectConversationTitle } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import { useChatActions, type ChatAction } from "../hooks/use-chat-actions";
import { ChatRow } from "./ChatRow";
import { SwipeActions } from "./SwipeActions";

const ACTION_WIDTH = 80;

export const SwipeableChatRow = memo(function SwipeableChatRow({
  conversationId
}: {
  conversationId: string;
}) {
  const { showMenu } = useDrawer();
  const title = useAppSelector((state) => selectConversationTitle(state, conversationId));
  const { pin, mute, archive } = useChatActions(conversationId);
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [conversationId]);

  const renderButton = ({ label, icon, onPress }: ChatAction) => (
    <Touchable
      key={label}
      style={styles.action}
      onPress={() => {
        setIsRevealed(false);
        onPress();
      }}
    >
      <Icon icon={icon} color="accent" />
      <Text
        variant="caption"
        weight="medium"
        color="accent"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );

  return (
    <SwipeActions
      actions={isRevealed && [pin, archive].map(renderButton)}
      actionsWidth={2 * ACTION_WIDTH}
      isRevealed={isRevealed}
      onChangeRevealed={setIsRevealed}
    >
      <ChatRow
        conversationId={conversationId}
        disabled={isRevealed}
        onLongPress={() => showMenu({ title, actions: [pin, mute, archive] })}
      />
    </SwipeActions>
  );
});

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.xs }
});
