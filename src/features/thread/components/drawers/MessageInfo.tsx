import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { getErrorMessage } from "shared/api";
import type { Message } from "shared/api/models";
import { Notice } from "shared/components/Notice";
import { SectionHeader } from "shared/components/SectionHeader";
import { SkeletonRows } from "shared/components/SkeletonRows";
import { useDateFormat } from "shared/hooks/use-date-format";
import { useMessageReceipts, type MemberReceipt } from "../../hooks/use-message-receipts";
import { MessageTick } from "../MessageTick";
import { MessagePreview } from "./MessagePreview";
import { UserRow } from "./UserRow";

const SECTIONS = [
  { status: "read", title: "Read by" },
  { status: "delivered", title: "Delivered to" },
  { status: "sent", title: "Not delivered yet" }
] as const;

const ReceiptSections = ({ receipts }: { receipts: MemberReceipt[] }) => {
  const { formatDayAndTime } = useDateFormat();
  if (receipts.length === 0) {
    return <Notice message="No one else is in this chat now." style={styles.notice} />;
  }
  return SECTIONS.map(({ status, title }) => {
    const members = receipts.filter((receipt) => receipt.status === status);
    return (
      members.length > 0 && (
        <View key={status} role="group" aria-label={title}>
          <SectionHeader title={title} trailing={<MessageTick status={status} />} />
          {members.map(({ userId, time }) => (
            <UserRow
              key={userId}
              userId={userId}
              subtitle={time ? formatDayAndTime(time) : undefined}
            />
          ))}
        </View>
      )
    );
  });
};

export const MessageInfo = ({ message }: { message: Message }) => {
  const { data: receipts, error, refetch } = useMessageReceipts(message.id);
  return (
    <>
      <MessagePreview message={message} />
      {receipts ? (
        <ReceiptSections receipts={receipts} />
      ) : error ? (
        <Notice
          tone="error"
          message={getErrorMessage(error)}
          action={{ label: "Try again", onPress: refetch }}
          style={styles.notice}
        />
      ) : (
        <SkeletonRows rowCount={2} />
      )}
    </>
  );
};

const styles = StyleSheet.create({ notice: { marginHorizontal: spacing.gutter } });
