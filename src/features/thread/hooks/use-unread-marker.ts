import { useState } from "react";
import { useAppStore } from "store/hooks";
import type { UnreadMarker } from "../utils/thread-items";
import { selectUnreadMarker } from "../utils/thread-selectors";
import { useIsOnScreen } from "./use-is-on-screen";

/** Captures what is unread each time the thread comes on screen, before it is marked read. */
export const useUnreadMarker = (
  conversationId: string
): { unreadMarker: UnreadMarker | null; clearUnreadMarker: () => void } => {
  const store = useAppStore();
  const isOnScreen = useIsOnScreen();
  const captureMarker = () => selectUnreadMarker(store.getState(), conversationId);
  const [unreadMarker, setUnreadMarker] = useState(captureMarker);
  const [wasOnScreen, setWasOnScreen] = useState(isOnScreen);

  if (isOnScreen !== wasOnScreen) {
    setWasOnScreen(isOnScreen);
    if (isOnScreen) setUnreadMarker(captureMarker() ?? unreadMarker);
  }

  return { unreadMarker, clearUnreadMarker: () => setUnreadMarker(null) };
};
