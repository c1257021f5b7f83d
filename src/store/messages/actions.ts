import { createAction, isAnyOf } from "@reduxjs/toolkit";
import { defineServerEvent } from "core/realtime/server-event";
import type { Message, MessagePage } from "shared/api/models";

export const messageCreated = defineServerEvent("message:new");
export const messageUpdated = defineServerEvent("message:update");

/** The server's answer to one of this phone's own writes. */
export const messageAcknowledged = createAction<Message>("messages/acknowledged");

/** Matches every action that carries one message. They may arrive in any order, or twice. */
export const isMessageAction = isAnyOf(messageCreated, messageUpdated, messageAcknowledged);

export type PageRequest =
  { kind: "latest" } | { kind: "changed_after" | "before" | "after" | "around"; cursor: number };

export const pageReceived = createAction<{
  conversationId: string;
  request: PageRequest;
  page: MessagePage;
}>("messages/pageReceived");
