import { useNavigation } from "@react-navigation/native";
import Phone from "lucide-react-native/icons/phone";
import PhoneIncoming from "lucide-react-native/icons/phone-incoming";
import PhoneMissed from "lucide-react-native/icons/phone-missed";
import PhoneOff from "lucide-react-native/icons/phone-off";
import PhoneOutgoing from "lucide-react-native/icons/phone-outgoing";
import Video from "lucide-react-native/icons/video";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import type { CallHistoryEntry } from "shared/api/generated";
import { Avatar } from "shared/components/Avatar";
import { Icon } from "shared/components/Icon";
import { IconButton } from "shared/components/IconButton";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { useDateFormat } from "shared/hooks/use-date-format";
import { selectConversation, selectConversationAvatar } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import { useStartCall } from "../hooks/use-start-call";
import { formatCallLength } from "../utils/call-length";

const OUTCOMES = {
  outgoing: { icon: PhoneOutgoing, label: "Outgoing" },
  incoming: { icon: PhoneIncoming, label: "Incoming" },
  missed: { icon: PhoneMissed, label: "Missed" },
  declined: { icon: PhoneOff, label: "Declined" }
};

const describeEntry = ({ outcome, duration_seconds: duration }: CallHistoryEntry): string => {
  if (duration !== null) return `${OUTCOMES[outcome].label} · ${formatCallLength(duration)}`;
  return outcome === "outgoing" ? "No answer" : OUTCOMES[outcome].label;
};

export const CallHistoryRow = ({ entry }: { entry: CallHistoryEntry }) => {
  const navigation = useNavigation();
  const startCall = useStartCall();
  const { formatTimestamp } = useDateFormat();
  const { conversation_id: conversationId, media } = entry;
  const avatar = useAppSelector((state) => selectConversationAvatar(state, conversationId));
  const isReadOnly = useAppSelector(
    (state) => selectConversation(state, conversationId)?.read_only
  );
  const isMissed = entry.outcome === "missed";

  return (
    <View style={styles.row}>
      <Touchable
        feedback="highlight"
        onPress={() => navigation.navigate("Thread", { conversationId })}
        style={styles.summary}
      >
        <Avatar {...avatar} size={48} />
        <View style={styles.texts}>
          <Text weight="medium" color={isMissed ? "error" : "text"} numberOfLines={1}>
            {avatar.name}
          </Text>
          <View style={styles.outcome}>
            <Icon
              icon={OUTCOMES[entry.outcome].icon}
              size={14}
              color={isMissed ? "error" : "textMuted"}
            />
            <Text variant="label" color="textMuted" numberOfLines={1} style={styles.description}>
              {describeEntry(entry)}
            </Text>
          </View>
        </View>
        <Text variant="caption" color="textMuted">
          {formatTimestamp(entry.started_at)}
        </Text>
      </Touchable>
      <IconButton
        icon={media === "video" ? Video : Phone}
        iconSize={22}
        label={`${media === "video" ? "Video" : "Audio"} call ${avatar.name}`}
        disabled={isReadOnly}
        onPress={() => startCall({ conversationId, media })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.lg },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    minHeight: 72,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md
  },
  texts: { flex: 1, gap: spacing.xxs },
  outcome: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  description: { flexShrink: 1 }
});
