import type { Message } from "shared/api/models";
import { countCodePoints } from "shared/utils/text";
import { MAX_MESSAGE_LENGTH } from "store/messages/sending";

export const MAX_FORWARD_TARGET_COUNT = 5;

const CHANGE_WINDOW_MS = 24 * 60 * 60_000;
const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 200;

export type MessagePermissions = Record<
  "canReply" | "canCopy" | "canForward" | "canEdit" | "canDelete" | "canViewInfo",
  boolean
>;

export const getMessagePermissions = (
  message: Message,
  context: { accountId: string | null; isWritable: boolean; nowMs: number }
): MessagePermissions => {
  const isOwn = message.sender_id === context.accountId;
  const isChangeable = isOwn && context.nowMs - Date.parse(message.created_at) < CHANGE_WINDOW_MS;
  const isTextOrPhoto = message.kind === "text" || message.kind === "photo";
  return {
    canReply: context.isWritable,
    canCopy: message.body !== "",
    canForward: isTextOrPhoto,
    canEdit: isChangeable && isTextOrPhoto && !message.forwarded && context.isWritable,
    canDelete: isChangeable,
    canViewInfo: isOwn
  };
};

export const getOwnReaction = (message: Message, accountId: string | null): string | undefined =>
  message.reactions.find(({ user_ids }) => user_ids.some((id) => id === accountId))?.emoji;

export type BodyValidation = { length: number; isNearLimit: boolean; isTooLong: boolean };

/** Measures the body as it is sent: trimmed, in code points. */
export const validateBody = (text: string): BodyValidation => {
  const length = countCodePoints(text.trim());
  return {
    length,
    isNearLimit: length >= COUNTER_THRESHOLD,
    isTooLong: length > MAX_MESSAGE_LENGTH
  };
};
