import { shallowEqual } from "react-redux";
import type { VersionedConversation } from "shared/api/generated";
import type { Profile } from "shared/api/models";
import {
  selectAllConversations,
  selectConversation,
  type CachedConversation
} from "../conversations/selectors";
import type { RootState } from "../types";

/** The server's limit. Further conversations have no version, and so are sent in full. */
const MAX_VERSION_COUNT = 10_000;

/** State is immutable, so any change to a conversation also drops its entry here. */
const snapshots = new WeakMap<CachedConversation, { version: string; profiles: Profile[] }>();

/** Call this directly after `items` are stored. */
export const recordVersions = (state: RootState, items: VersionedConversation[]): void => {
  for (const { version, conversation } of items) {
    const cached = selectConversation(state, conversation.id);
    // A cache that is ahead of the response is not described by its version.
    if (cached?.revision === conversation.revision) {
      snapshots.set(cached, { version, profiles: conversation.profiles });
    }
  }
};

/** By conversation id. Omits a conversation if it, or a profile in it, has changed since. */
export const getCachedVersions = (state: RootState): Map<string, string> => {
  const isCached = (profile: Profile) => shallowEqual(profile, state.profiles.entities[profile.id]);
  const entries = selectAllConversations(state).flatMap((conversation) => {
    const snapshot = snapshots.get(conversation);
    return snapshot?.profiles.every(isCached) ? [[conversation.id, snapshot.version] as const] : [];
  });
  return new Map(entries.slice(0, MAX_VERSION_COUNT));
};
