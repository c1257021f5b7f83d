import { createSelector } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import type { RootState } from "../types";
import { EMPTY_DRAFT, type MessageDraft } from "./slice";

export const selectDraft = (state: RootState, conversationId: string): MessageDraft =>
  state.drafts.entities[conversationId] ?? EMPTY_DRAFT;

export const selectDraftText = (state: RootState, conversationId: string): string =>
  selectDraft(state, conversationId).text;

/** Stays the same array while the user types, so a keystroke does not sort the chat list. */
export const selectDraftIds = createSelector(
  [(state: RootState) => state.drafts.entities],
  (drafts) => Object.keys(drafts),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } }
);
