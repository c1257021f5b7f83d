import ChevronRight from "lucide-react-native/icons/chevron-right";
import MessageSquare from "lucide-react-native/icons/message-square";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { Card } from "shared/components/Card";
import { Icon } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import type { Reminder, Todo } from "store/calendar/items";
import { useItemSource } from "../../hooks/use-item-source";

export const SourceCard = ({ item }: { item: Reminder | Todo }) => {
  const source = useItemSource(item);
  if (!source) return null;
  return (
    <Card onPress={source.open} style={styles.card}>
      <Icon icon={MessageSquare} color="textSecondary" />
      <View style={styles.texts}>
        <Text weight="medium">Open the message</Text>
        <Text variant="label" color="textMuted" numberOfLines={1}>
          {source.label}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  texts: { flex: 1 }
});
