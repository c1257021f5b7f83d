import Bell from "lucide-react-native/icons/bell";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import MessageSquare from "lucide-react-native/icons/message-square";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { Icon, type IconComponent } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { useDateFormat } from "shared/hooks/use-date-format";
import type { Meeting } from "store/calendar/items";
import type { LinkedChat } from "../../hooks/use-linked-chat";
import { formatChatSummary, formatMeetingTime } from "../../utils/labels";

const ALERT_LABELS = { 5: "5 minutes before", 15: "15 minutes before", 60: "1 hour before" };

type RowProps = { icon: IconComponent; text: string; note?: string | false };

const SummaryRow = ({ icon, text, note }: RowProps) => (
  <View style={styles.row}>
    <View style={styles.icon}>
      <Icon icon={icon} color="textMuted" />
    </View>
    <View style={styles.texts}>
      <Text selectable>{text}</Text>
      {!!note && (
        <Text variant="label" color="textMuted">
          {note}
        </Text>
      )}
    </View>
  </View>
);

type Props = { meeting: Meeting; chat: LinkedChat | null; isOwner: boolean };

export const MeetingSummary = ({ meeting, chat, isOwner }: Props) => {
  const format = useDateFormat();
  const { location, notes, remind_minutes, shared } = meeting;
  return (
    <View style={styles.rows}>
      <SummaryRow icon={Clock} text={formatMeetingTime(meeting, format)} />
      {!!location && <SummaryRow icon={MapPin} text={location} />}
      {chat && (
        <SummaryRow
          icon={MessageSquare}
          text={formatChatSummary(chat)}
          note={!shared && "Only you can see this meeting"}
        />
      )}
      {isOwner && (
        <SummaryRow icon={Bell} text={remind_minutes ? ALERT_LABELS[remind_minutes] : "No alert"} />
      )}
      {!!notes && (
        <SummaryRow
          icon={NotebookPen}
          text={notes}
          note={shared && "Only you can see your notes"}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  rows: { gap: spacing.lg },
  row: { flexDirection: "row", gap: spacing.lg },
  icon: { paddingTop: spacing.xxs },
  texts: { flex: 1 }
});
