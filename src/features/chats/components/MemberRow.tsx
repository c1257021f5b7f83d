import { StackActions, useNavigation } from "@react-navigation/native";
import MessageSquare from "lucide-react-native/icons/message-square";
import Shield from "lucide-react-native/icons/shield";
import ShieldOff from "lucide-react-native/icons/shield-off";
import UserRoundMinus from "lucide-react-native/icons/user-round-minus";
import { useDrawer } from "core/drawer";
import { PersonRow } from "shared/components/PersonRow";
import { Tag } from "shared/components/Tag";
import { isolateBidirectionalText } from "shared/utils/text";
import { showErrorToast } from "shared/utils/toast";
import { removeMember, setMemberRole } from "store/conversations/group-thunks";
import type { Member } from "store/conversations/selectors";
import { openDirectConversation } from "store/conversations/thunks";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { CHAT_ERROR_MESSAGES } from "store/messages/error-messages";
import { selectIsUserOnline } from "store/presence/selectors";
import { selectDisplayName, selectProfile } from "store/profiles/selectors";
import { selectAccountId } from "store/session/selectors";

type Props = { conversationId: string; member: Member; canManage: boolean };

const showChatError = (error: unknown) => showErrorToast(error, CHAT_ERROR_MESSAGES);

export const MemberRow = ({ conversationId, member: { userId, role }, canManage }: Props) => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showMenu, confirm } = useDrawer();
  const name = useAppSelector((state) => selectDisplayName(state, userId));
  const profile = useAppSelector((state) => selectProfile(state, userId));
  const isOnline = useAppSelector((state) => selectIsUserOnline(state, userId));
  const isSelf = useAppSelector(selectAccountId) === userId;
  const isAdmin = role === "admin";

  const openChat = async () => {
    const directId = await dispatch(openDirectConversation(userId));
    navigation.dispatch(StackActions.push("Thread", { conversationId: directId }));
  };

  const toggleRole = () =>
    dispatch(setMemberRole({ conversationId, userId, role: isAdmin ? "member" : "admin" }));

  const confirmRemoval = async () => {
    const isConfirmed = await confirm({
      title: `Remove ${isolateBidirectionalText(name)}?`,
      message: "They’ll lose this group’s messages and won’t get new ones.",
      confirmLabel: "Remove",
      isDestructive: true
    });
    if (isConfirmed) await dispatch(removeMember({ conversationId, userId }));
  };

  const showMemberMenu = () =>
    showMenu({
      title: name,
      actions: [
        { label: "Message", icon: MessageSquare, onPress: () => openChat().catch(showChatError) },
        canManage && {
          label: isAdmin ? "Remove as admin" : "Make admin",
          icon: isAdmin ? ShieldOff : Shield,
          onPress: () => toggleRole().catch(showChatError)
        },
        canManage && {
          label: "Remove from group",
          icon: UserRoundMinus,
          isDestructive: true,
          onPress: () => confirmRemoval().catch(showChatError)
        }
      ]
    });

  return (
    <PersonRow
      id={userId}
      name={name}
      photoPath={profile?.avatar_path}
      subtitle={isSelf ? "You" : profile?.masked_email}
      isOnline={isOnline}
      trailing={isAdmin && <Tag label="Admin" />}
      onPress={isSelf ? undefined : showMemberMenu}
    />
  );
};
