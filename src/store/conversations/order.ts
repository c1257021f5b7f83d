import type { CachedConversation } from "./summary";

const parseTime = (time: string | null | undefined): number => (time ? Date.parse(time) : 0);

/** Pinned conversations come first, then the most recently active. */
export const sortConversations = (
  conversations: readonly CachedConversation[],
  getLastUnsentAt: (conversationId: string) => string | undefined = () => undefined
): CachedConversation[] =>
  conversations
    .map((conversation) => ({
      conversation,
      pinnedAt: parseTime(conversation.pinned_at),
      activeAt: Math.max(
        parseTime(conversation.last_message_at),
        parseTime(getLastUnsentAt(conversation.id))
      )
    }))
    .sort((first, second) => second.pinnedAt - first.pinnedAt || second.activeAt - first.activeAt)
    .map(({ conversation }) => conversation);
