import PhoneMissed from "lucide-react-native/icons/phone-missed";
import VideoOff from "lucide-react-native/icons/video-off";
import { memo } from "react";
import { View } from "react-native";
import { createThemedStyles, radius, spacing } from "core/theme";
import { useStartCall } from "features/calls/hooks/use-start-call";
import type { Message, SystemEvent } from "shared/api/models";
import { Button } from "shared/components/Button";
import { Icon } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { useDateFormat } from "shared/hooks/use-date-format";
import { useAppSelector } from "store/hooks";
import { selectSystemLineText } from "store/messages/text";
import { selectAccountId } from "store/session/selectors";
import { AVATAR_SIZE } from "./message/metrics";

type Props = { message: Message; isWritable: boolean };

const MissedCall = (props: Props & { event: SystemEvent; text: string }) => {
  const { message, isWritable, event, text } = props;
  const styles = useStyles();
  const startCall = useStartCall();
  const { formatTime } = useDateFormat();
  const isOwn = useAppSelector(selectAccountId) === event.actor_id;
  const media = event.call_media ?? "audio";

  return (
    <View style={styles.call}>
      <View style={styles.callIcon}>
        <Icon
          icon={media === "video" ? VideoOff : PhoneMissed}
          color={isOwn ? "textMuted" : "error"}
        />
      </View>
      <View accessible style={styles.callTexts}>
        <Text variant="label" weight="medium">
          {text}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatTime(message.created_at)}
        </Text>
      </View>
      {isWritable && (
        <Button
          label={isOwn ? "Call again" : "Call back"}
          variant="secondary"
          size="small"
          onPress={() => startCall({ conversationId: message.conversation_id, media })}
        />
      )}
    </View>
  );
};

export const SystemLine = memo(function SystemLine(props: Props) {
  const styles = useStyles();
  const event = props.message.system_event;
  const text = useAppSelector((state) => (event ? selectSystemLineText(state, event) : ""));

  return event?.type === "call_missed" ? (
    <MissedCall {...props} event={event} text={text} />
  ) : (
    <Text variant="caption" color="textMuted" align="center" style={styles.line}>
      {text}
    </Text>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  line: { paddingHorizontal: spacing.section, paddingTop: spacing.md, paddingBottom: spacing.xxs },
  call: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md
  },
  callIcon: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.surfaceStrong
  },
  callTexts: { flex: 1 }
}));
