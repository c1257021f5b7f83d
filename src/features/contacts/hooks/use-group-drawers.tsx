import Plus from "lucide-react-native/icons/plus";
import UsersRound from "lucide-react-native/icons/users-round";
import { useDrawer } from "core/drawer";
import { formatCount } from "shared/utils/text";
import { showToast } from "shared/utils/toast";
import { selectContactGroups } from "store/contacts/selectors";
import { addToContactGroup, createContactGroup } from "store/contacts/thunks";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { GroupNameForm } from "../components/GroupNameForm";

type GroupDrawers = {
  openNewGroup: (contactKeys: string[], onCreate?: (groupId: string, name: string) => void) => void;
  openAddToGroup: (contactKeys: string[], onAdd: () => void) => void;
};

export const useGroupDrawers = (): GroupDrawers => {
  const dispatch = useAppDispatch();
  const { openDrawer, showMenu } = useDrawer();
  const groups = useAppSelector(selectContactGroups);

  const openNewGroup: GroupDrawers["openNewGroup"] = (contactKeys, onCreate) => {
    const createGroup = (name: string) => {
      const groupId = dispatch(createContactGroup(name, contactKeys));
      onCreate?.(groupId, name);
    };
    openDrawer({ title: "New contact group", content: <GroupNameForm onSubmit={createGroup} /> });
  };

  const openAddToGroup: GroupDrawers["openAddToGroup"] = (contactKeys, onAdd) => {
    const reportAddition = (name: string) => {
      showToast(`Added ${formatCount(contactKeys.length, "contact")} to ${name}`, {
        tone: "success"
      });
      onAdd();
    };
    showMenu({
      title: "Add to group",
      actions: [
        {
          label: "New group",
          icon: Plus,
          onPress: () => openNewGroup(contactKeys, (_groupId, name) => reportAddition(name))
        },
        ...groups.map(({ id, name }) => ({
          label: name,
          icon: UsersRound,
          onPress: () => {
            dispatch(addToContactGroup(id, contactKeys));
            reportAddition(name);
          }
        }))
      ]
    });
  };

  return { openNewGroup, openAddToGroup };
};
