import { useNavigation } from "@react-navigation/native";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Send from "lucide-react-native/icons/send";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { Button } from "shared/components/Button";
import { showToast } from "shared/utils/toast";
import { selectGroupMembers } from "store/contacts/selectors";
import type { ContactGroup } from "store/contacts/types";
import { useAppSelector } from "store/hooks";
import { createBulkAudience } from "../utils/bulk-audience";

const MIN_CHAT_MEMBER_COUNT = 2;

export const GroupActions = ({ group }: { group: ContactGroup }) => {
  const navigation = useNavigation();
  const members = useAppSelector((state) => selectGroupMembers(state, group.id));
  if (members.length === 0) return null;

  const startBulkMessage = () =>
    navigation.navigate("BulkComposer", { contactKeys: members.map(({ key }) => key) });

  const startGroupChat = () => {
    const memberIds = createBulkAudience(members).recipients.map(({ account }) => account.userId);
    if (memberIds.length < MIN_CHAT_MEMBER_COUNT) {
      showToast("A group chat needs at least two members who are on the app.");
    } else {
      navigation.navigate("NewGroup", { memberIds, title: group.name });
    }
  };

  return (
    <View style={styles.row}>
      <Button
        label="Bulk message"
        size="small"
        icon={Send}
        onPress={startBulkMessage}
        style={styles.button}
      />
      <Button
        label="Group chat"
        size="small"
        variant="secondary"
        icon={MessagesSquare}
        onPress={startGroupChat}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, paddingHorizontal: spacing.gutter },
  button: { flexGrow: 1, flexShrink: 1 }
});
