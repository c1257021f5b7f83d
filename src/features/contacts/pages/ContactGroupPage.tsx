import { FlashList } from "@shopify/flash-list";
import UsersRound from "lucide-react-native/icons/users-round";
import type { PageProps } from "core/navigation/routes";
import { DetailHeader } from "shared/components/DetailHeader";
import { EmptyState } from "shared/components/EmptyState";
import { Screen } from "shared/components/Screen";
import { showToast } from "shared/utils/toast";
import { groupMembersAdded, groupMembersRemoved } from "store/contacts/organizer-slice";
import { selectContactGroup, selectGroupMembers } from "store/contacts/selectors";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { ContactRow } from "../components/ContactRow";
import { GroupHeader } from "../components/GroupHeader";
import { GroupMenuButton } from "../components/GroupMenuButton";
import { RemoveButton } from "../components/RemoveButton";

export const ContactGroupPage = ({ navigation, route }: PageProps<"ContactGroup">) => {
  const { groupId } = route.params;
  const dispatch = useAppDispatch();
  const group = useAppSelector((state) => selectContactGroup(state, groupId));
  const members = useAppSelector((state) => selectGroupMembers(state, groupId));
  // A deleted group's page stays mounted while it slides away.
  if (!group) return <Screen />;

  const addMembers = () => navigation.navigate("ContactGroupMembers", { groupId });

  const removeMembers = (recordIds: string[], description: string) => {
    dispatch(groupMembersRemoved({ groupId, recordIds }));
    showToast(`Removed ${description}`, {
      action: { label: "Undo", onPress: () => dispatch(groupMembersAdded({ groupId, recordIds })) }
    });
  };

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
          ListHeaderComponent={
            <GroupHeader
              group={group}
              members={members}
              onPressAdd={addMembers}
              onRemove={removeMembers}
            />
          }
          renderItem={({ item }) => (
            <ContactRow
              contact={item}
              onPress={(contactKey) => navigation.navigate("ContactDetail", { contactKey })}
              actions={
                <RemoveButton
                  name={item.name}
                  onPress={() => removeMembers(item.record ? [item.record.id] : [], item.name)}
                />
              }
            />
          )}
        />
      )}
    </Screen>
  );
};
