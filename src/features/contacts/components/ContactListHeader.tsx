import { useNavigation } from "@react-navigation/native";
import Send from "lucide-react-native/icons/send";
import UsersRound from "lucide-react-native/icons/users-round";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { Button } from "shared/components/Button";
import { Text } from "shared/components/Text";
import { TextButton } from "shared/components/TextButton";
import { formatCount } from "shared/utils/text";
import type { ContactListState } from "../hooks/use-contact-list";
import { GroupActions } from "./GroupActions";

type Props = { list: ContactListState; onPressSelect: () => void };

const Shortcuts = () => {
  const navigation = useNavigation();
  const buttonProps = { variant: "secondary", size: "small", style: styles.shortcut } as const;
  return (
    <View style={styles.row}>
      <Button
        {...buttonProps}
        label="Groups"
        icon={UsersRound}
        onPress={() => navigation.navigate("ContactGroups")}
      />
      <Button
        {...buttonProps}
        label="Bulk messages"
        icon={Send}
        onPress={() => navigation.navigate("BulkHistory")}
      />
    </View>
  );
};

export const ContactListHeader = ({ list: { query, group, contacts }, onPressSelect }: Props) => (
  <>
    {query === "" && (group ? <GroupActions group={group} /> : <Shortcuts />)}
    {contacts.length > 0 && (
      <View style={[styles.row, styles.summary]}>
        <Text variant="label" color="textMuted">
          {formatCount(contacts.length, "contact")}
        </Text>
        <TextButton label="Select" size="small" onPress={onPressSelect} />
      </View>
    )}
  </>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, paddingHorizontal: spacing.gutter },
  shortcut: { flexGrow: 1, flexShrink: 1 },
  summary: { alignItems: "center", justifyContent: "space-between" }
});
