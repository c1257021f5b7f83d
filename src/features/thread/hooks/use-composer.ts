import { useState } from "react";
import type { ImagePickOptions, PickedImage } from "core/services/device";
import { useDiscardGuard } from "shared/hooks/use-discard-guard";
import { useImagePicker } from "shared/hooks/use-image-picker";
import { selectDraft } from "store/drafts/selectors";
import { clearDraft, setDraft, type MessageDraft } from "store/drafts/slice";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { sendMessage } from "store/messages/sending";
import { notifyTyping } from "store/presence/slice";
import { showChatError } from "../utils/show-chat-error";

const MAX_PHOTO_COUNT = 10;
const MAX_PHOTO_DIMENSION = 2048;

type Composer = MessageDraft & {
  photos: PickedImage[];
  canAddPhotos: boolean;
  setText(text: string): void;
  cancelReply(): void;
  addPhotos(source: ImagePickOptions["source"]): Promise<void>;
  removePhoto(photo: PickedImage): void;
  send(): Promise<void>;
};

export const useComposer = (conversationId: string): Composer => {
  const dispatch = useAppDispatch();
  const pickImages = useImagePicker();
  const draft = useAppSelector((state) => selectDraft(state, conversationId));
  const [photos, setPhotos] = useState<PickedImage[]>([]);
  // The text is saved as a draft; picked photos are not.
  useDiscardGuard(photos.length > 0);

  /** Each photo is a message of its own. The first carries the text and the quote. */
  const send = async () => {
    const { text: body, replyTo } = draft;
    const messages = [
      { body, replyTo, photo: photos[0] },
      ...photos.slice(1).map((photo) => ({ body: "", photo }))
    ];
    dispatch(clearDraft(conversationId));
    if (photos.length > 0) setPhotos([]);

    for (const [index, message] of messages.entries()) {
      try {
        await dispatch(sendMessage({ conversationId, ...message }));
      } catch (error) {
        if (index === 0) dispatch(setDraft({ conversationId, ...draft }));
        setPhotos(photos.slice(index));
        return showChatError(error);
      }
    }
  };

  return {
    ...draft,
    photos,
    canAddPhotos: photos.length < MAX_PHOTO_COUNT,
    send,
    setText: (text) => {
      dispatch(setDraft({ conversationId, text }));
      if (text.trim() !== "") dispatch(notifyTyping(conversationId));
    },
    cancelReply: () => dispatch(setDraft({ conversationId, replyTo: null })),
    addPhotos: async (source) => {
      const selectionLimit = MAX_PHOTO_COUNT - photos.length;
      const added = await pickImages({ source, maxDimension: MAX_PHOTO_DIMENSION, selectionLimit });
      setPhotos((current) => [...current, ...added].slice(0, MAX_PHOTO_COUNT));
    },
    removePhoto: (photo) => setPhotos((current) => current.filter((other) => other !== photo))
  };
};
