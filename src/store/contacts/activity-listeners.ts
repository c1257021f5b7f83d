import { createSelector } from "@reduxjs/toolkit";
import { defineServerEvent } from "core/realtime/server-event";
import { listContactActivity } from "shared/api/generated";
import { isCatchUpAction } from "../connection/slice";
import { selectConversation } from "../conversations/selectors";
import { isMessageAction } from "../messages/actions";
import type { RegisterListeners } from "../types";
import { lastTalkedTimesReceived } from "./activity-slice";
import { selectContactRecords } from "./selectors";

const callStateChanged = defineServerEvent("call:state");

const selectKeepInTouchCount = createSelector(
  selectContactRecords,
  (records) => records.filter(({ keepInTouch }) => keepInTouch).length
);

export const registerActivityListeners: RegisterListeners = (startListening) => {
  // The server's history covers other phones, time offline and the time before this phone.
  startListening({
    predicate: (action, state, previous) =>
      selectKeepInTouchCount(state) > 0 &&
      (isCatchUpAction(action) ||
        callStateChanged.match(action) ||
        selectKeepInTouchCount(state) > selectKeepInTouchCount(previous)),
    effect: async (_action, { dispatch, extra: { client } }) => {
      // After a failure, the next reconnect or return to the foreground tries again.
      const response = await listContactActivity({ client }).catch(() => null);
      if (!response) return;
      const times = response.data.items.map((item) => [item.user_id, item.last_talked_at]);
      dispatch(lastTalkedTimesReceived(Object.fromEntries(times)));
    }
  });

  startListening({
    matcher: isMessageAction,
    effect: ({ payload: message }, { dispatch, getState }) => {
      const peerId = selectConversation(getState(), message.conversation_id)?.peer_id;
      if (peerId && message.kind !== "system") {
        dispatch(lastTalkedTimesReceived({ [peerId]: message.created_at }));
      }
    }
  });
};
