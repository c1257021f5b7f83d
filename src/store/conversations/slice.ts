import { createSlice, original, type Draft, type PayloadAction } from "@reduxjs/toolkit";
import { replaceEqualDeep } from "@tanstack/react-query";
import type { Conversation, MemberRole } from "shared/api/models";
import { isMessageAction } from "../messages/actions";
import { signedIn } from "../session/actions";
import {
  conversationEvicted,
  conversationListReceived,
  conversationRead,
  conversationReceived,
  conversationRemoved,
  receiptUpdated
} from "./actions";
import {
  applyAcknowledgedReceipt,
  applyMessage,
  applyRead,
  applySnapshot,
  type CachedConversation,
  type ReceiptKind
} from "./summary";

export type Member = { userId: string; role: MemberRole; joinedAt: string };

export type ConversationsState = {
  accountId: string | null;
  entities: Record<string, CachedConversation>;
  /** Present once a conversation has been opened. */
  members: Record<string, Member[]>;
  /** Whether the list has ever arrived, in this launch or an earlier one. */
  isLoaded: boolean;
  hasLoadFailed: boolean;
  /** The conversation whose thread is on screen. */
  activeId: string | null;
  removedIds: Record<string, true>;
};

type Position = { conversationId: string; sequence: number };
type Changes = Partial<Pick<Conversation, "muted" | "pinned_at" | "archived" | "blocked">>;

const initialState: ConversationsState = {
  accountId: null,
  entities: {},
  members: {},
  isLoaded: false,
  hasLoadFailed: false,
  activeId: null,
  removedIds: {}
};

/** An equal result keeps its identity, so that its row does not render again. */
const storeSnapshot = (state: Draft<ConversationsState>, snapshot: Conversation) => {
  const cached = original(state)?.entities[snapshot.id];
  state.entities[snapshot.id] = replaceEqualDeep(cached, applySnapshot(cached, snapshot));
  delete state.removedIds[snapshot.id];
};

const updateConversation = (
  state: Draft<ConversationsState>,
  id: string,
  update: (conversation: CachedConversation) => CachedConversation
) => {
  const cached = original(state)?.entities[id];
  if (cached) state.entities[id] = replaceEqualDeep(cached, update(cached));
};

const slice = createSlice({
  name: "conversations",
  initialState,
  reducers: {
    setActiveConversation: (state, { payload }: PayloadAction<string | null>) => {
      state.activeId = payload;
    },
    /** Takes effect at once. The receipt is sent as soon as there is a connection. */
    markRead: (state, { payload }: PayloadAction<Position>) =>
      updateConversation(state, payload.conversationId, (conversation) =>
        applyRead(conversation, payload.sequence)
      ),
    receiptAcknowledged: (state, { payload }: PayloadAction<Position & { kind: ReceiptKind }>) =>
      updateConversation(state, payload.conversationId, (conversation) =>
        applyAcknowledgedReceipt(conversation, payload.kind, payload.sequence)
      ),
    conversationPatched: (state, { payload }: PayloadAction<{ id: string; changes: Changes }>) =>
      updateConversation(state, payload.id, (conversation) => ({
        ...conversation,
        ...payload.changes
      })),
    listRequested: (state) => {
      state.hasLoadFailed = false;
    },
    listRequestFailed: (state) => {
      state.hasLoadFailed = true;
    }
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state, { payload }) => {
        state.accountId = payload.accountId;
      })
      .addCase(conversationListReceived, (state, { payload }) => {
        payload.forEach((snapshot) => storeSnapshot(state, snapshot));
        state.isLoaded = true;
      })
      .addCase(conversationReceived, (state, { payload: { members, ...snapshot } }) => {
        storeSnapshot(state, snapshot);
        state.members[snapshot.id] = replaceEqualDeep(
          original(state)?.members[snapshot.id],
          members.map(({ profile, role, joined_at }) => ({
            userId: profile.id,
            role,
            joinedAt: joined_at
          }))
        );
      })
      .addCase(conversationRemoved, (state, { payload: { conversation_id: id } }) => {
        delete state.entities[id];
        delete state.members[id];
        state.removedIds[id] = true;
      })
      .addCase(conversationEvicted, (state, { payload: id }) => {
        delete state.entities[id];
      })
      .addCase(conversationRead, (state, { payload }) =>
        updateConversation(state, payload.conversation_id, (conversation) =>
          applyAcknowledgedReceipt(conversation, "read", payload.last_read_sequence)
        )
      )
      .addCase(receiptUpdated, (state, { payload }) =>
        updateConversation(state, payload.conversation_id, (conversation) => ({
          ...conversation,
          delivered_sequence: Math.max(conversation.delivered_sequence, payload.delivered_sequence),
          read_sequence: Math.max(conversation.read_sequence, payload.read_sequence)
        }))
      )
      .addMatcher(isMessageAction, (state, { payload: message }) =>
        updateConversation(state, message.conversation_id, (conversation) =>
          applyMessage(conversation, message, state.accountId)
        )
      )
});

export const conversationsReducer = slice.reducer;
export const {
  setActiveConversation,
  markRead,
  receiptAcknowledged,
  conversationPatched,
  listRequested,
  listRequestFailed
} = slice.actions;
