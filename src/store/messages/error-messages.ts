import type { ErrorMessages } from "shared/api";

/** The user's words for the server's refusals of messages and of changes to a chat. */
export const CHAT_ERROR_MESSAGES: ErrorMessages = {
  admin_required: "Only an admin can do that.",
  conversation_read_only: "This account was deleted, so it can’t receive messages.",
  group_full: "A group holds up to 256 people.",
  group_too_small: "Choose at least two people for a group.",
  image_too_large: "This photo is too large to send.",
  invalid_image: "This photo can’t be read. Try another one.",
  last_admin: "Make someone else an admin first.",
  message_deleted: "This message was deleted.",
  message_not_editable: "This message can’t be edited.",
  message_not_forwardable: "A meeting can’t be forwarded.",
  message_too_long: "A message holds up to 4,000 characters.",
  message_window_expired: "A message can only be changed for 24 hours.",
  recipient_blocked: "Unblock this person to send them messages."
};
