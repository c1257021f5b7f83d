import { listMessages } from "shared/api/generated";
import type { MessagePage } from "shared/api/models";
import type { AppThunk } from "../types";
import { pageReceived, type PageRequest } from "./actions";
import { getFirstSequence, getLastSequence, type MessageRange } from "./range";
import { selectThread } from "./selectors";
import { windowClosed } from "./slice";
import { getVisibleRange } from "./thread";

const PAGE_SIZE = 50;

export const requestPage =
  (conversationId: string, request: PageRequest, limit: number): AppThunk<Promise<MessagePage>> =>
  async (_dispatch, _getState, { client }) => {
    const cursor = request.kind === "latest" ? {} : { [request.kind]: request.cursor };
    const { data } = await listMessages({
      client,
      path: { conversation_id: conversationId },
      query: { ...cursor, limit }
    });
    return data;
  };

export const loadPage =
  (conversationId: string, request: PageRequest): AppThunk =>
  async (dispatch) => {
    const page = await dispatch(requestPage(conversationId, request, PAGE_SIZE));
    dispatch(pageReceived({ conversationId, request, page }));
  };

/** Does nothing when the thread is cached, since synchronization keeps it current. */
export const loadLatest =
  (conversationId: string): AppThunk =>
  async (dispatch, getState) => {
    if (selectThread(getState(), conversationId)) return;
    await dispatch(loadPage(conversationId, { kind: "latest" }));
  };

export const loadOlder =
  (conversationId: string): AppThunk =>
  async (dispatch, getState) => {
    const thread = selectThread(getState(), conversationId);
    const range = thread && getVisibleRange(thread);
    if (!range?.hasOlder) return;
    await dispatch(loadPage(conversationId, { kind: "before", cursor: getFirstSequence(range) }));
  };

export const loadNewer =
  (conversationId: string): AppThunk =>
  async (dispatch, getState) => {
    const window = selectThread(getState(), conversationId)?.window;
    if (!window) return;
    await dispatch(loadPage(conversationId, { kind: "after", cursor: getLastSequence(window) }));
  };

const hasSequence = (range: MessageRange | undefined, sequence: number) =>
  range?.messages.some((message) => message.sequence === sequence);

/** Resolves when the timeline holds the message with this `sequence`, if the user may see it. */
export const openWindow =
  ({ conversationId, sequence }: { conversationId: string; sequence: number }): AppThunk =>
  async (dispatch, getState) => {
    await dispatch(loadLatest(conversationId));
    const thread = selectThread(getState(), conversationId);
    if (hasSequence(thread?.latest, sequence)) dispatch(windowClosed(conversationId));
    else if (!hasSequence(thread?.window, sequence)) {
      await dispatch(loadPage(conversationId, { kind: "around", cursor: sequence }));
    }
  };
