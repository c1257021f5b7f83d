import type { Profile } from "shared/api/models";
import { selectAddressBookNames } from "../contacts/names";
import { selectOwnProfile } from "../session/selectors";
import type { RootState } from "../types";

export const DELETED_ACCOUNT_NAME = "Deleted account";
const UNKNOWN_NAME = "Someone";

/** Null for a deleted account, and undefined for a profile that has not been fetched. */
export const selectProfile = (
  state: RootState,
  userId: string | null
): Profile | null | undefined => {
  if (userId === null) return null;
  const ownProfile = selectOwnProfile(state);
  return userId === ownProfile?.id ? ownProfile : state.profiles.entities[userId];
};

/** The name in the phone's address book comes before the one that the person chose. */
export const selectDisplayName = (state: RootState, userId: string | null): string => {
  const profile = selectProfile(state, userId);
  if (userId === null || profile === null) return DELETED_ACCOUNT_NAME;
  return selectAddressBookNames(state)[userId] || profile?.display_name || UNKNOWN_NAME;
};

/** The first word of the name, for previews and the typing indicator. */
export const selectShortName = (state: RootState, userId: string | null): string => {
  const name = selectDisplayName(state, userId);
  return selectProfile(state, userId) === null ? name : (name.split(" ")[0] ?? name);
};
