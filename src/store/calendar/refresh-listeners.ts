import { createAction, isAnyOf } from "@reduxjs/toolkit";
import { defineServerEvent } from "core/realtime/server-event";
import { appStatusChanged, isCatchUpAction } from "../connection/slice";
import { selectAccountId } from "../session/selectors";
import type { RegisterListeners } from "../types";
import { CALENDAR_QUERIES, getCachedItems, pruneCachedMonths } from "./cache";
import { filterByKind } from "./items";
import { createPendingQuery } from "./queries";

/** A write's response and its own socket event arrive together, and need one refresh. */
const DEBOUNCE_MS = 100;

export const refreshRequested = createAction("calendar/refreshRequested");
export const pendingItemsFetched = createAction("calendar/pendingItemsFetched");

export const registerRefreshListeners: RegisterListeners = (startListening) => {
  startListening({
    matcher: isAnyOf(
      refreshRequested,
      isCatchUpAction,
      defineServerEvent("calendar:changed"),
      // Membership decides who sees a shared meeting.
      defineServerEvent("conversation:changed"),
      defineServerEvent("conversation:removed")
    ),
    effect: async (_action, listener) => {
      const { client, queryClient } = listener.extra;
      listener.cancelActiveListeners();
      await listener.delay(DEBOUNCE_MS);
      if (!selectAccountId(listener.getState())) return;
      // Invalidation alone would reuse a first fetch that began before the change.
      await queryClient.cancelQueries(CALENDAR_QUERIES);
      void queryClient.invalidateQueries(CALENDAR_QUERIES);
      // Alerts need this query even while no screen observes it.
      await queryClient.prefetchQuery(createPendingQuery(client));
      listener.dispatch(pendingItemsFetched());
    }
  });

  // The server derives replies on reading, so it sends no event when a follow-up is answered.
  startListening({
    actionCreator: defineServerEvent("message:new"),
    effect: ({ payload: message }, { dispatch, extra: { queryClient } }) => {
      const hasUnansweredFollowUp = filterByKind(getCachedItems(queryClient), "follow_up")
        .flatMap(({ threads }) => threads)
        .some((thread) => !thread.replied && thread.conversation_id === message.conversation_id);
      if (hasUnansweredFollowUp) dispatch(refreshRequested());
    }
  });

  startListening({
    actionCreator: appStatusChanged,
    effect: (_action, { extra }) => pruneCachedMonths(extra.queryClient)
  });
};
