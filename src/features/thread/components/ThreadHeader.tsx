import { useNavigation } from "@react-navigation/native";
import Search from "lucide-react-native/icons/search";
import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from "core/theme";
import { CallButtons } from "features/calls/components/CallButtons";
import { Avatar } from "shared/components/Avatar";
import { DetailHeader } from "shared/components/DetailHeader";
import { IconButton } from "shared/components/IconButton";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { selectConversationAvatar } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import { useThreadStatus } from "../hooks/use-thread-status";

// On a narrower phone the title needs the avatar's room.
const MIN_WIDTH_FOR_AVATAR = 360;
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

type Props = { conversationId: string; isWritable: boolean; onSearch: () => void };

export const ThreadHeader = memo(function ThreadHeader({
  conversationId,
  isWritable,
  onSearch
}: Props) {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const avatar = useAppSelector((state) => selectConversationAvatar(state, conversationId));
  const status = useThreadStatus(conversationId);

  return (
    <DetailHeader
      trailing={
        <>
          <IconButton icon={Search} label="Search in chat" iconSize={22} onPress={onSearch} />
          {isWritable && <CallButtons conversationId={conversationId} />}
        </>
      }
    >
      <Touchable
        aria-label={`Chat info: ${[avatar.name, status].filter(Boolean).join(". ")}`}
        onPress={() => navigation.navigate("GroupInfo", { conversationId })}
        style={styles.identity}
      >
        {width >= MIN_WIDTH_FOR_AVATAR && <Avatar {...avatar} size={36} />}
        <View style={styles.titles}>
          <Text weight="semibold" {...LINE_PROPS}>
            {avatar.name}
          </Text>
          {status !== "" && (
            <Text variant="caption" color="textMuted" {...LINE_PROPS}>
              {status}
            </Text>
          )}
        </View>
      </Touchable>
    </DetailHeader>
  );
});

const styles = StyleSheet.create({
  identity: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE
  },
  titles: { flexShrink: 1 }
});
