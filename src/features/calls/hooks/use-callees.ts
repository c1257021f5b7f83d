import { createSelector } from "@reduxjs/toolkit";
import { foldText } from "shared/utils/fold-text";
import { formatCount } from "shared/utils/text";
import { selectMatchedContacts } from "store/contacts/selectors";
import { selectConversationAvatar, selectListedConversations } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import type { RootState } from "store/types";

export type Callee = {
  avatar: { id: string; name: string; photoPath?: string | null };
  subtitle?: string;
  target: { conversationId: string } | { userId: string };
};

const selectCallees = createSelector(
  [(state: RootState) => state, selectListedConversations, selectMatchedContacts],
  (state, conversations, contacts): Callee[] => {
    const peerIds = new Set(conversations.map(({ peer_id }) => peer_id));
    const chats = conversations
      .filter(({ read_only, blocked }) => !read_only && !blocked)
      .map(({ id, kind, member_count }) => ({
        avatar: selectConversationAvatar(state, id),
        subtitle: kind === "group" ? formatCount(member_count, "member") : undefined,
        target: { conversationId: id }
      }));
    const otherContacts = contacts
      .filter(({ userId }) => !peerIds.has(userId))
      .map(({ name, userId, avatarPath }) => ({
        avatar: { id: userId, name, photoPath: avatarPath },
        target: { userId }
      }));
    return [...chats, ...otherContacts];
  }
);

/** Recent chats, then the contacts on the app who have no chat yet. */
export const useCallees = (query: string): Callee[] => {
  const foldedQuery = foldText(query.trim());
  return useAppSelector(selectCallees).filter(({ avatar }) =>
    foldText(avatar.name).includes(foldedQuery)
  );
};
