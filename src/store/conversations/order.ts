import type { CachedConversation } from "./summary";

/** Pinned conversations come first, then the most recently active. */
export const sortConversations = (
  conversations: readonly CachedConversation[],
  getLastUnsentAt: (conversationId: string) => string | undefined = () => undefined
): CachedConversation[] =>
  conversations
    .map((conversation) => ({
      conversation,
      pinnedAt: conversation.pinned_at ? Date.parse(conversation.pinned_at) : 0,
      activeAt: Math.max(
        Date.parse(conversation.last_message_at),
        Date.parse(getLastUnsentAt(conversation.id) ?? conversation.last_message_at)
      )
    }))
    .sort((first, second) => second.pinnedAt - first.pinnedAt || second.activeAt - first.activeAt)
    .map(({ conversation }) => conversation);
