import type { FlashListRef } from "@shopify/flash-list";
import { useRef, type RefObject } from "react";
import type { ThreadItem } from "../utils/thread-items";

/**
 * Returns a handler for `onCommitLayoutEffect`, which scrolls to an appended row in the frame that
 * adds it. FlashList's own automatic scroll comes one or two frames later.
 */
export const useFollowLastRow = (
  listRef: RefObject<FlashListRef<ThreadItem> | null>,
  items: ThreadItem[],
  isEnabled: boolean
): (() => void) => {
  const lastKey = items.at(-1)?.key;
  const committedKey = useRef(lastKey);

  return () => {
    if (lastKey === committedKey.current) return;
    committedKey.current = lastKey;
    if (isEnabled) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  };
};
