import { createAction, isAnyOf, type UnknownAction } from "@reduxjs/toolkit";
import { selectIsConnected, selectIsForeground, selectIsOnline } from "../connection/selectors";
import { isCatchUpAction } from "../connection/slice";
import { selectActiveConversationId, selectAllConversations } from "../conversations/selectors";
import { signedIn, signedOut } from "../session/actions";
import { selectAccountId } from "../session/selectors";
import type { ListenerApi, RegisterListeners, RootState } from "../types";
import { synchronize } from "./synchronize";
import { getInvalidatedId, getOutdatedId, selectIsOutdated } from "./triggers";

/** Catches a dropped event that no later event reveals. */
export const POLL_INTERVAL_MS = 60_000;
const CONNECTION_GRACE_MS = 3_000;
const BATCH_DELAY_MS = 50;
const MIN_INTERVAL_MS = 250;
const MAX_RETRY_DELAY_MS = 30_000;

const pollRequested = createAction("synchronization/pollRequested");
const isListTrigger = isAnyOf(isCatchUpAction, pollRequested);

const selectCanRequest = (state: RootState) =>
  selectAccountId(state) !== null && selectIsOnline(state);

/** Decides when `synchronize` runs: one run at a time, with requests coalesced and retried. */
export const registerSynchronizationListeners: RegisterListeners = (startListening) => {
  const invalidatedIds = new Set<string>();
  let isListInvalidated = false;
  let isRunning = false;

  const hasWork = (state: RootState) =>
    isListInvalidated ||
    invalidatedIds.size > 0 ||
    selectAllConversations(state).some(({ id }) => selectIsOutdated(state, id));

  const runBatch = async ({ dispatch, getState }: ListenerApi): Promise<void> => {
    if (isListInvalidated) {
      isListInvalidated = false;
      await dispatch(synchronize());
    }
    for (const { id } of selectAllConversations(getState())) {
      if (selectIsOutdated(getState(), id)) invalidatedIds.add(id);
    }
    for (const id of [...invalidatedIds]) {
      invalidatedIds.delete(id);
      await dispatch(synchronize(id));
    }
  };

  const invalidateList = (state: RootState) => {
    isListInvalidated = true;
    const activeId = selectActiveConversationId(state);
    if (activeId) invalidatedIds.add(activeId);
  };

  const runUntilCurrent = async (listener: ListenerApi): Promise<void> => {
    if (isRunning) return;
    isRunning = true;
    let failureCount = 0;
    await listener.delay(BATCH_DELAY_MS);
    while (selectCanRequest(listener.getState()) && hasWork(listener.getState())) {
      try {
        await runBatch(listener);
        failureCount = 0;
      } catch {
        invalidateList(listener.getState());
        // Without a connection, the next connect or poll retries.
        if (!selectIsConnected(listener.getState())) break;
        failureCount += 1;
      }
      const delay = Math.min(MIN_INTERVAL_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      await listener.condition(isCatchUpAction, delay);
    }
    isRunning = false;
  };

  startListening({
    predicate: (action: UnknownAction, state) =>
      isListTrigger(action) ||
      Boolean(getInvalidatedId(action, state) ?? getOutdatedId(action, state)),
    effect: (action, listener) => {
      const invalidatedId = getInvalidatedId(action, listener.getState());
      if (invalidatedId) invalidatedIds.add(invalidatedId);
      if (isListTrigger(action)) invalidateList(listener.getState());
      return runUntilCurrent(listener);
    }
  });

  startListening({
    matcher: isAnyOf(signedIn, signedOut),
    effect: async (action, listener) => {
      listener.cancelActiveListeners();
      invalidatedIds.clear();
      if (signedOut.match(action)) return;

      // Where a network blocks WebSockets, the list still loads, or shows its error.
      await listener.delay(CONNECTION_GRACE_MS);
      if (!selectIsConnected(listener.getState())) listener.dispatch(pollRequested());
      for (;;) {
        await listener.delay(POLL_INTERVAL_MS);
        if (selectIsForeground(listener.getState())) listener.dispatch(pollRequested());
      }
    }
  });
};
