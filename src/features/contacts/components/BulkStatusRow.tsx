import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { MessageTick } from "features/thread/components/MessageTick";
import type { BulkRecipientPublic } from "shared/api/generated";
import { PersonRow } from "shared/components/PersonRow";
import { Text } from "shared/components/Text";
import { selectAddressBookNames } from "store/contacts/names";
import { useAppSelector } from "store/hooks";

const STATUSES = {
  failed: { label: "Not sent", color: "error" },
  sent: { label: "Sent", color: "textMuted" },
  delivered: { label: "Delivered", color: "textMuted" },
  read: { label: "Read", color: "textMuted" },
  replied: { label: "Replied", color: "accent" }
} as const;

export const BulkStatusRow = ({ recipient }: { recipient: BulkRecipientPublic }) => {
  const navigation = useNavigation();
  const { profile, status, conversation_id: conversationId } = recipient;
  const name = useAppSelector(selectAddressBookNames)[profile.id] ?? profile.display_name;
  const { label, color } = STATUSES[status];

  return (
    <PersonRow
      id={profile.id}
      name={name}
      photoPath={profile.avatar_path}
      onPress={() => navigation.navigate("Thread", { conversationId })}
      trailing={
        <View style={styles.status}>
          <Text variant="label" weight={status === "replied" ? "medium" : "regular"} color={color}>
            {label}
          </Text>
          {status !== "replied" && (
            <View aria-hidden>
              <MessageTick status={status} />
            </View>
          )}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", gap: spacing.sm }
});
