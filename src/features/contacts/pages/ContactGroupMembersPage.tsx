import type { PageProps } from "core/navigation/routes";
import { groupMembersRemoved } from "store/contacts/organizer-slice";
import { selectGroupMembers } from "store/contacts/selectors";
import { addToContactGroup } from "store/contacts/thunks";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { ContactPicker } from "../components/ContactPicker";

export const ContactGroupMembersPage = ({
  navigation,
  route
}: PageProps<"ContactGroupMembers">) => {
  const { groupId } = route.params;
  const dispatch = useAppDispatch();
  const members = useAppSelector((state) => selectGroupMembers(state, groupId));

  const saveMembers = (contactKeys: string[]) => {
    const keptKeys = new Set(contactKeys);
    const recordIds = members.flatMap(({ key, record }) =>
      record && !keptKeys.has(key) ? [record.id] : []
    );
    dispatch(groupMembersRemoved({ groupId, recordIds }));
    dispatch(addToContactGroup(groupId, contactKeys));
    navigation.goBack();
  };

  return (
    <ContactPicker
      title="Members"
      submitLabel="Save members"
      initialKeys={members.map(({ key }) => key)}
      onSubmit={saveMembers}
    />
  );
};
