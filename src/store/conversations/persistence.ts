import {
  CACHE_BYTE_BUDGETS,
  CACHE_THROTTLE_MS,
  getByteCount,
  takeWithinBudget
} from "../persistence/byte-budget";
import type { PersistedSlice } from "../types";
import { sortConversations } from "./order";
import type { ConversationsState } from "./slice";

const MEMBERS_BYTE_BUDGET = 100_000;
const KEY_BYTE_COUNT = 40;

const getStoredState = (state: ConversationsState): Partial<ConversationsState> => {
  const conversations = takeWithinBudget(
    sortConversations(Object.values(state.entities)),
    CACHE_BYTE_BUDGETS.conversations - MEMBERS_BYTE_BUDGET,
    (conversation) => KEY_BYTE_COUNT + getByteCount(conversation)
  );
  const memberLists = takeWithinBudget(
    conversations.flatMap(({ id }) =>
      state.members[id] ? [[id, state.members[id]] as const] : []
    ),
    MEMBERS_BYTE_BUDGET,
    ([, members]) => KEY_BYTE_COUNT + getByteCount(members)
  );
  return {
    isLoaded: state.isLoaded,
    entities: Object.fromEntries(conversations.map((item) => [item.id, item])),
    members: Object.fromEntries(memberLists)
  };
};

export const conversationsPersistence: PersistedSlice = {
  name: "conversations",
  scope: "cache",
  version: 1,
  throttleMs: CACHE_THROTTLE_MS,
  getStoredState
};
