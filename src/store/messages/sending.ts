import { v4 as createUuid } from "uuid";
import type { FileStore } from "core/services/platform";
import { ApiError } from "shared/api";
import type { Message, Quote } from "shared/api/models";
import { countCodePoints } from "shared/utils/text";
import { entryQueued } from "../outbox/slice";
import type { OutgoingMessage, OutgoingPhoto } from "../outbox/types";
import { selectAccountId } from "../session/selectors";
import type { AppThunk } from "../types";

export const MAX_MESSAGE_LENGTH = 4_000;

type NewMessage = {
  conversationId: string;
  body: string;
  replyTo?: Quote | null;
  photo?: { uri: string; width: number; height: number };
};

export const toQuote = ({ id, sequence, sender_id, kind, body }: Quote): Quote => ({
  id,
  sequence,
  sender_id,
  kind,
  body
});

/** Returns a value for `useMediaSource`. */
export const getOutgoingPhotoUri = (files: FileStore, photo: OutgoingPhoto): string =>
  "fileName" in photo ? files.getUri(photo.fileName) : photo.path;

/** The entry's id is the message's `client_id`. */
const queueMessage = (id: string, payload: OutgoingMessage) =>
  entryQueued({ id, queueKey: payload.conversationId, kind: "message", payload });

/** Text is queued synchronously, and a photo once it is copied. Blank text is not sent. */
export const sendMessage =
  ({ conversationId, body: text, replyTo, photo }: NewMessage): AppThunk =>
  async (dispatch, getState, { files }) => {
    const body = text.trim();
    if (!body && !photo) return;
    const length = countCodePoints(body);
    if (length > MAX_MESSAGE_LENGTH) {
      const detail = `body length ${length} exceeds MAX_MESSAGE_LENGTH ${MAX_MESSAGE_LENGTH}`;
      throw new ApiError({ code: "message_too_long", detail, field: "body" });
    }

    const id = createUuid();
    const fileName = `${id}.jpg`;
    if (photo) {
      const accountId = selectAccountId(getState());
      await files.save(fileName, photo.uri);
      // After a sign-out, the entry would wait in the outbox of the next account.
      if (selectAccountId(getState()) !== accountId) return files.remove(fileName);
    }
    dispatch(
      queueMessage(id, {
        conversationId,
        body,
        quote: replyTo ? toQuote(replyTo) : null,
        photo: photo ? { fileName, width: photo.width, height: photo.height } : null,
        forwardedMessageId: null
      })
    );
  };

/** Each copy waits in its own conversation's queue, so it keeps its order among other messages. */
export const forwardMessage =
  ({ message, conversationIds }: { message: Message; conversationIds: string[] }): AppThunk =>
  async (dispatch) => {
    const { id: forwardedMessageId, body, photo } = message;
    for (const conversationId of conversationIds) {
      const payload = { conversationId, body, quote: null, photo, forwardedMessageId };
      dispatch(queueMessage(createUuid(), payload));
    }
  };
