import { useDrawer } from "core/drawer";
import { useServices } from "core/services";
import type { Message } from "shared/api/models";
import { showToast } from "shared/utils/toast";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { deleteMessage, setReaction } from "store/messages/thunks";
import { entryRemoved } from "store/outbox/slice";
import type { MessageEntry } from "store/outbox/types";
import { selectAccountId } from "store/session/selectors";
import { getOwnReaction } from "../utils/message-rules";
import { showChatError } from "../utils/show-chat-error";

type MessageCommands = {
  copyText(text: string): Promise<void>;
  toggleReaction(message: Message, emoji: string): void;
  deleteForEveryone(message: Message): Promise<void>;
  discardEntry(entry: MessageEntry): Promise<void>;
};

/** Each command asks for confirmation where it needs one, and reports its own failure. */
export const useMessageCommands = (): MessageCommands => {
  const dispatch = useAppDispatch();
  const accountId = useAppSelector(selectAccountId);
  const { clipboard, haptics } = useServices();
  const { confirm } = useDrawer();

  return {
    copyText: (text) => clipboard.copyText(text).then(() => showToast("Copied"), showChatError),

    toggleReaction: (message, emoji) => {
      const isRemoval = getOwnReaction(message, accountId) === emoji;
      haptics.play("selection");
      dispatch(setReaction({ messageId: message.id, emoji: isRemoval ? null : emoji })).catch(
        showChatError
      );
    },

    deleteForEveryone: async (message) => {
      const isConfirmed = await confirm({
        title: "Delete this message?",
        message:
          message.kind === "meeting"
            ? "The meeting will be cancelled for everyone you invited. It stays in your calendar."
            : "It will be removed for everyone in this chat.",
        confirmLabel: "Delete for everyone",
        isDestructive: true
      });
      if (isConfirmed) await dispatch(deleteMessage(message.id)).catch(showChatError);
    },

    discardEntry: async (entry) => {
      const isConfirmed = await confirm({
        title: "Delete this message?",
        message: "It hasn’t been sent.",
        confirmLabel: "Delete",
        isDestructive: true
      });
      if (isConfirmed) dispatch(entryRemoved(entry.id));
    }
  };
};
