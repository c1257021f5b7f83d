import MapPin from "lucide-react-native/icons/map-pin";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { Card } from "shared/components/Card";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { useDateFormat } from "shared/hooks/use-date-format";
import { parseDate } from "shared/utils/date-format";
import type { Meeting } from "store/calendar/items";
import { useItemPress } from "../../hooks/use-item-press";
import { useLinkedChat } from "../../hooks/use-linked-chat";
import { getDayOf, type Day } from "../../utils/days";
import { Caption } from "../Caption";
import { ChatButtons } from "../meeting/ChatButtons";
import { SyncCaption } from "../SyncCaption";
import { RowLayout, RowTime } from "./RowLayout";

export const MeetingRow = ({ meeting, day }: { meeting: Meeting; day: Day }) => {
  const { formatTime } = useDateFormat();
  const chat = useLinkedChat(meeting.conversation_id);
  const formatBoundary = (instant: string) =>
    getDayOf(instant) === day ? formatTime(instant) : parseDate(instant).toFormat("MMM d");

  return (
    <RowLayout
      leading={
        <RowTime start={formatBoundary(meeting.starts_at)} end={formatBoundary(meeting.ends_at)} />
      }
    >
      <Card style={styles.card}>
        <Touchable
          {...useItemPress(meeting)}
          style={[styles.texts, chat && styles.textsAboveButtons]}
        >
          <Text weight="semibold" numberOfLines={2}>
            {meeting.title}
          </Text>
          {chat && (
            <View style={styles.chat}>
              <Text variant="label" color="textMuted" numberOfLines={1} style={styles.chatTitle}>
                {chat.title}
              </Text>
              {chat.unreadCount > 0 && (
                <Text variant="label" color="textMuted">
                  · {chat.unreadCount} unread
                </Text>
              )}
            </View>
          )}
          {!!meeting.location && <Caption icon={MapPin} text={meeting.location} />}
          <SyncCaption itemId={meeting.id} />
        </Touchable>
        {chat && (
          <View style={styles.buttons}>
            <ChatButtons chat={chat} size="small" />
          </View>
        )}
      </Card>
    </RowLayout>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, marginVertical: spacing.xs },
  texts: { paddingHorizontal: spacing.lg, paddingVertical: 11 },
  textsAboveButtons: { paddingBottom: spacing.xs },
  chat: { flexDirection: "row", gap: spacing.xs },
  chatTitle: { flexShrink: 1 },
  buttons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md }
});
