import { useNavigation } from "@react-navigation/native";
import Send from "lucide-react-native/icons/send";
import UsersRound from "lucide-react-native/icons/users-round";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, spacing } from "core/theme";
import { Icon } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { TextButton } from "shared/components/TextButton";
import { Touchable } from "shared/components/Touchable";
import { formatCount } from "shared/utils/text";
import type { ContactListState } from "../hooks/use-contact-list";
import { useGroupActions, type ListAction } from "../hooks/use-group-actions";

type Props = { list: ContactListState; onPressSelect: () => void };

const ToolbarButton = ({ label, icon, onPress }: ListAction) => (
  <Touchable onPress={() => onPress()} style={styles.button}>
    <Icon icon={icon} size={16} color="accent" />
    <Text variant="label" weight="semibold" color="accent">
      {label}
    </Text>
  </Touchable>
);

export const ContactToolbar = ({ list: { query, group, contacts }, onPressSelect }: Props) => {
  const navigation = useNavigation();
  const groupActions = useGroupActions(group);
  const shortcuts = [
    { label: "Groups", icon: UsersRound, onPress: () => navigation.navigate("ContactGroups") },
    { label: "Bulk messages", icon: Send, onPress: () => navigation.navigate("BulkHistory") }
  ];
  const actions = groupActions.length > 0 ? groupActions : shortcuts;

  return (
    <View style={styles.toolbar}>
      {query === "" && actions.map((action) => <ToolbarButton key={action.label} {...action} />)}
      {query !== "" && contacts.length > 0 && (
        <Text variant="label" color="textMuted">
          {formatCount(contacts.length, "match", "matches")}
        </Text>
      )}
      {contacts.length > 0 && (
        <TextButton label="Select" size="small" onPress={onPressSelect} style={styles.select} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.xl,
    paddingHorizontal: spacing.gutter
  },
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE
  },
  select: { marginStart: "auto" }
});
