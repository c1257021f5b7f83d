import type { UnknownAction } from "@reduxjs/toolkit";
import {
  conversationChanged,
  conversationRead,
  conversationReceived
} from "../conversations/actions";
import { selectConversation } from "../conversations/selectors";
import { receiptAcknowledged, setActiveConversation } from "../conversations/slice";
import { isMessageAction, pageReceived } from "../messages/actions";
import { getReferencedUserIds } from "../profiles/references";
import { selectProfile } from "../profiles/selectors";
import type { RootState } from "../types";
import { selectIsThreadBehind } from "./catch-up";

export const selectIsOutdated = (state: RootState, conversationId: string): boolean =>
  selectConversation(state, conversationId)?.isStale || selectIsThreadBehind(state, conversationId);

const getAffectedId = (action: UnknownAction): string | undefined => {
  if (isMessageAction(action) || conversationRead.match(action)) {
    return action.payload.conversation_id;
  }
  if (pageReceived.match(action) || receiptAcknowledged.match(action)) {
    return action.payload.conversationId;
  }
  return conversationReceived.match(action) ? action.payload.id : undefined;
};

/** Returns the conversation that must be fetched whatever its revision says. */
export const getInvalidatedId = (action: UnknownAction, state: RootState): string | undefined => {
  if (conversationChanged.match(action)) return action.payload.conversation_id;
  // The list has no members, whose names and photos the thread shows.
  if (setActiveConversation.match(action)) return action.payload ?? undefined;
  if (!isMessageAction(action)) return undefined;

  const { conversation_id } = action.payload;
  const hasUnknownUser = getReferencedUserIds(action.payload).some(
    (userId) => selectProfile(state, userId) === undefined
  );
  return hasUnknownUser || !selectConversation(state, conversation_id)
    ? conversation_id
    : undefined;
};

/** Returns the conversation that `action` left behind the server, as after a gap in `revision`. */
export const getOutdatedId = (action: UnknownAction, state: RootState): string | undefined => {
  const conversationId = getAffectedId(action);
  return conversationId && selectIsOutdated(state, conversationId) ? conversationId : undefined;
};
