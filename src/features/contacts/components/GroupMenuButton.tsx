import { useNavigation } from "@react-navigation/native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useDrawer } from "core/drawer";
import { IconButton } from "shared/components/IconButton";
import { groupDeleted, groupRenamed } from "store/contacts/organizer-slice";
import type { ContactGroup } from "store/contacts/types";
import { useAppDispatch } from "store/hooks";
import { GroupNameForm } from "./GroupNameForm";

export const GroupMenuButton = ({ group }: { group: ContactGroup }) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { confirm, openDrawer, showMenu } = useDrawer();

  const renameGroup = () =>
    openDrawer({
      title: "Rename group",
      content: (
        <GroupNameForm
          group={group}
          onSubmit={(name) => dispatch(groupRenamed({ groupId: group.id, name }))}
        />
      )
    });

  const deleteGroup = async () => {
    const isConfirmed = await confirm({
      title: `Delete “${group.name}”?`,
      message: "Its members stay in your contacts.",
      confirmLabel: "Delete",
      isDestructive: true
    });
    if (!isConfirmed) return;
    navigation.goBack();
    dispatch(groupDeleted(group.id));
  };

  const actions = [
    { label: "Rename", icon: Pencil, onPress: renameGroup },
    { label: "Delete group", icon: Trash, isDestructive: true, onPress: deleteGroup }
  ];
  return (
    <IconButton
      icon={Ellipsis}
      label="Group options"
      onPress={() => showMenu({ title: group.name, actions })}
    />
  );
};
