import { useEffect } from "react";
import { setActiveConversation } from "store/conversations/slice";
import { useAppDispatch } from "store/hooks";
import { useIsOnScreen } from "./use-is-on-screen";

/** The store refreshes the active conversation, and shows no notification banners for it. */
export const useActiveConversation = (conversationId: string): void => {
  const dispatch = useAppDispatch();
  const isOnScreen = useIsOnScreen();

  useEffect(() => {
    if (!isOnScreen) return;
    dispatch(setActiveConversation(conversationId));
    return () => void dispatch(setActiveConversation(null));
  }, [conversationId, dispatch, isOnScreen]);
};
