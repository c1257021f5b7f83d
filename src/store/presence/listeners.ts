import { selectAppStatus } from "../connection/selectors";
import { socketConnected } from "../connection/slice";
import { entryQueued } from "../outbox/slice";
import type { RegisterListeners, RootState } from "../types";
import { notifyTyping, typingExpired, typingReported } from "./slice";

export const TYPING_THROTTLE_MS = 3_000;
export const TYPING_EXPIRY_MS = 6_000;

const selectIsUserActive = (state: RootState) => selectAppStatus(state) !== "background";

export const registerPresenceListeners: RegisterListeners = (startListening) => {
  const throttledIds = new Set<string>();

  // The socket stays open in the background for calls. A new connection counts as online.
  startListening({
    predicate: (action, state, previous) =>
      socketConnected.match(action)
        ? !selectIsUserActive(state)
        : selectIsUserActive(state) !== selectIsUserActive(previous),
    effect: (_action, { getState, extra }) => {
      extra.realtime.emit("presence:update", { is_active: selectIsUserActive(getState()) });
    }
  });

  startListening({
    actionCreator: notifyTyping,
    effect: async ({ payload: conversationId }, { condition, extra }) => {
      if (throttledIds.has(conversationId)) return;
      throttledIds.add(conversationId);
      extra.realtime.emit("typing:start", { conversation_id: conversationId });
      // A message clears the indicator on the other side, so the next keystroke reports again.
      await condition(entryQueued.match, TYPING_THROTTLE_MS);
      throttledIds.delete(conversationId);
    }
  });

  startListening({
    actionCreator: typingReported,
    effect: async ({ payload }, { condition, dispatch }) => {
      const isRenewed = await condition(
        (action) =>
          typingReported.match(action) &&
          action.payload.conversation_id === payload.conversation_id &&
          action.payload.user_id === payload.user_id,
        TYPING_EXPIRY_MS
      );
      if (!isRenewed) dispatch(typingExpired(payload));
    }
  });
};
