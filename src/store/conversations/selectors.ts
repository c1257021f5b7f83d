import { createSelector } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { selectIsOnline } from "../connection/selectors";
import { selectDraftIds } from "../drafts/selectors";
import { selectMessageEntriesByConversation } from "../outbox/selectors";
import { DELETED_ACCOUNT_NAME, selectDisplayName, selectProfile } from "../profiles/selectors";
import type { RootState } from "../types";
import { sortConversations } from "./order";
import type { Member } from "./slice";
import type { CachedConversation } from "./summary";

export type { CachedConversation, Member };

const KEEP_EQUAL_RESULT = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

export const selectConversationEntities = (state: RootState): Record<string, CachedConversation> =>
  state.conversations.entities;

export const selectConversation = (state: RootState, id: string): CachedConversation | undefined =>
  state.conversations.entities[id];

export const selectAllConversations = createSelector([selectConversationEntities], (entities) =>
  Object.values(entities)
);

/** Tells a conversation that the user has lost from one that has not loaded yet. */
export const selectIsConversationRemoved = (state: RootState, id: string): boolean =>
  id in state.conversations.removedIds;

export const selectActiveConversationId = (state: RootState): string | null =>
  state.conversations.activeId;

export const selectConversationsStatus = (state: RootState): "loading" | "ready" | "error" => {
  if (state.conversations.isLoaded) return "ready";
  return state.conversations.hasLoadFailed || !selectIsOnline(state) ? "error" : "loading";
};

/** In list order. A direct chat that was only opened, and never written in, is left out. */
export const selectListedConversations = createSelector(
  [selectAllConversations, selectMessageEntriesByConversation, selectDraftIds],
  (conversations, entries, draftIds) =>
    sortConversations(
      conversations.filter(
        ({ id, kind, last_message }) =>
          kind === "group" || last_message || id in entries || draftIds.includes(id)
      ),
      (id) => entries[id]?.at(-1)?.createdAt
    )
);

const createIdsSelector = (isArchived: boolean) =>
  createSelector(
    [selectListedConversations],
    (conversations) =>
      conversations.filter(({ archived }) => archived === isArchived).map(({ id }) => id),
    KEEP_EQUAL_RESULT
  );

export const selectChatListIds = createIdsSelector(false);
export const selectArchivedIds = createIdsSelector(true);

/** Muted chats are left out, as on the app icon. */
const countUnread = (conversations: CachedConversation[]): number =>
  conversations.reduce((total, { muted, unread_count }) => total + (muted ? 0 : unread_count), 0);

export const selectTotalUnreadCount = createSelector([selectAllConversations], countUnread);

export const selectArchivedUnreadCount = createSelector([selectAllConversations], (conversations) =>
  countUnread(conversations.filter(({ archived }) => archived))
);

export const selectConversationTitle = (state: RootState, id: string): string => {
  const conversation = selectConversation(state, id);
  if (!conversation || conversation.kind === "group") return conversation?.title ?? "";
  const { peer_id } = conversation;
  return peer_id ? selectDisplayName(state, peer_id) : DELETED_ACCOUNT_NAME;
};

/** The props of the conversation's `Avatar`. */
export const selectConversationAvatar = createSelector(
  [
    (state: RootState, id: string) => selectConversation(state, id)?.peer_id ?? id,
    selectConversationTitle,
    (state: RootState, id: string) => {
      const conversation = selectConversation(state, id);
      const owner = conversation?.peer_id
        ? selectProfile(state, conversation.peer_id)
        : conversation;
      return owner?.avatar_path ?? null;
    },
    (state: RootState, id: string) => selectConversation(state, id)?.read_only ?? false
  ],
  (id, name, photoPath, isAnonymous) => ({ id, name, photoPath, isAnonymous })
);

/** Undefined until the conversation has been opened or fetched. */
export const selectMembers = (state: RootState, id: string): Member[] | undefined =>
  state.conversations.members[id];

/** Maps a user's id to the id of the direct conversation with them. */
const selectDirectConversationIds = createSelector(
  [selectAllConversations],
  (conversations): Record<string, string> =>
    Object.fromEntries(
      conversations.flatMap(({ id, peer_id }) => (peer_id ? [[peer_id, id]] : []))
    ),
  KEEP_EQUAL_RESULT
);

export const selectDirectConversationId = (state: RootState, userId: string): string | undefined =>
  selectDirectConversationIds(state)[userId];

/** The profiles of the users with whom the user has a direct chat, most recent first. */
export const selectChatPartners = createSelector(
  [selectListedConversations, (state: RootState) => state.profiles.entities],
  (conversations, profiles) =>
    conversations.flatMap(({ peer_id }) => (peer_id && profiles[peer_id]) || []),
  KEEP_EQUAL_RESULT
);
