import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import type { BulkBatchDetail } from "shared/api/generated";
import { Card } from "shared/components/Card";
import { IconCircle } from "shared/components/IconCircle";
import { Text } from "shared/components/Text";
import { useIsCompactHeight } from "shared/hooks/use-is-compact-height";

export const BulkResult = ({ batch }: { batch: BulkBatchDetail }) => {
  const isComplete = batch.sent_count === batch.recipient_count;
  const isCompact = useIsCompactHeight();
  return (
    <View style={styles.result}>
      {!isCompact && (
        <IconCircle
          icon={isComplete ? Check : CircleAlert}
          tone={isComplete ? "success" : "error"}
        />
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="heading" weight="bold" align="center">
          Sent to {batch.sent_count}/{batch.recipient_count}
        </Text>
        <Text variant="label" color="textMuted" align="center">
          {isComplete
            ? "Each person got it as their own chat."
            : "It can’t go to people you’ve blocked or to deleted accounts."}
        </Text>
      </View>
      <Card>
        <Text selectable>{batch.body}</Text>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  result: { gap: spacing.xl, paddingHorizontal: spacing.gutter, paddingTop: spacing.xl },
  texts: { gap: spacing.xxs }
});
