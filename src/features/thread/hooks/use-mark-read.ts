import { useEffect, useEffectEvent } from "react";
import { markRead } from "store/conversations/slice";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { selectThread } from "store/messages/selectors";
import { useIsOnScreen } from "./use-is-on-screen";

/**
 * Marks the loaded messages read when the thread comes on screen. A message that arrives while
 * the user reads older ones stays unread until they return to the newest.
 */
export const useMarkRead = (conversationId: string, isAtNewest: boolean): void => {
  const dispatch = useAppDispatch();
  const isOnScreen = useIsOnScreen();
  const sequence = useAppSelector(
    (state) => selectThread(state, conversationId)?.latest.messages.at(-1)?.sequence
  );

  const markLoadedMessagesRead = useEffectEvent(() => {
    if (sequence !== undefined) dispatch(markRead({ conversationId, sequence }));
  });

  useEffect(() => {
    if (isOnScreen) markLoadedMessagesRead();
  }, [isOnScreen]);

  useEffect(() => {
    if (isOnScreen && isAtNewest) markLoadedMessagesRead();
  }, [isOnScreen, isAtNewest, sequence]);
};
