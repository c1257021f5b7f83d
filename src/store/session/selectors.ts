import type { OwnProfile } from "shared/api/models";
import type { RootState } from "../types";

export type SessionStatus = "restoring" | "signedOut" | "needsProfile" | "signedIn";

export const selectSessionStatus = ({ session }: RootState): SessionStatus => {
  if (!session.isRestored) return "restoring";
  if (!session.accountId) return "signedOut";
  return session.profile && !session.profile.display_name ? "needsProfile" : "signedIn";
};

export const selectAccountId = (state: RootState): string | null => state.session.accountId;

export const selectOwnProfile = (state: RootState): OwnProfile | null => state.session.profile;
