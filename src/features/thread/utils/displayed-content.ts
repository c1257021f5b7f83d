import type { FileStore } from "core/services/platform";
import type { Message } from "shared/api/models";
import { getOutgoingPhotoUri } from "store/messages/sending";
import { isStored, type ThreadMessage } from "./thread-items";

export type DisplayedContent = Pick<Message, "body" | "quote" | "photo"> &
  Record<"isReply" | "isForwarded" | "isEdited", boolean>;

/** Gives a stored and an unsent message one shape. `photo.path` may be a local URI. */
export const getDisplayedContent = (message: ThreadMessage, files: FileStore): DisplayedContent => {
  if (isStored(message)) {
    return {
      body: message.body,
      quote: message.quote,
      photo: message.photo,
      isReply: message.reply_to_id !== null,
      isForwarded: message.forwarded,
      isEdited: message.edited_at !== null
    };
  }
  const { body, quote, photo, forwardedMessageId } = message.payload;
  return {
    body,
    quote,
    photo: photo && { ...photo, path: getOutgoingPhotoUri(files, photo) },
    isReply: quote !== null,
    isForwarded: forwardedMessageId !== null,
    isEdited: false
  };
};
