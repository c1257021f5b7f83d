import type { Message } from "shared/api/models";

/** Each person has at most one reaction to a message. A null `emoji` removes it. */
export const replaceOwnReaction = (
  message: Message,
  accountId: string,
  emoji: string | null
): Message => {
  const reactions = message.reactions.map((reaction) => ({
    ...reaction,
    user_ids: reaction.user_ids.filter((userId) => userId !== accountId)
  }));
  const existing = reactions.find((reaction) => reaction.emoji === emoji);
  if (existing) existing.user_ids.push(accountId);
  else if (emoji) reactions.push({ emoji, user_ids: [accountId] });
  return { ...message, reactions: reactions.filter(({ user_ids }) => user_ids.length > 0) };
};
