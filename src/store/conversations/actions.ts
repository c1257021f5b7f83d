import { createAction } from "@reduxjs/toolkit";
import { defineServerEvent } from "core/realtime/server-event";
import type { Conversation, ConversationDetail } from "shared/api/models";

export const conversationChanged = defineServerEvent("conversation:changed");

/** The user is no longer a member. The app dispatches this too, when a response says so. */
export const conversationRemoved = defineServerEvent("conversation:removed");

export const conversationRead = defineServerEvent("conversation:read");

export const receiptUpdated = defineServerEvent("receipt:update");

/** Holds the conversations that changed. One that is absent stays as it is. */
export const conversationListReceived = createAction<Conversation[]>("conversations/listReceived");

export const conversationReceived = createAction<ConversationDetail>("conversations/received");

/** The cached conversation and thread are wrong, but its draft and outbox entries are not. */
export const conversationEvicted = createAction<string>("conversations/evicted");
