import { createSlice, original, type Draft, type PayloadAction } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { defineServerEvent } from "core/realtime/server-event";
import type { Conversation, LastMessage, Profile } from "shared/api/models";
import { conversationListReceived, conversationReceived } from "../conversations/actions";
import { pageReceived } from "../messages/actions";
import {
  CACHE_BYTE_BUDGETS,
  CACHE_THROTTLE_MS,
  getByteCount,
  takeWithinBudget
} from "../persistence/byte-budget";
import type { PersistedSlice } from "../types";
import { getReferencedUserIds } from "./references";

const KEY_BYTE_COUNT = 50;

type ProfilesState = {
  /** Null marks a deleted account; an id that is absent has not been fetched. */
  entities: Record<string, Profile | null>;
};

const initialState: ProfilesState = { entities: {} };

export const profileUpdated = defineServerEvent("profile:updated");

const storeProfiles = (state: Draft<ProfilesState>, profiles: readonly Profile[]) => {
  const cached = original(state)?.entities;
  for (const profile of profiles) {
    if (!shallowEqual(cached?.[profile.id], profile)) state.entities[profile.id] = profile;
  }
};

/** A response includes the profile of everyone in its messages, unless the account is deleted. */
const storeResponse = (
  state: Draft<ProfilesState>,
  profiles: Profile[],
  messages: LastMessage[]
) => {
  storeProfiles(state, profiles);
  const existingIds = new Set(profiles.map(({ id }) => id));
  for (const userId of messages.flatMap(getReferencedUserIds)) {
    if (!existingIds.has(userId)) state.entities[userId] = null;
  }
};

const storeConversation = (state: Draft<ProfilesState>, { profiles, last_message }: Conversation) =>
  storeResponse(state, profiles, last_message ? [last_message] : []);

const slice = createSlice({
  name: "profiles",
  initialState,
  reducers: {
    profilesReceived: (state, { payload }: PayloadAction<readonly Profile[]>) =>
      storeProfiles(state, payload),
    accountDeleted: (state, { payload: userId }: PayloadAction<string>) => {
      state.entities[userId] = null;
    }
  },
  extraReducers: (builder) =>
    builder
      .addCase(profileUpdated, (state, { payload }) => storeProfiles(state, [payload]))
      .addCase(pageReceived, (state, { payload: { page } }) =>
        storeResponse(state, page.profiles, page.items)
      )
      .addCase(conversationListReceived, (state, { payload }) =>
        payload.forEach((conversation) => storeConversation(state, conversation))
      )
      .addCase(conversationReceived, (state, { payload }) => {
        storeConversation(state, payload);
        storeProfiles(
          state,
          payload.members.map(({ profile }) => profile)
        );
      })
});

export const profilesReducer = slice.reducer;
export const { profilesReceived, accountDeleted } = slice.actions;

export const profilesPersistence: PersistedSlice = {
  name: "profiles",
  scope: "cache",
  version: 1,
  throttleMs: CACHE_THROTTLE_MS,
  // The chat list's profiles arrive first, so the members of large groups are the ones left out.
  getStoredState: ({ entities }) => ({
    entities: Object.fromEntries(
      takeWithinBudget(
        Object.entries(entities),
        CACHE_BYTE_BUDGETS.profiles,
        ([, profile]) => KEY_BYTE_COUNT + (profile ? getByteCount(profile) : 0)
      )
    )
  })
};
