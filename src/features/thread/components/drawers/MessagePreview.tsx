import { View } from "react-native";
import { createThemedStyles, spacing } from "core/theme";
import type { Message } from "shared/api/models";
import { Text } from "shared/components/Text";
import { useDateFormat } from "shared/hooks/use-date-format";
import { isolateBidirectionalText } from "shared/utils/text";
import { useAppSelector } from "store/hooks";
import { getMessageSummary } from "store/messages/text";
import { selectAuthorName } from "../../utils/thread-selectors";

/** Says which message a drawer or page is about. */
export const MessagePreview = ({ message }: { message: Message }) => {
  const styles = useStyles();
  const name = useAppSelector((state) => selectAuthorName(state, message.sender_id));
  const { formatDayAndTime } = useDateFormat();
  return (
    <View accessible style={styles.preview}>
      <Text variant="caption" weight="medium" color="textMuted" numberOfLines={1}>
        {`${isolateBidirectionalText(name)} · ${formatDayAndTime(message.created_at)}`}
      </Text>
      <Text variant="label" numberOfLines={2}>
        {getMessageSummary(message)}
      </Text>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    gap: spacing.xxs,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.lg,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.border
  }
}));
