import { useMemoizedFn } from "ahooks";
import { useMemo, type PropsWithChildren } from "react";
import { useDrawer } from "core/drawer";
import type { Message } from "shared/api/models";
import { MessageActionsContext, type MessageActions } from "../hooks/use-message-actions";
import { useMessageCommands } from "../hooks/use-message-commands";
import { isStored, type ThreadMessage } from "../utils/thread-items";
import { MessageMenu } from "./drawers/MessageMenu";
import { ReactionDetails } from "./drawers/ReactionDetails";
import { UnsentMessageMenu } from "./drawers/UnsentMessageMenu";

type Props = PropsWithChildren<{
  onReply: (message: Message) => void;
  onEdit: (message: Message) => void;
  onShowMessage: (sequence: number) => void;
}>;

export const MessageActionsProvider = ({ onReply, onEdit, onShowMessage, children }: Props) => {
  const { openDrawer } = useDrawer();
  const replyTo = useMemoizedFn(onReply);
  const showMessage = useMemoizedFn(onShowMessage);
  const toggleReaction = useMemoizedFn(useMessageCommands().toggleReaction);

  const showReactions = useMemoizedFn((message: Message) =>
    openDrawer({ title: "Reactions", content: <ReactionDetails message={message} /> })
  );

  const openMenu = useMemoizedFn((message: ThreadMessage) =>
    openDrawer({
      content: isStored(message) ? (
        <MessageMenu
          message={message}
          onReply={() => replyTo(message)}
          onEdit={() => onEdit(message)}
          onShowReactions={() => showReactions(message)}
        />
      ) : (
        <UnsentMessageMenu entry={message} />
      )
    })
  );

  const actions = useMemo<MessageActions>(
    () => ({ openMenu, replyTo, showMessage, toggleReaction, showReactions }),
    [openMenu, replyTo, showMessage, toggleReaction, showReactions]
  );

  return <MessageActionsContext value={actions}>{children}</MessageActionsContext>;
};
