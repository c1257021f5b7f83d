import { shallowEqual } from "react-redux";
import { foldText } from "shared/utils/fold-text";
import { formatCount } from "shared/utils/text";
import { selectMatchedContacts } from "store/contacts/selectors";
import { selectConversationAvatar, selectListedConversations } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import type { RootState } from "store/types";

type Callee = {
  avatar: { id: string; name: string; photoPath?: string | null };
  subtitle?: string;
  target: { conversationId: string } | { userId: string };
};

const selectListedAvatars = (state: RootState) =>
  selectListedConversations(state).map(({ id }) => selectConversationAvatar(state, id));

/** Recent chats, then the contacts on the app who have no chat yet. */
export const useCallees = (query: string): Callee[] => {
  const conversations = useAppSelector(selectListedConversations);
  const avatars = useAppSelector(selectListedAvatars, shallowEqual);
  const contacts = useAppSelector(selectMatchedContacts);

  const chats = conversations.flatMap(({ id, kind, member_count, read_only, blocked }, index) => {
    const avatar = avatars[index];
    if (!avatar || read_only || blocked) return [];
    const subtitle = kind === "group" ? formatCount(member_count, "member") : undefined;
    return [{ avatar, subtitle, target: { conversationId: id } }];
  });
  const peerIds = new Set(conversations.map(({ peer_id }) => peer_id));
  const otherContacts = contacts
    .filter(({ userId }) => !peerIds.has(userId))
    .map(({ name, userId, avatarPath }) => ({
      avatar: { id: userId, name, photoPath: avatarPath },
      target: { userId }
    }));

  const foldedQuery = foldText(query.trim());
  return [...chats, ...otherContacts].filter(({ avatar }) =>
    foldText(avatar.name).includes(foldedQuery)
  );
};
