import { isolateBidirectionalText } from "shared/utils/text";
import type { Reminder, Todo } from "store/calendar/items";
import { useLinkedChat } from "./use-linked-chat";

type ItemSource = { label: string; open: () => void };

/** Returns the message that the item was made from, while the user is in its chat. */
export const useItemSource = (item: Reminder | Todo): ItemSource | null => {
  const chat = useLinkedChat(item.source_conversation_id);
  const { source_message_id: messageId, source_sequence: sequence } = item;
  if (!chat || messageId === null || sequence === null) return null;
  const title = isolateBidirectionalText(chat.title);
  return {
    label: chat.isGroup ? `From ${title}` : `From your chat with ${title}`,
    open: () => chat.open({ messageId, sequence })
  };
};
