import UsersRound from "lucide-react-native/icons/users-round";
import { useDrawer } from "core/drawer";
import { ListRow } from "shared/components/ListRow";
import { selectContactGroups } from "store/contacts/selectors";
import type { Contact } from "store/contacts/types";
import { useAppSelector } from "store/hooks";
import { getGroupNamesByRecordId } from "../utils/list-items";
import { ContactGroupToggles } from "./ContactGroupToggles";

export const ContactGroupsRow = ({ contact: { key, record } }: { contact: Contact }) => {
  const { openDrawer } = useDrawer();
  const groups = useAppSelector(selectContactGroups);
  const groupNames = record && getGroupNamesByRecordId(groups).get(record.id);
  return (
    <ListRow
      icon={UsersRound}
      title="Groups"
      subtitle={groupNames ?? "Add to a group"}
      hasChevron
      onPress={() =>
        openDrawer({ title: "Groups", content: <ContactGroupToggles contactKey={key} /> })
      }
    />
  );
};
