import PhoneMissed from "lucide-react-native/icons/phone-missed";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import type { Message } from "shared/api/models";
import { Icon } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { useDateFormat } from "shared/hooks/use-date-format";
import { useAppSelector } from "store/hooks";
import { selectSystemLineText } from "store/messages/text";

type Props = { message: Message; isWritable: boolean };

export const SystemLine = memo(function SystemLine({ message }: Props) {
  const event = message.system_event;
  const text = useAppSelector((state) => event && selectSystemLineText(state, event));
  const { formatTime } = useDateFormat();

  if (event?.type !== "call_missed") {
    return (
      <Text variant="caption" color="textMuted" align="center" style={styles.line}>
        {text}
      </Text>
    );
  }
  return (
    <View style={styles.call}>
      <Icon icon={PhoneMissed} size={16} color="error" />
      <Text variant="label">{text}</Text>
      <Text variant="caption" color="textMuted">
        {formatTime(message.created_at)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.section, paddingTop: spacing.md, paddingBottom: spacing.xxs },
  call: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.md }
});
