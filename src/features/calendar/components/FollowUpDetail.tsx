import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import MessageSquareReply from "lucide-react-native/icons/message-square-reply";
import Send from "lucide-react-native/icons/send";
import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { Button } from "shared/components/Button";
import { Card } from "shared/components/Card";
import { DetailHeader } from "shared/components/DetailHeader";
import { IconCircle } from "shared/components/IconCircle";
import { ListRow } from "shared/components/ListRow";
import { PersonRow } from "shared/components/PersonRow";
import { Screen } from "shared/components/Screen";
import { SectionHeader } from "shared/components/SectionHeader";
import { Tag } from "shared/components/Tag";
import { Text } from "shared/components/Text";
import { useNow } from "shared/hooks/use-current-time";
import { useDateFormat } from "shared/hooks/use-date-format";
import type { FollowUp } from "store/calendar/items";
import { selectConversationAvatar } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import { useFollowUpMenu } from "../hooks/use-follow-up-menu";
import { useLinkedChat } from "../hooks/use-linked-chat";
import { useBulkResendAction } from "../hooks/use-bulk-resend-action";
import { formatFollowUpStatus, getFollowUpStatus } from "../utils/labels";
import { AlertsOffNotice } from "./AlertsOffNotice";
import { DeleteRow } from "./DeleteRow";
import { FailedWriteNotice } from "./FailedWriteNotice";

const STATUS_DESCRIPTIONS = {
  waiting: "You’ll only be reminded if a reply is still missing.",
  replied: "There’s nothing to remind you of.",
  unanswered: "It may be time to ask again."
};

const ThreadRow = ({ thread }: { thread: FollowUp["threads"][number] }) => {
  const { conversation_id, message_id, sequence, replied } = thread;
  const chat = useLinkedChat(conversation_id);
  const avatar = useAppSelector((state) => selectConversationAvatar(state, conversation_id));
  if (!chat) return null;
  return (
    <PersonRow
      {...avatar}
      trailing={
        <Tag label={replied ? "Replied" : "No reply"} tone={replied ? "accent" : "neutral"} />
      }
      onPress={() => chat.open({ messageId: message_id, sequence })}
    />
  );
};

export const FollowUpDetail = ({ followUp }: { followUp: FollowUp }) => {
  const { formatDayAndTime } = useDateFormat();
  const followUpMenu = useFollowUpMenu();
  const resendAction = useBulkResendAction(followUp);
  const nowMs = useNow().toMillis();
  const status = getFollowUpStatus(followUp, nowMs);
  const isReplied = status === "replied";

  return (
    <Screen>
      <DetailHeader title="Follow-up" />
      <ScrollView>
        <View style={styles.summary}>
          <FailedWriteNotice itemId={followUp.id} />
          <IconCircle
            icon={isReplied ? Check : MessageSquareReply}
            tone={isReplied ? "success" : "neutral"}
          />
          <View>
            <Text role="heading" variant="heading" weight="bold" align="center">
              {formatFollowUpStatus(followUp, nowMs)}
            </Text>
            <Text variant="label" color="textMuted" align="center">
              {STATUS_DESCRIPTIONS[status]}
            </Text>
          </View>
          <Card>
            <Text>{followUp.title}</Text>
          </Card>
          {status === "waiting" && <AlertsOffNotice />}
          {resendAction && <Button icon={Send} {...resendAction} />}
        </View>
        {followUp.threads.length > 0 && <SectionHeader title="Sent to" />}
        {followUp.threads.map((thread) => (
          <ThreadRow key={thread.message_id} thread={thread} />
        ))}
        <SectionHeader title="Options" />
        {!isReplied && (
          <ListRow
            icon={Clock}
            title={status === "waiting" ? "Reminder" : "Remind me again"}
            value={status === "waiting" ? formatDayAndTime(followUp.due_at) : undefined}
            hasChevron
            onPress={() => followUpMenu.reschedule(followUp)}
          />
        )}
        <DeleteRow item={followUp} />
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.xl, padding: spacing.gutter, paddingTop: spacing.xxxl }
});
