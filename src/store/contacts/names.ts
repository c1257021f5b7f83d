import type { RootState } from "../types";

/** Apart from the other contact selectors, because those import the conversation selectors. */
export const selectAddressBookNames = (state: RootState): Record<string, string> =>
  state.contactMatches.namesByUserId;
