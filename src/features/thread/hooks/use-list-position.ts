import type { FlashListRef } from "@shopify/flash-list";
import { useUpdateEffect } from "ahooks";
import { useCallback, useState, type RefObject } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { findItemIndex, getContextStartIndex, type ThreadItem } from "../utils/thread-items";
import type { ScrollTarget } from "./use-scroll-target";

/** As a fraction of the list's height. Within it, the list follows new messages. */
export const BOTTOM_THRESHOLD = 0.2;

type ListPosition = {
  initialScrollIndex: number | undefined;
  isAtBottom: boolean;
  updateIsAtBottom: () => void;
};

/** Scrolls the list to `target`, and tracks whether its last row is in view. */
export const useListPosition = (
  listRef: RefObject<FlashListRef<ThreadItem> | null>,
  items: ThreadItem[],
  target: ScrollTarget
): ListPosition => {
  const animated = !useReducedMotion();
  const findIndex = ({ sequence }: ScrollTarget) =>
    sequence === undefined ? undefined : findItemIndex(items, sequence);

  const [initialTarget] = useState(target);
  const initialIndex = findIndex(initialTarget);

  useUpdateEffect(() => {
    const index = findIndex(target);
    if (index === undefined) listRef.current?.scrollToEnd({ animated: false });
    else void listRef.current?.scrollToIndex({ index, viewPosition: 0.4, animated });
  }, [target]);

  const [isAtBottom, setIsAtBottom] = useState(true);
  const updateIsAtBottom = useCallback(() => {
    const list = listRef.current;
    if (!list) return;
    const { height } = list.getWindowSize();
    const contentHeight = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
    const distance = contentHeight - height - list.getAbsoluteLastScrollOffset();
    setIsAtBottom(distance <= height * BOTTOM_THRESHOLD);
  }, [listRef]);

  return {
    initialScrollIndex:
      initialIndex === undefined ? undefined : getContextStartIndex(items, initialIndex),
    isAtBottom,
    updateIsAtBottom
  };
};
