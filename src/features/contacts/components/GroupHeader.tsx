import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { Button } from "shared/components/Button";
import { ListRow } from "shared/components/ListRow";
import { Notice } from "shared/components/Notice";
import { SectionHeader } from "shared/components/SectionHeader";
import { formatCount } from "shared/utils/text";
import type { Contact, ContactGroup } from "store/contacts/types";
import { useGroupActions } from "../hooks/use-group-actions";

type Props = {
  group: ContactGroup;
  members: Contact[];
  onPressAdd: () => void;
  onRemove: (recordIds: string[], description: string) => void;
};

export const GroupHeader = ({ group, members, onPressAdd, onRemove }: Props) => {
  const actions = useGroupActions(group);
  const listedIds = new Set(members.map(({ record }) => record?.id));
  const missingIds = group.recordIds.filter((id) => !listedIds.has(id));
  const missingMembers = formatCount(missingIds.length, "member");

  return (
    <>
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            {...action}
            size="small"
            variant={index === 0 ? "primary" : "secondary"}
            style={styles.action}
          />
        ))}
      </View>
      {missingIds.length > 0 && (
        <Notice
          message={`Kithline can’t find ${missingMembers} in this phone’s contacts.`}
          action={{ label: "Remove", onPress: () => onRemove(missingIds, missingMembers) }}
          style={styles.notice}
        />
      )}
      <SectionHeader title={formatCount(members.length, "member")} />
      <ListRow icon={UserRoundPlus} title="Add members" onPress={onPressAdd} style={styles.add} />
    </>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg
  },
  action: { flexGrow: 1, flexShrink: 1 },
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
  // Centers the icon over the avatars, and starts the title where the names start.
  add: { paddingLeft: spacing.gutter + 10, gap: spacing.lg + 10 }
});
