import { FlashList } from "@shopify/flash-list";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import UsersRound from "lucide-react-native/icons/users-round";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import type { PageProps } from "core/navigation/routes";
import { spacing } from "core/theme";
import { DetailHeader } from "shared/components/DetailHeader";
import { EmptyState } from "shared/components/EmptyState";
import { IconButton } from "shared/components/IconButton";
import { ListRow } from "shared/components/ListRow";
import { Notice } from "shared/components/Notice";
import { Screen } from "shared/components/Screen";
import { SectionHeader } from "shared/components/SectionHeader";
import { formatCount } from "shared/utils/text";
import { showToast } from "shared/utils/toast";
import { groupMembersAdded, groupMembersRemoved } from "store/contacts/organizer-slice";
import { selectContactGroup, selectGroupMembers } from "store/contacts/selectors";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { ContactRow } from "../components/ContactRow";
import { GroupActions } from "../components/GroupActions";
import { GroupMenuButton } from "../components/GroupMenuButton";

export const ContactGroupPage = ({ navigation, route }: PageProps<"ContactGroup">) => {
  const { groupId } = route.params;
  const dispatch = useAppDispatch();
  const group = useAppSelector((state) => selectContactGroup(state, groupId));
  const members = useAppSelector((state) => selectGroupMembers(state, groupId));
  // A deleted group's page stays mounted while it slides away.
  if (!group) return <Screen />;

  const listedIds = new Set(members.map(({ record }) => record?.id));
  const missingIds = group.recordIds.filter((id) => !listedIds.has(id));
  const addMembers = () => navigation.navigate("ContactGroupMembers", { groupId });

  const removeMembers = (recordIds: string[], description: string) => {
    dispatch(groupMembersRemoved({ groupId, recordIds }));
    showToast(`Removed ${description}`, {
      action: { label: "Undo", onPress: () => dispatch(groupMembersAdded({ groupId, recordIds })) }
    });
  };

  const missingMembers = formatCount(missingIds.length, "member");
  const header = (
    <View style={styles.header}>
      <GroupActions group={group} />
      {missingIds.length > 0 && (
        <Notice
          message={`Kithline can’t find ${missingMembers} in this phone’s contacts.`}
          action={{ label: "Remove", onPress: () => removeMembers(missingIds, missingMembers) }}
          style={styles.notice}
        />
      )}
      <SectionHeader title={formatCount(members.length, "member")} />
      <ListRow icon={UserRoundPlus} title="Add members" onPress={addMembers} style={styles.add} />
    </View>
  );

  return (
    <Screen>
      <DetailHeader title={group.name} trailing={<GroupMenuButton group={group} />} />
      {group.recordIds.length === 0 ? (
        <EmptyState
          icon={UsersRound}
          title="No members yet"
          message="Add contacts, then message them all or start a group chat."
          action={{ label: "Add members", onPress: addMembers }}
        />
      ) : (
        <FlashList
          data={members}
          keyExtractor={({ key }) => key}
          ListHeaderComponent={header}
          renderItem={({ item }) => (
            <ContactRow
              contact={item}
              onPress={(contactKey) => navigation.navigate("ContactDetail", { contactKey })}
              actions={
                <IconButton
                  icon={X}
                  label={`Remove ${item.name}`}
                  color="textMuted"
                  iconSize={20}
                  onPress={() => removeMembers(item.record ? [item.record.id] : [], item.name)}
                  style={styles.remove}
                />
              }
            />
          )}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg },
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
  // Centers the icon over the avatars, and starts the title where the names start.
  add: { paddingLeft: spacing.gutter + 10, gap: spacing.lg + 10 },
  remove: { marginHorizontal: -spacing.lg }
});
