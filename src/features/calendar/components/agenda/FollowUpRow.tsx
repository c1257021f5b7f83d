import MessageSquareReply from "lucide-react-native/icons/message-square-reply";
import { StyleSheet, View } from "react-native";
import { Button } from "shared/components/Button";
import { useNow } from "shared/hooks/use-current-time";
import { useDateFormat } from "shared/hooks/use-date-format";
import type { FollowUp } from "store/calendar/items";
import { useLinkedChat } from "../../hooks/use-linked-chat";
import { useBulkResendAction } from "../../hooks/use-bulk-resend-action";
import { formatFollowUpStatus, getFollowUpStatus, joinDetails } from "../../utils/labels";
import { Caption } from "../Caption";
import { RowBody } from "./RowBody";
import { RowLayout, RowTime } from "./RowLayout";
import { SourceButton } from "./SourceButton";

const STATUS_COLORS = { waiting: "textMuted", replied: "success", unanswered: "error" } as const;

export const FollowUpRow = ({ followUp }: { followUp: FollowUp }) => {
  const { formatTime } = useDateFormat();
  const nowMs = useNow().toMillis();
  const thread = followUp.bulk_batch_id ? undefined : followUp.threads[0];
  const chat = useLinkedChat(thread?.conversation_id);
  const resendAction = useBulkResendAction(followUp);
  const status = getFollowUpStatus(followUp, nowMs);
  const isReplied = status === "replied";

  return (
    <RowLayout leading={<RowTime start={formatTime(followUp.due_at)} />}>
      <View style={styles.content}>
        <View style={styles.body}>
          <RowBody
            item={followUp}
            icon={{ glyph: MessageSquareReply, color: isReplied ? "textMuted" : "warning" }}
            isMuted={isReplied}
          >
            <Caption
              color={STATUS_COLORS[status]}
              text={joinDetails(formatFollowUpStatus(followUp, nowMs), chat?.title)}
            />
          </RowBody>
        </View>
        {status === "unanswered" && resendAction && (
          <Button size="small" variant="secondary" {...resendAction} style={styles.action} />
        )}
      </View>
      {chat && thread && (
        <SourceButton
          title={followUp.title}
          onPress={() => chat.open({ messageId: thread.message_id, sequence: thread.sequence })}
        />
      )}
    </RowLayout>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
  body: { flexDirection: "row" },
  // Aligns with the title, past the icon.
  action: { alignSelf: "flex-start", marginLeft: 26 }
});
