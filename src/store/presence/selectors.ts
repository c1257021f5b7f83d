import type { Presence } from "shared/api/models";
import type { RootState } from "../types";

const NO_USER_IDS: string[] = [];

/** Undefined when the person does not share their presence with the user. */
export const selectPresence = (state: RootState, userId: string | null): Presence | undefined =>
  userId ? state.presence.entities[userId] : undefined;

export const selectIsUserOnline = (state: RootState, userId: string | null): boolean =>
  selectPresence(state, userId)?.online ?? false;

export const selectTypingUserIds = (state: RootState, conversationId: string): string[] =>
  state.presence.typingUserIds[conversationId] ?? NO_USER_IDS;
