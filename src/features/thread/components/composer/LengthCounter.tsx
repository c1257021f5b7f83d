import { StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { Text } from "shared/components/Text";
import { useAnnouncement } from "shared/hooks/use-announcement";
import { formatCount } from "shared/utils/text";
import { MAX_MESSAGE_LENGTH } from "store/messages/sending";
import type { BodyValidation } from "../../utils/message-rules";

export const LengthCounter = ({ length, isTooLong }: BodyValidation) => {
  const difference = formatCount(Math.abs(MAX_MESSAGE_LENGTH - length), "character");
  useAnnouncement(isTooLong ? "The message is too long" : undefined);
  return (
    <Text
      variant="caption"
      weight="medium"
      color={isTooLong ? "error" : "textMuted"}
      align="right"
      style={styles.counter}
    >
      {isTooLong ? `${difference} too long` : `${difference} left`}
    </Text>
  );
};

const styles = StyleSheet.create({
  counter: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs }
});
