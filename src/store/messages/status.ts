import type { Conversation, Message } from "shared/api/models";

export type MessageStatus = "pending" | "failed" | "sent" | "delivered" | "read";

/** The tick of one of the user's own stored messages. */
export const getMessageStatus = (
  conversation: Pick<Conversation, "delivered_sequence" | "read_sequence">,
  message: Pick<Message, "sequence" | "receipts_excluded">
): "sent" | "delivered" | "read" => {
  if (message.receipts_excluded) return "sent";
  if (message.sequence <= conversation.read_sequence) return "read";
  return message.sequence <= conversation.delivered_sequence ? "delivered" : "sent";
};
