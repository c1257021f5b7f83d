import { useNavigation } from "@react-navigation/native";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Send from "lucide-react-native/icons/send";
import type { IconComponent } from "shared/components/Icon";
import { showToast } from "shared/utils/toast";
import { selectGroupMembers } from "store/contacts/selectors";
import type { ContactGroup } from "store/contacts/types";
import { useAppSelector } from "store/hooks";
import { createBulkAudience } from "../utils/bulk-audience";

const MIN_CHAT_MEMBER_COUNT = 2;

export type ListAction = { label: string; icon: IconComponent; onPress: () => void };

/** The ways to message a whole group. Empty while the group has no listed members. */
export const useGroupActions = (group: ContactGroup | undefined): ListAction[] => {
  const navigation = useNavigation();
  const members = useAppSelector((state) => group && selectGroupMembers(state, group.id));
  if (!group || !members?.length) return [];

  const startBulkMessage = () =>
    navigation.navigate("BulkComposer", { contactKeys: members.map(({ key }) => key) });

  const startGroupChat = () => {
    const memberIds = createBulkAudience(members).recipients.map(({ account }) => account.userId);
    if (memberIds.length < MIN_CHAT_MEMBER_COUNT) {
      showToast("A group chat needs at least two members who are on the app.");
    } else {
      navigation.navigate("NewGroup", { memberIds, title: group.name });
    }
  };

  return [
    { label: "Bulk message", icon: Send, onPress: startBulkMessage },
    { label: "Group chat", icon: MessagesSquare, onPress: startGroupChat }
  ];
};
