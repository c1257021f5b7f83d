import { createAction } from "@reduxjs/toolkit";
import { defineServerEvent } from "core/realtime/server-event";
import type { Conversation, ConversationDetail } from "shared/api/models";

type ConversationEvent = { conversation_id: string };

export const conversationChanged = defineServerEvent<ConversationEvent>("conversation:changed");

/** The user is no longer a member. The app dispatches this too, when a response says so. */
export const conversationRemoved = defineServerEvent<ConversationEvent>("conversation:removed");

export const conversationRead = defineServerEvent<
  ConversationEvent & { last_read_sequence: number; unread_count: number }
>("conversation:read");

export const receiptUpdated = defineServerEvent<
  ConversationEvent & { delivered_sequence: number; read_sequence: number }
>("receipt:update");

export const conversationListReceived = createAction<Conversation[]>("conversations/listReceived");

export const conversationReceived = createAction<ConversationDetail>("conversations/received");
