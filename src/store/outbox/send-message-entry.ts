import type { AxiosProgressEvent } from "axios";
import { forwardMessage, sendPhoto } from "shared/api/generated";
import type { Message } from "shared/api/models";
import { UPLOAD_OPTIONS } from "shared/api/upload";
import { messageAcknowledged } from "../messages/actions";
import type { AppThunk } from "../types";
import { uploadProgressed } from "./slice";
import type { MessageEntry } from "./types";

const transmitMessage =
  ({ id, payload }: MessageEntry): AppThunk<Promise<Message[]>> =>
  async (dispatch, _getState, { client, files, realtime }) => {
    const { conversationId, body, quote, photo, forwardedMessageId } = payload;
    const fields = { conversation_id: conversationId, client_id: id, body, reply_to_id: quote?.id };

    if (forwardedMessageId) {
      const { data } = await forwardMessage({
        client,
        path: { message_id: forwardedMessageId },
        body: { client_id: id, conversation_ids: [conversationId] }
      });
      return data.items;
    }
    if (photo && "fileName" in photo) {
      const { data } = await sendPhoto({
        ...UPLOAD_OPTIONS,
        client,
        body: { ...fields, file: await files.getUploadPart(files.getUri(photo.fileName)) },
        onUploadProgress: ({ progress = 0 }: AxiosProgressEvent) =>
          void dispatch(uploadProgressed({ id, progress }))
      });
      return [data];
    }
    const { message } = await realtime.request<{ message: Message }>("message:send", fields);
    return [message];
  };

export const sendMessageEntry =
  (entry: MessageEntry): AppThunk =>
  async (dispatch) => {
    const messages = await dispatch(transmitMessage(entry));
    messages.forEach((message) => dispatch(messageAcknowledged(message)));
  };
