import { createContext, use } from "react";
import type { Message } from "shared/api/models";
import type { ThreadMessage } from "../utils/thread-items";

/** The functions never change, so the context does not render a row again. */
export type MessageActions = {
  openMenu(message: ThreadMessage): void;
  replyTo(message: Message): void;
  showMessage(sequence: number): void;
  toggleReaction(message: Message, emoji: string): void;
  showReactions(message: Message): void;
};

export const MessageActionsContext = createContext<MessageActions | null>(null);

export const useMessageActions = (): MessageActions => {
  const actions = use(MessageActionsContext);
  if (!actions) throw new Error("useMessageActions was called outside MessageActionsProvider");
  return actions;
};
