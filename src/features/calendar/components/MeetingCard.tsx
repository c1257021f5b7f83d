import CalendarX from "lucide-react-native/icons/calendar-x";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme";
import type { Message } from "shared/api/models";
import { Card } from "shared/components/Card";
import { useCalendarItem } from "../hooks/use-calendar-item";
import { CardHeading } from "./meeting/CardHeading";
import { InvitationCard } from "./meeting/InvitationCard";

const STATUS_LABELS = {
  loading: "Loading…",
  error: "Couldn’t load. Tap to try again.",
  gone: "Cancelled"
};

const LoadedCard = ({ meetingId, title }: { meetingId: string; title: string }) => {
  const { item: meeting, status, refetch } = useCalendarItem("meeting", meetingId);
  if (meeting?.shared) {
    return (
      <Card style={styles.invitation}>
        <InvitationCard meeting={meeting} />
      </Card>
    );
  }
  return (
    <Card onPress={status === "error" ? refetch : undefined}>
      <CardHeading
        title={title}
        subtitle={STATUS_LABELS[status]}
        icon={status === "gone" ? CalendarX : undefined}
        isMuted
      />
    </Card>
  );
};

/** The body of a message of kind "meeting", whose text is the title at the time of the invitation. */
export const MeetingCard = ({ message }: { message: Pick<Message, "meeting_id" | "body"> }) =>
  message.meeting_id && <LoadedCard meetingId={message.meeting_id} title={message.body} />;

const styles = StyleSheet.create({ invitation: { paddingBottom: spacing.md } });
