import PhoneMissed from "lucide-react-native/icons/phone-missed";
import { StyleSheet } from "react-native";
import { MessageTick } from "features/thread/components/MessageTick";
import { Icon } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import type { ConversationPreview } from "store/conversations/preview";
import { getPreviewLine } from "../utils/chat-row-text";

type Props = { preview: ConversationPreview; isUnread: boolean; isTyping: boolean };

export const ChatPreview = ({ preview, isUnread, isTyping }: Props) => {
  if (isTyping) {
    return (
      <Text variant="label" color="accent" style={styles.text}>
        typing…
      </Text>
    );
  }
  return (
    <>
      {preview.status && <MessageTick status={preview.status} />}
      {preview.kind === "missedCall" && <Icon icon={PhoneMissed} size={14} color="error" />}
      <Text
        variant="label"
        color={isUnread ? "text" : "textMuted"}
        align="left"
        numberOfLines={1}
        style={styles.text}
      >
        {preview.kind === "draft" && (
          <Text variant="label" weight="medium" color="error">
            Draft:{" "}
          </Text>
        )}
        {getPreviewLine(preview)}
      </Text>
    </>
  );
};

const styles = StyleSheet.create({ text: { flex: 1 } });
