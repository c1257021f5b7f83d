import type { Conversation, LastMessage, Message } from "shared/api/models";

export type ReceiptKind = "delivered" | "read";

export type CachedConversation = Omit<Conversation, "profiles"> & {
  /** An event was missed or was ambiguous, so `unread_count` needs the server's value. */
  isStale: boolean;
  /** The highest sequences of this user's receipts that the server is known to hold. */
  acknowledgedReceipts: Record<ReceiptKind, number>;
};

export const toLastMessage = (message: Message): LastMessage => {
  const { sender_id, sequence, revision, kind, body, deleted, system_event, receipts_excluded } =
    message;
  return { sender_id, sequence, revision, kind, body, deleted, system_event, receipts_excluded };
};

/** A partial read leaves a count that only the server can give. */
export const applyRead = (
  conversation: CachedConversation,
  sequence: number
): CachedConversation => {
  if (sequence <= conversation.last_read_sequence) return conversation;
  const isAllRead = sequence >= (conversation.last_message?.sequence ?? 0);
  const unread_count = isAllRead ? 0 : conversation.unread_count;
  return { ...conversation, last_read_sequence: sequence, unread_count };
};

export const applyAcknowledgedReceipt = (
  conversation: CachedConversation,
  kind: ReceiptKind,
  sequence: number
): CachedConversation => {
  const { delivered, read } = conversation.acknowledgedReceipts;
  const isNewRead = kind === "read" && sequence > read;
  const updated = isNewRead ? applyRead(conversation, sequence) : conversation;
  return {
    ...updated,
    isStale: updated.isStale || (isNewRead && updated.unread_count > 0),
    acknowledgedReceipts: {
      delivered: Math.max(delivered, sequence),
      read: isNewRead ? sequence : read
    }
  };
};

export const applyMessage = (
  conversation: CachedConversation,
  message: Message,
  accountId: string | null
): CachedConversation => {
  if (message.revision <= conversation.revision) return conversation;
  const isNew = message.sequence > conversation.last_sequence;
  const isUnseen =
    message.sender_id !== accountId && message.sequence > conversation.last_read_sequence;
  const isUnread = isUnseen && message.sender_id !== null && !message.deleted;
  const isLast =
    message.sequence >= (conversation.last_message?.sequence ?? conversation.joined_sequence + 1);
  const hasGap = message.revision > conversation.revision + 1;
  return {
    ...conversation,
    revision: message.revision,
    last_sequence: Math.max(conversation.last_sequence, message.sequence),
    last_message: isLast ? toLastMessage(message) : conversation.last_message,
    last_message_at: isNew ? message.created_at : conversation.last_message_at,
    unread_count: conversation.unread_count + (isNew && isUnread ? 1 : 0),
    stranger: conversation.stranger && message.sender_id !== accountId,
    isStale:
      conversation.isStale ||
      hasGap ||
      // Erasing an account also changes messages that were deleted, and uncounted, before.
      (isUnseen && message.deleted) ||
      // The first message decides whether its sender is a stranger.
      (isUnread && !conversation.last_message)
  };
};

/** Combines a response with the events and local reads that are newer than it. */
export const applySnapshot = (
  cached: CachedConversation | undefined,
  { profiles: _profiles, ...snapshot }: Conversation
): CachedConversation => {
  const read = snapshot.last_read_sequence;
  const fresh = { ...snapshot, isStale: false, acknowledgedReceipts: { delivered: read, read } };
  if (cached?.joined_sequence !== snapshot.joined_sequence) return fresh;

  const newest = cached.revision > snapshot.revision ? cached : fresh;
  const merged: CachedConversation = {
    ...fresh,
    revision: newest.revision,
    last_sequence: newest.last_sequence,
    last_message: newest.last_message,
    last_message_at: newest.last_message_at,
    last_read_sequence: newest.last_read_sequence,
    unread_count: newest.unread_count,
    isStale: newest.isStale,
    acknowledgedReceipts: newest.acknowledgedReceipts,
    delivered_sequence: Math.max(cached.delivered_sequence, snapshot.delivered_sequence),
    read_sequence: Math.max(cached.read_sequence, snapshot.read_sequence)
  };
  const { acknowledgedReceipts: receipts } = cached;
  const withReads = applyAcknowledgedReceipt(
    applyRead(merged, cached.last_read_sequence),
    "read",
    Math.max(receipts.read, read)
  );
  return applyAcknowledgedReceipt(withReads, "delivered", receipts.delivered);
};

export const getPendingReceipt = (
  conversation: CachedConversation
): { kind: ReceiptKind; sequence: number } | undefined => {
  const { acknowledgedReceipts, last_message, last_read_sequence, unread_count } = conversation;
  if (last_read_sequence > acknowledgedReceipts.read) {
    return { kind: "read", sequence: last_read_sequence };
  }
  if (unread_count > 0 && last_message && last_message.sequence > acknowledgedReceipts.delivered) {
    return { kind: "delivered", sequence: last_message.sequence };
  }
  return undefined;
};
