import { useMutation } from "@tanstack/react-query";
import { useMemoizedFn } from "ahooks";
import { useEffect, useEffectEvent, useState } from "react";
import { getMessage } from "shared/api/generated";
import { selectIsConnected } from "store/connection/selectors";
import { useAppDispatch, useAppSelector, useAppStore } from "store/hooks";
import { loadLatest, openWindow } from "store/messages/paging";
import { selectThread, selectTimeline } from "store/messages/selectors";
import { windowClosed } from "store/messages/slice";
import type { AppThunk } from "store/types";
import { showChatError } from "../utils/show-chat-error";

/** Without `sequence` and `messageId`, the destination is the newest message. */
export type Destination = { sequence?: number; messageId?: string; isHighlighted?: boolean };

export type ScrollTarget = Omit<Destination, "messageId"> & {
  /** Changes when other messages replaced the list's, so it mounts again instead of scrolling. */
  listKey: number;
};

type ScrollTargetState = {
  /** Null until the messages at the initial destination are loaded. */
  target: ScrollTarget | null;
  hasFailed: boolean;
  retry: () => void;
  showMessage: (sequence: number) => void;
  showNewest: () => void;
};

/** Resolves with the destination's `sequence`. */
const loadDestination =
  (conversationId: string, destination: Destination): AppThunk<Promise<number | undefined>> =>
  async (dispatch, _getState, { client }) => {
    let { sequence } = destination;
    if (sequence === undefined && destination.messageId) {
      const { data } = await getMessage({ client, path: { message_id: destination.messageId } });
      sequence = data.sequence;
    }
    await dispatch(
      sequence === undefined ? loadLatest(conversationId) : openWindow({ conversationId, sequence })
    );
    return sequence;
  };

/** Loads the messages that the user wants to see, and tells the list where to scroll. */
export const useScrollTarget = (
  conversationId: string,
  initial: Destination
): ScrollTargetState => {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const isConnected = useAppSelector(selectIsConnected);
  const getTimeline = () => selectTimeline(store.getState(), conversationId);
  const isListed = (sequence?: number) =>
    getTimeline().messages.some((message) => message.sequence === sequence);

  const [target, setTarget] = useState<ScrollTarget | null>(() => {
    const thread = selectThread(store.getState(), conversationId);
    const isNewest = initial.sequence === undefined && !initial.messageId;
    const isCached = thread && !thread.window && (isNewest || isListed(initial.sequence));
    return isCached ? { ...initial, listKey: 0 } : null;
  });

  const moveTo = (destination: Destination, isListReplaced: boolean) =>
    setTarget((previous) => ({
      ...destination,
      listKey: (previous?.listKey ?? 0) + Number(isListReplaced)
    }));

  const { mutate: jumpTo, isError } = useMutation({
    // Jumps run one at a time, so a slow response cannot replace the window of a later jump.
    scope: { id: `jump:${conversationId}` },
    mutationFn: async (destination: Destination) => {
      const wasListed = isListed(destination.sequence);
      const sequence = await dispatch(loadDestination(conversationId, destination));
      moveTo({ ...destination, sequence }, !wasListed);
    },
    onError: (error, destination) => {
      if (!getTimeline().isLoaded) return;
      if (destination.isHighlighted) showChatError(error);
      if (!target) moveTo({}, false);
    }
  });

  const loadInitial = useEffectEvent(() => {
    if (!target) jumpTo(initial);
  });
  useEffect(() => loadInitial(), [isConnected]);
  useEffect(() => () => void dispatch(windowClosed(conversationId)), [conversationId, dispatch]);

  return {
    target,
    hasFailed: isError,
    retry: useMemoizedFn(() => jumpTo(initial)),
    showMessage: useMemoizedFn((sequence: number) => jumpTo({ sequence, isHighlighted: true })),
    showNewest: useMemoizedFn(() => {
      const { hasNewer } = getTimeline();
      if (hasNewer) dispatch(windowClosed(conversationId));
      if (target) moveTo({}, hasNewer);
    })
  };
};
