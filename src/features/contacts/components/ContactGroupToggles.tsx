import Plus from "lucide-react-native/icons/plus";
import UsersRound from "lucide-react-native/icons/users-round";
import { StyleSheet } from "react-native";
import { useDrawer } from "core/drawer";
import { spacing } from "core/theme";
import { Button } from "shared/components/Button";
import { CheckboxMark } from "shared/components/Checkbox";
import { ListRow } from "shared/components/ListRow";
import { groupMembersRemoved } from "store/contacts/organizer-slice";
import { selectContact, selectContactGroups } from "store/contacts/selectors";
import { addToContactGroup } from "store/contacts/thunks";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { useGroupDrawers } from "../hooks/use-group-drawers";

/** Drawer content that puts one contact into groups, or takes it out. */
export const ContactGroupToggles = ({ contactKey }: { contactKey: string }) => {
  const dispatch = useAppDispatch();
  const { closeDrawer } = useDrawer();
  const { openNewGroup } = useGroupDrawers();
  const groups = useAppSelector(selectContactGroups);
  const recordId = useAppSelector((state) => selectContact(state, contactKey)?.record?.id);

  return (
    <>
      <ListRow title="New group" icon={Plus} onPress={() => openNewGroup([contactKey])} />
      {groups.map(({ id, name, recordIds }) => {
        const isMember = recordId !== undefined && recordIds.includes(recordId);
        return (
          <ListRow
            key={id}
            role="checkbox"
            aria-checked={isMember}
            title={name}
            icon={UsersRound}
            trailing={<CheckboxMark isChecked={isMember} />}
            onPress={() => {
              if (isMember) dispatch(groupMembersRemoved({ groupId: id, recordIds: [recordId] }));
              else dispatch(addToContactGroup(id, [contactKey]));
            }}
          />
        );
      })}
      <Button label="Done" onPress={closeDrawer} style={styles.done} />
    </>
  );
};

const styles = StyleSheet.create({
  done: { marginHorizontal: spacing.gutter, marginTop: spacing.lg }
});
