import { createSelector } from "@reduxjs/toolkit";
import type { Message } from "shared/api/models";
import { selectDraftText } from "../drafts/selectors";
import { getMessageStatus, type MessageStatus } from "../messages/status";
import { getMessageSummary, selectSystemLineText } from "../messages/text";
import { selectMessageEntries } from "../outbox/selectors";
import { selectShortName } from "../profiles/selectors";
import { selectAccountId } from "../session/selectors";
import type { RootState } from "../types";
import { selectConversation } from "./selectors";

export type ConversationPreview = {
  kind: Message["kind"] | "draft" | "deleted" | "missedCall" | "empty";
  /** Set for another member's message in a group. Isolate it when joining it to `text`. */
  senderName: string | null;
  text: string;
  /** Set for the user's own message. */
  status: MessageStatus | null;
  /** An ISO timestamp. */
  time: string;
};

const selectLastMessage = (state: RootState, id: string) =>
  selectConversation(state, id)?.last_message;

const selectSenderName = (state: RootState, id: string): string | null => {
  const message = selectLastMessage(state, id);
  const isGroup = selectConversation(state, id)?.kind === "group";
  if (!isGroup || !message || message.kind === "system") return null;
  return message.sender_id === selectAccountId(state)
    ? null
    : selectShortName(state, message.sender_id);
};

const selectSystemText = (state: RootState, id: string): string => {
  const event = selectLastMessage(state, id)?.system_event;
  return event ? selectSystemLineText(state, event) : "";
};

/** Every input is a primitive or belongs to this conversation, so other rows cannot change it. */
export const selectConversationPreview = createSelector(
  [
    selectConversation,
    (state: RootState, id: string) => selectMessageEntries(state, id).at(-1),
    selectDraftText,
    selectSenderName,
    selectSystemText,
    selectAccountId
  ],
  (conversation, entry, draftText, senderName, systemText, accountId): ConversationPreview => {
    const message = conversation?.last_message;
    const base = { senderName: null, status: null, time: conversation?.last_message_at ?? "" };

    if (draftText.trim()) {
      return { ...base, kind: "draft", text: getMessageSummary({ kind: "text", body: draftText }) };
    }
    if (entry) {
      const kind = entry.payload.photo ? "photo" : "text";
      const text = getMessageSummary({ kind, body: entry.payload.body });
      return { ...base, kind, text, status: entry.status, time: entry.createdAt };
    }
    if (!message) return { ...base, kind: "empty", text: "No messages yet" };
    if (message.system_event) {
      const kind = message.system_event.type === "call_missed" ? "missedCall" : "system";
      return { ...base, kind, text: systemText };
    }
    const hasTick = message.sender_id === accountId && !message.deleted;
    return {
      ...base,
      kind: message.deleted ? "deleted" : message.kind,
      senderName,
      text: getMessageSummary(message),
      status: hasTick ? getMessageStatus(conversation, message) : null
    };
  }
);
