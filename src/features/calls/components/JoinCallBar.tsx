import Phone from "lucide-react-native/icons/phone";
import Video from "lucide-react-native/icons/video";
import { View } from "react-native";
import { createThemedStyles, spacing } from "core/theme";
import { Button } from "shared/components/Button";
import { Icon } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { formatCount } from "shared/utils/text";
import { selectCallSession, selectLiveCall } from "store/calls/selectors";
import { useAppSelector } from "store/hooks";
import { useStartCall } from "../hooks/use-start-call";

type Props = {
  conversationId: string;
  /** Names the group, where the screen around the bar does not. */
  hasGroupTitle?: boolean;
};

/** Offers the group's call in progress, unless this phone is already in it. */
export const JoinCallBar = ({ conversationId, hasGroupTitle }: Props) => {
  const styles = useStyles();
  const startCall = useStartCall();
  const call = useAppSelector((state) => selectLiveCall(state, conversationId));
  const isInCall = useAppSelector(
    (state) => selectCallSession(state)?.conversationId === conversationId
  );
  if (!call?.group_title || isInCall) return null;
  const isVideo = call.media === "video";
  const description = `${isVideo ? "Video" : "Audio"} call in progress`;

  return (
    <View style={styles.bar}>
      <Icon icon={isVideo ? Video : Phone} color="success" />
      <View style={styles.texts}>
        <Text variant="label" weight="semibold" numberOfLines={1}>
          {hasGroupTitle ? call.group_title : description}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {formatCount(call.participants.length, "person", "people")} in the call
        </Text>
      </View>
      <Button
        label="Join"
        size="small"
        onPress={() => startCall({ conversationId, media: call.media })}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.successSurface
  },
  texts: { flex: 1 }
}));
