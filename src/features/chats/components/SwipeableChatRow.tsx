import { useRecyclingState } from "@shopify/flash-list";
import { memo, useRef } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { useDrawer } from "core/drawer";
import { COMPACT_FONT_SCALE, createThemedStyles, spacing } from "core/theme";
import { Icon } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { selectConversationTitle } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import { useChatActions, type ChatAction } from "../hooks/use-chat-actions";
import { ChatRow } from "./ChatRow";

const ACTION_WIDTH = 80;

export const SwipeableChatRow = memo(function SwipeableChatRow({
  conversationId
}: {
  conversationId: string;
}) {
  const styles = useStyles();
  const { showMenu } = useDrawer();
  const title = useAppSelector((state) => selectConversationTitle(state, conversationId));
  const { pin, mute, archive } = useChatActions(conversationId);
  const swipeable = useRef<SwipeableMethods>(null);
  // The buttons exist only while the row is open, so a closed row costs and announces nothing.
  const [isOpen, setIsOpen] = useRecyclingState(false, [conversationId], () =>
    swipeable.current?.reset()
  );

  const renderButton = ({ label, icon, onPress }: ChatAction) => (
    <Touchable
      key={label}
      style={styles.action}
      onPress={() => {
        swipeable.current?.close();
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
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      renderRightActions={() => (
        <View style={styles.actions}>{isOpen && [pin, archive].map(renderButton)}</View>
      )}
    >
      <ChatRow
        conversationId={conversationId}
        disabled={isOpen}
        onLongPress={() => showMenu({ title, actions: [pin, mute, archive] })}
      />
    </Swipeable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.background },
  actions: { flexDirection: "row", width: 2 * ACTION_WIDTH, backgroundColor: colors.accentSurface },
  action: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.xs }
}));
