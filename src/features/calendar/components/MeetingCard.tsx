import CalendarX from "lucide-react-native/icons/calendar-x";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { useMessageActions } from "features/thread/hooks/use-message-actions";
import type { Message } from "shared/api/models";
import { Card } from "shared/components/Card";
import { useCalendarItem } from "../hooks/use-calendar-item";
import { CardHeading } from "./meeting/CardHeading";
import { InvitationCard } from "./meeting/InvitationCard";

const STATUS_LABELS = {
  loading: "Loading…",
  error: "Couldn’t load. Tap to try again.",
  not_found: "Cancelled"
};

type Props = { message: Message };

const CardContent = ({ message, meetingId }: Props & { meetingId: string }) => {
  const { openMenu } = useMessageActions();
  const { item: meeting, status, refetch } = useCalendarItem("meeting", meetingId);
  if (meeting?.shared) {
    return (
      <Card style={styles.invitation}>
        <InvitationCard meeting={meeting} onLongPress={() => openMenu(message)} />
      </Card>
    );
  }
  return (
    <Card onPress={status === "error" ? refetch : undefined}>
      <CardHeading
        title={message.body}
        subtitle={STATUS_LABELS[status]}
        icon={status === "not_found" ? CalendarX : undefined}
        isMuted
      />
    </Card>
  );
};

/** The body of a message of kind "meeting", whose text is the title at the time of the invitation. */
export const MeetingCard = ({ message }: Props) =>
  message.meeting_id && <CardContent message={message} meetingId={message.meeting_id} />;

const styles = StyleSheet.create({ invitation: { paddingBottom: spacing.md } });
